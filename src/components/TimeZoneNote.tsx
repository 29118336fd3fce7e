import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { ReactNode } from 'react';
import { Text } from './Text';

interface Props {
  placeName: string;
  formatter: Formatter;
  /** The instant whose UTC offset is named; now by default. */
  time?: number;
}

/** Names the time zone of the place being viewed when it differs from the phone's. */
export function TimeZoneNote({ placeName, formatter, time }: Props): ReactNode {
  const timeZone = formatter.formatForeignTimeZone(time);
  return (
    timeZone !== null && (
      <Text variant="caption" color="textMuted">
        Times are local to {placeName} ({timeZone}).
      </Text>
    )
  );
}
