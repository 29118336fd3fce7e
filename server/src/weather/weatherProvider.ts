import type { InputFreshness } from '@earthshine/domain/forecast/staleness';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type {
  SpaceWeatherHour,
  WeatherHour,
} from '@earthshine/domain/weather/weatherTypes';

/** `count` consecutive full hours from `start`, in epoch ms. */
export interface HourRange {
  start: number;
  count: number;
}

export interface WeatherStatus extends InputFreshness {
  /** Changes whenever the provider's values may have changed. */
  version: string;
}

export interface WeatherProvider {
  /** Returns one series per location, each with one value per hour. */
  listWeatherSeries(
    locations: Coordinates[],
    hours: HourRange,
  ): Promise<WeatherHour[][]>;
  listSpaceWeatherHours(hours: HourRange): Promise<SpaceWeatherHour[]>;
  getStatus(): Promise<WeatherStatus>;
}
