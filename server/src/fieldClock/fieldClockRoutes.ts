import { rangeQuerySchema } from '@earthshine/domain/fieldClock/fieldClockApi';
import { listMeteorPeaks } from '@earthshine/domain/fieldClock/meteorPeaks';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { createCachedAreaHandler } from '../forecast/cachedAreaHandler';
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

  router.get(
    '/top-windows',
    createCachedAreaHandler(dependencies, computeTopWindowList),
  );

  return router;
}
