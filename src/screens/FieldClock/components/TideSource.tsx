import {
  MAX_STATION_DISTANCE_KM,
  type TideStation,
} from '@earthshine/domain/fieldClock/fieldClockApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { describeStation } from '../clockText';

interface Props {
  station: TideStation | null;
  formatter: Formatter;
}

/** Gives the limits and the credit of the tide predictions, or says that there is no station. */
export function TideSource({ station, formatter }: Props): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!station) {
    return (
      <Text variant="caption" color="textMuted">
        No tide station within{' '}
        {formatter.formatDistance(MAX_STATION_DISTANCE_KM)}.
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="link"
        icon="information-circle-outline"
        label="About these tides"
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="About these tides" onClose={() => setSheetOpen(false)}>
          <Text variant="bodyStrong">
            {describeStation(station, formatter)}
          </Text>
          <Text>
            This is the nearest station, which may be in another bay or river
            than yours. Heights are above chart datum, and leave out wind, air
            pressure and river flow.
          </Text>
          <Text variant="caption" color="textMuted">
            {station.attribution}
          </Text>
        </Sheet>
      )}
    </>
  );
}
