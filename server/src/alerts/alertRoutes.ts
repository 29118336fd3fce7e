import {
  alertPathSchema,
  deliveryReportSchema,
  syncRequestSchema,
} from '@earthshine/domain/alerts/alertApi';
import { alertPrefsChangesSchema } from '@earthshine/domain/alerts/alertPrefs';
import { getBestVerdict } from '@earthshine/domain/alerts/bestVerdict';
import {
  type PhenomenonSummary,
  phenomenonSummarySchema,
} from '@earthshine/domain/catalog/catalogApi';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { Router } from 'express';
import { requireSession, runUserTransaction } from '../auth/sessions';
import { type Catalog, requirePhenomenon } from '../catalog/catalog';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import {
  applyDeliveryReport,
  markAlertOpened,
  selectInbox,
} from './alertQueries';
import { syncAlerts } from './alertSync';
import { deleteFollow, insertFollow, selectFollows } from './followQueries';
import { selectPrefs, upsertPrefs } from './prefsQueries';

/** Omits a row whose entry has left the catalog. */
function addPhenomena<Row extends { phenomenonId: string }>(
  catalog: Catalog,
  rows: Row[],
): (Row & { phenomenon: PhenomenonSummary })[] {
  return rows.flatMap((row) => {
    const phenomenon = catalog.phenomenaById.get(row.phenomenonId);
    return phenomenon
      ? { ...row, phenomenon: phenomenonSummarySchema.parse(phenomenon) }
      : [];
  });
}

export function createAlertRouter(dependencies: AppDependencies): Router {
  const { pool, clock, catalog } = dependencies;
  const router = Router();
  const getCachedBestVerdict = memoizeFunction(
    catalog.phenomena.length,
    (phenomenonId: string) => getBestVerdict(phenomenonId, catalog.phenomena),
  );

  router.get('/prefs', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    response.json(await selectPrefs(pool, userId));
  });

  router.put('/prefs', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const changes = parseInput(alertPrefsChangesSchema, request.body);
    const savedPrefs = await runUserTransaction(
      pool,
      session,
      async (client) => {
        const prefs = {
          ...(await selectPrefs(client, session.userId)),
          ...changes,
        };
        await upsertPrefs(client, session.userId, prefs);
        return prefs;
      },
    );
    response.json(savedPrefs);
  });

  router.get('/follows', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    const follows = await selectFollows(pool, userId);
    const items = addPhenomena(catalog, follows).map((follow) => ({
      ...follow,
      bestVerdict: getCachedBestVerdict(follow.phenomenonId),
    }));
    response.json({ items });
  });

  router.put('/follows/:phenomenonId', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const { id } = requirePhenomenon(catalog, request.params.phenomenonId);
    await runUserTransaction(pool, session, (client) =>
      insertFollow(client, session.userId, id, clock.getTime()),
    );
    response.sendStatus(204);
  });

  router.delete('/follows/:phenomenonId', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const { id } = requirePhenomenon(catalog, request.params.phenomenonId);
    await runUserTransaction(pool, session, (client) =>
      deleteFollow(client, session.userId, id),
    );
    response.sendStatus(204);
  });

  router.post('/alerts/sync', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const syncRequest = parseInput(syncRequestSchema, request.body);
    const items = await syncAlerts(dependencies, session, syncRequest);
    response.json({ serverTime: toIsoTime(clock.getTime()), items });
  });

  // For a phone that has cancellations to report, but requests no alerts.
  router.post('/alerts/report', async (request, response) => {
    const session = await requireSession(dependencies, request);
    const report = parseInput(deliveryReportSchema, request.body);
    await runUserTransaction(pool, session, (client) =>
      applyDeliveryReport(client, session.userId, report),
    );
    response.sendStatus(204);
  });

  router.get('/alerts', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    const alerts = await selectInbox(pool, userId, clock.getTime());
    response.json({ items: addPhenomena(catalog, alerts) });
  });

  router.post('/alerts/:id/open', async (request, response) => {
    const { userId } = await requireSession(dependencies, request);
    const { id } = parseInput(alertPathSchema, request.params);
    await markAlertOpened(pool, userId, id);
    response.sendStatus(204);
  });

  return router;
}
