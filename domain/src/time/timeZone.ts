import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';
import { MINUTE_MS } from './durations';

dayjs.extend(utc);

/**
 * An IANA time zone with its UTC offsets, so that the app can format local
 * times offline and without `Intl` time zone support.
 */
export const timeZoneRulesSchema = z.object({
  timeZone: z.string(),
  /** Ascending by `startsAt`, in epoch ms. The first also covers earlier times. */
  utcOffsets: z
    .array(z.object({ startsAt: z.number(), offsetMinutes: z.number() }))
    .min(1),
});
export type TimeZoneRules = z.infer<typeof timeZoneRulesSchema>;

export function getUtcOffsetMinutes(
  time: number,
  { utcOffsets }: TimeZoneRules,
): number {
  const startedOffsets = utcOffsets.filter(({ startsAt }) => startsAt <= time);
  return (startedOffsets.at(-1) ?? utcOffsets[0]).offsetMinutes;
}

/** Returns a UTC-mode Dayjs whose fields are the local date and clock time. */
export function toOffsetDateTime(time: number, offsetMinutes: number): Dayjs {
  return dayjs.utc(time + offsetMinutes * MINUTE_MS);
}

export function toLocalDateTime(time: number, rules: TimeZoneRules): Dayjs {
  return toOffsetDateTime(time, getUtcOffsetMinutes(time, rules));
}

/**
 * Returns the first instant, in epoch ms, at which the local clock reads
 * `localDateTime` or later. A time skipped by daylight saving therefore maps to
 * the transition, and a repeated time to its first occurrence.
 */
export function fromLocalDateTime(
  localDateTime: Dayjs,
  { utcOffsets }: TimeZoneRules,
): number {
  const candidateTimes = utcOffsets.map(
    ({ startsAt, offsetMinutes }, index) => {
      const time = localDateTime.valueOf() - offsetMinutes * MINUTE_MS;
      return index === 0 ? time : Math.max(time, startsAt);
    },
  );
  return Math.min(
    ...candidateTimes.filter(
      (time, index) => time < (utcOffsets[index + 1]?.startsAt ?? Infinity),
    ),
  );
}
