import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { NextDate } from '@earthshine/domain/catalog/outlookApi';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import type { ScoredSlot } from '@earthshine/domain/forecast/scoreSlots';
import type { ScoredWindow } from '@earthshine/domain/forecast/windows';
import { DAY_MS } from '@earthshine/domain/time/durations';
import {
  floorTime,
  hasOverlap,
  type Interval,
} from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { LRUCache } from 'lru-cache';
import { describePoint } from '../../places/places';
import { listClearSkyWindows } from './clearSkyWindows';
import { createSchedule } from './schedule';
import { sampleRunWindows } from './sunAlignments';

const YEAR_MS = 365.25 * DAY_MS;
/** Ends the search for a frequent event that is never visible from a site. */
const MAX_SCORED_OCCURRENCE_COUNT = 40;

export interface DateSearch {
  phenomenon: Phenomenon;
  site: Site;
  yearCount: number;
  maxDateCount: number;
}

const dateCache = new LRUCache<string, Promise<NextDate[] | null>>({
  max: 10_000,
});

/** Ranks tides by how extreme they are, and other slots by score. */
function getSlotRank({ score, signal: { evidence } }: ScoredSlot): number {
  if (evidence.kind !== 'tide') {
    return score;
  }
  return evidence.tideKind === 'high' ? evidence.heightM : -evidence.heightM;
}

/** The days of an alignment score alike, so the middle one represents them. */
function findBestSlot(windows: ScoredWindow[]): ScoredSlot {
  const peaks = windows.map(({ peak }) => peak);
  if (peaks[0].signal.evidence.kind === 'alignment') {
    return peaks[Math.floor(peaks.length / 2)];
  }
  return peaks.reduce((result, peak) =>
    getSlotRank(peak) > getSlotRank(result) ? peak : result,
  );
}

function toNextDate(
  kind: NextDate['kind'],
  site: Site,
  windows: ScoredWindow[],
): NextDate {
  const { start } = windows[0];
  const best = findBestSlot(windows);
  const { evidence } = best.signal;
  const { timeZone, utcOffsets } = describePoint(site, start);
  return {
    kind,
    start: toIsoTime(start),
    end: toIsoTime(windows[windows.length - 1].end),
    bestAt: toIsoTime(best.sample.time),
    timeZoneRules: { timeZone, utcOffsets },
    tideHeightM: evidence.kind === 'tide' ? evidence.heightM : null,
    obscurationPct:
      evidence.kind === 'eclipse' ? evidence.obscurationPct : null,
  };
}

async function computeDates(
  { phenomenon, site, maxDateCount }: DateSearch,
  range: Interval,
  cacheEnd: number,
): Promise<NextDate[] | null> {
  const schedule = createSchedule(phenomenon, site, range);
  if (!schedule) {
    return null;
  }
  const { seasonMonths } = getSiteSeason(phenomenon, site);
  const isInSeason = ({ start, end }: Interval): boolean =>
    [start, end].some((time) =>
      seasonMonths.includes(getLocalMonth(time, site.lon)),
    );

  const dates: NextDate[] = [];
  let scoredCount = 0;
  for await (const occurrence of schedule.occurrences) {
    if (hasOverlap(occurrence, range) && isInSeason(occurrence)) {
      await yieldToEventLoop();
      const windows =
        schedule.kind === 'sunAlignment'
          ? await sampleRunWindows(phenomenon, site, occurrence)
          : listClearSkyWindows(phenomenon, site, occurrence);
      scoredCount += 1;
      if (windows.length > 0) {
        dates.push(toNextDate(schedule.kind, site, windows));
      }
    }
    // A date that ends while the result is cached does not count toward the limit.
    const dateCount = dates.filter(
      ({ end }) => Date.parse(end) > cacheEnd,
    ).length;
    if (
      dateCount === maxDateCount ||
      scoredCount === MAX_SCORED_OCCURRENCE_COUNT
    ) {
      break;
    }
  }
  // A new moon only helps, so the lack of a window does not rule the entry out.
  return schedule.kind === 'newMoon' && dates.length === 0 ? null : dates;
}

/**
 * Returns the next events for which the forecast will have a window at the
 * site, or null when the entry has no computable dates. Results are cached per UTC day.
 */
export async function listNextDates(
  search: DateSearch,
  now: number,
): Promise<NextDate[] | null> {
  const { phenomenon, site, yearCount, maxDateCount } = search;
  const dayStart = floorTime(now, DAY_MS);
  const range = {
    start: dayStart - DAY_MS,
    end: dayStart + yearCount * YEAR_MS,
  };
  const key = [
    phenomenon.id,
    site.lat,
    site.lon,
    dayStart,
    yearCount,
    maxDateCount,
  ].join();
  const computation =
    dateCache.get(key) ?? computeDates(search, range, dayStart + DAY_MS);
  dateCache.set(key, computation);
  const dates = await computation;
  return (
    dates &&
    dates.filter(({ end }) => Date.parse(end) > now).slice(0, maxDateCount)
  );
}
