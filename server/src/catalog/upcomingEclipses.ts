import {
  type Eclipse,
  type EclipsePhase,
} from '@earthshine/domain/astronomy/eclipses';
import { findNextMoonPhase } from '@earthshine/domain/astronomy/eventTimes';
import {
  createObserverFrame,
  getAltitudeDeg,
} from '@earthshine/domain/astronomy/observerFrame';
import { SkySnapshot } from '@earthshine/domain/astronomy/SkySnapshot';
import {
  getAngleDeg,
  getDotProduct,
  subtractVectors,
} from '@earthshine/domain/astronomy/vector';
import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import { getVisibleEclipse } from '@earthshine/domain/forecast/signals/eclipse';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { floorTime, splitInterval } from '@earthshine/domain/time/interval';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { findLunarEclipse, findSolarEclipse } from './nextDates/occurrences';

const SEARCH_DURATION_MS = 365 * DAY_MS;
/** A new moon farther from the sun eclipses it nowhere on Earth. */
const MAX_GEOCENTRIC_SEPARATION_DEG = 1.6;
/** Less than the sum of the two radii, so that the disks clearly overlap. */
const MAX_LOCAL_SEPARATION_DEG = 0.45;
const SOLAR_ECLIPSE_HALF_DURATION_MS = 3 * HOUR_MS;
const SNAPSHOT_STEP_MS = 5 * MINUTE_MS;
/** Limits the exact searches per solar eclipse, which take milliseconds each. */
const MAX_CANDIDATE_COUNT = 2;

export interface UpcomingEclipse {
  body: 'sun' | 'moon';
  /** The deepest phase that is above the horizon at `viewpoint`. */
  eclipseKind: EclipsePhase['kind'];
  time: number;
  viewpoint: Coordinates;
}

interface SolarEclipseTrack {
  newMoonTime: number;
  /** Cached, because a country's search asks for each of its sites. */
  getSeparationDeg(lat: number, lon: number): number;
}

function listEventTimes(
  start: number,
  findNextTime: (start: number) => number,
): number[] {
  const times: number[] = [];
  for (
    let time = findNextTime(start);
    time < start + SEARCH_DURATION_MS;
    time = findNextTime(time + DAY_MS)
  ) {
    times.push(time);
  }
  return times;
}

const listLunarEclipseTimes = memoizeFunction(2, (start: number) =>
  listEventTimes(start, (time) => findLunarEclipse(time).greatestTime),
);

const listSolarEclipseTracks = memoizeFunction(
  2,
  (start: number): SolarEclipseTrack[] =>
    listEventTimes(start, (time) => findNextMoonPhase('new', time))
      .filter((time) => {
        const { sun, moon } = new SkySnapshot(time);
        return getAngleDeg(sun, moon) < MAX_GEOCENTRIC_SEPARATION_DEG;
      })
      .map((newMoonTime) => {
        const interval = {
          start: newMoonTime - SOLAR_ECLIPSE_HALF_DURATION_MS,
          end: newMoonTime + SOLAR_ECLIPSE_HALF_DURATION_MS,
        };
        const snapshots = splitInterval(interval, SNAPSHOT_STEP_MS).map(
          (step) => new SkySnapshot(step.start),
        );
        const getSeparationDeg = memoizeFunction(
          5000,
          (lat: number, lon: number) =>
            getMinSeparationDeg(snapshots, { lat, lon }),
        );
        return { newMoonTime, getSeparationDeg };
      }),
);

/** Returns the least angle between the sun and the moon in daylight, or `Infinity` without daylight. */
function getMinSeparationDeg(
  snapshots: SkySnapshot[],
  position: Coordinates,
): number {
  const frame = createObserverFrame(position);
  return Math.min(
    ...snapshots
      .filter(({ sun }) => getDotProduct(sun, frame.up) > 0)
      .map(({ sun, moon }) =>
        getAngleDeg(sun, subtractVectors(moon, frame.position)),
      ),
  );
}

function toUpcomingEclipse(
  eclipse: Eclipse,
  body: UpcomingEclipse['body'],
  viewpoint: Coordinates,
): UpcomingEclipse | null {
  const frame = createObserverFrame(viewpoint);
  const visible = getVisibleEclipse(eclipse, body, frame);
  return (
    visible && {
      body,
      eclipseKind: visible.deepestPhase.kind,
      time: visible.time,
      viewpoint,
    }
  );
}

function locateSolarEclipse(
  { newMoonTime, getSeparationDeg }: SolarEclipseTrack,
  positions: Coordinates[],
): UpcomingEclipse | null {
  const searchStart = floorTime(newMoonTime - DAY_MS, DAY_MS);
  const candidates = positions
    .map((position) => ({
      position,
      separationDeg: getSeparationDeg(position.lat, position.lon),
    }))
    .filter(({ separationDeg }) => separationDeg < MAX_LOCAL_SEPARATION_DEG)
    .sort((first, second) => first.separationDeg - second.separationDeg)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ position }) => {
      const eclipse = findSolarEclipse(position.lat, position.lon, searchStart);
      return toUpcomingEclipse(eclipse, 'sun', position) ?? [];
    });
  return (
    candidates.find(({ eclipseKind }) => eclipseKind !== 'partial') ??
    candidates.at(0) ??
    null
  );
}

function locateLunarEclipse(
  greatestTime: number,
  positions: Coordinates[],
): UpcomingEclipse | null {
  const { moon } = new SkySnapshot(greatestTime);
  const altitudesDeg = positions.map((position) =>
    getAltitudeDeg(createObserverFrame(position), moon),
  );
  const viewpoint = positions[altitudesDeg.indexOf(Math.max(...altitudesDeg))];
  const eclipse = findLunarEclipse(greatestTime - DAY_MS);
  return toUpcomingEclipse(eclipse, 'moon', viewpoint);
}

/**
 * Returns the eclipses of the next 365 days that are in one of `months`, each
 * at the best of `positions`. Penumbral eclipses are omitted as too faint.
 */
export function listUpcomingEclipses(
  positions: Coordinates[],
  months: number[],
  now: number,
): UpcomingEclipse[] {
  if (positions.length === 0 || months.length === 0) {
    return [];
  }
  const start = floorTime(now, DAY_MS);
  const isInMonths = (time: number): boolean =>
    months.includes(getLocalMonth(time, positions[0].lon));
  return [
    ...listSolarEclipseTracks(start)
      .filter(({ newMoonTime }) => isInMonths(newMoonTime))
      .map((track) => locateSolarEclipse(track, positions)),
    ...listLunarEclipseTimes(start)
      .filter(isInMonths)
      .map((time) => locateLunarEclipse(time, positions)),
  ]
    .filter((eclipse) => eclipse !== null)
    .filter(
      ({ eclipseKind, time }) => eclipseKind !== 'penumbral' && time > now,
    );
}
