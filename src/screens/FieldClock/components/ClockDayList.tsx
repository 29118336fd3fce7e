import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import type { LocalDate } from '@earthshine/domain/time/localDate';
import type { ReactNode } from 'react';
import {
  useMeteorPeaks,
  useTideTable,
  useTopWindows,
} from '../../../queries/fieldClockQueries';
import { CachedForecastBanner } from '../../shared/CachedForecastBanner';
import { formatDayTitle } from '../clockText';
import { isWithinForecast } from '../scoreCoverage';
import { useOpenItem } from '../useOpenItem';
import { ClockLegend } from './ClockLegend';
import { DayCard } from './DayCard';
import { MissingDataBanner } from './MissingDataBanner';
import { TideSource } from './TideSource';

interface Props {
  area: ForecastQuery;
  days: ClockDay[];
  selectedDate: LocalDate;
  today: LocalDate;
  formatter: Formatter;
}

/** Shows `days` at once, and adds the server's tides, meteor peaks and scores as they load. */
export function ClockDayList({
  area,
  days,
  selectedDate,
  today,
  formatter,
}: Props): ReactNode {
  const tideQuery = useTideTable(area, days[0].start);
  const meteorQuery = useMeteorPeaks(area, days[0].start);
  const windowQuery = useTopWindows(area);
  const openItem = useOpenItem(area);
  const showsScores = isWithinForecast(days[0], formatter.now);
  return (
    <>
      <MissingDataBanner
        queriesByName={{
          ...(showsScores && { scores: windowQuery }),
          tides: tideQuery,
          'meteor peaks': meteorQuery,
        }}
      />
      {showsScores && windowQuery.data && (
        <CachedForecastBanner
          query={windowQuery}
          computedAt={windowQuery.data.computedAt}
          formatter={formatter}
        />
      )}
      {days.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          title={formatDayTitle(day.date, today)}
          showsSummary={day.date <= selectedDate}
          tideTable={tideQuery.data}
          meteorPeaks={meteorQuery.data ?? []}
          topWindows={windowQuery.data}
          formatter={formatter}
          onOpenItem={openItem}
        />
      ))}
      <ClockLegend />
      {tideQuery.data && (
        <TideSource station={tideQuery.data.station} formatter={formatter} />
      )}
    </>
  );
}
