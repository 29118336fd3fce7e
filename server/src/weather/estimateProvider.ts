import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import {
  createCloudOnlyHour,
  type SpaceWeatherHour,
  type WeatherHour,
} from '@earthshine/domain/weather/weatherTypes';
import { getTypicalCloudCoverPct } from './typicalCloudCover';
import type { HourRange, WeatherProvider } from './weatherProvider';

/** The long-term median of Kp. */
export const ESTIMATED_SPACE_WEATHER: SpaceWeatherHour = {
  source: 'estimate',
  kpIndex: 2,
};

export function listHourTimes({ start, count }: HourRange): number[] {
  return Array.from({ length: count }, (_, index) => start + index * HOUR_MS);
}

export function estimateWeatherSeries(
  location: Coordinates,
  hours: HourRange,
): WeatherHour[] {
  const weatherByMonth: Record<number, WeatherHour> = {};
  return listHourTimes(hours).map((time) => {
    const month = getLocalMonth(time, location.lon);
    weatherByMonth[month] ??= createCloudOnlyHour(
      'estimate',
      getTypicalCloudCoverPct(location, month),
    );
    return weatherByMonth[month];
  });
}

/** Provides typical values from the bundled tables. */
export const estimateProvider: WeatherProvider = {
  listWeatherSeries: async (locations, hours) =>
    locations.map((location) => estimateWeatherSeries(location, hours)),
  listSpaceWeatherHours: async ({ count }) =>
    Array(count).fill(ESTIMATED_SPACE_WEATHER),
  getStatus: async () => ({ version: 'estimate', weather: null, kp: null }),
};
