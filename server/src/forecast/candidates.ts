import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import {
  FORECAST_HOUR_COUNT,
  OBSERVER_SITE_ID,
} from '@earthshine/domain/forecast/forecastApi';
import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import type { Catalog, DarkSkySite } from '../catalog/catalog';

/** One phenomenon at one site that a forecast may score. */
export interface Candidate {
  phenomenon: Phenomenon;
  site: Site;
  distanceKm: number;
}

export interface SearchArea extends Coordinates {
  radiusKm: number;
}

export function createObserverSite(
  { id }: Phenomenon,
  { lat, lon }: Coordinates,
): Site {
  return {
    id: OBSERVER_SITE_ID,
    phenomenonId: id,
    name: 'Right here',
    lat,
    lon,
    region: '',
    countryCode: '',
  };
}

function listSites(
  phenomenon: Phenomenon,
  origin: Coordinates,
  darkSkySites: DarkSkySite[],
): Site[] {
  if (phenomenon.sites.length > 0) {
    return phenomenon.sites;
  }
  const sharedSites = phenomenon.requiresDark
    ? darkSkySites.map((site) => ({ ...site, phenomenonId: phenomenon.id }))
    : [];
  const [minLat, maxLat] = phenomenon.latitudeRange ?? [-90, 90];
  return [createObserverSite(phenomenon, origin), ...sharedSites].filter(
    ({ lat }) => lat >= minLat && lat <= maxLat,
  );
}

/** Returns every site of `phenomena`. Of the shared dark-sky sites, only those in `area`. */
export function listAllCandidates(
  catalog: Catalog,
  phenomena: Phenomenon[],
  area: SearchArea,
): Candidate[] {
  const darkSkySites = catalog.darkSkySites.filter(
    (site) => getDistanceKm(area, site) <= area.radiusKm,
  );
  return phenomena.flatMap((phenomenon) =>
    listSites(phenomenon, area, darkSkySites).map((site) => ({
      phenomenon,
      site,
      distanceKm: getDistanceKm(area, site),
    })),
  );
}

/** Returns true when the 72 h from `now` touch a month of the site's season. */
export function isInSeason(
  { phenomenon, site }: Candidate,
  now: number,
): boolean {
  const { seasonMonths } = getSiteSeason(phenomenon, site);
  return [now, now + FORECAST_HOUR_COUNT * HOUR_MS].some((time) =>
    seasonMonths.includes(getLocalMonth(time, site.lon)),
  );
}

/** Returns the sites of `phenomena` that are inside `area` and in season. */
export function listActiveCandidates(
  catalog: Catalog,
  phenomena: Phenomenon[],
  area: SearchArea,
  now: number,
): Candidate[] {
  return listAllCandidates(catalog, phenomena, area).filter(
    (candidate) =>
      candidate.distanceKm <= area.radiusKm && isInSeason(candidate, now),
  );
}
