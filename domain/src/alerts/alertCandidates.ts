import type { Alert, AlertContext, AlertWindow } from './alertTypes';
import { isWithinCaps } from './caps';
import { isRepeatOf, listAcceptedKinds } from './eligibility';

/** An eligible window with the time at which it would alert. */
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
  const { id, phenomenon, observingDay, seasonKey, fireAt } = window;
  return {
    phenomenonId: phenomenon.id,
    rarity: phenomenon.rarity,
    windowId: id,
    observingDay,
    seasonKey,
    kind,
    fireAt,
    window,
  };
}

/** An opening or a rare event is announced on its first day, not on its best. */
function hasEarlierAnnouncement(
  candidate: AlertCandidate,
  candidates: AlertCandidate[],
): boolean {
  return (
    candidate.kind !== 'windowApproaching' &&
    candidates.some(
      ({ phenomenonId, kind, observingDay }) =>
        phenomenonId === candidate.phenomenonId &&
        kind === candidate.kind &&
        observingDay < candidate.observingDay,
    )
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
    .filter((candidate) => !hasEarlierAnnouncement(candidate, candidates))
    .sort(compareCandidates)
    .at(0);
  return best
    ? [
        best,
        ...selectCandidates(windows, priorities, [...alerts, best], context),
      ]
    : [];
}
