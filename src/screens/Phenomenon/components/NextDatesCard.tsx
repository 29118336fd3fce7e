import {
  type NextDate,
  OUTLOOK_YEAR_COUNT,
} from '@earthshine/domain/catalog/outlookApi';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeNextDate, formatNextDate } from '../../../utils/outlookText';

interface Props {
  dates: NextDate[];
  placeName: string;
  isEclipse: boolean;
}

const NextDateRow = observer(({ date }: { date: NextDate }): ReactNode => {
  const formatter = useFormatter(date.timeZoneRules);
  return (
    <ListRow
      icon="calendar-outline"
      title={formatNextDate(date, formatter)}
      subtitle={describeNextDate(date, formatter)}
    />
  );
});

export function NextDatesCard({
  dates,
  placeName,
  isEclipse,
}: Props): ReactNode {
  // The search for a more frequent event ends sooner.
  const period = isEclipse
    ? `next ${OUTLOOK_YEAR_COUNT} years`
    : 'foreseeable future';
  return (
    <Card title="Next dates">
      {dates.map((date) => (
        <NextDateRow key={date.start} date={date} />
      ))}
      {dates.length > 0 ? (
        <Text variant="caption" color="textMuted">
          For {placeName}, in local time, weather permitting.
        </Text>
      ) : (
        <Text>
          None can be seen from {placeName} in the {period}.
        </Text>
      )}
    </Card>
  );
}
