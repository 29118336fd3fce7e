import { z } from 'zod';

/** `estimate` is a long-term typical value, used where no forecast is imported. */
export const inputSourceSchema = z.enum(['forecast', 'estimate']);
export type InputSource = z.infer<typeof inputSourceSchema>;

/** The weather at one location and full hour. Null is a value the source lacks. */
export interface WeatherHour {
  source: InputSource;
  cloudCoverPct: number;
  visibilityM: number | null;
  precipProbPct: number | null;
  precipitationMmPerHour: number | null;
  temperatureC: number | null;
  humidityPct: number | null;
  gustKmh: number | null;
}

/** The planetary K-index during one hour. */
export interface SpaceWeatherHour {
  source: InputSource;
  kpIndex: number;
}

/** Returns an hour of which only the cloud cover is known. */
export function createCloudOnlyHour(
  source: InputSource,
  cloudCoverPct: number,
): WeatherHour {
  return {
    source,
    cloudCoverPct,
    visibilityM: null,
    precipProbPct: null,
    precipitationMmPerHour: null,
    temperatureC: null,
    humidityPct: null,
    gustKmh: null,
  };
}
