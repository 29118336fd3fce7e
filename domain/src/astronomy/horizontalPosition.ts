import type { Coordinates } from '../geo/coordinates';
import { LocalSky } from '../sky/LocalSky';
import { getSkyTarget } from '../sky/skyTargets';
import type { HorizontalPosition } from './observerFrame';

/**
 * Returns the refracted position of a sky object at `time`, in epoch ms.
 * `skyObjectId` is a lower-case name, such as `mars`, `sirius` or `milky-way-core`.
 */
export function getHorizontalPosition(
  skyObjectId: string,
  observer: Coordinates,
  time: number,
): HorizontalPosition {
  return new LocalSky(observer, time).getPosition(getSkyTarget(skyObjectId));
}
