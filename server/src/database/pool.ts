import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  queryTimeoutMs?: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    query_timeout: queryTimeoutMs,
  });
  // Without both listeners, a dropped connection would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Closes a connection that cannot roll back, so that no later query joins its transaction. */
async function rollBackAndRelease(client: pg.PoolClient): Promise<void> {
  try {
    await client.query('ROLLBACK');
    client.release();
  } catch (error) {
    client.release(error as Error);
  }
}

/** Commits when `runQueries` resolves, and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  runQueries: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await rollBackAndRelease(client);
    throw error;
  }
}
