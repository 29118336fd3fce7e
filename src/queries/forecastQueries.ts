import type {
  ForecastQuery,
  PhenomenonForecast,
  TodayForecast,
} from '@earthshine/domain/forecast/forecastApi';
import { getDistanceKm } from '@earthshine/domain/geo/coordinates';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import {
  type QueryClient,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { fetchPhenomenonForecast, fetchTodayForecast } from '../api/forecast';
import { useRuntime } from '../runtime/RuntimeContext';

const TODAY_KEY = 'todayForecast';
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const PREFETCHED_DETAIL_COUNT = 10;
const MAX_SUBSTITUTE_DISTANCE_KM = 100;

function getPhenomenonForecastOptions(
  api: ApiClient,
  phenomenonId: string,
  area: ForecastQuery | null,
): UseQueryOptions<PhenomenonForecast> {
  return {
    queryKey: ['phenomenonForecast', phenomenonId, area],
    queryFn: area
      ? () => fetchPhenomenonForecast(api, phenomenonId, area)
      : skipToken,
  };
}

/** Also fetches the details of the top items, so that they open offline. */
export function useTodayForecast(
  area: ForecastQuery,
): UseQueryResult<TodayForecast> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    queryKey: [TODAY_KEY, area],
    refetchInterval: REFRESH_INTERVAL_MS,
    queryFn: async ({ signal }) => {
      const forecast = await fetchTodayForecast(api, area);
      // After a sign-out, the details would put `area` back into the cache.
      if (signal.aborted) {
        return forecast;
      }
      for (const { phenomenon } of forecast.items.slice(
        0,
        PREFETCHED_DETAIL_COUNT,
      )) {
        queryClient.prefetchQuery({
          ...getPhenomenonForecastOptions(api, phenomenon.id, area),
          staleTime: 0,
        });
      }
      return forecast;
    },
  });
}

export function usePhenomenonForecast(
  phenomenonId: string,
  area: ForecastQuery | null,
): UseQueryResult<PhenomenonForecast> {
  const { api } = useRuntime();
  return useQuery({
    ...getPhenomenonForecastOptions(api, phenomenonId, area),
    staleTime: 0,
  });
}

export function listCachedForecasts(queryClient: QueryClient): TodayForecast[] {
  return queryClient
    .getQueriesData<TodayForecast>({ queryKey: [TODAY_KEY] })
    .flatMap(([, forecast]) => forecast ?? []);
}

/** Returns the newest cached list from within 100 km, for a phone that moved while offline. */
export function findNearbyCachedForecast(
  queryClient: QueryClient,
  area: ForecastQuery,
): TodayForecast | undefined {
  return listCachedForecasts(queryClient)
    .filter(
      ({ place }) => getDistanceKm(area, place) <= MAX_SUBSTITUTE_DISTANCE_KM,
    )
    .sort(
      (first, second) =>
        Date.parse(second.computedAt) - Date.parse(first.computedAt),
    )[0];
}
