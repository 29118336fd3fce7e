import type { Database } from '../database/pool';

/** A phone that is more changes behind downloads everything. */
export const MAX_CHECKPOINT_COUNT = 1000;

/** Resolves to the user's next revision. The transaction has locked the user. */
export async function insertRevision(
  database: Database,
  userId: string,
): Promise<number> {
  const { rows } = await database.query<{ revision: number }>(
    `WITH inserted AS (
       INSERT INTO sync_revisions (user_id, revision)
       SELECT $1, coalesce(max(revision), 0) + 1 FROM sync_revisions WHERE user_id = $1
       RETURNING revision
     ), pruned AS (
       DELETE FROM sync_revisions
       WHERE user_id = $1 AND revision = (SELECT revision - $2 FROM inserted)
     )
     SELECT revision FROM inserted`,
    [userId, MAX_CHECKPOINT_COUNT],
  );
  return rows[0].revision;
}

/** Resolves to null before the user's first change. */
export async function selectLatestCheckpoint(
  database: Database,
  userId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ checkpoint: string }>(
    `SELECT checkpoint FROM sync_revisions WHERE user_id = $1
     ORDER BY revision DESC LIMIT 1`,
    [userId],
  );
  return rows[0]?.checkpoint ?? null;
}

export async function hasCheckpoint(
  database: Database,
  userId: string,
  checkpoint: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM sync_revisions WHERE user_id = $1 AND checkpoint = $2',
    [userId, checkpoint],
  );
  return rowCount === 1;
}
