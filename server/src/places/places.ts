import {
  type Coordinates,
  formatCoordinates,
} from '@earthshine/domain/geo/coordinates';
import type { Place } from '@earthshine/domain/places/placesApi';
import findTimeZone from '@photostructure/tz-lookup';
import { getCountryName } from './countryNames';
import {
  getTown,
  listNearbyTowns,
  type NearbyTown,
  type Town,
} from './gazetteer';
import { getTimeZoneRules } from './timeZoneRules';

const MAX_NAMING_DISTANCE_KM = 40;
/** Within this distance a town's zone is more reliable than the coarse zone map. */
const MAX_TOWN_TIME_ZONE_DISTANCE_KM = 5;

export function toPlace(
  { name, region, countryCode, lat, lon, timeZone }: Town,
  now: number,
): Place {
  return {
    name,
    region,
    country: getCountryName(countryCode),
    lat,
    lon,
    ...getTimeZoneRules(timeZone, now),
  };
}

/** Favors a city over its nearer boroughs, and a village over a distant city. */
function getProminence({ population, distanceKm }: NearbyTown): number {
  return (population + 500) / (distanceKm + 1) ** 3;
}

/** Describes a point by the town that it belongs to, keeping its own coordinates. */
export function describePoint(point: Coordinates, now: number): Place {
  const { lat, lon } = point;
  const nearbyTowns = listNearbyTowns(point, MAX_NAMING_DISTANCE_KM);
  if (nearbyTowns.length === 0) {
    return {
      name: formatCoordinates(point),
      region: '',
      country: '',
      lat,
      lon,
      ...getTimeZoneRules(findTimeZone(lat, lon), now),
    };
  }
  const [nearest] = nearbyTowns;
  const timeZone =
    nearest.distanceKm <= MAX_TOWN_TIME_ZONE_DISTANCE_KM
      ? getTown(nearest.townIndex).timeZone
      : findTimeZone(lat, lon);
  const { townIndex } = nearbyTowns.reduce((best, candidate) =>
    getProminence(candidate) > getProminence(best) ? candidate : best,
  );
  return toPlace({ ...getTown(townIndex), lat, lon, timeZone }, now);
}
