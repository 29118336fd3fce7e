import { phenomenonDetailSchema } from '@earthshine/domain/catalog/catalogApi';
import { outlookQuerySchema } from '@earthshine/domain/catalog/outlookApi';
import {
  catalogQuerySchema,
  getQueryPosition,
  optionalPositionQuerySchema,
} from '@earthshine/domain/catalog/searchApi';
import { placeSearchQuerySchema } from '@earthshine/domain/places/placesApi';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { requirePhenomenon } from './catalog';
import { computeHighlights } from './highlights';
import { computeOutlook } from './outlook';
import { toCatalogPage, toSiteMap } from './searchResponses';
import { searchTerritories } from './territories';

export function createCatalogRouter({
  catalog,
  clock,
}: AppDependencies): Router {
  const router = Router();
  const { getSearch } = catalog;

  router.get('/phenomena', (request, response) => {
    const query = parseInput(catalogQuerySchema, request.query);
    const matches = getSearch().findMatches(query, clock.getTime());
    response.json(toCatalogPage(matches, query.cursor));
  });

  router.get('/phenomena/:id', (request, response) => {
    response.json(
      phenomenonDetailSchema.parse(
        requirePhenomenon(catalog, request.params.id),
      ),
    );
  });

  router.get('/phenomena/:id/outlook', async (request, response) => {
    const phenomenon = requirePhenomenon(catalog, request.params.id);
    const query = parseInput(outlookQuerySchema, request.query);
    response.json(await computeOutlook(phenomenon, query, clock.getTime()));
  });

  router.get('/catalog/sites', (request, response) => {
    const query = parseInput(catalogQuerySchema, request.query);
    response.json(toSiteMap(getSearch().findMatches(query, clock.getTime())));
  });

  router.get('/catalog/territories', (request, response) => {
    const { q } = parseInput(placeSearchQuerySchema, request.query);
    response.json({ items: searchTerritories(getSearch().territories, q) });
  });

  router.get('/catalog/highlights', async (request, response) => {
    const position = getQueryPosition(
      parseInput(optionalPositionQuerySchema, request.query),
    );
    response.json(
      await computeHighlights(catalog.phenomena, position, clock.getTime()),
    );
  });

  return router;
}
