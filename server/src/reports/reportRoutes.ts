import { getObservingDay } from '@earthshine/domain/forecast/observingDay';
import {
  reportRequestSchema,
  reportSiteSchema,
} from '@earthshine/domain/reports/reportsApi';
import { DAY_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { Router } from 'express';
import { requireAccountSession, runUserTransaction } from '../auth/sessions';
import { requirePhenomenon } from '../catalog/catalog';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { type ReportKey, selectOwnReport, upsertReport } from './reportQueries';

/** Adds the site's current observing date. Throws unless the site takes reports. */
function createReportKey(
  { catalog, clock }: AppDependencies,
  ids: Omit<ReportKey, 'observingDate'>,
): ReportKey {
  const phenomenon = requirePhenomenon(catalog, ids.phenomenonId);
  if (phenomenon.signalModel.kind !== 'sightingReports') {
    throw new ApiError(
      400,
      'invalid_parameter',
      'phenomenonId: its forecast does not use sighting reports',
    );
  }
  const site = phenomenon.sites.find(({ id }) => id === ids.siteId);
  if (!site) {
    throw new ApiError(
      400,
      'invalid_parameter',
      'siteId: not a site of this phenomenon',
    );
  }
  const day = getObservingDay(phenomenon, site.lon, clock.getTime());
  return { ...ids, observingDate: toIsoTime(day * DAY_MS).slice(0, 10) };
}

export function createReportRouter(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();

  router.post('/phenomena/:id/reports', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const { siteId, isSeen } = parseInput(reportRequestSchema, request.body);
    const key = createReportKey(dependencies, {
      userId: session.userId,
      phenomenonId: request.params.id,
      siteId,
    });
    await runUserTransaction(pool, session, (client) =>
      upsertReport(client, key, isSeen, clock.getTime()),
    );
    response.json({ isSeen });
  });

  router.get('/phenomena/:id/reports/own', async (request, response) => {
    const { userId } = await requireAccountSession(dependencies, request);
    const { siteId } = parseInput(reportSiteSchema, request.query);
    const phenomenonId = request.params.id;
    const key = createReportKey(dependencies, { userId, phenomenonId, siteId });
    response.json(await selectOwnReport(pool, key));
  });

  return router;
}
