import type { PhenomenonDetail } from '@earthshine/domain/catalog/catalogApi';
import type {
  Highlights,
  Outlook,
  OutlookQuery,
} from '@earthshine/domain/catalog/outlookApi';
import type {
  CatalogItem,
  CatalogPage,
  SiteMap,
  Territory,
} from '@earthshine/domain/catalog/searchApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchCatalogPage,
  fetchHighlights,
  fetchOutlook,
  fetchPhenomenon,
  fetchSiteMap,
  searchTerritories,
} from '../api/catalog';
import { useRuntime } from '../runtime/RuntimeContext';
import type { CatalogFilters } from '../utils/catalogFilters';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

const SEARCH_KEY = 'catalogSearch';
const HIGHLIGHTS_KEY = 'catalogHighlights';

type CatalogPages = InfiniteData<CatalogPage, string | null>;

export function usePhenomenon(
  phenomenonId: string,
  isEnabled: boolean,
): UseQueryResult<PhenomenonDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['phenomenon', phenomenonId],
    queryFn: () => fetchPhenomenon(api, phenomenonId),
    enabled: isEnabled,
  });
}

export function useOutlook(
  phenomenonId: string,
  query: OutlookQuery | null,
): UseQueryResult<Outlook> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['outlook', phenomenonId, query],
    queryFn: query ? () => fetchOutlook(api, phenomenonId, query) : skipToken,
  });
}

/** While `isTyping`, the results are not persisted, but a persisted search with the same filters is used. */
export function useCatalogSearch(
  filters: CatalogFilters,
  isTyping: boolean,
): UseInfiniteQueryResult<InfiniteData<CatalogPage>> {
  const { api, queryClient, places } = useRuntime();
  const persistedKey = [SEARCH_KEY, filters];
  const transientKey = ['transientCatalogSearch', filters];
  const initialState = queryClient.getQueryState<CatalogPages>(
    isTyping ? persistedKey : transientKey,
  );
  return useInfiniteQuery({
    ...(isTyping && TRANSIENT_QUERY_OPTIONS),
    queryKey: isTyping ? transientKey : persistedKey,
    queryFn: ({ pageParam }) =>
      fetchCatalogPage(api, filters, places.currentPosition, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: initialState?.data,
    initialDataUpdatedAt: initialState?.dataUpdatedAt,
    placeholderData: isTyping ? keepPreviousData : undefined,
  });
}

export function useSiteMap(filters: CatalogFilters): UseQueryResult<SiteMap> {
  const { api } = useRuntime();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['siteMap', filters],
    queryFn: () => fetchSiteMap(api, filters),
  });
}

export function useTerritorySearch(
  searchText: string,
  isEnabled: boolean,
): UseQueryResult<Territory[]> {
  const { api } = useRuntime();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['territorySearch', searchText],
    queryFn: () => searchTerritories(api, searchText),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

export function useHighlights(
  position: Coordinates | null,
): UseQueryResult<Highlights> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [HIGHLIGHTS_KEY, position],
    queryFn: () => fetchHighlights(api, position),
  });
}

/** Returns the persisted searches that have results, newest first. */
export function listCachedSearches(
  queryClient: QueryClient,
): { filters: CatalogFilters; items: CatalogItem[] }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [SEARCH_KEY] })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(({ queryKey }) => ({
      filters: queryKey[1] as CatalogFilters,
      items:
        queryClient
          .getQueryData<CatalogPages>(queryKey)
          ?.pages.flatMap(({ items }) => items) ?? [],
    }))
    .filter(({ items }) => items.length > 0);
}

/** Finds an entry, with the site `siteId` if one is given, in the cached lists of Explore. */
export function findCachedCatalogItem(
  queryClient: QueryClient,
  phenomenonId: string,
  siteId: string | undefined,
): CatalogItem | undefined {
  const searchItems = listCachedSearches(queryClient).flatMap(
    ({ items }) => items,
  );
  const peakItems = queryClient
    .getQueriesData<Highlights>({ queryKey: [HIGHLIGHTS_KEY] })
    .flatMap(([, highlights]) => highlights?.peakItems ?? []);
  return [...searchItems, ...peakItems].find(
    ({ id, sites }) =>
      id === phenomenonId &&
      (!siteId || sites.some((site) => site.id === siteId)),
  );
}
