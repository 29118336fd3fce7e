import type { AlertKind } from './alertPrefs';
import type { Alert, AlertContext, AlertWindow } from './alertTypes';
import { isWithinCaps, listCapExpiryTimes } from './caps';
import { listAcceptedKinds } from './eligibility';
import { getFireTime } from './fireTime';
import { isRepeatOf } from './repeats';

const MIN_SCORE_GAIN = 10;

/** An eligible window with the time at which it would alert without the caps. */
export interface TimedWindow extends AlertWindow {
  fireAt: number;
}

export interface AlertCandidate extends Alert {
  window: TimedWindow;
}

/** Descending. */
const PRIORITIES = [
  'decade',
  'multiyear',
  'windowApproaching',
  'seasonOpening',
] as const;
export type Priority = (typeof PRIORITIES)[number];

export function getPriority({ kind, rarity }: Alert): Priority {
  if (kind !== 'rareNearby') {
    return kind;
  }
  return rarity === 'decade' ? 'decade' : 'multiyear';
}

function compareCandidates(
  first: AlertCandidate,
  second: AlertCandidate,
): number {
  return (
    PRIORITIES.indexOf(getPriority(first)) -
      PRIORITIES.indexOf(getPriority(second)) ||
    second.window.score - first.window.score ||
    first.observingDay - second.observingDay ||
    first.window.distanceKm - second.window.distanceKm
  );
}

/** Delays a rare event until the caps allow it beside `alerts`, if its window lasts that long. */
export function getAlertTime(
  window: TimedWindow,
  kind: AlertKind,
  alerts: Alert[],
  { prefs, timeZoneRules }: AlertContext,
): number {
  if (kind !== 'rareNearby' || canAddAlert(window, alerts)) {
    return window.fireAt;
  }
  const delayedTime = listCapExpiryTimes(alerts.map(({ fireAt }) => fireAt))
    .filter((time) => time > window.fireAt)
    .flatMap((time) => getFireTime(window, time, prefs, timeZoneRules) ?? [])
    .find((fireAt) => canAddAlert({ fireAt }, alerts));
  return delayedTime ?? window.fireAt;
}

/** Returns null when every kind that the user accepts would repeat one of `alerts`. */
function createCandidate(
  window: TimedWindow,
  alerts: Alert[],
  context: AlertContext,
): AlertCandidate | null {
  const kind = listAcceptedKinds(window, context).find(
    (acceptedKind) =>
      !alerts.some((alert) => isRepeatOf(alert, window, acceptedKind)),
  );
  if (!kind) {
    return null;
  }
  const { id, phenomenon, observingDay, seasonKey } = window;
  return {
    phenomenonId: phenomenon.id,
    rarity: phenomenon.rarity,
    windowId: id,
    observingDay,
    seasonKey,
    kind,
    fireAt: getAlertTime(window, kind, alerts, context),
    window,
  };
}

/** An entry alerts on its first day. Only a followed window that is clearly better goes before that. */
function yieldsToEarlierDay(
  { phenomenonId, kind, observingDay, window }: AlertCandidate,
  candidates: AlertCandidate[],
): boolean {
  return candidates.some(
    (other) =>
      other.phenomenonId === phenomenonId &&
      other.kind === kind &&
      other.observingDay < observingDay &&
      !(
        kind === 'windowApproaching' &&
        window.score >= other.window.score + MIN_SCORE_GAIN
      ),
  );
}

export function canAddAlert(
  { fireAt }: { fireAt: number },
  alerts: Alert[],
): boolean {
  return isWithinCaps(
    fireAt,
    alerts.map((alert) => alert.fireAt),
  );
}

/** Returns the best new alerts of `priorities` that the caps allow beside `alerts`. */
export function selectCandidates(
  windows: TimedWindow[],
  priorities: Priority[],
  alerts: Alert[],
  context: AlertContext,
): AlertCandidate[] {
  const candidates = windows
    .flatMap((window) => createCandidate(window, alerts, context) ?? [])
    .filter(
      (candidate) =>
        priorities.includes(getPriority(candidate)) &&
        canAddAlert(candidate, alerts),
    );
  const best = candidates
    .filter((candidate) => !yieldsToEarlierDay(candidate, candidates))
    .sort(compareCandidates)
    .at(0);
  return best
    ? [
        best,
        ...selectCandidates(windows, priorities, [...alerts, best], context),
      ]
    : [];
}
