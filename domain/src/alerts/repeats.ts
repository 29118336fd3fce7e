import type { AlertKind } from './alertPrefs';
import type { Alert, AlertWindow } from './alertTypes';
import { getOccurrenceDayCount } from './rareOccurrence';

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
