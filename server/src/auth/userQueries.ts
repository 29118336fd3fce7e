import type { User } from '@earthshine/domain/account/accountApi';
import type { Database } from '../database/pool';

/** Returns the user with `email`, created if absent, and locks the row. A null `email` creates a guest. */
export async function upsertUser(
  database: Database,
  email: string | null,
  now: number,
): Promise<User> {
  const { rows } = await database.query<User>(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email, new Date(now)],
  );
  return rows[0];
}

/** Locks the user's row until the transaction ends. Returns undefined when there is none. */
export async function lockUser(
  database: Database,
  userId: string,
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    'SELECT id, email FROM users WHERE id = $1 FOR UPDATE',
    [userId],
  );
  return rows[0];
}

export async function lockUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    'SELECT id, email FROM users WHERE email = $1 FOR UPDATE',
    [email],
  );
  return rows[0];
}

/** Returns the ids whose SHA-256, in hex, is one of `userIdHashes`. */
export async function selectUserIdsByHash(
  database: Database,
  userIdHashes: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    "SELECT id FROM users WHERE encode(sha256(id::text::bytea), 'hex') = ANY($1)",
    [userIdHashes],
  );
  return rows.map(({ id }) => id);
}

export async function selectUserExport(
  database: Database,
  userId: string,
): Promise<object> {
  const { rows } = await database.query(
    `SELECT id, email, created_at AS "createdAt",
            ARRAY(SELECT last_used_at FROM sessions WHERE user_id = $1) AS "sessionsLastUsedAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

export async function deleteUserRow(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
