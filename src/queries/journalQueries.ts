import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { roundCoordinates } from '@earthshine/domain/geo/coordinates';
import { DAY_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import {
  type TimeZoneRules,
  timeZoneRulesSchema,
} from '@earthshine/domain/time/timeZone';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchNearestPlace } from '../api/places';
import { useRuntime } from '../runtime/RuntimeContext';
import type { EditorState } from '../stores/journal/editorState';
import type { Photo } from '../stores/journal/photo';
import { POSITION_DECIMAL_PLACES } from '../stores/PlacesStore';
import { EMPTY_FILTERS } from '../utils/catalogFilters';
import { normalizeName } from '../utils/normalizeName';
import { listCachedSearches, useCatalogSearch } from './catalogQueries';
import { listCachedForecasts } from './forecastQueries';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

/** A query, so that views of one photo share a download, and a failed one is repeated on reconnection. */
export function usePhotoDownload(
  entryId: string,
  { id, remoteKey }: Photo,
): UseQueryResult<null> {
  const { photos } = useRuntime().journal;
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['photoDownload', remoteKey],
    queryFn: async () => {
      await photos.downloadPhoto(entryId, id, remoteKey!);
      return null;
    },
  });
}

/** Fetches the offsets at the draft's place around an edited time. A place has only its future offsets, and a saved entry only one. */
export function useDraftZoneRules({
  draft,
  baseDraft,
}: EditorState): UseQueryResult<TimeZoneRules> {
  const { api } = useRuntime();
  const { lat, lon, time, isNow, timeZoneRules } = draft;
  const isEdited = time !== baseDraft.time || lat !== baseDraft.lat;
  const dayStart = toIsoTime(floorTime(time, DAY_MS));
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['draftZoneRules', lat, lon, dayStart],
    queryFn:
      lat === null || lon === null
        ? skipToken
        : async () => {
            const position = roundCoordinates(
              { lat, lon },
              POSITION_DECIMAL_PLACES,
            );
            return timeZoneRulesSchema.parse(
              await fetchNearestPlace(api, position, dayStart),
            );
          },
    enabled: isEdited && !isNow && timeZoneRules !== null,
  });
}

function removeDuplicates(phenomena: PhenomenonSummary[]): PhenomenonSummary[] {
  return [...new Map(phenomena.map((item) => [item.id, item])).values()];
}

interface PhenomenonSuggestions {
  phenomena: PhenomenonSummary[];
  hasSearchFailed: boolean;
}

/** Lists the matches from Today and the journal first, then the catalog's. Offline, Explore's cached results replace the catalog. */
export function usePhenomenonSuggestions(text: string): PhenomenonSuggestions {
  const { journal, queryClient } = useRuntime();
  const { data, isError } = useCatalogSearch({ ...EMPTY_FILTERS, text }, true);
  const searchName = normalizeName(text);
  const filterMatches = (phenomena: PhenomenonSummary[]): PhenomenonSummary[] =>
    removeDuplicates(phenomena).filter(({ name }) =>
      normalizeName(name).includes(searchName),
    );

  const ownMatches = filterMatches([
    ...listCachedForecasts(queryClient).flatMap(({ items }) =>
      items.map(({ phenomenon }) => phenomenon),
    ),
    ...journal.entries.flatMap(({ content }) => content.phenomenon ?? []),
  ]);
  const catalogMatches =
    data?.pages[0].items ??
    filterMatches(
      listCachedSearches(queryClient).flatMap(({ items }) => items),
    );
  return {
    phenomena: removeDuplicates([...ownMatches, ...catalogMatches]),
    hasSearchFailed: isError,
  };
}
