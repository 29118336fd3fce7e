// A local direction is a unit vector with X east, Y true north and Z up.
import type { HorizontalPosition } from '../astronomy/observerFrame';
import { fromSpherical, type Vector3 } from '../astronomy/vector';
import { normalizeDegrees, toDegrees } from '../geo/angles';

export const ZENITH: Vector3 = { x: 0, y: 0, z: 1 };
export const NADIR: Vector3 = { x: 0, y: 0, z: -1 };

export function toLocalDirection({
  azimuthDeg,
  altitudeDeg,
}: HorizontalPosition): Vector3 {
  return fromSpherical(90 - azimuthDeg, altitudeDeg);
}

export function fromLocalDirection({ x, y, z }: Vector3): HorizontalPosition {
  return {
    azimuthDeg: normalizeDegrees(toDegrees(Math.atan2(x, y))),
    altitudeDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  };
}
