import {
  type MeteorPeak,
  meteorPeakListSchema,
  type TideTable,
  tideTableSchema,
  type TopWindowList,
  topWindowListSchema,
} from '@earthshine/domain/fieldClock/fieldClockApi';
import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { ApiClient } from './client';

/** `start` and `end` are ISO times. */
export interface RangeParameters extends Coordinates {
  start: string;
  end: string;
}

export async function fetchTideTable(
  api: ApiClient,
  params: RangeParameters,
): Promise<TideTable> {
  const response = await api.get('/tides', { params });
  return tideTableSchema.parse(response.data);
}

export async function fetchMeteorPeaks(
  api: ApiClient,
  params: RangeParameters,
): Promise<MeteorPeak[]> {
  const response = await api.get('/meteor-peaks', { params });
  return meteorPeakListSchema.parse(response.data).items;
}

export async function fetchTopWindows(
  api: ApiClient,
  area: ForecastQuery,
): Promise<TopWindowList> {
  const response = await api.get('/top-windows', { params: area });
  return topWindowListSchema.parse(response.data);
}
