import { rangeQuerySchema } from '@earthshine/domain/fieldClock/fieldClockApi';
import { listMeteorPeaks } from '@earthshine/domain/fieldClock/meteorPeaks';
import { forecastQuerySchema } from '@earthshine/domain/forecast/forecastApi';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { computeTideTable } from '../tides/tideTable';
import { computeTopWindowList } from './topWindowList';

export function createFieldClockRouter(dependencies: AppDependencies): Router {
  const { catalog } = dependencies;
  const router = Router();

  router.get('/tides', (request, response) => {
    const { lat, lon, ...range } = parseInput(rangeQuerySchema, request.query);
    response.json(computeTideTable({ lat, lon }, range));
  });

  router.get('/meteor-peaks', (request, response) => {
    const { lat, lon, ...range } = parseInput(rangeQuerySchema, request.query);
    response.json({
      items: listMeteorPeaks(catalog.phenomena, { lat, lon }, range),
    });
  });

  router.get('/top-windows', async (request, response) => {
    const area = parseInput(forecastQuerySchema, request.query);
    response.json(await computeTopWindowList(dependencies, area));
  });

  return router;
}
