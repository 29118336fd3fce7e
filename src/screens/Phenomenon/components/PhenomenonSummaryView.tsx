import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemComparisons } from '../../../components/ItemComparisons';
import { ItemHeadline } from '../../../components/ItemHeadline';
import { Text } from '../../../components/Text';
import { VerdictBadges } from '../../../components/VerdictBadges';
import { SPACING } from '../../../theme/metrics';

interface Props {
  summary: PhenomenonSummary;
  item: ForecastItem | undefined;
  /** Says why there is no `item`. */
  statusText: string;
  formatter: Formatter;
}

export function PhenomenonSummaryView({
  summary,
  item,
  statusText,
  formatter,
}: Props): ReactNode {
  if (!item) {
    return (
      <View>
        <Text variant="display" role="heading">
          {summary.name}
        </Text>
        <Text variant="detail">{statusText}</Text>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <ItemHeadline item={item} formatter={formatter} titleVariant="display" />
      <VerdictBadges window={item.window} formatter={formatter} />
      <ItemComparisons item={item} formatter={formatter} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
});
