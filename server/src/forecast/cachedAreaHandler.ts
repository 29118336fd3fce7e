import { forecastQuerySchema } from '@earthshine/domain/forecast/forecastApi';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import type { ForecastDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import type { SearchArea } from './candidates';

const RESPONSE_CACHE_BYTES = 16 * 1024 * 1024;

/** Answers a `lat`, `lon`, `radiusKm` query with `computeBody`, cached per area, minute and weather version. */
export function createCachedAreaHandler(
  dependencies: ForecastDependencies,
  computeBody: (
    dependencies: ForecastDependencies,
    area: SearchArea,
  ) => Promise<object>,
): RequestHandler {
  const { clock, weatherProvider } = dependencies;
  const responseCache = new LRUCache<string, Buffer, SearchArea>({
    maxSize: RESPONSE_CACHE_BYTES,
    sizeCalculation: (body) => body.length,
    // An entry that is evicted while it is computed must still reach its request.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: area }) =>
      Buffer.from(JSON.stringify(await computeBody(dependencies, area))),
  });

  return async (request, response) => {
    const area = parseInput(forecastQuerySchema, request.query);
    const { version } = await weatherProvider.getStatus();
    const minute = floorTime(clock.getTime(), MINUTE_MS);
    const key = [area.lat, area.lon, area.radiusKm, minute, version].join();
    response
      .type('json')
      .send(await responseCache.forceFetch(key, { context: area }));
  };
}
