import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { toOffsetDateTime } from '@earthshine/domain/time/timeZone';
import type { CSSProperties, ReactNode } from 'react';
import type { DatePickerProps } from '../../../src/services/nativeViews';

export function PreviewDatePicker({
  label,
  mode,
  time,
  utcOffsetMinutes,
  minTime = -Infinity,
  maxTime = Infinity,
  isDark,
  onChange,
}: DatePickerProps): ReactNode {
  const [date, clockTime] = toOffsetDateTime(time, utcOffsetMinutes)
    .format('YYYY-MM-DD HH:mm')
    .split(' ');
  const style: CSSProperties = {
    margin: 4,
    padding: 10,
    font: '18px sans-serif',
    colorScheme: isDark ? 'dark' : 'light',
  };

  const reportChange = (newDate: string, newClockTime: string): void => {
    const newTime =
      Date.parse(`${newDate}T${newClockTime}Z`) - utcOffsetMinutes * MINUTE_MS;
    if (newTime >= minTime && newTime <= maxTime) {
      onChange(newTime);
    }
  };

  return (
    <div>
      {mode !== 'time' && (
        <input
          type="date"
          aria-label={`${label}: date`}
          defaultValue={date}
          style={style}
          onChange={({ target }) => reportChange(target.value, clockTime)}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label={`${label}: time`}
          defaultValue={clockTime}
          style={style}
          onChange={({ target }) => reportChange(date, target.value)}
        />
      )}
    </div>
  );
}
