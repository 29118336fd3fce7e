import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

export function ResultMap({ filters, onClearFilters }: Props): ReactNode {
  const query = useSiteMap(filters);
  const contentStyle = usePageContentStyle();
  const siteMap = query.data;
  if (!siteMap?.items.length) {
    return (
      <PageScrollView>
        {siteMap ? (
          <NoResults onClearFilters={onClearFilters} />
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
