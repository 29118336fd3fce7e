import type { TimeZoneRules } from '@earthshine/domain/time/timeZone';
import { useMemo } from 'react';
import { useNearestPlace } from '../../queries/placeQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';

export interface ClockZone {
  rules: TimeZoneRules;
  /** Null while the place's zone is unknown. `rules` then hold the phone's current UTC offset. */
  placeName: string | null;
  /** True during the first request for the zone. */
  isLoading: boolean;
  refetch(): void;
}

/** Returns the time zone of the current place. Call it in an `observer`. */
export function useClockZone(): ClockZone {
  const { selectedPlace, currentPosition } = useRuntime().places;
  const { clock, locale } = useServices();
  const storedRules = selectedPlace?.timeZoneRules;
  const query = useNearestPlace(storedRules ? null : currentPosition);
  const offsetMinutes = locale.getUtcOffsetMinutes(clock.getTime());
  const phoneRules = useMemo(
    () => ({
      timeZone: locale.getTimeZone(),
      utcOffsets: [{ startsAt: 0, offsetMinutes }],
    }),
    [locale, offsetMinutes],
  );

  const placeRules = storedRules ?? query.data;
  const place = selectedPlace ?? query.data;
  return {
    rules: placeRules ?? phoneRules,
    placeName: placeRules && place ? place.name : null,
    isLoading: !placeRules && !query.isFetched,
    refetch: query.refetch,
  };
}
