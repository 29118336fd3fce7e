import type {
  AlertOffer,
  SyncRequest,
} from '@earthshine/domain/alerts/alertApi';
import { isPending, planAlerts } from '@earthshine/domain/alerts/alertPlan';
import { isAlertDevice } from '@earthshine/domain/alerts/alertPrefs';
import {
  type AlertText,
  createAlertText,
} from '@earthshine/domain/alerts/alertText';
import type { Alert, AlertContext } from '@earthshine/domain/alerts/alertTypes';
import { MAX_OCCURRENCE_DAY_COUNT } from '@earthshine/domain/alerts/rareOccurrence';
import { Formatter } from '@earthshine/domain/format/Formatter';
import { DAY_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { getUtcOffsetMinutes } from '@earthshine/domain/time/timeZone';
import { runUserTransaction, type Session } from '../auth/sessions';
import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { getTimeZoneRules } from '../places/timeZoneRules';
import { type AlertForecast, computeAlertForecast } from './alertForecast';
import {
  type AlertRecord,
  applyDeliveryReport,
  insertAlert,
  revokeAlert,
  selectAlertsSince,
  updateAlertText,
} from './alertQueries';
import { selectFollows } from './followQueries';
import { selectPrefs } from './prefsQueries';

const OFFER_LIFETIME_MS = 5 * MINUTE_MS;
/** No season or rare occurrence lasts longer. */
const HISTORY_DURATION_MS = MAX_OCCURRENCE_DAY_COUNT * DAY_MS;

/** The inputs of one sync's transaction. */
interface Sync {
  database: Database;
  userId: string;
  request: SyncRequest;
  context: AlertContext;
  forecast: AlertForecast;
}

async function loadContext(
  database: Database,
  userId: string,
  timeZone: string,
  now: number,
): Promise<AlertContext> {
  const follows = await selectFollows(database, userId);
  return {
    now,
    prefs: await selectPrefs(database, userId),
    followedIds: follows.map(({ phenomenonId }) => phenomenonId),
    timeZoneRules: getTimeZoneRules(timeZone, now),
  };
}

function describeAlert(
  { request, context, forecast }: Sync,
  { kind, windowId, fireAt }: Alert,
): AlertText {
  const formatter = new Formatter({
    now: fireAt,
    units: request.units,
    timeFormat: request.timeFormat,
    locale: {
      getUtcOffsetMinutes: (time) =>
        getUtcOffsetMinutes(time, context.timeZoneRules),
    },
    timeZoneRules: null,
  });
  return createAlertText(
    kind,
    forecast.itemsByWindowId.get(windowId)!,
    forecast.freshness,
    formatter,
  );
}

/** Revokes and offers alerts, and updates the text of those that stay. */
async function applyPlan(sync: Sync, alerts: AlertRecord[]): Promise<void> {
  const { database, userId, request, context, forecast } = sync;
  const { revokedIds, newAlerts } = planAlerts(
    forecast.windows,
    alerts,
    context,
  );
  for (const alert of alerts) {
    if (revokedIds.includes(alert.id)) {
      await revokeAlert(database, alert.id);
    } else if (alert.fireAt > context.now && !alert.isRevoked) {
      await updateAlertText(database, alert.id, describeAlert(sync, alert));
    }
  }
  for (const alert of newAlerts) {
    await insertAlert(database, userId, request.pushToken, {
      ...alert,
      ...describeAlert(sync, alert),
    });
  }
}

function selectHistory({
  database,
  userId,
  context,
}: Sync): Promise<AlertRecord[]> {
  return selectAlertsSince(database, userId, context.now - HISTORY_DURATION_MS);
}

async function selectPendingDeviceAlerts(sync: Sync): Promise<AlertRecord[]> {
  return (await selectHistory(sync)).filter(
    (alert) =>
      alert.pushToken === sync.request.pushToken &&
      isPending(alert, sync.context.now),
  );
}

function toOffer(
  catalog: Catalog,
  {
    id,
    phenomenonId,
    windowId,
    kind,
    fireAt,
    title,
    body,
    isRevoked,
  }: AlertRecord,
): AlertOffer {
  return {
    id,
    phenomenonId,
    windowId,
    kind,
    fireAt: toIsoTime(fireAt),
    expiresAt: toIsoTime(fireAt + OFFER_LIFETIME_MS),
    title,
    body,
    isRevoked,
    replacesIds: catalog.phenomenaById.get(phenomenonId)?.replacesIds,
  };
}

/** Applies a device's report, and returns the alerts that it must schedule or cancel. */
export async function syncAlerts(
  dependencies: AppDependencies,
  session: Session,
  request: SyncRequest,
): Promise<AlertOffer[]> {
  const { pool, clock, catalog } = dependencies;
  const { userId } = session;
  const { lat, lon, timeZone, pushToken } = request;
  const forecast = await computeAlertForecast(
    dependencies,
    { lat, lon },
    await loadContext(pool, userId, timeZone, clock.getTime()),
  );

  const alerts = await runUserTransaction(pool, session, async (database) => {
    // Loaded again, because preferences and follows can change until the user is locked.
    const context = await loadContext(
      database,
      userId,
      timeZone,
      clock.getTime(),
    );
    const sync = { database, userId, request, context, forecast };
    await applyDeliveryReport(database, userId, request);
    if (isAlertDevice(context.prefs, pushToken)) {
      await applyPlan(sync, await selectHistory(sync));
    } else {
      for (const { id } of await selectPendingDeviceAlerts(sync)) {
        await revokeAlert(database, id);
      }
    }
    return selectPendingDeviceAlerts(sync);
  });
  return alerts.map((alert) => toOffer(catalog, alert));
}
