import {
  createZRotation,
  getNorm,
  multiplyQuaternions,
  normalizeQuaternion,
  type Quaternion,
} from './quaternion';

const MAX_NORM_ERROR = 0.1;
const MIN_RELIABLE_ACCURACY = 2;

/** The directions of the world's X, Y and Z axes. North is magnetic north. */
type ReferenceFrame = 'eastNorthUp' | 'northWestUp';

export interface OrientationSample {
  /** Rotates device axes (X right, Y to the top, Z out of the screen) into `referenceFrame`. */
  quaternion: Quaternion;
  referenceFrame: ReferenceFrame;
  /** Compass calibration: 0 unreliable, 1 low, 2 medium, 3 high. */
  accuracy: number;
  /** Epoch ms. */
  time: number;
}

export function isValidSample({
  quaternion,
  time,
}: OrientationSample): boolean {
  return (
    Number.isFinite(time) && Math.abs(getNorm(quaternion) - 1) <= MAX_NORM_ERROR
  );
}

export function needsCalibration({ accuracy }: OrientationSample): boolean {
  return accuracy < MIN_RELIABLE_ACCURACY;
}

/** Returns the rotation of device axes into local directions, whose north is true north. */
export function toLocalRotation(
  { quaternion, referenceFrame }: OrientationSample,
  declinationDeg: number,
): Quaternion {
  const frameAngleDeg = referenceFrame === 'northWestUp' ? 90 : 0;
  return multiplyQuaternions(
    createZRotation(frameAngleDeg - declinationDeg),
    normalizeQuaternion(quaternion),
  );
}
