import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type {
  MeteorPeak,
  TideTable,
  TopWindowList,
} from '@earthshine/domain/fieldClock/fieldClockApi';
import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { containsTime } from '@earthshine/domain/time/interval';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { listClockRows } from '../clockRows';
import { describeStation, listDayNotes } from '../clockText';
import { describeMissingScores, listDayItems } from '../scoreCoverage';
import { selectSummaryRows } from '../summaryRows';
import { ClockRowList } from './ClockRowList';
import { DayDetails } from './DayDetails';
import { DayTimeline } from './DayTimeline';
import { PhenomenonBlocks } from './PhenomenonBlocks';

interface Props {
  day: ClockDay;
  title: string;
  /** Lists the main rows while the card is collapsed. */
  showsSummary: boolean;
  tideTable: TideTable | undefined;
  meteorPeaks: MeteorPeak[];
  topWindows: TopWindowList | undefined;
  formatter: Formatter;
  onOpenItem(item: ForecastItem): void;
}

export function DayCard({
  day,
  title,
  showsSummary,
  tideTable,
  meteorPeaks,
  topWindows,
  formatter,
  onOpenItem,
}: Props): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const tides = tideTable?.items ?? [];
  const rows = listClockRows(day, tides, formatter);
  const summaryRows = selectSummaryRows(rows, day, formatter.now);
  const rowTexts = rows.map(({ label, timeText }) => `${label} ${timeText}`);
  const notes = [
    ...listDayNotes(day),
    describeMissingScores(day, topWindows, formatter),
  ].filter((note) => note !== null);

  return (
    <View testID="clock-day">
      <Card>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.fill}>
            {title}
          </Text>
          <Icon name="moon-outline" size={16} />
          <Text
            variant="detail"
            color="textMuted"
            aria-label={`Moon ${day.moonIlluminationPct}% lit`}
          >
            {day.moonIlluminationPct}%
          </Text>
        </View>
        <DayTimeline
          day={day}
          tides={tides}
          description={['Timeline from noon to noon', ...rowTexts].join('. ')}
          formatter={formatter}
        />
        <PhenomenonBlocks
          day={day}
          items={listDayItems(day, topWindows)}
          meteorPeaks={meteorPeaks.filter(({ peakAt }) =>
            containsTime(day, Date.parse(peakAt)),
          )}
          formatter={formatter}
          onOpenItem={onOpenItem}
        />
        {notes.length > 0 && (
          <Text variant="detail" color="textMuted">
            {notes.join(' ')}
          </Text>
        )}
        {isExpanded ? (
          <DayDetails day={day} rows={rows} formatter={formatter} />
        ) : (
          showsSummary && <ClockRowList rows={summaryRows} />
        )}
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {tideTable?.station &&
              describeStation(tideTable.station, formatter)}
          </Text>
          <Touchable
            aria-label={`All times, ${title}`}
            aria-expanded={isExpanded}
            onPress={() => setExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Text variant="bodyStrong" color="link">
              All times
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={14}
              color="link"
            />
          </Touchable>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
