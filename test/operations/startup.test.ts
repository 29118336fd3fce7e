import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { ProductionProcess } from '../../dev/server/ProductionProcess';
import { createTemporaryStorage } from '../../dev/server/temporaryStorage';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createPool } from '../../server/src/database/pool';
import { startHttpServer } from '../../server/src/http/httpServer';
import { createLogger } from '../../server/src/logger';
import { claimPhotoDirectory } from '../../server/src/photos/claimPhotoDirectory';
import { startDatabaseProxy } from './proxies';
import { startStalledServer } from './stalledServer';

const logger = createLogger('silent');

async function createStorage(context) {
  const storage = await createTemporaryStorage();
  context.after(storage.remove);
  return storage;
}

it('exits with one line for each missing or invalid setting', async () => {
  const missingNames = ['MAIL_FROM', 'SECRET_KEY'];
  const invalidSettings = {
    DATABASE_URL: 'localhost/earthshine',
    PORT: 'http',
    LOG_LEVEL: 'verbose',
    PHOTO_DIRECTORY: 'photos',
    PHOTO_QUOTA_MB: '2 GB',
    PUBLIC_URL: 'earthshine.example',
    SMTP_URL: 'localhost:25',
    TRUSTED_PROXIES: '127.0.0.1, nginx',
    APPLE_TEAM_ID: 'short',
  };

  const { exitCode, stderr } = await new ProductionProcess(invalidSettings)
    .exit;

  const [heading, ...names] = stderr
    .trim()
    .split('\n')
    .map((line) => line.split(':')[0].trim());
  assert.deepEqual([exitCode, heading], [1, 'Invalid settings']);
  assert.deepEqual(
    names.sort(),
    [...missingNames, ...Object.keys(invalidSettings)].sort(),
  );
});

it('names DATABASE_URL when PostgreSQL is unreachable', async (context) => {
  const { databaseUrl } = await createStorage(context);
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stop();

  await assert.rejects(
    migrateDatabase(createPool(proxy.url, logger), logger),
    /Cannot connect to PostgreSQL at DATABASE_URL: connect ECONNREFUSED/,
  );
});

it('names a PORT that is in use', async (context) => {
  const { port, stop } = await startStalledServer();
  context.after(stop);

  await assert.rejects(
    startHttpServer(() => {}, '127.0.0.1', port),
    {
      message: `Cannot listen on HOST 127.0.0.1, PORT ${port}: the port is in use`,
    },
  );
});

it('names a PHOTO_DIRECTORY that cannot be created', async () => {
  const pathBelowFile = path.join(import.meta.filename, 'photos');

  await assert.rejects(
    claimPhotoDirectory(pathBelowFile, { id: 'first', hasPhotos: false }),
    /Cannot use PHOTO_DIRECTORY: ENOTDIR/,
  );
});

it('refuses the PHOTO_DIRECTORY of another database', async (context) => {
  const { photoDirectory } = await createStorage(context);
  await claimPhotoDirectory(photoDirectory, { id: 'first', hasPhotos: false });

  await assert.rejects(
    claimPhotoDirectory(photoDirectory, { id: 'second', hasPhotos: false }),
    /belongs to another database/,
  );
});

it('refuses an empty PHOTO_DIRECTORY when the database lists photos', async (context) => {
  const { photoDirectory } = await createStorage(context);

  await assert.rejects(
    claimPhotoDirectory(photoDirectory, { id: 'first', hasPhotos: true }),
    /Mount or restore the directory/,
  );
});

it('lets several servers migrate an empty database at once', async (context) => {
  const { databaseUrl } = await createStorage(context);
  const pools = Array.from({ length: 4 }, () =>
    createPool(databaseUrl, logger),
  );

  const migrations = pools.map((pool) =>
    migrateDatabase(pool, logger).finally(() => pool.end()),
  );

  await assert.doesNotReject(Promise.all(migrations));
});
