import pg from 'pg';
import { waitUntil } from '../support/weather/waitUntil';

/** Blocks writes to `table`, which holds a request in the middle of its transaction. */
export async function lockTable(databaseUrl, table) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  return {
    waitForBlockedWrites: (expectedCount) =>
      waitUntil(async () => {
        const { rowCount } = await client.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        );
        return rowCount === expectedCount;
      }),
    release: () => client.end(),
  };
}
