import type { HorizontalPosition } from '../../astronomy/observerFrame';
import type { Vector3 } from '../../astronomy/vector';
import { clampValue } from '../../utils/clampValue';
import { fromLocalDirection, toLocalDirection } from '../localDirection';
import { type Quaternion, rotateVector } from './quaternion';

/** Below 90°, where the azimuth is undefined. */
const MAX_DRAG_ALTITUDE_DEG = 89.9;

/** The directions of the screen's right and top edges, and of the back camera. */
export interface ViewAxes {
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

export function getDeviceAxes(rotation: Quaternion): ViewAxes {
  return {
    right: rotateVector(rotation, { x: 1, y: 0, z: 0 }),
    up: rotateVector(rotation, { x: 0, y: 1, z: 0 }),
    forward: rotateVector(rotation, { x: 0, y: 0, z: -1 }),
  };
}

/** Returns the axes of a view without roll. */
export function getLevelAxes({
  azimuthDeg,
  altitudeDeg,
}: HorizontalPosition): ViewAxes {
  return {
    right: toLocalDirection({ azimuthDeg: azimuthDeg + 90, altitudeDeg: 0 }),
    up: toLocalDirection({ azimuthDeg, altitudeDeg: altitudeDeg + 90 }),
    forward: toLocalDirection({ azimuthDeg, altitudeDeg }),
  };
}

/** Turns a view by `change`, and removes its roll. */
export function turnAxes(axes: ViewAxes, change: HorizontalPosition): ViewAxes {
  const { azimuthDeg, altitudeDeg } = fromLocalDirection(axes.forward);
  return getLevelAxes({
    azimuthDeg: azimuthDeg + change.azimuthDeg,
    altitudeDeg: clampValue(
      altitudeDeg + change.altitudeDeg,
      -MAX_DRAG_ALTITUDE_DEG,
      MAX_DRAG_ALTITUDE_DEG,
    ),
  });
}
