import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTemporaryDatabase } from '../../dev/database/localDatabase';
import { isConnectionError } from '../../server/src/database/connectionErrors';
import { createPool, runTransaction } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { startStalledServer } from './stalledServer';

it('closes the connection of a transaction that gets no answer', async (context) => {
  const database = await createTemporaryDatabase();
  context.after(database.drop);
  const pool = createPool(database.url, createLogger('silent'), 50);

  await assert.rejects(
    runTransaction(pool, (client) => client.query('SELECT pg_sleep(60)')),
    isConnectionError,
  );

  assert.equal(pool.totalCount, 0);
});

it('aborts a request that is still open at the shutdown timeout', async () => {
  const server = await startStalledServer();
  const rejection = assert.rejects(fetch(server.url), /fetch failed/);
  await server.waitForRequest();

  await server.stop();

  await rejection;
});
