import { z } from 'zod';
import { toRadians } from '../geo/angles';
import { clampValue } from '../utils/clampValue';

export const SKYGLOW_RADIUS_KM = 200;
const NATURAL_SKY_BRIGHTNESS = 21.8;
/** The model puts a city's whole population at one point, which overstates its center. */
const CITY_CENTER_SKY_BRIGHTNESS = 17.5;
const EXTINCTION_MAG_PER_AIRMASS = 0.25;

export const skyClassSchema = z.enum(['city', 'suburban', 'rural', 'dark']);
export type SkyClass = z.infer<typeof skyClassSchema>;

/** Estimates zenith brightness in mag/arcsec² from the towns within `SKYGLOW_RADIUS_KM`. */
export function estimateSkyBrightness(
  towns: { population: number; distanceKm: number }[],
): number {
  const skyglow = towns.reduce(
    (sum, { population, distanceKm }) =>
      sum + population * (distanceKm ** 2 + 1) ** -1.25,
    0,
  );
  return Math.max(
    CITY_CENTER_SKY_BRIGHTNESS,
    NATURAL_SKY_BRIGHTNESS - 2.5 * Math.log10(1 + 0.1205 * skyglow ** 0.479),
  );
}

export function getSkyClass(skyBrightness: number): SkyClass {
  if (skyBrightness < 19) {
    return 'city';
  }
  if (skyBrightness < 20.3) {
    return 'suburban';
  }
  return skyBrightness < 21.2 ? 'rural' : 'dark';
}

/** Returns the magnitude of the faintest naked-eye star at the zenith (Schaefer 1990). */
export function getLimitingMagnitude(skyBrightness: number): number {
  return 7.93 - 5 * Math.log10(10 ** (4.316 - skyBrightness / 5) + 1);
}

/** Approximates the limit that twilight sets: −3.5 at sunset, 1.8 at −6°, 5.2 at −12°. */
export function getTwilightLimitingMagnitude(sunAltitudeDeg: number): number {
  const depressionDeg = clampValue(-sunAltitudeDeg, 0, 18);
  return -3.5 + depressionDeg * (1.05 - 0.027 * depressionDeg);
}

/** Returns the magnitudes lost relative to the zenith, by Rozenberg's airmass. */
export function getExtinction(altitudeDeg: number): number {
  const sine = Math.sin(toRadians(altitudeDeg));
  const airmass = 1 / (sine + 0.025 * Math.exp(-11 * sine));
  return EXTINCTION_MAG_PER_AIRMASS * (airmass - 1);
}
