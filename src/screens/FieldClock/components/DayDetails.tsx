import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { type ClockRow, RISE_SET_APPEARANCES } from '../clockRows';
import { ClockRowList } from './ClockRowList';

interface Props {
  day: ClockDay;
  rows: ClockRow[];
  formatter: Formatter;
}

/** Returns a text such as "Moonrise 14:37" or "No moonset" for each kind of rise and set. */
function listAlmanacTexts(
  { calendarDay }: ClockDay,
  formatter: Formatter,
): string[] {
  return RISE_SET_APPEARANCES.map(({ kind, label }) => {
    const times = calendarDay.events
      .filter((event) => event.kind === kind)
      .map(({ time }) => formatter.formatTime(time));
    return times.length > 0
      ? `${label} ${times.join(' and ')}`
      : `No ${label.toLowerCase()}`;
  });
}

/** Every row of a day, split at midnight, then the rises and sets of its calendar date. */
export function DayDetails({ day, rows, formatter }: Props): ReactNode {
  const styles = useStyles();
  const midnight = day.calendarDay.end;
  const formatWeekday = (time: number): string =>
    formatter.toLocalDateTime(time).format('dddd');
  const sections = [
    {
      title: `${formatWeekday(day.start)} from noon`,
      rows: rows.filter(({ start }) => start < midnight),
    },
    {
      title: `${formatWeekday(day.end)} morning`,
      rows: rows.filter(({ start }) => start >= midnight),
    },
  ].filter((section) => section.rows.length > 0);
  return (
    <>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <SectionLabel>{section.title}</SectionLabel>
          <ClockRowList rows={section.rows} />
        </View>
      ))}
      <View style={styles.almanac}>
        <SectionLabel>{`${formatter.formatDate(day.start)}, midnight to midnight`}</SectionLabel>
        <View style={styles.cells}>
          {listAlmanacTexts(day, formatter).map((text) => (
            <Text key={text} variant="detail" style={styles.cell}>
              {text}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm, marginVertical: SPACING.xs },
  almanac: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '50%', paddingRight: SPACING.xs },
}));
