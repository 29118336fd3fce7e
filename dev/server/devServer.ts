import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/src/app';
import { loadCatalog } from '../../server/src/catalog/catalog';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createPool } from '../../server/src/database/pool';
import type { AppDependencies } from '../../server/src/dependencies';
import { createErrorHandler } from '../../server/src/http/errorHandler';
import { startHttpServer } from '../../server/src/http/httpServer';
import { listJobs } from '../../server/src/jobs/listJobs';
import { runJobs } from '../../server/src/jobs/runJobs';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createDirectoryStorage } from '../../server/src/photos/photoStorage';
import { settingsSchema } from '../../server/src/settings';
import { parseSettings } from '../../server/src/utils/parseSettings';
import { createImportedWeatherProvider } from '../../server/src/weather/importedWeatherProvider';
import { DevConditions } from './DevConditions';
import { createDevRouter } from './devRoutes';
import { DEV_SETTING_DEFAULTS } from './devSettings';
import { Mailbox } from './Mailbox';
import { createMemoryTombstones } from './memoryTombstones';
import { standInWeatherProvider } from './standInWeather';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevServer {
  url: string;
  conditions: DevConditions;
  mailbox: Mailbox;
  dependencies: AppDependencies;
  stop(): Promise<void>;
}

/** Starts the real app with stand-ins handed in. Tests replace more of them through `replacements`. */
export async function startDevServer(
  environment: NodeJS.ProcessEnv,
  replacements: Partial<AppDependencies> = {},
): Promise<DevServer> {
  const mailbox = new Mailbox();
  const settings = parseSettings(settingsSchema, {
    ...DEV_SETTING_DEFAULTS,
    ...environment,
    // smtp-server delays each new connection by 100 ms.
    SMTP_URL: `${await mailbox.start()}?pool=true`,
  });
  const logger = replacements.logger ?? createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  await migrateDatabase(pool, logger);

  const conditions = new DevConditions();
  const hasSource = settings.WEATHER_SOURCE || settings.KP_SOURCE;
  const weatherProvider =
    replacements.weatherProvider ??
    (hasSource
      ? createImportedWeatherProvider(pool, conditions.clock)
      : standInWeatherProvider);
  const dependencies: AppDependencies = {
    settings,
    pool,
    logger,
    mailer: createSmtpMailer(settings),
    photoStorage: conditions.wrapPhotoStorage(
      await createDirectoryStorage(settings.PHOTO_DIRECTORY),
    ),
    userTombstones: createMemoryTombstones(),
    clock: conditions.clock,
    moonModel: conditions.moonModel,
    ...replacements,
    catalog: replacements.catalog ?? loadCatalog(),
    weatherProvider: conditions.wrapWeatherProvider(weatherProvider),
  };

  const app = express().use(
    cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: '*' }),
    createDevRouter(
      conditions,
      mailbox,
      weatherProvider === standInWeatherProvider,
    ),
    createApp(dependencies),
    createErrorHandler(logger),
  );
  const jobRunner = await runJobs(pool, logger, listJobs(dependencies));
  const server = await startHttpServer(app, settings.HOST, settings.PORT);

  return {
    url: `http://${settings.HOST}:${server.port}`,
    conditions,
    mailbox,
    dependencies,
    stop: async () => {
      await server.close();
      await jobRunner.stop();
      await mailbox.stop();
      await pool.end();
    },
  };
}
