import type { PhenomenonForecast } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { VerdictBadges } from '../../../components/VerdictBadges';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { formatWindowTime } from '../../../utils/forecastText/windowText';
import { ScoreChart } from './ScoreChart';

interface Props {
  forecast: PhenomenonForecast;
  formatter: Formatter;
}

export function ScoreChartCard({ forecast, formatter }: Props): ReactNode {
  const styles = useStyles();
  const otherWindows = forecast.windows.filter(
    ({ id }) => id !== forecast.item?.window.id,
  );
  return (
    <Card title="Next 72 hours">
      <ScoreChart hourlyScores={forecast.hourlyScores} formatter={formatter} />
      {otherWindows.map((window) => (
        <View key={window.id} accessible style={styles.window}>
          <View style={styles.details}>
            <Text variant="detail">{formatWindowTime(window, formatter)}</Text>
            <VerdictBadges window={window} formatter={formatter} />
          </View>
          <Text variant="heading">{window.score}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  details: { flex: 1, gap: SPACING.xs },
}));
