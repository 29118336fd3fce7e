import type { ForecastWindow } from '@earthshine/domain/forecast/forecastApi';
import type { FactorName } from '@earthshine/domain/forecast/score';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import {
  describeFactor,
  getFactorCost,
} from '../../../utils/forecastText/factorText';
import { formatCount } from '../../../utils/formatCount';

const APPEARANCE_BY_FACTOR: Record<
  FactorName,
  { icon: IconName; title: string }
> = {
  season: { icon: 'calendar-outline', title: 'Season' },
  darkness: { icon: 'contrast-outline', title: 'Darkness' },
  clarity: { icon: 'cloud-outline', title: 'Clarity' },
  signal: { icon: 'pulse-outline', title: 'Strength' },
  moon: { icon: 'moon-outline', title: 'Moonlight' },
};

interface Props {
  window: ForecastWindow;
  weatherIssuedAt: string | null;
  formatter: Formatter;
}

export function FactorCard({
  window,
  weatherIssuedAt,
  formatter,
}: Props): ReactNode {
  const hasCloudForecast =
    weatherIssuedAt !== null && window.conditions.weatherSource === 'forecast';
  return (
    <Card title={`Why ${window.score}?`}>
      {window.factors.map((factor) => {
        const cost = getFactorCost(window, factor.name);
        return (
          <ListRow
            key={factor.name}
            {...APPEARANCE_BY_FACTOR[factor.name]}
            subtitle={describeFactor(factor, window, formatter)}
          >
            <View style={styles.values}>
              <Text variant="bodyStrong">
                {Math.round(100 * factor.value)}%
              </Text>
              {cost > 0 && (
                <Text variant="caption" color="textMuted">
                  −{formatCount(cost, 'point')}
                </Text>
              )}
            </View>
          </ListRow>
        );
      })}
      <Text variant="caption" color="textMuted">
        The score multiplies these together, at{' '}
        {formatter.formatTime(window.peakAt)}.
        {hasCloudForecast &&
          ` Cloud forecast from ${formatter.formatDateTime(weatherIssuedAt)}.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-end' },
});
