import type { Database } from '../database/pool';

interface SessionRow {
  userId: string;
  email: string | null;
  lastUsedAt: Date;
}

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  userId: string,
  now: number,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, new Date(now)],
  );
}

export async function selectSession(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionRow | undefined> {
  const { rows } = await database.query<SessionRow>(
    `SELECT user_id AS "userId", email, last_used_at AS "lastUsedAt"
     FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1`,
    [tokenHash],
  );
  return rows[0];
}

export async function updateSessionLastUse(
  database: Database,
  tokenHash: Buffer,
  now: number,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1',
    [tokenHash, new Date(now)],
  );
}

export async function deleteSession(
  database: Database,
  tokenHash: Buffer,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function insertDeletedSessions(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query(
    'INSERT INTO deleted_sessions SELECT token_hash FROM sessions WHERE user_id = $1',
    [userId],
  );
}

export async function isDeletedSession(
  database: Database,
  tokenHash: Buffer,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_sessions WHERE token_hash = $1',
    [tokenHash],
  );
  return rowCount === 1;
}
