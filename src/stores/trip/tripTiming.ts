import type {
  GlobalEclipse,
  NextDate,
  Outlook,
} from '@earthshine/domain/catalog/outlookApi';
import {
  getSiteSeason,
  type Season,
} from '@earthshine/domain/forecast/factors';
import {
  toLocalDateTime,
  toOffsetDateTime,
} from '@earthshine/domain/time/timeZone';
import type { Dayjs } from 'dayjs';
import type { TripItem } from './tripItem';

/** When to go next. `start` is a local date and time, in UTC mode. */
export type TripTiming =
  | { kind: 'date'; start: Dayjs; date: NextDate }
  | { kind: 'globalEclipse'; start: Dayjs; eclipse: GlobalEclipse }
  | { kind: 'season'; start: Dayjs; season: Season }
  | { kind: 'notVisible' | 'unknown'; start: null };

/** These recur all season, so the best one is in a peak month. */
const MONTHLY_KINDS: NextDate['kind'][] = [
  'newMoon',
  'fullMoon',
  'lunarCycle',
  'moonAlignment',
  'tide',
];

const UNKNOWN_TIMING: TripTiming = { kind: 'unknown', start: null };

function getLocalBestTime({ bestAt, timeZoneRules }: NextDate): Dayjs {
  return toLocalDateTime(Date.parse(bestAt), timeZoneRules);
}

/** A run of days whose best one has passed starts today. */
function toDateTiming(date: NextDate, today: Dayjs): TripTiming {
  const bestTime = getLocalBestTime(date);
  return {
    kind: 'date',
    start: bestTime.isBefore(today) ? today : bestTime,
    date,
  };
}

/** Uses the first peak month that is not before the month of `earliest`. */
function toSeasonTiming(season: Season, earliest: Dayjs): TripTiming {
  const monthCount = Math.min(
    ...season.peakMonths.map(
      (month) => (month - 1 - earliest.month() + 12) % 12,
    ),
  );
  return {
    kind: 'season',
    start: earliest.startOf('month').add(monthCount, 'month'),
    season,
  };
}

/** `dates` are the upcoming ones, at least one. */
function selectBestDate(
  { season, hasVaryingMonths }: Outlook,
  dates: NextDate[],
  today: Dayjs,
): TripTiming {
  if (!season || hasVaryingMonths || !MONTHLY_KINDS.includes(dates[0].kind)) {
    return toDateTiming(dates[0], today);
  }
  const peakDate = dates.find((date) =>
    season.peakMonths.includes(getLocalBestTime(date).month() + 1),
  );
  return peakDate
    ? toDateTiming(peakDate, today)
    : toSeasonTiming(season, getLocalBestTime(dates[0]));
}

/** Without an outlook, only an annual entry at a catalog site has a known month. */
function getCatalogTiming(
  { detail, site }: TripItem,
  today: Dayjs,
): TripTiming {
  const catalogSite = detail?.sites.find(({ id }) => id === site?.id);
  return detail?.rarity === 'annual' && catalogSite
    ? toSeasonTiming(getSiteSeason(detail, catalogSite), today)
    : UNKNOWN_TIMING;
}

/** `today` is `now` in the phone's time zone. */
export function getTripTiming(
  item: TripItem,
  now: number,
  today: Dayjs,
): TripTiming {
  const { outlook } = item;
  if (!outlook) {
    return getCatalogTiming(item, today);
  }
  const { season, hasVaryingMonths, nextDates, globalEclipses } = outlook;
  const upcomingDates = (nextDates ?? []).filter(
    ({ end }) => Date.parse(end) >= now,
  );
  if (upcomingDates.length > 0) {
    return selectBestDate(outlook, upcomingDates, today);
  }
  const eclipse = globalEclipses.find(
    ({ greatestAt }) => Date.parse(greatestAt) >= now,
  );
  if (eclipse) {
    const start = toOffsetDateTime(Date.parse(eclipse.greatestAt), 0);
    return { kind: 'globalEclipse', start, eclipse };
  }
  if (!season || nextDates?.length === 0) {
    return { kind: 'notVisible', start: null };
  }
  // A dated entry whose stored dates have all passed waits for a refresh.
  return nextDates || hasVaryingMonths
    ? UNKNOWN_TIMING
    : toSeasonTiming(season, today);
}
