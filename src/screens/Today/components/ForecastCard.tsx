import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ItemComparisons } from '../../../components/ItemComparisons';
import { ScoreRing } from '../../../components/ScoreRing';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TypeIcon } from '../../../components/TypeIcon';
import { VerdictBadges } from '../../../components/VerdictBadges';
import { SPACING } from '../../../theme/metrics';
import {
  formatSiteLocation,
  formatViewingAdvice,
  formatWindowTime,
} from '../../../utils/forecastText/windowText';
import { EclipseWarning } from './EclipseWarning';

export interface ForecastCardProps {
  item: ForecastItem;
  formatter: Formatter;
  onPress(item: ForecastItem): void;
}

export function ForecastCard({
  item,
  formatter,
  onPress,
}: ForecastCardProps): ReactNode {
  const { phenomenon, window } = item;
  const advice = formatViewingAdvice(window, formatter);
  return (
    <Touchable testID="forecast-card" onPress={() => onPress(item)}>
      <Card>
        <View style={styles.row}>
          <TypeIcon type={phenomenon.type} family={phenomenon.family} />
          <View style={styles.titles}>
            <Text variant="heading">{phenomenon.name}</Text>
            <Text variant="detail">{formatWindowTime(window, formatter)}</Text>
            <Text variant="detail" color="textMuted">
              {formatSiteLocation(item, formatter)}
            </Text>
          </View>
          <ScoreRing score={window.score} />
        </View>
        {advice !== null && <Text variant="detail">{advice}</Text>}
        <EclipseWarning phenomenon={phenomenon} />
        <VerdictBadges window={window} formatter={formatter} />
        <ItemComparisons item={item} formatter={formatter} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
