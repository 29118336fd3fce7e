import type { CatalogItem } from '@earthshine/domain/catalog/searchApi';
import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { PageScrollView, usePageContentStyle } from '../../../components/Page';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCatalogSearch } from '../../../queries/catalogQueries';
import { SPACING } from '../../../theme/metrics';
import {
  type CatalogFilters,
  describeFilters,
} from '../../../utils/catalogFilters';
import { formatCount } from '../../../utils/formatCount';
import { CatalogCard } from './CatalogCard';
import { NoResults } from './NoResults';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SavedResultsBanner } from './SavedResultsBanner';

interface Props {
  filters: CatalogFilters;
  isTyping: boolean;
  onOpenItem(): void;
  onClearFilters(): void;
}

export const ResultList = observer(
  ({ filters, isTyping, onOpenItem, onClearFilters }: Props): ReactNode => {
    const query = useCatalogSearch(filters, isTyping);
    const formatter = useFormatter();
    const contentStyle = usePageContentStyle();
    const listRef = useRef<FlatList<CatalogItem>>(null);
    useScrollToTop(listRef);

    if (!query.data) {
      return (
        <PageScrollView>
          <QueryPlaceholder query={query} errorTitle="Search unavailable" />
        </PageScrollView>
      );
    }
    const { pages } = query.data;
    const { totalCount } = pages[0];
    const radiusText = filters.place
      ? ` within ${formatter.formatDistance(filters.radiusKm)}`
      : '';
    const footer = query.isFetchNextPageError ? (
      <Banner
        icon="cloud-offline-outline"
        message="Couldn't load more results."
        action={{ label: 'Try again', onPress: query.fetchNextPage }}
      />
    ) : (
      <Skeleton cardHeights={[112]} />
    );
    return (
      <FlatList
        key={describeFilters(filters)}
        ref={listRef}
        testID="result-list"
        data={pages.flatMap(({ items }) => items)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CatalogCard item={item} formatter={formatter} onOpen={onOpenItem} />
        )}
        onEndReached={() =>
          query.hasNextPage &&
          !query.isFetchingNextPage &&
          query.fetchNextPage()
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View aria-live="polite" style={styles.header}>
            <SavedResultsBanner query={query} />
            {totalCount > 0 ? (
              <SectionLabel>
                {formatCount(totalCount, 'result') + radiusText}
              </SectionLabel>
            ) : (
              <NoResults filters={filters} onClearFilters={onClearFilters} />
            )}
          </View>
        }
        ListFooterComponent={query.hasNextPage ? footer : undefined}
      />
    );
  },
);

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
