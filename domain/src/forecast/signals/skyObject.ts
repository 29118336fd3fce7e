import { toHorizontalPosition } from '../../astronomy/observerFrame';
import {
  getExtinction,
  getLimitingMagnitude,
  getSkyClass,
  getTwilightLimitingMagnitude,
} from '../../astronomy/skyBrightness';
import type { SignalModelOf } from '../../catalog/signalModels';
import { clampValue } from '../../utils/clampValue';
import { RISE_ALTITUDE_DEG } from '../timeOfDay';
import type { Signal, SignalContext, SignalFunction } from './signalTypes';
import { trackSkyEvent } from './skyEvents';

// `marginMag` is how many magnitudes an object is above the naked-eye limit.

function getBrightness(marginMag: number): Signal['brightness'] {
  if (marginMag < 0) {
    return 'cameraOnly';
  }
  return marginMag < 0.5 ? 'faint' : 'nakedEye';
}

/** Returns 0 at a margin of −2, 0.44 at the naked-eye limit and 1 from a margin of 1. */
function getContrastFactor(marginMag: number): number {
  return clampValue((marginMag + 2) / 3, 0, 1) ** 2;
}

/** Returns 0.5 at the horizon, where terrain and haze interfere, and 1 from 20°. */
function getAltitudeFactor(altitudeDeg: number): number {
  return Math.min(1, 0.5 + altitudeDeg / 40);
}

export function createSkyObjectSignal(
  { event }: SignalModelOf<'skyObject'>,
  context: SignalContext,
): SignalFunction {
  const { phenomenon, site, conditions, siteData } = context;
  const skyBrightness = siteData.getSkyBrightness(site);
  const siteLimitingMagnitude = getLimitingMagnitude(skyBrightness);
  const getEventState = trackSkyEvent(
    event,
    context,
    getSkyClass(skyBrightness),
  );

  return (sample) => {
    const isSunUp = sample.sun.altitudeDeg >= RISE_ALTITUDE_DEG;
    if (isSunUp && event.kind !== 'moonPhase') {
      return null;
    }
    const state = getEventState(sample);
    if (!state) {
      return null;
    }
    const target = toHorizontalPosition(conditions.frame, state.vector);
    if (target.altitudeDeg <= 0) {
      return null;
    }
    const marginMag =
      Math.min(
        siteLimitingMagnitude,
        getTwilightLimitingMagnitude(sample.sun.altitudeDeg),
      ) -
      getExtinction(target.altitudeDeg) -
      state.requiredLimitingMagnitude;
    return {
      value:
        phenomenon.baseSignal *
        state.strength *
        getContrastFactor(marginMag) *
        getAltitudeFactor(target.altitudeDeg),
      brightness: getBrightness(marginMag),
      target,
      evidence: state.evidence,
    };
  };
}
