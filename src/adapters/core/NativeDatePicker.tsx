import type { ReactNode } from 'react';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../../services/nativeViews';

/** The picker takes its hour format from a locale. */
const LOCALE_BY_TIME_FORMAT = { '24h': 'en-GB', '12h': 'en-US' };

export function NativeDatePicker({
  label,
  mode,
  time,
  utcOffsetMinutes,
  timeFormat,
  minTime,
  maxTime,
  isDark,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <DatePicker
      accessibilityLabel={label}
      mode={mode}
      date={new Date(time)}
      timeZoneOffsetInMinutes={utcOffsetMinutes}
      locale={timeFormat && LOCALE_BY_TIME_FORMAT[timeFormat]}
      is24hourSource="locale"
      minimumDate={minTime === undefined ? undefined : new Date(minTime)}
      maximumDate={maxTime === undefined ? undefined : new Date(maxTime)}
      theme={isDark ? 'dark' : 'light'}
      onDateChange={(date) => onChange(date.getTime())}
    />
  );
}
