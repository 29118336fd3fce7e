import type { Dayjs } from 'dayjs';
import { MINUTE_MS } from '../time/durations';
import { floorTime } from '../time/interval';
import { type TimeZoneRules, toLocalDateTime } from '../time/timeZone';
import type { AlertPrefs } from './alertPrefs';

const MINUTES_PER_DAY = 24 * 60;

export type QuietHours = Pick<AlertPrefs, 'quietStart' | 'quietEnd'>;

/** Converts `HH:MM` to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  const [hour, minute] = clockTime.split(':').map(Number);
  return 60 * hour + minute;
}

/** Returns a count from 1 to a whole day. */
function countMinutesUntil(clockTime: string, localDateTime: Dayjs): number {
  const minuteCount =
    parseClockTime(clockTime) -
    (60 * localDateTime.hour() + localDateTime.minute());
  return minuteCount > 0 ? minuteCount : minuteCount + MINUTES_PER_DAY;
}

/** Quiet hours are [`quietStart`, `quietEnd`), and may cross midnight. Equal values disable them. */
export function isQuietTime(
  localDateTime: Dayjs,
  { quietStart, quietEnd }: QuietHours,
): boolean {
  return (
    countMinutesUntil(quietEnd, localDateTime) <
    countMinutesUntil(quietStart, localDateTime)
  );
}

/** Returns the first instant from `time` that is outside quiet hours. */
export function skipQuietHours(
  time: number,
  quietHours: QuietHours,
  rules: TimeZoneRules,
): number {
  const localDateTime = toLocalDateTime(time, rules);
  if (!isQuietTime(localDateTime, quietHours)) {
    return time;
  }
  const endTime =
    floorTime(time, MINUTE_MS) +
    countMinutesUntil(quietHours.quietEnd, localDateTime) * MINUTE_MS;
  // A daylight saving change before `endTime` moves the end, so the search resumes there.
  const transitionTime =
    rules.utcOffsets.find(({ startsAt }) => startsAt > time)?.startsAt ??
    Infinity;
  return skipQuietHours(Math.min(endTime, transitionTime), quietHours, rules);
}
