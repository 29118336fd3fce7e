import { createHash } from 'node:crypto';
import pg from 'pg';
import { waitUntil } from '../weather/waitUntil';

async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}

/** Copies the user's row and sessions. `restore` inserts them again, as restoring the database would. */
export async function backUpUser(databaseUrl, { id }) {
  const { rows } = await runQuery(
    databaseUrl,
    `SELECT (SELECT json_agg(users)::text FROM users WHERE id = $1) AS users,
            (SELECT json_agg(sessions)::text FROM sessions WHERE user_id = $1) AS sessions`,
    [id],
  );
  return {
    async restore() {
      for (const [table, json] of Object.entries(rows[0])) {
        await runQuery(
          databaseUrl,
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
          [json],
        );
      }
      await runQuery(
        databaseUrl,
        'DELETE FROM deleted_sessions WHERE token_hash IN (SELECT token_hash FROM sessions)',
      );
    },
  };
}

export function waitForTombstone(listHashes, { id }) {
  const expectedHash = createHash('sha256').update(id).digest('hex');
  return waitUntil(async () => (await listHashes()).includes(expectedHash));
}
