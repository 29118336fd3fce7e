import { CLOCK_DAY_COUNT } from '@earthshine/domain/fieldClock/clockDays';
import {
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@earthshine/domain/time/localDate';
import { toOffsetDateTime } from '@earthshine/domain/time/timeZone';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface Props {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

function formatDateRange(date: LocalDate, today: LocalDate): string {
  const first = parseLocalDate(date);
  const last = first.add(CLOCK_DAY_COUNT - 1, 'day');
  const yearText = last.isSame(parseLocalDate(today), 'year')
    ? ''
    : `, ${last.year()}`;
  return `${first.format('MMM D')} – ${last.format('MMM D')}${yearText}`;
}

/** The picker runs in UTC, because it chooses a date and not an instant. */
export function DateBar({ date, today, onChange }: Props): ReactNode {
  const [isPickerOpen, setPickerOpen] = useState(false);
  const label = formatDateRange(date, today);
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${label}. Change date`}
        onPress={() => setPickerOpen(true)}
        style={styles.dateButton}
      />
      {date !== today && (
        <Button
          variant="link"
          label="Today"
          accessibilityLabel="Back to today"
          onPress={() => onChange(today)}
        />
      )}
      {isPickerOpen && (
        <DatePickerSheet
          label="First night"
          mode="date"
          utcOffsetMinutes={0}
          time={parseLocalDate(date).hour(12).valueOf()}
          minTime={parseLocalDate(today).valueOf()}
          maxTime={parseLocalDate(today).add(1, 'year').endOf('day').valueOf()}
          onConfirm={(time) => onChange(toLocalDate(toOffsetDateTime(time, 0)))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  dateButton: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
