import { forecastQuerySchema } from '@earthshine/domain/forecast/forecastApi';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { requirePhenomenon } from '../catalog/catalog';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import type { SearchArea } from './candidates';
import { computePhenomenonForecast } from './phenomenonForecast';
import { computeTodayForecast } from './todayForecast';

const RESPONSE_CACHE_BYTES = 16 * 1024 * 1024;

export function createForecastRouter(dependencies: AppDependencies): Router {
  const { catalog, clock, weatherProvider } = dependencies;
  const router = Router();
  const responseCache = new LRUCache<string, Buffer, SearchArea>({
    maxSize: RESPONSE_CACHE_BYTES,
    sizeCalculation: (body) => body.length,
    // An entry that is evicted while it is computed must still reach its request.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: area }) =>
      Buffer.from(
        JSON.stringify(await computeTodayForecast(dependencies, area)),
      ),
  });

  router.get('/forecast', async (request, response) => {
    const area = parseInput(forecastQuerySchema, request.query);
    const { version } = await weatherProvider.getStatus();
    const minute = floorTime(clock.getTime(), MINUTE_MS);
    const key = [area.lat, area.lon, area.radiusKm, minute, version].join();
    response
      .type('json')
      .send(await responseCache.forceFetch(key, { context: area }));
  });

  router.get('/forecast/:phenomenonId', async (request, response) => {
    const phenomenon = requirePhenomenon(catalog, request.params.phenomenonId);
    const area = parseInput(forecastQuerySchema, request.query);
    response.json(
      await computePhenomenonForecast(dependencies, phenomenon, area),
    );
  });

  return router;
}
