import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { OBSERVER_SITE_ID } from '@earthshine/domain/forecast/forecastApi';
import { formatCoordinates } from '@earthshine/domain/geo/coordinates';
import type { TripItem } from '../../stores/trip/tripItem';
import { formatSiteRegion } from '../../utils/outlookText';
import type { PhenomenonData } from './usePhenomenonData';

function getViewedSite({
  detail,
  site,
  item,
  header,
  viewedPosition,
}: PhenomenonData): TripItem['site'] {
  // Offline, Today's cached item can be the only source of the site.
  const shownSite = detail ? site : item?.site;
  if (shownSite && shownSite.id !== OBSERVER_SITE_ID) {
    const { id, lat, lon } = shownSite;
    const nameParts = [shownSite.name, formatSiteRegion(shownSite)];
    return { id, lat, lon, name: nameParts.filter(Boolean).join(', ') };
  }
  return (
    viewedPosition && {
      id: OBSERVER_SITE_ID,
      lat: viewedPosition.lat,
      lon: viewedPosition.lon,
      name: header?.place.name ?? formatCoordinates(viewedPosition),
    }
  );
}

/** Returns the trip item for the entry and site that the screen shows. */
export function createTripItem(
  { id, name, type, family, rarity }: PhenomenonSummary,
  data: PhenomenonData,
): TripItem {
  return {
    phenomenon: { id, name, type, family, rarity },
    site: getViewedSite(data),
    detail: data.detail ?? null,
    outlook: data.outlook ?? null,
    refreshedAt: 0,
  };
}
