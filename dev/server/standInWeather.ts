import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import { createCloudOnlyHour } from '@earthshine/domain/weather/weatherTypes';
import {
  estimateWeatherSeries,
  listHourTimes,
} from '../../server/src/weather/estimateProvider';
import type { WeatherProvider } from '../../server/src/weather/weatherProvider';

/** Returns a deviation from the typical cloud cover that drifts like weather fronts. */
function getCloudAnomalyPct({ lat, lon }: Coordinates, time: number): number {
  const hour = time / HOUR_MS;
  return (
    45 * Math.sin(hour / 9 - lon / 9 + lat / 14) +
    12 * Math.sin(hour / 2.3 + lat / 5) -
    15
  );
}

/** Varies from 1.3 to 4.7, in thirds and in 3 h intervals as real Kp does. */
function getKpIndex(time: number): number {
  const intervalIndex = Math.floor(time / (3 * HOUR_MS));
  return Math.round(9 + 5 * Math.sin(intervalIndex / 3)) / 3;
}

/** Made-up weather that depends only on position and time. */
export const standInWeatherProvider: WeatherProvider = {
  listWeatherSeries: async (locations, hours) =>
    locations.map((location) =>
      estimateWeatherSeries(location, hours).map(
        ({ cloudCoverPct }, hourIndex) => {
          const anomalyPct = getCloudAnomalyPct(
            location,
            hours.start + hourIndex * HOUR_MS,
          );
          return createCloudOnlyHour(
            'forecast',
            Math.round(clampValue(cloudCoverPct + anomalyPct, 0, 100)),
          );
        },
      ),
    ),
  listSpaceWeatherHours: async (hours) =>
    listHourTimes(hours).map((time) => ({
      source: 'forecast',
      kpIndex: getKpIndex(time),
    })),
  getStatus: async () => ({ version: 'stand-in', weather: null, kp: null }),
};
