import type { Vector3 } from '../../astronomy/vector';
import { toDegrees, toRadians } from '../../geo/angles';

export interface Quaternion extends Vector3 {
  w: number;
}

function getInnerProduct(first: Quaternion, second: Quaternion): number {
  return (
    first.w * second.w +
    first.x * second.x +
    first.y * second.y +
    first.z * second.z
  );
}

export function getNorm(quaternion: Quaternion): number {
  return Math.sqrt(getInnerProduct(quaternion, quaternion));
}

export function normalizeQuaternion(quaternion: Quaternion): Quaternion {
  const { w, x, y, z } = quaternion;
  const norm = getNorm(quaternion);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
}

/** Returns the rotation that applies `right`, then `left`. */
export function multiplyQuaternions(
  left: Quaternion,
  right: Quaternion,
): Quaternion {
  const { w, x, y, z } = left;
  return {
    w: w * right.w - x * right.x - y * right.y - z * right.z,
    x: w * right.x + x * right.w + y * right.z - z * right.y,
    y: w * right.y - x * right.z + y * right.w + z * right.x,
    z: w * right.z + x * right.y - y * right.x + z * right.w,
  };
}

/** A positive angle turns X towards Y. */
export function createZRotation(angleDeg: number): Quaternion {
  const halfAngleRad = toRadians(angleDeg) / 2;
  return { w: Math.cos(halfAngleRad), x: 0, y: 0, z: Math.sin(halfAngleRad) };
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  const { x, y, z } = multiplyQuaternions(
    multiplyQuaternions(rotation, { w: 0, ...vector }),
    { w: rotation.w, x: -rotation.x, y: -rotation.y, z: -rotation.z },
  );
  return { x, y, z };
}

export function getRotationAngleDeg(from: Quaternion, to: Quaternion): number {
  const cosine = Math.min(1, Math.abs(getInnerProduct(from, to)));
  return toDegrees(2 * Math.acos(cosine));
}

/** Interpolates along the shorter arc: a quaternion and its negation are the same rotation. */
export function interpolateRotations(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  const fromWeight = 1 - fraction;
  const toWeight = getInnerProduct(from, to) < 0 ? -fraction : fraction;
  return normalizeQuaternion({
    w: fromWeight * from.w + toWeight * to.w,
    x: fromWeight * from.x + toWeight * to.x,
    y: fromWeight * from.y + toWeight * to.y,
    z: fromWeight * from.z + toWeight * to.z,
  });
}
