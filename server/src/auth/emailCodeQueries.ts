import type { Database } from '../database/pool';

interface EmailCodeRow {
  codeHash: string;
  attemptCount: number;
}

/** Replaces the address's previous code. */
export async function upsertEmailCode(
  database: Database,
  emailHash: string,
  codeHash: string,
  expiresAt: number,
): Promise<void> {
  await database.query(
    `INSERT INTO email_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, new Date(expiresAt)],
  );
}

export async function lockUnexpiredEmailCode(
  database: Database,
  emailHash: string,
  now: number,
): Promise<EmailCodeRow | undefined> {
  const { rows } = await database.query<EmailCodeRow>(
    `SELECT code_hash AS "codeHash", attempt_count AS "attemptCount"
     FROM email_codes WHERE email_hash = $1 AND expires_at > $2 FOR UPDATE`,
    [emailHash, new Date(now)],
  );
  return rows[0];
}

export async function incrementAttemptCount(
  database: Database,
  emailHash: string,
): Promise<void> {
  await database.query(
    'UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE email_hash = $1',
    [emailHash],
  );
}

export async function deleteEmailCode(
  database: Database,
  emailHash: string,
): Promise<void> {
  await database.query('DELETE FROM email_codes WHERE email_hash = $1', [
    emailHash,
  ]);
}
