import {
  SearchMaxElongation,
  SearchMoonPhase,
  SearchRelativeLongitude,
} from 'astronomy-engine';
import { normalizeDegrees, normalizeSignedDegrees } from '../geo/angles';
import { DAY_MS } from '../time/durations';
import { getBody } from './skyObjects';
import { SkySnapshot } from './SkySnapshot';

const MEAN_SOLAR_DEGREE_MS = (365.256 * DAY_MS) / 360;

// Each function returns the first event after `start`, both in epoch ms.

export function findNextOpposition(planetId: string, start: number): number {
  return SearchRelativeLongitude(
    getBody(planetId),
    0,
    new Date(start),
  ).date.getTime();
}

export function findNextGreatestElongation(
  planetId: string,
  visibility: 'morning' | 'evening',
  start: number,
): number {
  const event = SearchMaxElongation(getBody(planetId), new Date(start));
  const time = event.time.date.getTime();
  return event.visibility === visibility
    ? time
    : findNextGreatestElongation(planetId, visibility, time + DAY_MS);
}

export function findNextMoonPhase(
  phase: 'new' | 'full',
  start: number,
): number {
  const phaseDeg = phase === 'new' ? 0 : 180;
  // Every phase recurs within 31 days, so the search cannot return null.
  return SearchMoonPhase(phaseDeg, new Date(start), 31)!.date.getTime();
}

/** `longitudeDeg` is J2000, as in meteor shower tables; the library's own search uses the equinox of date. */
export function findNextSolarLongitude(
  longitudeDeg: number,
  start: number,
): number {
  const getShortfallDeg = (time: number): number =>
    longitudeDeg - new SkySnapshot(time).solarLongitudeDeg;
  let time =
    start + normalizeDegrees(getShortfallDeg(start)) * MEAN_SOLAR_DEGREE_MS;
  // Each iteration reduces the error about 30-fold, from at most 4 days.
  for (let iteration = 0; iteration < 4; iteration += 1) {
    time +=
      normalizeSignedDegrees(getShortfallDeg(time)) * MEAN_SOLAR_DEGREE_MS;
  }
  return Math.round(time);
}
