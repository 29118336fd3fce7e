import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PageScrollView, usePageContentStyle } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useSiteMap } from '../../../queries/catalogQueries';
import { SPACING } from '../../../theme/metrics';
import type { CatalogFilters } from '../../../utils/catalogFilters';
import { formatCount } from '../../../utils/formatCount';
import { ClusteredMap } from './ClusteredMap';
import { NoResults } from './NoResults';
import { QueryPlaceholder } from './QueryPlaceholder';

interface Props {
  filters: CatalogFilters;
  onClearFilters(): void;
  onShowList(): void;
}

export function ResultMap({
  filters,
  onClearFilters,
  onShowList,
}: Props): ReactNode {
  const query = useSiteMap(filters);
  const contentStyle = usePageContentStyle();
  const siteMap = query.data;
  if (!siteMap?.items.length) {
    return (
      <PageScrollView>
        {siteMap ? (
          <NoResults filters={filters} onClearFilters={onClearFilters} />
        ) : (
          <QueryPlaceholder query={query} errorTitle="Map unavailable" />
        )}
      </PageScrollView>
    );
  }
  const siteCount = siteMap.items.reduce(
    (sum, { sites }) => sum + sites.length,
    0,
  );
  const skyItemCount = siteMap.items.filter(
    ({ sites }) => sites.length === 0,
  ).length;
  if (siteCount === 0) {
    return (
      <PageScrollView>
        <EmptyState
          scene="lookout"
          title="Nothing to pin"
          message="Sights in the sky have no site on the map."
        >
          <Button
            icon="list-outline"
            label={`Show ${formatCount(skyItemCount, 'result')}`}
            onPress={onShowList}
          />
        </EmptyState>
      </PageScrollView>
    );
  }
  return (
    <View style={[contentStyle, styles.content]}>
      <ClusteredMap siteMap={siteMap} />
      <Text variant="caption" color="textMuted">
        {formatCount(siteCount, 'site')}.
        {skyItemCount > 0 &&
          ` The list also has ${formatCount(skyItemCount, 'sight')} in the sky.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
});
