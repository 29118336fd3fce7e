import type { TodayForecast } from '@earthshine/domain/forecast/forecastApi';
import type { ItemContext } from '@earthshine/domain/forecast/forecastItems';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { describePoint } from '../places/places';

/** Returns the fields that both forecast responses begin with. */
export function createForecastHeader({
  origin,
  now,
  freshness,
}: ItemContext): Pick<
  TodayForecast,
  'computedAt' | 'place' | 'weatherIssuedAt'
> {
  return {
    computedAt: toIsoTime(now),
    place: describePoint(origin, now),
    weatherIssuedAt: freshness.weather && toIsoTime(freshness.weather.issuedAt),
  };
}
