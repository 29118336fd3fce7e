import {
  type PhenomenonDetail,
  phenomenonDetailSchema,
} from '@earthshine/domain/catalog/catalogApi';
import {
  type Highlights,
  highlightsSchema,
  type Outlook,
  type OutlookQuery,
  outlookSchema,
} from '@earthshine/domain/catalog/outlookApi';
import {
  type CatalogPage,
  catalogPageSchema,
  type SiteMap,
  siteMapSchema,
  type Territory,
  territoryListSchema,
} from '@earthshine/domain/catalog/searchApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { CatalogFilters } from '../utils/catalogFilters';
import type { ApiClient } from './client';

/** axios omits a parameter that is null or undefined. */
function toSearchParameters({
  text,
  types,
  rarities,
  months,
  place,
  radiusKm,
  territory,
}: CatalogFilters): object {
  return {
    q: text || null,
    type: types.join() || null,
    rarity: rarities.join() || null,
    ...months,
    ...(place && { lat: place.lat, lon: place.lon, radiusKm }),
    countryCode: territory?.countryCode,
    region: territory?.region,
  };
}

export async function fetchCatalogPage(
  api: ApiClient,
  filters: CatalogFilters,
  origin: Coordinates | null,
  cursor: string | null,
): Promise<CatalogPage> {
  const response = await api.get('/phenomena', {
    params: {
      ...toSearchParameters(filters),
      originLat: origin?.lat,
      originLon: origin?.lon,
      cursor,
    },
  });
  return catalogPageSchema.parse(response.data);
}

export async function fetchSiteMap(
  api: ApiClient,
  filters: CatalogFilters,
): Promise<SiteMap> {
  const response = await api.get('/catalog/sites', {
    params: toSearchParameters(filters),
  });
  return siteMapSchema.parse(response.data);
}

export async function searchTerritories(
  api: ApiClient,
  searchText: string,
): Promise<Territory[]> {
  const response = await api.get('/catalog/territories', {
    params: { q: searchText },
  });
  return territoryListSchema.parse(response.data).items;
}

export async function fetchHighlights(
  api: ApiClient,
  position: Coordinates | null,
): Promise<Highlights> {
  const response = await api.get('/catalog/highlights', { params: position });
  return highlightsSchema.parse(response.data);
}

export async function fetchOutlook(
  api: ApiClient,
  phenomenonId: string,
  query: OutlookQuery,
): Promise<Outlook> {
  const response = await api.get(`/phenomena/${phenomenonId}/outlook`, {
    params: query,
  });
  return outlookSchema.parse(response.data);
}

export async function fetchPhenomenon(
  api: ApiClient,
  phenomenonId: string,
): Promise<PhenomenonDetail> {
  const response = await api.get(`/phenomena/${phenomenonId}`);
  return phenomenonDetailSchema.parse(response.data);
}
