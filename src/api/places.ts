import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import {
  type Place,
  placeListSchema,
  placeSchema,
} from '@earthshine/domain/places/placesApi';
import type { ApiClient } from './client';

export async function searchPlaces(
  api: ApiClient,
  searchText: string,
): Promise<Place[]> {
  const response = await api.get('/places', { params: { q: searchText } });
  return placeListSchema.parse(response.data).items;
}

export async function fetchNearestPlace(
  api: ApiClient,
  { lat, lon }: Coordinates,
  time?: string,
): Promise<Place> {
  const response = await api.get('/places/nearest', {
    params: { lat, lon, time },
  });
  return placeSchema.parse(response.data);
}
