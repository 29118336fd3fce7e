import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { Database } from '../database/pool';

interface StoredPasskey {
  userId: string;
  credential: WebAuthnCredential;
}

interface PasskeySummaryRow {
  id: string;
  name: string;
  createdAt: Date;
  lastUsedAt: Date | null;
}

export async function insertChallenge(
  database: Database,
  challenge: string,
  userId: string | null,
  expiresAt: number,
): Promise<void> {
  await database.query(
    'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)',
    [challenge, userId, new Date(expiresAt)],
  );
}

/** Deletes the challenge. Returns false unless it was issued to `userId` and is unexpired. */
export async function consumeChallenge(
  database: Database,
  challenge: string,
  userId: string | null,
  now: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `DELETE FROM passkey_challenges
     WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3`,
    [challenge, userId, new Date(now)],
  );
  return rowCount === 1;
}

/** Returns false when the credential id is already registered. */
export async function insertPasskey(
  database: Database,
  { userId, credential }: StoredPasskey,
  name: string,
  now: number,
): Promise<boolean> {
  const { id, publicKey, counter } = credential;
  const { rowCount } = await database.query(
    `INSERT INTO passkeys (id, user_id, name, public_key, signature_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, userId, name, publicKey, counter, new Date(now)],
  );
  return rowCount === 1;
}

export async function selectPasskey(
  database: Database,
  id: string,
): Promise<StoredPasskey | undefined> {
  const { rows } = await database.query(
    'SELECT user_id, public_key, signature_count FROM passkeys WHERE id = $1',
    [id],
  );
  return rows.map((row) => ({
    userId: row.user_id,
    credential: {
      id,
      publicKey: new Uint8Array(row.public_key),
      counter: Number(row.signature_count),
    },
  }))[0];
}

export async function selectPasskeySummaries(
  database: Database,
  userId: string,
): Promise<PasskeySummaryRow[]> {
  const { rows } = await database.query<PasskeySummaryRow>(
    `SELECT id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM passkeys WHERE user_id = $1 ORDER BY created_at, id`,
    [userId],
  );
  return rows;
}

export async function updatePasskeyUse(
  database: Database,
  id: string,
  signatureCount: number,
  now: number,
): Promise<void> {
  await database.query(
    'UPDATE passkeys SET signature_count = $2, last_used_at = $3 WHERE id = $1',
    [id, signatureCount, new Date(now)],
  );
}

/** Returns false when the user has no such passkey. */
export async function deletePasskey(
  database: Database,
  userId: string,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM passkeys WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rowCount === 1;
}
