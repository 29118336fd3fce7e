import {
  nearestPlaceQuerySchema,
  placeSearchQuerySchema,
} from '@earthshine/domain/places/placesApi';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { describePoint, toPlace } from './places';
import { searchTowns } from './searchTowns';

export function createPlaceRouter({ clock }: AppDependencies): Router {
  const router = Router();

  router.get('/places', (request, response) => {
    const { q } = parseInput(placeSearchQuerySchema, request.query);
    response.json({
      items: searchTowns(q).map((town) => toPlace(town, clock.getTime())),
    });
  });

  router.get('/places/nearest', (request, response) => {
    const { time, ...point } = parseInput(
      nearestPlaceQuerySchema,
      request.query,
    );
    response.json(describePoint(point, time ?? clock.getTime()));
  });

  return router;
}
