import type {
  MeteorPeak,
  TideTable,
  TopWindowList,
} from '@earthshine/domain/fieldClock/fieldClockApi';
import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { DAY_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import {
  fetchMeteorPeaks,
  fetchTideTable,
  fetchTopWindows,
  type RangeParameters,
} from '../api/fieldClock';
import { useRuntime } from '../runtime/RuntimeContext';

const WEEK_MS = 7 * DAY_MS;
const REQUESTED_DURATION_MS = 3 * WEEK_MS;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface RangeQueryResult<Data> extends Pick<
  UseQueryResult,
  'isError' | 'refetch'
> {
  data: Data | undefined;
}

function getRangeParameters(
  { lat, lon }: Coordinates,
  start: number,
): RangeParameters {
  return {
    lat,
    lon,
    start: toIsoTime(start),
    end: toIsoTime(start + REQUESTED_DURATION_MS),
  };
}

/**
 * Returns data from at least a day before `start` to six days after it. Requests
 * are three weeks long and begin on a week boundary, so that the previous week's
 * response can stand in while the phone is offline.
 */
function useRangeQuery<Data>(
  queryName: string,
  fetchData: (api: ApiClient, params: RangeParameters) => Promise<Data>,
  position: Coordinates,
  start: number,
): RangeQueryResult<Data> {
  const { api, queryClient } = useRuntime();
  const weekStart = floorTime(start - DAY_MS, WEEK_MS);
  const params = getRangeParameters(position, weekStart);
  const { data, isError, refetch } = useQuery({
    queryKey: [queryName, params],
    queryFn: () => fetchData(api, params),
  });
  const previousWeekData = queryClient.getQueryData<Data>([
    queryName,
    getRangeParameters(position, weekStart - WEEK_MS),
  ]);
  return { data: data ?? previousWeekData, isError, refetch };
}

export function useTideTable(
  position: Coordinates,
  start: number,
): RangeQueryResult<TideTable> {
  return useRangeQuery('tideTable', fetchTideTable, position, start);
}

export function useMeteorPeaks(
  position: Coordinates,
  start: number,
): RangeQueryResult<MeteorPeak[]> {
  return useRangeQuery('meteorPeaks', fetchMeteorPeaks, position, start);
}

export function useTopWindows(
  area: ForecastQuery,
): UseQueryResult<TopWindowList> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['topWindows', area],
    queryFn: () => fetchTopWindows(api, area),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
