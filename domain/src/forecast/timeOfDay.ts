import type { TimeOfDay } from '../catalog/phenomenon';

/** The unrefracted altitude of the sun's or moon's center at rise and set. */
export const RISE_ALTITUDE_DEG = -0.833;
const CIVIL_TWILIGHT_DEG = -6;
const GOLDEN_HOUR_MAX_DEG = 6;
/** About three hours after sunset in the middle latitudes. */
const EVENING_MIN_DEG = -30;

export interface SunState {
  altitudeDeg: number;
  noonAltitudeDeg: number;
  isRising: boolean;
}

/**
 * Dawn and dusk span −6° to 6° of sun altitude, so they overlap the day. The
 * morning is the day until solar noon, and the evening is the start of the night.
 */
export function isTimeOfDay(timeOfDay: TimeOfDay, sun: SunState): boolean {
  const isLight = sun.altitudeDeg >= CIVIL_TWILIGHT_DEG;
  const isLow = isLight && sun.altitudeDeg <= GOLDEN_HOUR_MAX_DEG;
  const isPolarNight = sun.noonAltitudeDeg < 0;
  switch (timeOfDay) {
    case 'dawn':
      return isLow && sun.isRising;
    case 'morning':
      return sun.isRising && isTimeOfDay('day', sun);
    case 'day':
      return isPolarNight ? isLight : sun.altitudeDeg >= RISE_ALTITUDE_DEG;
    case 'dusk':
      return isLow && !sun.isRising;
    case 'evening':
      return !isLight && !sun.isRising && sun.altitudeDeg >= EVENING_MIN_DEG;
    case 'night':
      return !isLight;
  }
}
