import {
  type Coordinates,
  roundCoordinates,
} from '@earthshine/domain/geo/coordinates';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import type {
  SpaceWeatherHour,
  WeatherHour,
} from '@earthshine/domain/weather/weatherTypes';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import {
  ESTIMATED_SPACE_WEATHER,
  estimateProvider,
  estimateWeatherSeries,
  listHourTimes,
} from './estimateProvider';
import { KP_INTERVAL_MS, type KpInterval } from './kp/kpParser';
import {
  type KpImport,
  selectKpImport,
  selectKpIntervals,
} from './kp/kpQueries';
import { decodeSeries, findPointIndex } from './runLayout';
import type { HourRange, WeatherProvider } from './weatherProvider';
import {
  selectCurrentRun,
  selectSeries,
  type StoredRun,
} from './weatherQueries';

/** A series of a 90 h run takes about 1 kB with its overhead. */
const MAX_CACHED_SERIES_COUNT = 10_000;

interface CurrentImports {
  run: StoredRun | null;
  kp: KpImport | null;
}

function fillMissingHours(
  forecastHours: (WeatherHour | null)[],
  location: Coordinates,
  hours: HourRange,
): WeatherHour[] {
  if (forecastHours.every((hour) => hour !== null)) {
    return forecastHours;
  }
  return estimateWeatherSeries(location, hours).map(
    (estimate, index) => forecastHours[index] ?? estimate,
  );
}

function getSpaceWeatherHour(
  intervals: KpInterval[],
  time: number,
): SpaceWeatherHour {
  const intervalStart = floorTime(time, KP_INTERVAL_MS);
  const interval = intervals.find(({ start }) => start === intervalStart);
  return interval
    ? { source: 'forecast', kpIndex: interval.kpIndex }
    : ESTIMATED_SPACE_WEATHER;
}

/**
 * Serves the imported weather and Kp, and the estimate where they have no value.
 * Cache keys include the run id or Kp revision, which is read once a second, so
 * an import by any process takes effect at once.
 */
export function createImportedWeatherProvider(
  pool: Pool,
  clock: Clock,
): WeatherProvider {
  // Expires in real time, because imports also happen while `clock` stands still.
  const importsCache = new LRUCache<'current', CurrentImports>({
    max: 1,
    ttl: SECOND_MS,
    fetchMethod: async () => ({
      run: await selectCurrentRun(pool),
      kp: await selectKpImport(pool),
    }),
  });
  const perf = { now: () => clock.getTime() };
  const seriesCache = new LRUCache<string, Uint8Array>({
    max: MAX_CACHED_SERIES_COUNT,
    ttl: HOUR_MS,
    perf,
  });
  const kpCache = new LRUCache<number, KpInterval[]>({
    max: 1,
    ttl: 15 * MINUTE_MS,
    perf,
    // A revision that is evicted while it is read must still reach its request.
    ignoreFetchAbort: true,
    fetchMethod: () => selectKpIntervals(pool),
  });

  /** Returns the series at each location, with one query for those that are not cached. */
  async function loadSeries(
    run: StoredRun,
    locations: Coordinates[],
  ): Promise<(Uint8Array | undefined)[]> {
    const pointIndexes = locations.map((location) =>
      findPointIndex(run.layout.grid, roundCoordinates(location, 1)),
    );
    const seriesByPointIndex = new Map(
      pointIndexes
        .filter((index) => index !== null)
        .map((index) => [index, seriesCache.get(`${run.id}:${index}`)]),
    );
    const uncachedIndexes = [...seriesByPointIndex.keys()].filter(
      (index) => !seriesByPointIndex.get(index),
    );
    if (uncachedIndexes.length > 0) {
      const selectedSeries = await selectSeries(pool, run, uncachedIndexes);
      for (const [index, series] of selectedSeries) {
        seriesCache.set(`${run.id}:${index}`, series);
        seriesByPointIndex.set(index, series);
      }
    }
    return pointIndexes.map((index) =>
      index === null ? undefined : seriesByPointIndex.get(index),
    );
  }

  return {
    listWeatherSeries: async (locations, hours) => {
      const { run } = await importsCache.forceFetch('current');
      if (!run) {
        return estimateProvider.listWeatherSeries(locations, hours);
      }
      return (await loadSeries(run, locations)).map((series, index) =>
        series
          ? fillMissingHours(
              decodeSeries(run.layout, series, hours),
              locations[index],
              hours,
            )
          : estimateWeatherSeries(locations[index], hours),
      );
    },
    listSpaceWeatherHours: async (hours) => {
      const { kp } = await importsCache.forceFetch('current');
      const intervals = kp ? await kpCache.forceFetch(kp.revision) : [];
      return listHourTimes(hours).map((time) =>
        getSpaceWeatherHour(intervals, time),
      );
    },
    getStatus: async () => {
      const { run, kp } = await importsCache.forceFetch('current');
      return {
        version: `${run?.id ?? 0}:${kp?.revision ?? 0}`,
        weather: run && { issuedAt: run.issuedAt, checkedAt: run.checkedAt },
        kp: kp && { checkedAt: kp.checkedAt },
      };
    },
  };
}
