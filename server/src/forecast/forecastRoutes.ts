import { forecastQuerySchema } from '@earthshine/domain/forecast/forecastApi';
import { Router } from 'express';
import { requirePhenomenon } from '../catalog/catalog';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { createCachedAreaHandler } from './cachedAreaHandler';
import { computePhenomenonForecast } from './phenomenonForecast';
import { computeTodayForecast } from './todayForecast';

export function createForecastRouter(dependencies: AppDependencies): Router {
  const { catalog } = dependencies;
  const router = Router();

  router.get(
    '/forecast',
    createCachedAreaHandler(dependencies, computeTodayForecast),
  );

  router.get('/forecast/:phenomenonId', async (request, response) => {
    const phenomenon = requirePhenomenon(catalog, request.params.phenomenonId);
    const area = parseInput(forecastQuerySchema, request.query);
    response.json(
      await computePhenomenonForecast(dependencies, phenomenon, area),
    );
  });

  return router;
}
