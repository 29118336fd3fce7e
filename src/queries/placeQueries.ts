import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { Place } from '@earthshine/domain/places/placesApi';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchNearestPlace, searchPlaces } from '../api/places';
import { useRuntime } from '../runtime/RuntimeContext';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

export function usePlaceSearch(searchText: string): UseQueryResult<Place[]> {
  const { api } = useRuntime();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['placeSearch', searchText],
    queryFn: () => searchPlaces(api, searchText),
    placeholderData: keepPreviousData,
  });
}

export function useNearestPlace(
  point: Coordinates | null,
): UseQueryResult<Place> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['nearestPlace', point?.lat, point?.lon],
    queryFn: point ? () => fetchNearestPlace(api, point) : skipToken,
  });
}
