import { toDegrees, toRadians } from '../geo/angles';
import { clampValue } from '../utils/clampValue';

// A field of view is measured along the height of the portrait screen.
export const DEFAULT_FIELD_OF_VIEW_DEG = 67;
const MIN_FIELD_OF_VIEW_DEG = 15;
export const MAX_FIELD_OF_VIEW_DEG = 90;
/** A wider view omits the faintest stars, which are two fifths of the catalog. */
export const MAX_DETAILED_FIELD_OF_VIEW_DEG = 75;

/** The long side of a 4:3 sensor with the diagonal of 35 mm film. */
const EQUIVALENT_SENSOR_LENGTH_MM = 34.62;
const MAX_CAMERA_ASPECT_RATIO = 16 / 9;

export interface Size {
  width: number;
  height: number;
}

/** Returns the focal length of a perspective image, in the unit of `imageHeight`. */
export function getFocalLength(
  fieldOfViewDeg: number,
  imageHeight: number,
): number {
  return imageHeight / 2 / Math.tan(toRadians(fieldOfViewDeg) / 2);
}

/** Returns a height at which a camera image covers `viewport` with its long side uncropped. */
export function getCameraImageHeight(viewport: Size): number {
  return Math.max(viewport.height, viewport.width * MAX_CAMERA_ASPECT_RATIO);
}

/** Returns the angle that `viewport` shows of a camera image. `focalLengthMm` is the 35 mm equivalent. */
export function getCameraFieldOfViewDeg(
  focalLengthMm: number,
  viewport: Size,
): number {
  const focalLength =
    (focalLengthMm / EQUIVALENT_SENSOR_LENGTH_MM) *
    getCameraImageHeight(viewport);
  return toDegrees(2 * Math.atan(viewport.height / 2 / focalLength));
}

export function zoomFieldOfView(fieldOfViewDeg: number, scale: number): number {
  return clampValue(
    fieldOfViewDeg / scale,
    MIN_FIELD_OF_VIEW_DEG,
    MAX_FIELD_OF_VIEW_DEG,
  );
}
