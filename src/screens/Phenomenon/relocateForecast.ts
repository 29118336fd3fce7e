import type { SiteSummary } from '@earthshine/domain/catalog/catalogApi';
import {
  OBSERVER_SITE_ID,
  type PhenomenonForecast,
} from '@earthshine/domain/forecast/forecastApi';
import {
  type Coordinates,
  getBearingDeg,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';

export function locateSite(
  site: SiteSummary,
  origin: Coordinates,
): Pick<PhenomenonForecast, 'site' | 'distanceKm' | 'bearingDeg'> {
  return {
    site,
    distanceKm: Math.round(getDistanceKm(origin, site)),
    bearingDeg: Math.floor(getBearingDeg(origin, site)),
  };
}

/** Restates a forecast that was requested for another position as seen by a user at `origin`. */
export function relocateForecast(
  forecast: PhenomenonForecast,
  origin: Coordinates,
): PhenomenonForecast {
  const { site, place, item } = forecast;
  // The requested position is not the user's, so it must not read "Right here".
  const namedSite =
    site.id === OBSERVER_SITE_ID
      ? { ...site, id: 'viewpoint', name: place.name, region: place.country }
      : site;
  const location = locateSite(namedSite, origin);
  return {
    ...forecast,
    ...location,
    place: { ...place, name: namedSite.name },
    item: item && { ...item, ...location, observer: null },
  };
}
