import path from 'node:path';
import { computeMoonState } from '@earthshine/domain/forecast/SiteConditions';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import type { Logger } from 'pino';
import { deleteRestoredUsers } from './account/deleteRestoredUsers';
import { createDirectoryTombstones } from './account/userTombstones';
import { createApp } from './app';
import { buildIndexes } from './buildIndexes';
import { loadCatalog } from './catalog/catalog';
import { systemClock } from './clock';
import { migrateDatabase, selectDatabaseId } from './database/migrate';
import { createPool } from './database/pool';
import type { AppDependencies } from './dependencies';
import { startHttpServer } from './http/httpServer';
import { listJobs } from './jobs/listJobs';
import { runJobs } from './jobs/runJobs';
import { createSmtpMailer } from './mail/mailer';
import { claimPhotoDirectory } from './photos/claimPhotoDirectory';
import { hasAnyPhoto } from './photos/photoQueries';
import { createDirectoryStorage } from './photos/photoStorage';
import type { Settings } from './settings';
import { createImportedWeatherProvider } from './weather/importedWeatherProvider';

/** Frees the pool of connections that a failover or a network fault left unanswered. */
const QUERY_TIMEOUT_MS = 30 * SECOND_MS;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Starts the production server. The message of a startup error names the setting to check. */
export async function startServer(
  settings: Settings,
  logger: Logger,
): Promise<RunningServer> {
  const { DATABASE_URL, PHOTO_DIRECTORY, HOST, PORT } = settings;
  // A migration may take longer than the query timeout.
  const migrationPool = createPool(DATABASE_URL, logger);
  await migrateDatabase(migrationPool, logger);
  await migrationPool.end();

  const pool = createPool(DATABASE_URL, logger, QUERY_TIMEOUT_MS);
  const idPath = await claimPhotoDirectory(PHOTO_DIRECTORY, {
    id: await selectDatabaseId(pool),
    hasPhotos: await hasAnyPhoto(pool),
  });
  const dependencies: AppDependencies = {
    settings,
    pool,
    logger,
    mailer: createSmtpMailer(settings),
    photoStorage: await createDirectoryStorage(PHOTO_DIRECTORY, idPath),
    userTombstones: await createDirectoryTombstones(
      path.join(PHOTO_DIRECTORY, 'deleted-users'),
    ),
    clock: systemClock,
    catalog: loadCatalog(),
    weatherProvider: createImportedWeatherProvider(pool, systemClock),
    moonModel: computeMoonState,
  };
  await deleteRestoredUsers(dependencies);
  await buildIndexes(dependencies);

  const server = await startHttpServer(createApp(dependencies), HOST, PORT);
  const jobRunner = await runJobs(pool, logger, listJobs(dependencies));
  return {
    port: server.port,
    stop: async () => {
      await Promise.all([server.close(), jobRunner.stop()]);
      await pool.end();
    },
  };
}
