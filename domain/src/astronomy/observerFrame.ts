import { KM_PER_AU } from 'astronomy-engine';
import { normalizeDegrees, toDegrees } from '../geo/angles';
import { type Coordinates, EARTH_RADIUS_KM } from '../geo/coordinates';
import {
  fromSpherical,
  getDotProduct,
  getLength,
  subtractVectors,
  type Vector3,
} from './vector';

export interface HorizontalPosition {
  /** Clockwise from true north. */
  azimuthDeg: number;
  altitudeDeg: number;
}

/** An observer's position, in AU, and unit axes in the Earth-fixed frame. */
export interface ObserverFrame {
  position: Vector3;
  east: Vector3;
  north: Vector3;
  up: Vector3;
}

export function createObserverFrame({ lat, lon }: Coordinates): ObserverFrame {
  return {
    position: fromSpherical(lon, lat, EARTH_RADIUS_KM / KM_PER_AU),
    east: fromSpherical(lon + 90, 0),
    north: fromSpherical(lon, lat + 90),
    up: fromSpherical(lon, lat),
  };
}

/** Returns the unrefracted topocentric altitude of a geocentric vector. */
export function getAltitudeDeg(frame: ObserverFrame, vector: Vector3): number {
  const direction = subtractVectors(vector, frame.position);
  const sine = getDotProduct(direction, frame.up) / getLength(direction);
  return toDegrees(Math.asin(Math.min(1, sine)));
}

/** Returns the unrefracted topocentric position of a geocentric vector. */
export function toHorizontalPosition(
  frame: ObserverFrame,
  vector: Vector3,
): HorizontalPosition {
  const direction = subtractVectors(vector, frame.position);
  const azimuthRad = Math.atan2(
    getDotProduct(direction, frame.east),
    getDotProduct(direction, frame.north),
  );
  return {
    azimuthDeg: normalizeDegrees(toDegrees(azimuthRad)),
    altitudeDeg: getAltitudeDeg(frame, vector),
  };
}
