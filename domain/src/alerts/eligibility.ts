import { MIN_SCORE_BY_VERDICT } from '../forecast/score';
import type { AlertKind } from './alertPrefs';
import type { AlertContext, AlertWindow } from './alertTypes';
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

function listFollowerKinds({ seasonKey, evidence }: AlertWindow): AlertKind[] {
  if (seasonKey === null) {
    return ['windowApproaching'];
  }
  // A shower's first good night is usually its peak, which must not get the lowest priority.
  return evidence.kind === 'meteorShower'
    ? ['windowApproaching', 'seasonOpening']
    : ['seasonOpening', 'windowApproaching'];
}

/** Returns the kinds of alert that the user accepts for `window`, in order of preference. */
export function listAcceptedKinds(
  window: AlertWindow,
  { prefs, followedIds }: AlertContext,
): AlertKind[] {
  const { phenomenon, evidence } = window;
  const kinds: AlertKind[] = [];
  if (
    phenomenon.rarity !== 'annual' &&
    getOccurrenceDayCount(evidence) !== null
  ) {
    kinds.push('rareNearby');
  }
  if (isFollowed(phenomenon, followedIds)) {
    kinds.push(...listFollowerKinds(window));
  }
  return kinds.filter((kind) => prefs.kinds.includes(kind));
}
