export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor(angleDeg / 360);
}

/** Wraps `angleDeg` into [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}

/** Returns true when `angleDeg` lies on the arc that ascends from `fromDeg` to `toDeg`. */
export function isAngleInRange(
  angleDeg: number,
  fromDeg: number,
  toDeg: number,
): boolean {
  return (
    normalizeDegrees(angleDeg - fromDeg) <= normalizeDegrees(toDeg - fromDeg)
  );
}
