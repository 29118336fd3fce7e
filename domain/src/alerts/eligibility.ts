import { MIN_SCORE_BY_VERDICT } from '../forecast/score';
import type { AlertKind } from './alertPrefs';
import type { Alert, AlertContext, AlertWindow } from './alertTypes';
import { getOccurrenceDayCount } from './rareOccurrence';

/** An entry inherits the followers of the entries that it replaces. */
export function isFollowed(
  {
    id,
    replacesIds = [],
  }: Pick<AlertWindow['phenomenon'], 'id' | 'replacesIds'>,
  followedIds: string[],
): boolean {
  return [id, ...replacesIds].some((entryId) => followedIds.includes(entryId));
}

function isReplacedBy(window: AlertWindow, other: AlertWindow): boolean {
  return (
    other.observingDay === window.observingDay &&
    (other.phenomenon.replacesIds ?? []).includes(window.phenomenon.id)
  );
}

/** Keeps the windows that are good enough, near enough and not based on estimated Kp. */
export function listEligibleWindows(
  windows: AlertWindow[],
  { prefs }: AlertContext,
): AlertWindow[] {
  const goodWindows = windows.filter(
    ({ score, distanceKm, evidence }) =>
      score >= MIN_SCORE_BY_VERDICT[prefs.minVerdict] &&
      distanceKm <= prefs.radiusKm &&
      !(evidence.kind === 'aurora' && evidence.kpSource === 'estimate'),
  );
  return goodWindows.filter(
    (window) => !goodWindows.some((other) => isReplacedBy(window, other)),
  );
}

/** Returns the kinds of alert that the user accepts for `window`, the most specific first. */
export function listAcceptedKinds(
  { phenomenon, evidence, seasonKey }: AlertWindow,
  { prefs, followedIds }: AlertContext,
): AlertKind[] {
  const kinds: AlertKind[] = [];
  if (
    phenomenon.rarity !== 'annual' &&
    getOccurrenceDayCount(evidence) !== null
  ) {
    kinds.push('rareNearby');
  }
  if (isFollowed(phenomenon, followedIds)) {
    if (seasonKey !== null) {
      kinds.push('seasonOpening');
    }
    kinds.push('windowApproaching');
  }
  return kinds.filter((kind) => prefs.kinds.includes(kind));
}

/** Returns true when `alert` already covers the observing day, season or occurrence of `window`. */
export function isRepeatOf(
  alert: Alert,
  window: AlertWindow,
  kind: AlertKind,
): boolean {
  if (alert.phenomenonId !== window.phenomenon.id) {
    return false;
  }
  const dayCount = Math.abs(alert.observingDay - window.observingDay);
  if (dayCount === 0) {
    return true;
  }
  switch (kind) {
    case 'rareNearby':
      return (
        alert.kind === kind &&
        dayCount < (getOccurrenceDayCount(window.evidence) ?? 0)
      );
    case 'seasonOpening':
      return alert.kind === kind && alert.seasonKey === window.seasonKey;
    case 'windowApproaching':
      return false;
  }
}
