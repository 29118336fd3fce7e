import { DAY_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { findFirstChange, floorTime } from '@earthshine/domain/time/interval';
import type { TimeZoneRules } from '@earthshine/domain/time/timeZone';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';

/** No time zone changes its offset twice within this time. */
const SCAN_STEP_MS = 7 * DAY_MS;
const COVERED_DURATION_MS = 750 * DAY_MS;

/** dayjs's timezone plugin gives the same offsets, but creates a formatter for each, which makes a scan over 30 times slower. */
function createOffsetReader(timeZone: string): (time: number) => number {
  const format = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return (time) => {
    const [, sign, hours = 0, minutes = 0] =
      format.format(time).match(/GMT([+-])(\d\d):(\d\d)/) ?? [];
    return (sign === '-' ? -1 : 1) * (60 * Number(hours) + Number(minutes));
  };
}

const computeRules = memoizeFunction(
  1000,
  (timeZone: string, start: number): TimeZoneRules => {
    const getOffsetMinutes = createOffsetReader(timeZone);
    const utcOffsets = [
      { startsAt: start, offsetMinutes: getOffsetMinutes(start) },
    ];
    for (
      let time = start;
      time < start + COVERED_DURATION_MS;
      time += SCAN_STEP_MS
    ) {
      const offsetMinutes = getOffsetMinutes(time + SCAN_STEP_MS);
      if (offsetMinutes !== utcOffsets[utcOffsets.length - 1].offsetMinutes) {
        utcOffsets.push({
          startsAt: findFirstChange(
            getOffsetMinutes,
            { start: time, end: time + SCAN_STEP_MS },
            MINUTE_MS,
          ),
          offsetMinutes,
        });
      }
    }
    return { timeZone, utcOffsets };
  },
);

/** Returns the UTC offsets of an IANA zone from a week before `now` to two years after it. */
export function getTimeZoneRules(timeZone: string, now: number): TimeZoneRules {
  return computeRules(timeZone, floorTime(now, SCAN_STEP_MS) - SCAN_STEP_MS);
}
