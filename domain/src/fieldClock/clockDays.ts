import type { Dayjs } from 'dayjs';
import { SkySnapshot } from '../astronomy/SkySnapshot';
import {
  listSunMoonEvents,
  type SunMoonEvent,
} from '../astronomy/sunMoonEvents';
import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import {
  clipIntervals,
  containsTime,
  type Interval,
  roundTime,
} from '../time/interval';
import {
  getLocalDay,
  getTimeAtHour,
  listDates,
  type LocalDate,
  toLocalDate,
} from '../time/localDate';
import type { TimeZoneRules } from '../time/timeZone';
import { getSkyState, listSkySpans, type SkySpan } from './skySpans';

export const CLOCK_DAY_COUNT = 3;
const START_HOUR = 12;
const TICK_HOURS = [15, 18, 21, 24, 27, 30, 33];

/** Local noon on `date` to the next local noon, which keeps a night in one piece. Times are whole minutes. */
export interface ClockDay extends Interval {
  date: LocalDate;
  events: SunMoonEvent[];
  /** These cover the day without gaps. */
  spans: SkySpan[];
  /** At local midnight. */
  moonIlluminationPct: number;
  /** Every third hour of the local clock. */
  tickTimes: number[];
  /** Midnight to midnight on `date`, as an almanac lists it. */
  calendarDay: Interval & { events: SunMoonEvent[] };
}

/** Returns the date of the clock day that contains `localDateTime`: yesterday's until noon. */
export function getClockDate(localDateTime: Dayjs): LocalDate {
  return toLocalDate(localDateTime.subtract(START_HOUR, 'hour'));
}

export function getClockInterval(
  date: LocalDate,
  rules: TimeZoneRules,
): Interval {
  return {
    start: getTimeAtHour(date, START_HOUR, rules),
    end: getTimeAtHour(date, START_HOUR + 24, rules),
  };
}

export function listClockDays(
  observer: Coordinates,
  rules: TimeZoneRules,
  firstDate: LocalDate,
  dayCount: number,
): ClockDay[] {
  const dates = listDates(firstDate, dayCount);
  const range = {
    // An event just before midnight can round into the first calendar day.
    start: getLocalDay(firstDate, rules).start - MINUTE_MS,
    end: getClockInterval(dates[dayCount - 1], rules).end,
  };
  const events = listSunMoonEvents(observer, range.start, range.end).map(
    ({ kind, time }) => ({ kind, time: roundTime(time, MINUTE_MS) }),
  );
  const spans = listSkySpans(range, getSkyState(observer, range.start), events);
  const listEventsIn = (interval: Interval): SunMoonEvent[] =>
    events.filter(({ time }) => containsTime(interval, time));

  return dates.map((date) => {
    const interval = getClockInterval(date, rules);
    const calendarDay = getLocalDay(date, rules);
    return {
      ...interval,
      date,
      events: listEventsIn(interval),
      spans: clipIntervals(spans, interval),
      moonIlluminationPct: Math.round(
        new SkySnapshot(calendarDay.end).moonIlluminationPct,
      ),
      tickTimes: TICK_HOURS.map((hour) => getTimeAtHour(date, hour, rules)),
      calendarDay: { ...calendarDay, events: listEventsIn(calendarDay) },
    };
  });
}
