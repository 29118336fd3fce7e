import { DAY_MS, HOUR_MS } from '../time/durations';
import type { Interval } from '../time/interval';
import { SkySnapshot } from './SkySnapshot';
import { getAngleDeg } from './vector';

const MOON_SCAN = { maxSpeedDegPerDay: 17, stepMs: 2 * HOUR_MS };
const PLANET_SCAN = { maxSpeedDegPerDay: 3, stepMs: 12 * HOUR_MS };

/**
 * Returns the times in `interval` of each closest geocentric approach within
 * `maxSeparationDeg`, to the nearest scan step. The scan skips the time that
 * the two objects need to come within that separation.
 */
export function listClosestApproaches(
  bodyId: string,
  companionId: string,
  maxSeparationDeg: number,
  interval: Interval,
): number[] {
  const { maxSpeedDegPerDay, stepMs } =
    bodyId === 'moon' ? MOON_SCAN : PLANET_SCAN;
  const maxStepDeg = (maxSpeedDegPerDay * stepMs) / DAY_MS;
  const getSeparationDeg = (time: number): number => {
    const sky = new SkySnapshot(time);
    return getAngleDeg(sky.getVector(bodyId), sky.getVector(companionId));
  };

  const times: number[] = [];
  let time = interval.start;
  while (time < interval.end) {
    const separationDeg = getSeparationDeg(time);
    if (
      separationDeg <= maxSeparationDeg &&
      separationDeg <= getSeparationDeg(time - stepMs) &&
      separationDeg < getSeparationDeg(time + stepMs)
    ) {
      times.push(time);
    }
    const stepCount = Math.floor(
      (separationDeg - maxSeparationDeg) / maxStepDeg,
    );
    time += Math.max(1, stepCount) * stepMs;
  }
  return times;
}
