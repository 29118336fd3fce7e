import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the current position and radius, or null without a position. Call it in an `observer`. */
export function useSearchArea(): ForecastQuery | null {
  const { places, preferences } = useRuntime();
  return (
    places.currentPosition && {
      ...places.currentPosition,
      radiusKm: preferences.radiusKm,
    }
  );
}
