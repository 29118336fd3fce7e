import { getMonthName } from '@earthshine/domain/time/months';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PageScrollView } from '../../../components/Page';
import { SectionLabel } from '../../../components/SectionLabel';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  listCachedSearches,
  useHighlights,
} from '../../../queries/catalogQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import {
  type CatalogFilters,
  describeFilters,
} from '../../../utils/catalogFilters';
import { CatalogCard } from './CatalogCard';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RareEventsCard } from './RareEventsCard';
import { SavedResultsBanner } from './SavedResultsBanner';

const ONLINE_RECENT_SEARCH_COUNT = 3;

interface Props {
  onSearch(filters: Partial<CatalogFilters>): void;
}

/** What Explore shows before any search. */
export const HighlightList = observer(({ onSearch }: Props): ReactNode => {
  const { places, queryClient, deviceStatus } = useRuntime();
  const formatter = useFormatter();
  const query = useHighlights(places.currentPosition);
  const highlights = query.data;
  // Without a connection, this list is the only way back to a search by place.
  const isServerReachable = deviceStatus.isOnline && !query.isError;
  const recentSearches = listCachedSearches(queryClient).slice(
    0,
    isServerReachable ? ONLINE_RECENT_SEARCH_COUNT : Infinity,
  );
  return (
    <PageScrollView keyboardDismissMode="on-drag">
      {highlights && <SavedResultsBanner query={query} />}
      {recentSearches.length > 0 && (
        <Card title="Recent searches">
          {recentSearches.map(({ filters }) => (
            <ListRow
              key={JSON.stringify(filters)}
              icon="time-outline"
              title={describeFilters(filters)}
              value={
                filters.place
                  ? formatter.formatDistance(filters.radiusKm)
                  : undefined
              }
              onPress={() => onSearch(filters)}
            />
          ))}
        </Card>
      )}
      {highlights ? (
        <>
          <RareEventsCard events={highlights.rareEvents} />
          <SectionLabel>{`In peak season in ${getMonthName(highlights.month)}`}</SectionLabel>
          {highlights.peakItems.map((item) => (
            <CatalogCard key={item.id} item={item} formatter={formatter} />
          ))}
          <Button
            variant="secondary"
            label={`Everything in ${getMonthName(highlights.month)}`}
            onPress={() =>
              onSearch({
                months: {
                  fromMonth: highlights.month,
                  toMonth: highlights.month,
                },
              })
            }
          />
        </>
      ) : (
        <QueryPlaceholder query={query} errorTitle="Couldn't load highlights" />
      )}
    </PageScrollView>
  );
});
