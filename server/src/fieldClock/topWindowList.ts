import {
  CLOCK_DAY_COUNT,
  getClockDate,
  getClockInterval,
} from '@earthshine/domain/fieldClock/clockDays';
import type { TopWindowList } from '@earthshine/domain/fieldClock/fieldClockApi';
import { listTopWindows } from '@earthshine/domain/fieldClock/topWindows';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { listDates } from '@earthshine/domain/time/localDate';
import { toLocalDateTime } from '@earthshine/domain/time/timeZone';
import type { ForecastDependencies } from '../dependencies';
import { listActiveCandidates, type SearchArea } from '../forecast/candidates';
import { loadItemContext } from '../forecast/itemContext';
import { computeSiteForecasts } from '../forecast/siteForecasts';
import { describePoint } from '../places/places';

/** Returns the top windows of the current clock day and the three after it, which together hold the 72 h of scores. */
export async function computeTopWindowList(
  dependencies: ForecastDependencies,
  area: SearchArea,
): Promise<TopWindowList> {
  const { catalog } = dependencies;
  const itemContext = await loadItemContext(dependencies, area);
  const { now } = itemContext;
  const siteForecasts = await computeSiteForecasts(
    dependencies,
    listActiveCandidates(catalog, catalog.phenomena, area, now),
    now,
  );
  const place = describePoint(area, now);
  const currentDate = getClockDate(toLocalDateTime(now, place));
  return {
    computedAt: toIsoTime(now),
    items: listDates(currentDate, CLOCK_DAY_COUNT + 1).flatMap((date) =>
      listTopWindows(
        siteForecasts,
        getClockInterval(date, place),
        itemContext,
      ).map((item) => ({ ...item, date })),
    ),
  };
}
