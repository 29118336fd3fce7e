import type { Phenomenon } from '../catalog/phenomenon';
import { DAY_MS } from '../time/durations';

/** Shifts `time` so that its UTC fields read local mean solar time at `lon`. */
export function toSolarTime(time: number, lon: number): number {
  return time + (lon / 360) * DAY_MS;
}

/**
 * Returns the observing day of `time`, in days since 1970-01-01. It begins at
 * solar noon for a phenomenon that is seen at night, otherwise at solar midnight.
 */
export function getObservingDay(
  { timeOfDay }: Pick<Phenomenon, 'timeOfDay'>,
  lon: number,
  time: number,
): number {
  const isNightSight =
    timeOfDay.includes('night') ||
    (timeOfDay.includes('evening') && !timeOfDay.includes('day'));
  const dayStartMs = isNightSight ? DAY_MS / 2 : 0;
  return Math.floor((toSolarTime(time, lon) - dayStartMs) / DAY_MS);
}

/** Returns the month, from 1 to 12, in local mean solar time. */
export function getLocalMonth(time: number, lon: number): number {
  return new Date(toSolarTime(time, lon)).getUTCMonth() + 1;
}
