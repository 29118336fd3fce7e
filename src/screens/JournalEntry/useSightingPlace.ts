import {
  type Coordinates,
  formatCoordinates,
  roundCoordinates,
} from '@earthshine/domain/geo/coordinates';
import {
  type NamedPlace,
  toNamedPlace,
} from '@earthshine/domain/places/namedPlace';
import type { Place } from '@earthshine/domain/places/placesApi';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchNearestPlace } from '../../api/places';
import { useNearestPlace } from '../../queries/placeQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';
import { POSITION_DECIMAL_PLACES } from '../../stores/PlacesStore';

function toPositionPlace(
  position: Coordinates,
  nearestPlace: Place | undefined,
): NamedPlace {
  return nearestPlace
    ? { ...toNamedPlace(nearestPlace), ...position }
    : { ...position, name: formatCoordinates(position), timeZoneRules: null };
}

/** Prefers the phone's last position, because the selected place can be a trip's. Call it in an `observer`. */
export function useDefaultPlace(): NamedPlace | null {
  const { selectedPlace, devicePosition } = useRuntime().places;
  const nearestPlace = useNearestPlace(devicePosition).data;
  return devicePosition
    ? toPositionPlace(devicePosition, nearestPlace)
    : selectedPlace;
}

/** Takes a new fix, and resolves to null without one. Offline, the place is named by its coordinates. */
export function useLocatePlace(): UseMutationResult<
  NamedPlace | null,
  Error,
  void
> {
  const { api } = useRuntime();
  const { location } = useServices();
  return useMutation({
    mutationFn: async () => {
      const result = await location.requestPosition();
      if (result.status !== 'found') {
        return null;
      }
      const nearestPlace = await fetchNearestPlace(
        api,
        roundCoordinates(result.position, POSITION_DECIMAL_PLACES),
      ).catch(() => undefined);
      return toPositionPlace(result.position, nearestPlace);
    },
  });
}
