import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/accountRoutes';
import { createAlertRouter } from './alerts/alertRoutes';
import { createAuthRouter } from './auth/authRoutes';
import { createCatalogRouter } from './catalog/catalogRoutes';
import type { AppDependencies } from './dependencies';
import { createFieldClockRouter } from './fieldClock/fieldClockRoutes';
import { createForecastRouter } from './forecast/forecastRoutes';
import { createHealthRouter } from './health/healthRoutes';
import { ApiError } from './http/ApiError';
import { createErrorHandler } from './http/errorHandler';
import { preventCaching } from './http/preventCaching';
import { createRequestLimit } from './http/rateLimits';
import { createRequestLog } from './http/requestLog';
import { createJournalResource } from './journal/journalResource';
import { createPageRouter } from './pages/pageRoutes';
import { createPasskeyRouter } from './passkeys/passkeyRoutes';
import { createPhotoRouter } from './photos/photoRoutes';
import { createPlaceRouter } from './places/placeRoutes';
import { createReportRouter } from './reports/reportRoutes';
import { SAVED_PLACE_RESOURCE } from './savedPlaces/savedPlaceResource';
import { createSyncRouter } from './sync/syncRoutes';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.TRUSTED_PROXIES);
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet());
  app.use(preventCaching);
  app.use(createRequestLimit(dependencies));
  app.use(compression());
  app.use(express.json({ limit: '64kb' }));

  app.use(createHealthRouter(dependencies));
  app.use(createForecastRouter(dependencies));
  app.use(createCatalogRouter(dependencies));
  app.use(createPlaceRouter(dependencies));
  app.use(createFieldClockRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createPasskeyRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createAlertRouter(dependencies));
  app.use(createReportRouter(dependencies));
  app.use(createSyncRouter(dependencies, createJournalResource(dependencies)));
  app.use(createSyncRouter(dependencies, SAVED_PLACE_RESOURCE));
  app.use(createPhotoRouter(dependencies));
  app.use(createPageRouter(dependencies));

  app.use(() => {
    throw new ApiError(404, 'not_found', 'No such route');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
