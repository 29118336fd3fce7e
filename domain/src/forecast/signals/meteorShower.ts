import { toHorizontalPosition } from '../../astronomy/observerFrame';
import {
  getLimitingMagnitude,
  getSkyClass,
  getTwilightLimitingMagnitude,
} from '../../astronomy/skyBrightness';
import { requireSkyObjectId } from '../../catalog/phenomenon';
import type { SignalModelOf } from '../../catalog/signalModels';
import {
  isAngleInRange,
  normalizeSignedDegrees,
  toRadians,
} from '../../geo/angles';
import type { SignalContext, SignalFunction } from './signalTypes';

const MIN_METEORS_PER_HOUR = 1;
const FAINT_METEORS_PER_HOUR = 5;
/** The signal is the square root of the rate over this, so 20 an hour is `worth`. */
const FULL_SIGNAL_METEORS_PER_HOUR = 40;

function getZenithalHourlyRate(
  model: SignalModelOf<'meteorShower'>,
  solarLongitudeDeg: number,
): number {
  if (
    !isAngleInRange(
      solarLongitudeDeg,
      model.startSolarLongitudeDeg,
      model.endSolarLongitudeDeg,
    )
  ) {
    return 0;
  }
  const degreesFromPeak = normalizeSignedDegrees(
    solarLongitudeDeg - model.peakSolarLongitudeDeg,
  );
  const slope = degreesFromPeak < 0 ? model.slopeRise : model.slopeFall;
  return model.zhr * 10 ** (-slope * Math.abs(degreesFromPeak));
}

export function createMeteorShowerSignal(
  model: SignalModelOf<'meteorShower'>,
  { phenomenon, site, conditions, siteData }: SignalContext,
): SignalFunction {
  const radiantId = requireSkyObjectId(phenomenon);
  const skyBrightness = siteData.getSkyBrightness(site);
  const skyClass = getSkyClass(skyBrightness);
  const siteLimitingMagnitude = getLimitingMagnitude(skyBrightness);

  return ({ sky, sun }) => {
    const zenithalHourlyRate = getZenithalHourlyRate(
      model,
      sky.solarLongitudeDeg,
    );
    if (zenithalHourlyRate < MIN_METEORS_PER_HOUR) {
      return null;
    }
    const radiant = toHorizontalPosition(
      conditions.frame,
      sky.getVector(radiantId),
    );
    const limitingMagnitude = Math.min(
      siteLimitingMagnitude,
      getTwilightLimitingMagnitude(sun.altitudeDeg),
    );
    const meteorsPerHour =
      zenithalHourlyRate *
      Math.sin(toRadians(radiant.altitudeDeg)) *
      model.populationIndex ** (limitingMagnitude - 6.5);
    if (meteorsPerHour < MIN_METEORS_PER_HOUR) {
      return null;
    }
    return {
      value:
        phenomenon.baseSignal *
        Math.min(1, Math.sqrt(meteorsPerHour / FULL_SIGNAL_METEORS_PER_HOUR)),
      brightness:
        meteorsPerHour < FAINT_METEORS_PER_HOUR ? 'faint' : 'nakedEye',
      target: radiant,
      evidence: {
        kind: 'meteorShower',
        meteorsPerHour: Math.round(meteorsPerHour),
        skyClass,
      },
    };
  };
}
