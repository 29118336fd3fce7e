import type { SignalModelOf } from '../../catalog/signalModels';
import type { Signal, SignalContext, SignalFunction } from './signalTypes';

const MIN_REQUIRED_KP = 3;
/** The highest signal whose score stays below the `worth` verdict. */
const MAX_CAMERA_ONLY_SIGNAL = 0.69;

interface Appearance {
  /** The most that Kp may fall short of the Kp that puts the oval overhead. */
  maxKpShortfall: number;
  brightness: Signal['brightness'];
  altitudeDeg: number;
}

const APPEARANCES: Appearance[] = [
  { maxKpShortfall: 0, brightness: 'nakedEye', altitudeDeg: 60 },
  { maxKpShortfall: 1, brightness: 'nakedEye', altitudeDeg: 30 },
  { maxKpShortfall: 2, brightness: 'faint', altitudeDeg: 12 },
  { maxKpShortfall: 4, brightness: 'cameraOnly', altitudeDeg: 5 },
];

export function createAuroraSignal(
  { minKp }: SignalModelOf<'aurora'>,
  { phenomenon, site, siteData }: SignalContext,
): SignalFunction {
  const geomagneticLatitude = siteData.getGeomagneticLatitude(site) ?? 0;
  const overheadKp = (66 - Math.abs(geomagneticLatitude)) / 2;
  const requiredKp = Math.max(
    MIN_REQUIRED_KP,
    overheadKp,
    (overheadKp - 2) / MAX_CAMERA_ONLY_SIGNAL,
  );

  return ({ spaceWeather: { kpIndex, source } }) => {
    const appearance = APPEARANCES.find(
      ({ maxKpShortfall }) => kpIndex >= overheadKp - maxKpShortfall,
    );
    if (!appearance) {
      return null;
    }
    if (
      minKp !== undefined &&
      (kpIndex < minKp || appearance.brightness === 'cameraOnly')
    ) {
      return null;
    }
    return {
      value: phenomenon.baseSignal * Math.min(1, kpIndex / requiredKp),
      brightness: appearance.brightness,
      target: {
        azimuthDeg: geomagneticLatitude > 0 ? 0 : 180,
        altitudeDeg: appearance.altitudeDeg,
      },
      evidence: { kind: 'aurora', kpIndex, requiredKp, kpSource: source },
    };
  };
}
