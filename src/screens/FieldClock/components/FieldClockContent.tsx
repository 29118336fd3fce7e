import {
  CLOCK_DAY_COUNT,
  getClockDate,
  listClockDays,
} from '@earthshine/domain/fieldClock/clockDays';
import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import { type LocalDate, toLocalDate } from '@earthshine/domain/time/localDate';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { PageScrollView } from '../../../components/Page';
import { Skeleton } from '../../../components/Skeleton';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useFormatter } from '../../../hooks/useFormatter';
import { useClockZone } from '../useClockZone';
import { ClockDayList } from './ClockDayList';
import { DateBar } from './DateBar';

export const FieldClockContent = observer(
  ({ area }: { area: ForecastQuery }): ReactNode => {
    const zone = useClockZone();
    const formatter = useFormatter(zone.rules);
    const [futureDate, setFutureDate] = useState<LocalDate | null>(null);

    const localNow = formatter.toLocalDateTime(formatter.now);
    const today = toLocalDate(localNow);
    const selectedDate =
      futureDate !== null && futureDate > today ? futureDate : today;
    // Until noon, the night that began yesterday precedes the three from today.
    const firstDate =
      selectedDate === today ? getClockDate(localNow) : selectedDate;
    const dayCount = CLOCK_DAY_COUNT + (firstDate < today ? 1 : 0);
    const { lat, lon } = area;
    const days = useMemo(
      () => listClockDays({ lat, lon }, zone.rules, firstDate, dayCount),
      [lat, lon, zone.rules, firstDate, dayCount],
    );

    if (zone.isLoading) {
      return (
        <PageScrollView>
          <Skeleton cardHeights={[280, 170, 170]} />
        </PageScrollView>
      );
    }
    return (
      <PageScrollView testID="field-clock">
        <DateBar
          date={selectedDate}
          today={today}
          onChange={(date) => setFutureDate(date > today ? date : null)}
        />
        {zone.placeName === null ? (
          <Banner
            icon="time-outline"
            message={`This place's time zone hasn't loaded. Times are in ${formatter.formatUtcOffset(formatter.now)}, as on your phone today.`}
            action={{ label: 'Try again', onPress: zone.refetch }}
          />
        ) : (
          <TimeZoneNote
            placeName={zone.placeName}
            formatter={formatter}
            time={Math.max(formatter.now, days[0].start)}
          />
        )}
        <ClockDayList
          area={area}
          days={days}
          selectedDate={selectedDate}
          today={today}
          formatter={formatter}
        />
      </PageScrollView>
    );
  },
);
