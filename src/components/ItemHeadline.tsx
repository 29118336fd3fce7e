import {
  type ForecastItem,
  OBSERVER_SITE_ID,
} from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import {
  formatSiteLocation,
  formatWindowTime,
} from '../utils/forecastText/windowText';
import { ScoreRing } from './ScoreRing';
import { Text } from './Text';

interface Props {
  item: ForecastItem;
  formatter: Formatter;
  titleVariant: 'display' | 'title';
}

/** The name, time, place and score of a forecast item, in large type. */
export function ItemHeadline({
  item,
  formatter,
  titleVariant,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant={titleVariant} role="heading">
          {item.phenomenon.name}
        </Text>
        <Text variant="detail">
          {formatWindowTime(item.window, formatter)}
          {item.site.id === OBSERVER_SITE_ID ? ' · ' : '\n'}
          {formatSiteLocation(item, formatter)}
        </Text>
      </View>
      <ScoreRing score={item.window.score} isLarge />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
});
