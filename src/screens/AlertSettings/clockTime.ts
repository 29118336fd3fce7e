import { parseClockTime } from '@earthshine/domain/alerts/quietHours';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import {
  type TimeZoneRules,
  toOffsetDateTime,
} from '@earthshine/domain/time/timeZone';

// A clock time has no date or zone, so it is picked and formatted on one day in UTC.
const REFERENCE_MIDNIGHT = Date.UTC(2000, 0, 1);
export const UTC_RULES: TimeZoneRules = {
  timeZone: 'UTC',
  utcOffsets: [{ startsAt: 0, offsetMinutes: 0 }],
};

/** Converts `HH:MM` to epoch ms. */
export function fromClockTime(clockTime: string): number {
  return REFERENCE_MIDNIGHT + parseClockTime(clockTime) * MINUTE_MS;
}

export function toClockTime(time: number): string {
  return toOffsetDateTime(time, 0).format('HH:mm');
}
