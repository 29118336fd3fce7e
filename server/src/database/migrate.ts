import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger';

/** Applies the pending migrations. Concurrent processes wait for each other. */
export async function migrateDatabase(
  pool: Pool,
  logger: Logger,
): Promise<void> {
  const client = await pool.connect().catch(({ message, code }) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, '../../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
  await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
}

/** Returns the time of the first migration, which differs between databases and survives a restore. */
export async function selectDatabaseId(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ id: string }>(
    'SELECT to_json(min(run_on)) AS id FROM migrations',
  );
  return rows[0].id;
}
