import type { RareEvent } from '@earthshine/domain/catalog/outlookApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getSceneName } from '../../../components/illustration/getSceneName';
import { Illustration } from '../../../components/illustration/Illustration';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  describeEclipsePath,
  formatEclipseDate,
} from '../../../utils/outlookText';

const COLLAPSED_EVENT_COUNT = 3;

function describeEvent(event: RareEvent, formatter: Formatter): string {
  if ('date' in event) {
    const { kind, bestAt } = event.date;
    // With the year, like the eclipses in the same list.
    const dateText = formatter
      .toLocalDateTime(bestAt)
      .format(kind === 'cycleYear' ? 'MMMM YYYY' : 'MMM D, YYYY');
    return `${dateText} · ${event.regionName ?? 'Visible from here'}`;
  }
  const { eclipse } = event;
  const { countries } = eclipse;
  const path =
    countries.length > 2
      ? `${countries[0]} to ${countries.at(-1)}`
      : describeEclipsePath(eclipse);
  return `${formatEclipseDate(eclipse.greatestAt)} · ${path}`;
}

const RareEventRow = observer(({ event }: { event: RareEvent }): ReactNode => {
  const navigation = useNavigation();
  const formatter = useFormatter(
    'date' in event ? event.date.timeZoneRules : null,
  );
  const { id, name } = event.phenomenon;
  return (
    <ListRow
      title={name}
      subtitle={describeEvent(event, formatter)}
      onPress={() => navigation.navigate('Phenomenon', { phenomenonId: id })}
    />
  );
});

export function RareEventsCard({ events }: { events: RareEvent[] }): ReactNode {
  const [shownCount, setShownCount] = useState(COLLAPSED_EVENT_COUNT);
  if (events.length === 0) {
    return null;
  }
  return (
    <Card
      isHero
      title="Rare events ahead"
      media={
        <Illustration scene={getSceneName(events[0].phenomenon)} height={120} />
      }
    >
      {events.slice(0, shownCount).map((event) => (
        <RareEventRow key={event.phenomenon.id} event={event} />
      ))}
      {events.length > shownCount && (
        <Button
          variant="secondary"
          label="More rare events"
          onPress={() => setShownCount(events.length)}
        />
      )}
    </Card>
  );
}
