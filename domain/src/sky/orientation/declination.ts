import { magvar } from 'magvar';
import type { Coordinates } from '../../geo/coordinates';

/** Returns the azimuth of magnetic north, positive to the east of true north. */
export function getMagneticDeclinationDeg(
  { lat, lon }: Coordinates,
  time: number,
): number {
  return magvar(lat, lon, 0, new Date(time));
}
