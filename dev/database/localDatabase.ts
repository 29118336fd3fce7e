import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { settingsSchema } from '../../server/src/settings';
import { parseSettings } from '../../server/src/utils/parseSettings';

const DEV_DATABASE_NAME = 'earthshine_dev';
const DEFAULT_HOST_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  linux: '/var/run/postgresql',
  darwin: '/tmp',
};

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns `DATABASE_URL`, or else the address at which `psql` would look. The default user is `psql`'s too. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  const host =
    PGHOST || DEFAULT_HOST_BY_PLATFORM[process.platform] || 'localhost';
  const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), {
    DATABASE_URL:
      DATABASE_URL ||
      `postgresql:///${DEV_DATABASE_NAME}?${new URLSearchParams({ host })}`,
  });
  const url = new URL(settings.DATABASE_URL);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER || userInfo().username);
  }
  return url.href;
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `runQueries` on the maintenance database of the server at `databaseUrl`. */
async function administerServer(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}\n` +
        'Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE for a role that may create databases.',
    );
  });
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
): Promise<void> {
  const name = new pg.Client(databaseUrl).database!;
  await administerServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${client.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `earthshine_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfAbsent(url);
  return {
    url,
    drop: () =>
      administerServer(url, async (client) => {
        // Not WITH (FORCE), which fails for an ordinary role while autovacuum is connected.
        await client.query(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
          [name],
        );
        await client.query(`DROP DATABASE ${name}`);
      }),
  };
}
