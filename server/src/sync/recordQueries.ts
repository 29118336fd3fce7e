import type { Database } from '../database/pool';
import { insertRevision } from './revisionQueries';

/** A union of literals, because the name is interpolated into SQL. */
export type RecordTableName = 'journal_entries' | 'saved_places';

export interface RecordKey {
  userId: string;
  id: string;
}

export interface RecordVersion<Content> {
  updatedAt: Date;
  /** Null for a tombstone. */
  content: Content | null;
}

export interface RecordRow<Content> extends RecordVersion<Content> {
  id: string;
  revision: number;
}

const COLUMNS = 'id, revision, updated_at AS "updatedAt", content';

export async function selectRecord<Content>(
  database: Database,
  table: RecordTableName,
  { userId, id }: RecordKey,
): Promise<RecordRow<Content> | undefined> {
  const { rows } = await database.query<RecordRow<Content>>(
    `SELECT ${COLUMNS} FROM ${table} WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows[0];
}

interface ChangeFilter {
  userId: string;
  afterRevision: number;
  includesTombstones: boolean;
  /** Null for no limit. */
  maxCount: number | null;
}

export async function selectChanges<Content>(
  database: Database,
  table: RecordTableName,
  { userId, afterRevision, includesTombstones, maxCount }: ChangeFilter,
): Promise<RecordRow<Content>[]> {
  const { rows } = await database.query<RecordRow<Content>>(
    `SELECT ${COLUMNS} FROM ${table}
     WHERE user_id = $1 AND revision > $2 AND ($3 OR content IS NOT NULL)
     ORDER BY revision LIMIT $4`,
    [userId, afterRevision, includesTombstones, maxCount],
  );
  return rows;
}

/** Excludes tombstones. */
export async function countRecords(
  database: Database,
  table: RecordTableName,
  userId: string,
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*)::integer FROM ${table} WHERE user_id = $1 AND content IS NOT NULL`,
    [userId],
  );
  return rows[0].count;
}

/** Keeps the user's latest `maxCount` tombstones. */
export async function deleteOldTombstones(
  database: Database,
  table: RecordTableName,
  userId: string,
  maxCount: number,
): Promise<void> {
  await database.query(
    `DELETE FROM ${table} WHERE user_id = $1 AND content IS NULL AND revision <= (
       SELECT revision FROM ${table} WHERE user_id = $1 AND content IS NULL
       ORDER BY revision DESC OFFSET $2 LIMIT 1
     )`,
    [userId, maxCount],
  );
}

export async function upsertRecord<Content>(
  database: Database,
  table: RecordTableName,
  { userId, id }: RecordKey,
  { updatedAt, content }: RecordVersion<Content>,
): Promise<RecordRow<Content>> {
  const revision = await insertRevision(database, userId);
  const { rows } = await database.query<RecordRow<Content>>(
    `INSERT INTO ${table} (user_id, id, revision, updated_at, content)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, id)
     DO UPDATE SET revision = $3, updated_at = $4, content = $5
     RETURNING ${COLUMNS}`,
    [userId, id, revision, updatedAt, content],
  );
  return rows[0];
}

/** Makes every device download the record again. */
export async function incrementRevision(
  database: Database,
  table: RecordTableName,
  { userId, id }: RecordKey,
): Promise<void> {
  const revision = await insertRevision(database, userId);
  await database.query(
    `UPDATE ${table} SET revision = $3 WHERE user_id = $1 AND id = $2`,
    [userId, id, revision],
  );
}
