import type { ItemContext } from '@earthshine/domain/forecast/forecastItems';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { ForecastDependencies } from '../dependencies';

export async function loadItemContext(
  { clock, weatherProvider }: ForecastDependencies,
  origin: Coordinates,
): Promise<ItemContext> {
  return {
    origin,
    now: clock.getTime(),
    freshness: await weatherProvider.getStatus(),
  };
}
