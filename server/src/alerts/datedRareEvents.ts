import { OFFER_HORIZON_MS } from '@earthshine/domain/alerts/alertPlan';
import { WEEKLY_CAP } from '@earthshine/domain/alerts/caps';
import { findNextMoonPhase } from '@earthshine/domain/astronomy/eventTimes';
import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import { FORECAST_HOUR_COUNT } from '@earthshine/domain/forecast/forecastApi';
import { SAMPLE_STEP_MS } from '@earthshine/domain/forecast/period';
import type { ScoredWindow } from '@earthshine/domain/forecast/windows';
import { DAY_MS, HOUR_MS } from '@earthshine/domain/time/durations';
import {
  floorTime,
  hasOverlap,
  type Interval,
} from '@earthshine/domain/time/interval';
import { LRUCache } from 'lru-cache';
import { listClearSkyWindows } from '../catalog/nextDates/clearSkyWindows';
import {
  generateEvents,
  type Occurrences,
} from '../catalog/nextDates/occurrences';
import { createSchedule } from '../catalog/nextDates/schedule';
import { type Candidate, createObserverSite } from '../forecast/candidates';

/** Covers the period of every sync on one UTC day. */
const CACHED_DURATION_MS = 10 * DAY_MS;

/** Generates the times at which a sky event may be seen from anywhere. */
function generateGlobalOccurrences(
  phenomenon: Phenomenon,
  range: Interval,
): Occurrences {
  const { signalModel } = phenomenon;
  // Only a solar eclipse's schedule depends on the site, and its search runs years ahead.
  if (signalModel.kind === 'eclipse' && signalModel.body === 'sun') {
    return generateEvents(range, (start) => findNextMoonPhase('new', start));
  }
  const anySite = createObserverSite(phenomenon, { lat: 0, lon: 0 });
  return createSchedule(phenomenon, anySite, range)?.occurrences ?? [];
}

/** Keyed by entry and UTC day, so that all users share it. */
const occurrenceCache = new LRUCache<
  string,
  Interval[],
  { phenomenon: Phenomenon; range: Interval }
>({
  max: 1000,
  ignoreFetchAbort: true,
  fetchMethod: async (
    _key,
    _staleValue,
    { context: { phenomenon, range } },
  ) => {
    const occurrences: Interval[] = [];
    for await (const occurrence of generateGlobalOccurrences(
      phenomenon,
      range,
    )) {
      occurrences.push(occurrence);
    }
    return occurrences;
  },
});

export function isDatedRareEvent({ rarity, signalModel }: Phenomenon): boolean {
  return (
    rarity !== 'annual' && ['eclipse', 'skyObject'].includes(signalModel.kind)
  );
}

/** Returns a dated event's clear-sky windows from the end of the forecast to 7 days after the last offer. */
export async function listWindowsAfterForecast(
  { phenomenon, site }: Candidate,
  now: number,
): Promise<ScoredWindow[]> {
  const period = {
    // One step early, because the forecast omits a window that its end cuts off.
    start: now + FORECAST_HOUR_COUNT * HOUR_MS - SAMPLE_STEP_MS,
    end: now + OFFER_HORIZON_MS + WEEKLY_CAP.periodMs,
  };
  const dayStart = floorTime(now, DAY_MS);
  const range = { start: dayStart, end: dayStart + CACHED_DURATION_MS };
  const occurrences = await occurrenceCache.forceFetch(
    `${phenomenon.id},${dayStart}`,
    { context: { phenomenon, range } },
  );
  return occurrences
    .filter((occurrence) => hasOverlap(occurrence, period))
    .flatMap((occurrence) => listClearSkyWindows(phenomenon, site, occurrence))
    .filter((window) => hasOverlap(window, period));
}
