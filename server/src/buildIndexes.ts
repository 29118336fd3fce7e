import { DAY_MS } from '@earthshine/domain/time/durations';
import { computeHighlights } from './catalog/highlights';
import type { ForecastDependencies } from './dependencies';
import { computeTodayForecast } from './forecast/todayForecast';
import { searchTowns } from './places/searchTowns';
import { computeTideTable } from './tides/tideTable';

/** Runs one query of each kind whose first use builds an index or a shared cache, so that no request waits for it. */
export async function buildIndexes(
  dependencies: ForecastDependencies,
): Promise<void> {
  const { catalog, clock } = dependencies;
  const now = clock.getTime();
  const [{ lat, lon }] = searchTowns('London');
  catalog.getSearch();
  computeTideTable({ lat, lon }, { start: now, end: now + DAY_MS });
  await computeHighlights(catalog.phenomena, { lat, lon }, now);
  await computeTodayForecast(dependencies, { lat, lon, radiusKm: 300 });
}
