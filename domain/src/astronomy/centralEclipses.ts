import {
  KM_PER_AU,
  NextGlobalSolarEclipse,
  SearchGlobalSolarEclipse,
} from 'astronomy-engine';
import { toDegrees } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';
import { SkySnapshot } from './SkySnapshot';
import {
  getDotProduct,
  interpolateVectors,
  subtractVectors,
  type Vector3,
} from './vector';

// The WGS 84 ellipsoid.
const EQUATORIAL_RADIUS_AU = 6378.137 / KM_PER_AU;
const POLAR_RADIUS_AU = 6356.752 / KM_PER_AU;

export interface CentralEclipse {
  greatestTime: number;
  greatestPoint: Coordinates;
}

/** Returns the first solar eclipse of `kind` after `start`, anywhere on Earth. */
export function findNextCentralEclipse(
  kind: 'total' | 'annular',
  start: number,
): CentralEclipse {
  let eclipse = SearchGlobalSolarEclipse(new Date(start));
  while (eclipse.kind !== kind) {
    eclipse = NextGlobalSolarEclipse(eclipse.peak);
  }
  return {
    greatestTime: eclipse.peak.date.getTime(),
    // The library omits the coordinates only for a partial eclipse.
    greatestPoint: { lat: eclipse.latitude!, lon: eclipse.longitude! },
  };
}

/** Scales an Earth-fixed vector so that the Earth becomes the unit sphere. */
function toEarthRadii({ x, y, z }: Vector3): Vector3 {
  return {
    x: x / EQUATORIAL_RADIUS_AU,
    y: y / EQUATORIAL_RADIUS_AU,
    z: z / POLAR_RADIUS_AU,
  };
}

/** Returns the point where the axis of the moon's shadow meets the ground, or null when it misses. */
export function findShadowCenter(time: number): Coordinates | null {
  const sky = new SkySnapshot(time);
  const moon = toEarthRadii(sky.moon);
  const sun = toEarthRadii(sky.sun);
  // Solves |moon + fraction × axis| = 1. The larger root is on the sunlit side.
  const axis = subtractVectors(sun, moon);
  const axisSquared = getDotProduct(axis, axis);
  const projection = getDotProduct(moon, axis);
  const discriminant =
    projection ** 2 - axisSquared * (getDotProduct(moon, moon) - 1);
  if (discriminant < 0) {
    return null;
  }
  const fraction = (Math.sqrt(discriminant) - projection) / axisSquared;
  const { x, y, z } = interpolateVectors(moon, sun, fraction);
  return {
    lat: toDegrees(
      Math.atan2(z * EQUATORIAL_RADIUS_AU, Math.hypot(x, y) * POLAR_RADIUS_AU),
    ),
    lon: toDegrees(Math.atan2(y, x)),
  };
}
