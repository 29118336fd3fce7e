import { toDegrees, toRadians } from '../geo/angles';
import { clampValue } from '../utils/clampValue';

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.x - second.x,
    y: first.y - second.y,
    z: first.z - second.z,
  };
}

export function interpolateVectors(
  from: Vector3,
  to: Vector3,
  fraction: number,
): Vector3 {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

export function getAngleDeg(first: Vector3, second: Vector3): number {
  const cosine =
    getDotProduct(first, second) / (getLength(first) * getLength(second));
  return toDegrees(Math.acos(clampValue(cosine, -1, 1)));
}

/** Converts a longitude or right ascension and a latitude or declination. */
export function fromSpherical(
  lonDeg: number,
  latDeg: number,
  length: number = 1,
): Vector3 {
  const lon = toRadians(lonDeg);
  const lat = toRadians(latDeg);
  return {
    x: length * Math.cos(lat) * Math.cos(lon),
    y: length * Math.cos(lat) * Math.sin(lon),
    z: length * Math.sin(lat),
  };
}
