import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SkySnapshot } from '@earthshine/domain/astronomy/SkySnapshot';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import type { SignalModelOf } from '@earthshine/domain/catalog/signalModels';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import {
  getLocalMonth,
  getObservingDay,
} from '@earthshine/domain/forecast/observingDay';
import type { ScoredWindow } from '@earthshine/domain/forecast/windows';
import {
  isAngleInRange,
  toDegrees,
  toRadians,
} from '@earthshine/domain/geo/angles';
import { DAY_MS } from '@earthshine/domain/time/durations';
import {
  findFirstChange,
  floorTime,
  type Interval,
} from '@earthshine/domain/time/interval';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { listClearSkyWindows } from './clearSkyWindows';

/** The dates repeat every year, so later runs add nothing. */
const MAX_RUN_START_MS = 365 * DAY_MS;
const ALTITUDE_STEP_COUNT = 100;
/** Interpolation over this step is accurate to 0.03°. */
const DECLINATION_STEP_MS = 5 * DAY_MS;
/** Exceeds the change in the sun's declination in half a day. */
const DECLINATION_MARGIN_DEG = 0.25;

const getStepDeclinationDeg = memoizeFunction(
  500,
  (time: number) => new SkySnapshot(time).sunDeclinationDeg,
);

function getSunDeclinationDeg(time: number): number {
  const previousTime = floorTime(time, DECLINATION_STEP_MS);
  const previousDeg = getStepDeclinationDeg(previousTime);
  const nextDeg = getStepDeclinationDeg(previousTime + DECLINATION_STEP_MS);
  const fraction = (time - previousTime) / DECLINATION_STEP_MS;
  return previousDeg + (nextDeg - previousDeg) * fraction;
}

/** Returns the declinations whose daily path crosses the model's region of the sky. */
function getDeclinationRangeDeg(
  { altitudeRangeDeg, azimuthRangeDeg }: SignalModelOf<'alignment'>,
  lat: number,
): [number, number] {
  const [minAltitudeDeg, maxAltitudeDeg] = altitudeRangeDeg;
  const stepDeg = (maxAltitudeDeg - minAltitudeDeg) / ALTITUDE_STEP_COUNT;
  const altitudesRad = Array.from(
    { length: ALTITUDE_STEP_COUNT + 1 },
    (_, index) => toRadians(minAltitudeDeg + index * stepDeg),
  );
  // At any altitude, the extremes are due north, due south or at an end of the range.
  const azimuthsRad = [0, 180, ...(azimuthRangeDeg ?? [])]
    .filter(
      (azimuthDeg) =>
        !azimuthRangeDeg || isAngleInRange(azimuthDeg, ...azimuthRangeDeg),
    )
    .map(toRadians);
  const latRad = toRadians(lat);
  const declinationsDeg = altitudesRad.flatMap((altitudeRad) =>
    azimuthsRad.map((azimuthRad) => {
      const sine =
        Math.sin(latRad) * Math.sin(altitudeRad) +
        Math.cos(latRad) * Math.cos(altitudeRad) * Math.cos(azimuthRad);
      return toDegrees(Math.asin(clampValue(sine, -1, 1)));
    }),
  );
  return [Math.min(...declinationsDeg), Math.max(...declinationsDeg)];
}

function listDays(start: number, dayCount: number): Interval[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    start: start + index * DAY_MS,
    end: start + (index + 1) * DAY_MS,
  }));
}

function joinAdjacentDays(days: Interval[]): Interval[] {
  const runs: Interval[] = [];
  for (const day of days) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === day.start) {
      lastRun.end = day.end;
    } else {
      runs.push({ ...day });
    }
  }
  return runs;
}

/**
 * Returns the runs of observing days in season, beginning within a year of
 * `start`, on which the sun can cross the model's region. A run may have extra
 * days at both ends. Returns null when every day of the season qualifies.
 */
export function listSunAlignmentRuns(
  model: SignalModelOf<'alignment'>,
  phenomenon: Phenomenon,
  site: Site,
  start: number,
): Interval[] | null {
  const firstDayStart = findFirstChange(
    (time) => getObservingDay(phenomenon, site.lon, time),
    { start, end: start + DAY_MS },
  );
  const { seasonMonths } = getSiteSeason(phenomenon, site);
  const getMiddleTime = (day: Interval): number => day.start + DAY_MS / 2;
  const seasonDays = listDays(firstDayStart, 2 * 365).filter((day) =>
    seasonMonths.includes(getLocalMonth(getMiddleTime(day), site.lon)),
  );
  const [minDeg, maxDeg] = getDeclinationRangeDeg(model, site.lat);
  const alignedDays = seasonDays.filter((day) => {
    const declinationDeg = getSunDeclinationDeg(getMiddleTime(day));
    return (
      declinationDeg >= minDeg - DECLINATION_MARGIN_DEG &&
      declinationDeg <= maxDeg + DECLINATION_MARGIN_DEG
    );
  });
  if (alignedDays.length === seasonDays.length) {
    return null;
  }
  return joinAdjacentDays(alignedDays).filter(
    (run) => run.start < start + MAX_RUN_START_MS,
  );
}

/** Returns the first, a middle and the last window of `run`, which can last for months. */
export async function sampleRunWindows(
  phenomenon: Phenomenon,
  site: Site,
  run: Interval,
): Promise<ScoredWindow[]> {
  async function listFirstWindows(days: Interval[]): Promise<ScoredWindow[]> {
    for (const day of days) {
      await yieldToEventLoop();
      const windows = listClearSkyWindows(phenomenon, site, day);
      if (windows.length > 0) {
        return windows;
      }
    }
    return [];
  }

  const runDays = listDays(run.start, (run.end - run.start) / DAY_MS);
  const firstWindows = await listFirstWindows(runDays);
  if (firstWindows.length === 0) {
    return [];
  }
  return [
    ...firstWindows,
    ...(await listFirstWindows(runDays.slice(Math.floor(runDays.length / 2)))),
    ...(await listFirstWindows(runDays.toReversed())),
  ];
}
