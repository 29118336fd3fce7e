import {
  type ForecastQuery,
  type PhenomenonForecast,
  phenomenonForecastSchema,
  type TodayForecast,
  todayForecastSchema,
} from '@earthshine/domain/forecast/forecastApi';
import type { ApiClient } from './client';

export async function fetchTodayForecast(
  api: ApiClient,
  area: ForecastQuery,
): Promise<TodayForecast> {
  const response = await api.get('/forecast', { params: area });
  return todayForecastSchema.parse(response.data);
}

export async function fetchPhenomenonForecast(
  api: ApiClient,
  phenomenonId: string,
  area: ForecastQuery,
): Promise<PhenomenonForecast> {
  const response = await api.get(`/forecast/${phenomenonId}`, { params: area });
  return phenomenonForecastSchema.parse(response.data);
}
