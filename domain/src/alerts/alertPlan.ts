import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { toLocalDateTime } from '../time/timeZone';
import {
  type AlertCandidate,
  canAddAlert,
  getAlertTime,
  getPriority,
  type Priority,
  selectCandidates,
  type TimedWindow,
} from './alertCandidates';
import { isAlertDevice } from './alertPrefs';
import type {
  Alert,
  AlertContext,
  AlertWindow,
  StoredAlert,
} from './alertTypes';
import { listAcceptedKinds, listEligibleWindows } from './eligibility';
import { getFireTime } from './fireTime';
import { isQuietTime } from './quietHours';
import { isRepeatOf } from './repeats';

export const OFFER_HORIZON_MS = 36 * HOUR_MS;
/** An alert keeps its time while its window moves by no more than this. */
const MAX_FIRE_TIME_DRIFT_MS = 30 * MINUTE_MS;
/** A candidate displaces the stored alerts of later tiers, but not those of its own. */
const PRIORITY_TIERS: Priority[][] = [
  ['decade'],
  ['multiyear'],
  ['windowApproaching', 'seasonOpening'],
];

interface AlertPlan {
  revokedIds: string[];
  newAlerts: Alert[];
}

/** Returns true when the phone may not have displayed `alert` yet. */
export function isPending(
  { state, fireAt }: StoredAlert,
  now: number,
): boolean {
  return state === 'offered' || fireAt > now;
}

function listTimedWindows(
  windows: AlertWindow[],
  context: AlertContext,
): TimedWindow[] {
  const { now, prefs, timeZoneRules } = context;
  return listEligibleWindows(windows, context).flatMap((window) => {
    const fireAt = getFireTime(window, now, prefs, timeZoneRules);
    return fireAt === null ? [] : { ...window, fireAt };
  });
}

/** Returns true when `alert` still qualifies at its time, and the caps allow it beside `schedule`. */
function canKeepAlert(
  alert: StoredAlert,
  windows: TimedWindow[],
  schedule: Alert[],
  context: AlertContext,
): boolean {
  const { now, prefs, timeZoneRules } = context;
  const window = windows.find(({ id }) => id === alert.windowId);
  if (!window) {
    return false;
  }
  const displayTime = Math.max(now, alert.fireAt);
  const driftMs =
    getAlertTime(window, alert.kind, schedule, context) - displayTime;
  return (
    isAlertDevice(prefs, alert.pushToken) &&
    listAcceptedKinds(window, context).includes(alert.kind) &&
    Math.abs(driftMs) <= MAX_FIRE_TIME_DRIFT_MS &&
    !isQuietTime(toLocalDateTime(displayTime, timeZoneRules), prefs) &&
    canAddAlert(alert, schedule)
  );
}

/** A revoked alert may still fire, so it blocks candidates until the phone confirms its cancellation. */
function selectUnblockedCandidates(
  candidates: AlertCandidate[],
  storedAlerts: StoredAlert[],
): Alert[] {
  const newAlerts: Alert[] = [];
  for (const { window, ...alert } of candidates) {
    if (
      canAddAlert(alert, [...storedAlerts, ...newAlerts]) &&
      !storedAlerts.some((stored) => isRepeatOf(stored, window, alert.kind))
    ) {
      newAlerts.push(alert);
    }
  }
  return newAlerts;
}

/** Decides which of a user's `storedAlerts` to revoke, and which alerts to offer. */
export function planAlerts(
  windows: AlertWindow[],
  storedAlerts: StoredAlert[],
  context: AlertContext,
): AlertPlan {
  const { now } = context;
  const timedWindows = listTimedWindows(windows, context);
  const revocableAlerts = storedAlerts.filter(
    (alert) => isPending(alert, now) && !alert.isRevoked,
  );

  // The alerts that the user will have had once every revocation is confirmed.
  const schedule: Alert[] = storedAlerts.filter(
    (alert) => !isPending(alert, now),
  );
  const candidates: AlertCandidate[] = [];
  for (const priorities of PRIORITY_TIERS) {
    for (const alert of revocableAlerts) {
      if (
        priorities.includes(getPriority(alert)) &&
        canKeepAlert(alert, timedWindows, schedule, context)
      ) {
        schedule.push(alert);
      }
    }
    const tierCandidates = selectCandidates(
      timedWindows,
      priorities,
      schedule,
      context,
    );
    schedule.push(...tierCandidates);
    candidates.push(...tierCandidates);
  }

  return {
    revokedIds: revocableAlerts
      .filter((alert) => !schedule.includes(alert))
      .map(({ id }) => id),
    newAlerts: selectUnblockedCandidates(
      // A later candidate only reserves its share of the caps.
      candidates.filter(({ fireAt }) => fireAt <= now + OFFER_HORIZON_MS),
      storedAlerts,
    ),
  };
}
