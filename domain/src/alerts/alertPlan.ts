import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { toLocalDateTime } from '../time/timeZone';
import {
  type AlertCandidate,
  canAddAlert,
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
import {
  isRepeatOf,
  listAcceptedKinds,
  listEligibleWindows,
} from './eligibility';
import { getFireTime } from './fireTime';
import { isQuietTime } from './quietHours';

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

function isStillQualified(
  alert: StoredAlert,
  windows: TimedWindow[],
  context: AlertContext,
): boolean {
  const { now, prefs, timeZoneRules } = context;
  const window = windows.find(({ id }) => id === alert.windowId);
  const displayTime = Math.max(now, alert.fireAt);
  return (
    window !== undefined &&
    isAlertDevice(prefs, alert.pushToken) &&
    listAcceptedKinds(window, context).includes(alert.kind) &&
    Math.abs(window.fireAt - displayTime) <= MAX_FIRE_TIME_DRIFT_MS &&
    !isQuietTime(toLocalDateTime(displayTime, timeZoneRules), prefs)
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
  const allWindows = listTimedWindows(windows, context);
  const offerableWindows = allWindows.filter(
    ({ fireAt }) => fireAt <= now + OFFER_HORIZON_MS,
  );
  const revocableAlerts = storedAlerts.filter(
    (alert) => isPending(alert, now) && !alert.isRevoked,
  );
  const qualifiedAlerts = revocableAlerts.filter((alert) =>
    isStillQualified(alert, allWindows, context),
  );

  // The alerts that the user will have had once every revocation is confirmed.
  const schedule: Alert[] = storedAlerts.filter(
    (alert) => !isPending(alert, now),
  );
  const candidates: AlertCandidate[] = [];
  for (const priorities of PRIORITY_TIERS) {
    for (const alert of qualifiedAlerts) {
      if (
        priorities.includes(getPriority(alert)) &&
        canAddAlert(alert, schedule)
      ) {
        schedule.push(alert);
      }
    }
    // A rare event reserves its time in the schedule before it can be offered.
    const tierWindows = priorities.includes('windowApproaching')
      ? offerableWindows
      : allWindows;
    const tierCandidates = selectCandidates(
      tierWindows,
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
      candidates.filter(({ window }) => offerableWindows.includes(window)),
      storedAlerts,
    ),
  };
}
