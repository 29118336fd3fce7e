import { MIN_REMAINING_WINDOW_MS } from '../forecast/ranking';
import { HOUR_MS } from '../time/durations';
import type { Interval } from '../time/interval';
import type { TimeZoneRules } from '../time/timeZone';
import { type QuietHours, skipQuietHours } from './quietHours';

const LEAD_TIME_MS = 2 * HOUR_MS;

/** Returns when to alert for a window; null when it is nearly over, or ends before quiet hours do. */
export function getFireTime(
  { start, end }: Interval,
  now: number,
  quietHours: QuietHours,
  rules: TimeZoneRules,
): number | null {
  const fireAt = skipQuietHours(
    Math.max(now, start - LEAD_TIME_MS),
    quietHours,
    rules,
  );
  const isFoundTooLate =
    fireAt === now && start <= now && end - now < MIN_REMAINING_WINDOW_MS;
  return isFoundTooLate || fireAt >= end ? null : fireAt;
}
