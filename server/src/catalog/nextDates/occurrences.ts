import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listClosestApproaches } from '@earthshine/domain/astronomy/conjunctions';
import {
  findNextLunarEclipse,
  findNextSolarEclipse,
} from '@earthshine/domain/astronomy/eclipses';
import { findNextMoonPhase } from '@earthshine/domain/astronomy/eventTimes';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import type { SignalModelOf } from '@earthshine/domain/catalog/signalModels';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import { isCycleYear } from '@earthshine/domain/forecast/signals/seasonal';
import {
  isQualifyingTide,
  requireSiteTide,
} from '@earthshine/domain/forecast/signals/tide';
import { toDegrees } from '@earthshine/domain/geo/angles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { floorTime, type Interval } from '@earthshine/domain/time/interval';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { predictTides } from '../../tides/tidePrediction';

const CONJUNCTION_CHUNK_MS = 120 * DAY_MS;
const TIDE_CHUNK_MS = 15 * DAY_MS;
/** Qualifying tides on consecutive days are at most this far apart. */
const MAX_TIDE_GAP_MS = 26 * HOUR_MS;
const MAX_TIDE_RUN_MS = 14 * DAY_MS;
/** The moon is up to this far from its geocentric position. */
const MAX_LUNAR_PARALLAX_DEG = 1;
/** The moon's phase angle changes slowest at apogee. */
const MIN_PHASE_SPEED_DEG_PER_MS = 10.5 / DAY_MS;

/** The intervals in which an event takes place, ascending. It may be invisible from a site. */
export type Occurrences = AsyncIterable<Interval> | Iterable<Interval>;

export const findLunarEclipse = memoizeFunction(200, findNextLunarEclipse);
export const findSolarEclipse = memoizeFunction(
  1000,
  (lat: number, lon: number, start: number) =>
    findNextSolarEclipse({ lat, lon }, start),
);
const listChunkApproaches = memoizeFunction(
  5000,
  (
    bodyId: string,
    companionId: string,
    maxSeparationDeg: number,
    start: number,
    end: number,
  ) =>
    listClosestApproaches(bodyId, companionId, maxSeparationDeg, {
      start,
      end,
    }),
);

function getDayAround(time: number): Interval {
  return { start: time - DAY_MS / 2, end: time + DAY_MS / 2 };
}

/** Covers `range` with chunks that are aligned to `chunkMs`, so that their results can be cached. */
async function* generateChunks(
  range: Interval,
  chunkMs: number,
): AsyncIterable<Interval> {
  for (
    let start = floorTime(range.start, chunkMs);
    start < range.end;
    start += chunkMs
  ) {
    await yieldToEventLoop();
    yield { start, end: start + chunkMs };
  }
}

/** Generates an interval, by default of 24 h, around each event in `range`. */
export async function* generateEvents(
  range: Interval,
  findNextTime: (start: number) => number,
  getInterval: (time: number) => Interval = getDayAround,
): AsyncIterable<Interval> {
  for (
    let time = findNextTime(range.start);
    time < range.end;
    time = findNextTime(time + DAY_MS)
  ) {
    yield getInterval(time);
    await yieldToEventLoop();
  }
}

export async function* generateEclipses(
  { body, eclipseKind }: SignalModelOf<'eclipse'>,
  { lat, lon }: Site,
  range: Interval,
): AsyncIterable<Interval> {
  const findEclipse =
    body === 'moon'
      ? findLunarEclipse
      : (start: number) => findSolarEclipse(lat, lon, start);
  let eclipse = findEclipse(range.start);
  while (eclipse.greatestTime < range.end) {
    if (eclipse.phases.some(({ kind }) => kind === eclipseKind)) {
      yield eclipse.phases[eclipse.phases.length - 1];
    }
    await yieldToEventLoop();
    eclipse = findEclipse(eclipse.greatestTime + DAY_MS);
  }
}

export async function* generateConjunctions(
  bodyId: string,
  {
    companionId,
    maxSeparationDeg,
  }: { companionId: string; maxSeparationDeg: number },
  range: Interval,
): AsyncIterable<Interval> {
  const limitDeg =
    maxSeparationDeg + (bodyId === 'moon' ? MAX_LUNAR_PARALLAX_DEG : 0);
  for await (const { start, end } of generateChunks(
    range,
    CONJUNCTION_CHUNK_MS,
  )) {
    yield* listChunkApproaches(bodyId, companionId, limitDeg, start, end).map(
      getDayAround,
    );
  }
}

/** Generates each run of consecutive days that have a qualifying tide. */
export async function* generateTideRuns(
  { tideKind }: SignalModelOf<'tide'>,
  site: Site,
  range: Interval,
): AsyncIterable<Interval> {
  const { stationId, thresholdM, offsetMinutes } = requireSiteTide(site);
  let run: Interval | null = null;
  for await (const chunk of generateChunks(range, TIDE_CHUNK_MS)) {
    const times = predictTides(stationId, chunk)
      .extremes.filter(
        (extreme) =>
          extreme.kind === tideKind && isQualifyingTide(extreme, thresholdM),
      )
      .map(({ time }) => time + offsetMinutes * MINUTE_MS);
    for (const time of times) {
      if (
        run &&
        (time - run.end > MAX_TIDE_GAP_MS || time - run.start > MAX_TIDE_RUN_MS)
      ) {
        yield run;
        run = null;
      }
      run ??= { start: time, end: time };
      run.end = time;
    }
  }
  if (run) {
    yield run;
  }
}

/** Each interval has a day of margin on both sides, because the forecast counts whole observing days. */
export function generateLunarCycles(
  { phases, dayRange: [firstDay, lastDay] }: SignalModelOf<'lunarCycle'>,
  range: Interval,
): Occurrences {
  return generateEvents(
    { start: range.start - (lastDay + 1) * DAY_MS, end: range.end },
    (start) =>
      Math.min(...phases.map((phase) => findNextMoonPhase(phase, start))),
    (time) => ({
      start: time + (firstDay - 1) * DAY_MS,
      end: time + (lastDay + 1) * DAY_MS,
    }),
  );
}

/** Generates the time around each full moon in which the moon can be bright enough. */
export function generateMoonlitRuns(
  { minMoonIlluminationPct = 0 }: SignalModelOf<'alignment'>,
  range: Interval,
): Occurrences {
  const maxPhaseAngleDeg = toDegrees(
    Math.acos(minMoonIlluminationPct / 50 - 1),
  );
  const marginMs = Math.ceil(maxPhaseAngleDeg / MIN_PHASE_SPEED_DEG_PER_MS);
  return generateEvents(
    { start: range.start - marginMs, end: range.end },
    (start) => findNextMoonPhase('full', start),
    (time) => ({ start: time - marginMs, end: time + marginMs }),
  );
}

/** Generates the peak day of each cycle year; without a peak date, the middle of a peak month. */
export function* generateCyclePeaks(
  { peak, yearCycle }: SignalModelOf<'seasonal'>,
  phenomenon: Phenomenon,
  site: Site,
  range: Interval,
): Iterable<Interval> {
  const [month, day] = (site.peakDate ?? peak?.date)
    ?.split('-')
    .map(Number) ?? [getSiteSeason(phenomenon, site).peakMonths[0], 15];
  const lastYear = new Date(range.end).getUTCFullYear();
  for (
    let year = new Date(range.start).getUTCFullYear();
    year <= lastYear;
    year += 1
  ) {
    if (yearCycle && isCycleYear(yearCycle, year)) {
      yield getDayAround(Date.UTC(year, month - 1, day, 12));
    }
  }
}
