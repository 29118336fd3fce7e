import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

/** The addresses of the real server and its database. */
export const testServer = JSON.parse(process.env.TEST_SERVER);

export const databasePool = new pg.Pool({
  connectionString: testServer.databaseUrl,
});

export const DEFAULT_NOW = '2027-01-08T16:00:00Z';

let overrides = {};

/** The phone's clock, which reads the same as the server's. */
export const testClock = { getTime: () => Date.parse(overrides.now) };

/** Changes some of the server's dev conditions, and keeps the others. */
export async function setConditions(changes) {
  overrides = { ...overrides, ...changes };
  const response = await fetch(`${testServer.url}/dev/conditions`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(overrides),
  });
  expect(await response.json()).toEqual(overrides);
}

export async function queryDatabase(sql, values = []) {
  return (await databasePool.query(sql, values)).rows;
}

/** Empties every table and the photo directory, and sets a clear sky at `DEFAULT_NOW`. */
export async function resetServer() {
  const tables = await queryDatabase(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  await queryDatabase(
    tables.map(({ tablename }) => `DELETE FROM ${tablename}`).join(';'),
  );
  for (const fileName of readdirSync(testServer.photoDirectory)) {
    rmSync(path.join(testServer.photoDirectory, fileName), { force: true });
  }
  overrides = {};
  await setConditions({ now: DEFAULT_NOW, cloudCoverPct: 0, kpIndex: 3 });
}
