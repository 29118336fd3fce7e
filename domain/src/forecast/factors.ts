import { clampValue } from '../utils/clampValue';
import type { WeatherHour } from '../weather/weatherTypes';
import { MOON_PENALTY } from './score';

const FULL_DARKNESS_SUN_ALTITUDE_DEG = -18;
const UNOBSTRUCTED_VISIBILITY_M = 2000;
const LIGHT_RAIN_MM_PER_HOUR = 2.5;

export interface Season {
  seasonMonths: number[];
  peakMonths: number[];
}

export interface MoonState {
  illuminationPct: number;
  altitudeDeg: number;
}

export function getSiteSeason(
  phenomenon: Season,
  site: Partial<Season>,
): Season {
  return {
    seasonMonths: site.seasonMonths ?? phenomenon.seasonMonths,
    peakMonths: site.peakMonths ?? phenomenon.peakMonths,
  };
}

export function getSeasonFactor(season: Season, month: number): number {
  if (season.peakMonths.includes(month)) {
    return 1;
  }
  return season.seasonMonths.includes(month) ? 0.5 : 0;
}

export function getDarknessFactor(sunAltitudeDeg: number): number {
  return clampValue(sunAltitudeDeg / FULL_DARKNESS_SUN_ALTITUDE_DEG, 0, 1);
}

export function getClarityFactor(
  cloudCoverPct: number,
  cloudWeight: number,
): number {
  return (100 - cloudWeight * cloudCoverPct) / 100;
}

export function getMoonFactor(moon: MoonState): number {
  return moon.illuminationPct > 50 && moon.altitudeDeg > 0 ? MOON_PENALTY : 1;
}

/** Falls linearly from 1 at 2 km of visibility to 0.1 at 200 m. */
export function getFogFactor({ visibilityM }: WeatherHour): number {
  return visibilityM === null
    ? 1
    : clampValue(visibilityM / UNOBSTRUCTED_VISIBILITY_M, 0.1, 1);
}

/** Falls linearly from 1 at 2.5 mm/h of precipitation to 0.3 at 9.5 mm/h. */
export function getRainFactor({ precipitationMmPerHour }: WeatherHour): number {
  const excessMmPerHour =
    (precipitationMmPerHour ?? 0) - LIGHT_RAIN_MM_PER_HOUR;
  return clampValue(1 - excessMmPerHour / 10, 0.3, 1);
}

/** Returns the fraction of the signal that fog and heavy rain leave. */
export function getVisibilityFactor(
  weather: WeatherHour,
  visibilityWeight: number,
): number {
  const factor = Math.min(getFogFactor(weather), getRainFactor(weather));
  return 1 - visibilityWeight * (1 - factor);
}
