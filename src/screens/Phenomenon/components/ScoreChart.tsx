import type { PhenomenonForecast } from '@earthshine/domain/forecast/forecastApi';
import {
  getVerdict,
  POSSIBLE_MIN_SCORE,
  WORTH_MIN_SCORE,
} from '@earthshine/domain/forecast/score';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';

/** One point of score is one point of height. */
const PLOT_HEIGHT = 100;
const HOUR_WIDTH = 4;
const LABEL_HEIGHT = 16;
const MIN_LABELLED_HOUR_COUNT = 9;

interface Props {
  hourlyScores: PhenomenonForecast['hourlyScores'];
  formatter: Formatter;
}

interface ChartDay {
  name: string;
  hours: PhenomenonForecast['hourlyScores'];
}

function groupByDay({ hourlyScores, formatter }: Props): ChartDay[] {
  const names = hourlyScores.map(({ time }) =>
    formatter.toLocalDateTime(time).format('ddd'),
  );
  return [...new Set(names)].map((name) => ({
    name,
    hours: hourlyScores.filter((_, index) => names[index] === name),
  }));
}

function describeDay({ name, hours }: ChartDay, formatter: Formatter): string {
  const best = hours.reduce((result, hour) =>
    hour.score > result.score ? hour : result,
  );
  return best.score > 0
    ? `${name}: up to ${best.score} at ${formatter.formatTime(best.time)}`
    : `${name}: 0`;
}

export function ScoreChart(props: Props): ReactNode {
  const { hourlyScores, formatter } = props;
  const { colors } = useTheme();
  const days = groupByDay(props);
  const plotWidth = hourlyScores.length * HOUR_WIDTH;
  const thresholds = [POSSIBLE_MIN_SCORE, WORTH_MIN_SCORE];
  const description = days.map((day) => describeDay(day, formatter)).join('. ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Hourly score. ${description}`}
      style={styles.chart}
    >
      {thresholds.map((score) => (
        <Text
          key={score}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.axisLabel,
            { top: PLOT_HEIGHT - score - LABEL_HEIGHT / 2 },
          ]}
        >
          {score}
        </Text>
      ))}
      <Svg
        width="100%"
        height={PLOT_HEIGHT}
        viewBox={`0 0 ${plotWidth} ${PLOT_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {thresholds.map((score) => (
          <Line
            key={score}
            x1={0}
            x2={plotWidth}
            y1={PLOT_HEIGHT - score}
            y2={PLOT_HEIGHT - score}
            stroke={colors.textMuted}
            strokeOpacity={0.6}
            strokeDasharray={[2, 3]}
          />
        ))}
        {hourlyScores.map(({ time, score }, index) => {
          const height = Math.max(1.5, score);
          const verdict = getVerdict(score);
          return (
            <Rect
              key={time}
              x={index * HOUR_WIDTH}
              y={PLOT_HEIGHT - height}
              width={HOUR_WIDTH - 1}
              height={height}
              rx={1}
              fill={colors[verdict]}
              opacity={verdict === 'unlikely' ? 0.5 : 1}
            />
          );
        })}
      </Svg>
      <View style={styles.days}>
        {days.map(({ name, hours }) => (
          <View
            key={name}
            style={[
              styles.day,
              { flex: hours.length, borderColor: colors.border },
            ]}
          >
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              {hours.length >= MIN_LABELLED_HOUR_COUNT ? name : ''}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: 22 },
  axisLabel: { position: 'absolute', left: 0 },
  days: { flexDirection: 'row', marginTop: 4 },
  day: { alignItems: 'center', borderLeftWidth: 1 },
});
