import type { LocalSky } from '@earthshine/domain/sky/LocalSky';
import { getMagneticDeclinationDeg } from '@earthshine/domain/sky/orientation/declination';
import { OrientationFilter } from '@earthshine/domain/sky/orientation/OrientationFilter';
import { needsCalibration } from '@earthshine/domain/sky/orientation/orientationSample';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useServices } from '../../services/AppServices';
import type { Viewpoint } from './Viewpoint';

/** A briefer change of accuracy, as when the sensor starts, does not toggle the prompt. */
const CALIBRATION_DEBOUNCE_MS = 700;

export interface Compass {
  isMissing: boolean;
  isUnreliable: boolean;
}

/** Turns `viewpoint` with the phone while `isEnabled`. */
export function useCompass(
  viewpoint: Viewpoint,
  { observer, time }: LocalSky,
  isEnabled: boolean,
): Compass {
  const { orientationSensor, system } = useServices();
  const [isMissing, setMissing] = useState(false);
  const [hasLowAccuracy, setLowAccuracy] = useState(false);
  const [isUnreliable] = useDebounce(hasLowAccuracy, CALIBRATION_DEBOUNCE_MS);
  const declinationDeg = getMagneticDeclinationDeg(observer, time);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const filter = new OrientationFilter();
    return orientationSensor.subscribe({
      onSample: (sample) => {
        const axes = filter.addSample(sample, declinationDeg);
        if (axes) {
          viewpoint.setAxes(axes);
          setLowAccuracy(needsCalibration(sample));
        }
      },
      onUnavailable: () => setMissing(true),
    });
  }, [orientationSensor, viewpoint, declinationDeg, isEnabled]);

  // Pointing the phone needs no touch, so the screen would otherwise lock.
  useEffect(() => {
    if (isEnabled && !isMissing) {
      return system.keepScreenAwake();
    }
  }, [system, isEnabled, isMissing]);

  return { isMissing, isUnreliable: isEnabled && isUnreliable };
}
