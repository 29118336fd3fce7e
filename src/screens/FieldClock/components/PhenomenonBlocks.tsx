import type { MeteorPeak } from '@earthshine/domain/fieldClock/fieldClockApi';
import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { type Interval, roundTime } from '@earthshine/domain/time/interval';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/metrics';
import { listQualifications } from '../../../utils/forecastText/caveatText';
import { TimelineBlock } from './TimelineBlock';

const NON_BREAKING_SEPARATOR = '\u00A0·\u00A0';

interface Props {
  day: Interval;
  items: ForecastItem[];
  meteorPeaks: MeteorPeak[];
  formatter: Formatter;
  onOpenItem(item: ForecastItem): void;
}

/** Returns the time, the distance and every caveat of a scored window. */
function listItemDetails(item: ForecastItem, formatter: Formatter): string[] {
  const { window } = item;
  return [
    window.isHourUnknown
      ? 'Ask locally for the time'
      : formatter.formatTimeRange(window.start, window.end),
    ...(item.distanceKm > 0 ? [formatter.formatDisplacement(item)] : []),
    ...listQualifications(window, formatter).map(({ label }) => label),
  ];
}

export function PhenomenonBlocks({
  day,
  items,
  meteorPeaks,
  formatter,
  onOpenItem,
}: Props): ReactNode {
  const navigation = useNavigation();
  if (items.length === 0 && meteorPeaks.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {meteorPeaks.map(({ phenomenon, peakAt }) => (
        <TimelineBlock
          key={phenomenon.id}
          day={day}
          interval={{ start: Date.parse(peakAt), end: Date.parse(peakAt) }}
          title={phenomenon.name}
          details={[
            `Peak around ${formatter.formatTime(roundTime(Date.parse(peakAt), HOUR_MS))}`,
          ]}
          color="sky"
          onPress={() =>
            navigation.navigate('Phenomenon', { phenomenonId: phenomenon.id })
          }
        />
      ))}
      {items.map((item) => (
        <TimelineBlock
          key={item.window.id}
          day={day}
          interval={{
            start: Date.parse(item.window.start),
            end: Date.parse(item.window.end),
          }}
          title={`${item.phenomenon.name}${NON_BREAKING_SEPARATOR}${item.window.score}`}
          details={listItemDetails(item, formatter)}
          color={item.window.verdict}
          onPress={() => onOpenItem(item)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
