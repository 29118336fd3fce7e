import {
  type HorizontalPosition,
  type ObserverFrame,
  toHorizontalPosition,
} from '../../astronomy/observerFrame';
import { HOUR_MS, SECOND_MS } from '../../time/durations';
import { floorTime, type Interval } from '../../time/interval';
import { interpolateSkyVector } from '../period';

const MAX_SKY_SPEED_DEG_PER_MS = 15.1 / HOUR_MS;
/** A margin that is measured along an azimuth circle overstates larger distances. */
const MAX_STEP_DEG = 10;
const RESOLUTION_MS = 10 * SECOND_MS;

export function getBodyPosition(
  bodyId: string,
  frame: ObserverFrame,
  time: number,
): HorizontalPosition {
  return toHorizontalPosition(frame, interpolateSkyVector(bodyId, time));
}

/**
 * Returns the parts of `searchInterval` in which a body is inside a region of
 * the sky, to 10 s. `getMarginDeg` is the angular distance to the region's
 * boundary, positive inside. The body cannot cross the boundary sooner than it
 * takes to travel that distance, so the search advances by that time.
 */
export function findPositionIntervals(
  bodyId: string,
  frame: ObserverFrame,
  searchInterval: Interval,
  getMarginDeg: (position: HorizontalPosition) => number,
): Interval[] {
  const intervals: Interval[] = [];
  let openInterval: Interval | null = null;
  let time = searchInterval.start;
  while (time < searchInterval.end) {
    const marginDeg = getMarginDeg(getBodyPosition(bodyId, frame, time));
    if (marginDeg >= 0 && !openInterval) {
      openInterval = { start: time, end: searchInterval.end };
      intervals.push(openInterval);
    } else if (marginDeg < 0 && openInterval) {
      openInterval.end = time;
      openInterval = null;
    }
    const travelMs =
      Math.min(MAX_STEP_DEG, Math.abs(marginDeg)) / MAX_SKY_SPEED_DEG_PER_MS;
    time = floorTime(time + travelMs, RESOLUTION_MS) + RESOLUTION_MS;
  }
  return intervals;
}
