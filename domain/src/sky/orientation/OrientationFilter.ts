import {
  isValidSample,
  type OrientationSample,
  toLocalRotation,
} from './orientationSample';
import {
  getRotationAngleDeg,
  interpolateRotations,
  type Quaternion,
} from './quaternion';
import { getDeviceAxes, type ViewAxes } from './viewAxes';

const RESTING_TIME_CONSTANT_MS = 250;
/** The lag at which the time constant is halved. */
const HALVING_LAG_DEG = 2;

/**
 * A low-pass filter that is strong at rest and weak during a turn. It filters
 * quaternions, which unlike angles are continuous at north and at the zenith.
 */
export class OrientationFilter {
  private rotation: Quaternion | null = null;
  private previousTime = 0;

  /** Returns the smoothed view, or null when `sample` is invalid and was skipped. */
  addSample(
    sample: OrientationSample,
    declinationDeg: number,
  ): ViewAxes | null {
    if (!isValidSample(sample)) {
      return null;
    }
    const measuredRotation = toLocalRotation(sample, declinationDeg);
    const previousRotation = this.rotation ?? measuredRotation;
    const lagDeg = getRotationAngleDeg(previousRotation, measuredRotation);
    const timeConstantMs =
      RESTING_TIME_CONSTANT_MS / (1 + lagDeg / HALVING_LAG_DEG);
    // Sample times follow the wall clock, which can step backwards.
    const elapsedMs = Math.max(0, sample.time - this.previousTime);
    this.rotation = interpolateRotations(
      previousRotation,
      measuredRotation,
      1 - Math.exp(-elapsedMs / timeConstantMs),
    );
    this.previousTime = sample.time;
    return getDeviceAxes(this.rotation);
  }
}
