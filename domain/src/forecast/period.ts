import { SkySnapshot } from '../astronomy/SkySnapshot';
import { interpolateVectors, type Vector3 } from '../astronomy/vector';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { floorTime, type Interval } from '../time/interval';
import { memoizeFunction } from '../utils/memoize';
import { FORECAST_HOUR_COUNT } from './forecastApi';

export const SAMPLE_STEP_MS = 15 * MINUTE_MS;
const SAMPLE_COUNT = (FORECAST_HOUR_COUNT * HOUR_MS) / SAMPLE_STEP_MS;

/** The 72 h that a forecast covers, aligned to the sample step. */
export interface ForecastPeriod extends Interval {
  now: number;
  /** The full hours that the weather and Kp series must cover. */
  hours: { start: number; count: number };
  /** One snapshot per sample step. */
  snapshots: SkySnapshot[];
}

export const getSkySnapshot = memoizeFunction(
  2000,
  (time: number) => new SkySnapshot(time),
);

export function createForecastPeriod(now: number): ForecastPeriod {
  const start = floorTime(now, SAMPLE_STEP_MS);
  return {
    now,
    start,
    end: start + SAMPLE_COUNT * SAMPLE_STEP_MS,
    hours: { start: floorTime(now, HOUR_MS), count: FORECAST_HOUR_COUNT + 2 },
    snapshots: Array.from({ length: SAMPLE_COUNT }, (_, index) =>
      getSkySnapshot(start + index * SAMPLE_STEP_MS),
    ),
  };
}

/** Returns a position at any `time` from the two cached snapshots around it, within 0.02°. */
export function interpolateSkyVector(
  skyObjectId: string,
  time: number,
): Vector3 {
  const previousTime = floorTime(time, SAMPLE_STEP_MS);
  return interpolateVectors(
    getSkySnapshot(previousTime).getVector(skyObjectId),
    getSkySnapshot(previousTime + SAMPLE_STEP_MS).getVector(skyObjectId),
    (time - previousTime) / SAMPLE_STEP_MS,
  );
}
