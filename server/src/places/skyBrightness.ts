import {
  estimateSkyBrightness,
  SKYGLOW_RADIUS_KM,
} from '@earthshine/domain/astronomy/skyBrightness';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { listNearbyTowns } from './gazetteer';

const computeSkyBrightness = memoizeFunction(
  10_000,
  (lat: number, lon: number) =>
    estimateSkyBrightness(listNearbyTowns({ lat, lon }, SKYGLOW_RADIUS_KM)),
);

/** Returns the moonless zenith brightness in mag/arcsec². */
export function getSkyBrightness({ lat, lon }: Coordinates): number {
  return computeSkyBrightness(lat, lon);
}
