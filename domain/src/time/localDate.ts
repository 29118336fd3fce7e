import type { Dayjs } from 'dayjs';
import type { Interval } from './interval';
import {
  fromLocalDateTime,
  type TimeZoneRules,
  toOffsetDateTime,
} from './timeZone';

/** A calendar date without a zone, as `YYYY-MM-DD`. These sort as strings. */
export type LocalDate = string;

export function toLocalDate(localDateTime: Dayjs): LocalDate {
  return localDateTime.format('YYYY-MM-DD');
}

/** Returns a UTC-mode Dayjs at 00:00 on `date`. */
export function parseLocalDate(date: LocalDate): Dayjs {
  return toOffsetDateTime(Date.parse(date), 0);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(parseLocalDate(date).add(dayCount, 'day'));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Returns the epoch ms at which the local clock reads `hour` on `date`. Hour 24 is the next midnight. */
export function getTimeAtHour(
  date: LocalDate,
  hour: number,
  rules: TimeZoneRules,
): number {
  return fromLocalDateTime(parseLocalDate(date).add(hour, 'hour'), rules);
}

/** Returns midnight to midnight, which is not 24 h when the UTC offset changes. */
export function getLocalDay(date: LocalDate, rules: TimeZoneRules): Interval {
  return {
    start: getTimeAtHour(date, 0, rules),
    end: getTimeAtHour(date, 24, rules),
  };
}
