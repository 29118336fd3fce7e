import type { SignalEvidence } from '../forecast/signalEvidence';
import type { AlertKind } from './alertPrefs';
import type { Alert, AlertWindow } from './alertTypes';
import { getOccurrenceDayCount } from './rareOccurrence';

/** Under 14, so that each series of spring tides can alert. */
const COOLDOWN_DAY_COUNT = 10;
const MIN_SCORE_GAIN = 10;

/** Returns false for a sight that is much the same from one day to the next. */
function isOneOffEvent({ kind }: SignalEvidence): boolean {
  return ['aurora', 'meteorShower', 'weatherCondition'].includes(kind);
}

export function isClearlyBetter(window: AlertWindow, alert: Alert): boolean {
  return window.score >= alert.score + MIN_SCORE_GAIN;
}

/** Returns true when an alert of `kind` for `window` would add nothing to `alert`. */
export function isRepeatOf(
  alert: Alert,
  window: AlertWindow,
  kind: AlertKind,
): boolean {
  if (alert.phenomenonId !== window.phenomenon.id) {
    return false;
  }
  const daysSinceAlert = window.observingDay - alert.observingDay;
  if (daysSinceAlert === 0) {
    return true;
  }
  switch (kind) {
    case 'rareNearby':
      return (
        alert.kind === kind &&
        Math.abs(daysSinceAlert) < (getOccurrenceDayCount(window.evidence) ?? 0)
      );
    case 'seasonOpening':
      return alert.kind === kind && alert.seasonKey === window.seasonKey;
    case 'windowApproaching':
      return (
        daysSinceAlert > 0 &&
        daysSinceAlert < COOLDOWN_DAY_COUNT &&
        !isOneOffEvent(window.evidence) &&
        !isClearlyBetter(window, alert)
      );
  }
}
