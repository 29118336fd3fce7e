import type {
  ForecastItem,
  TodayForecast,
} from '@earthshine/domain/forecast/forecastApi';
import {
  type ItemContext,
  listTodayItems,
} from '@earthshine/domain/forecast/forecastItems';
import { findNextWindow } from '@earthshine/domain/forecast/ranking';
import { POSSIBLE_MIN_SCORE } from '@earthshine/domain/forecast/score';
import type { ForecastDependencies } from '../dependencies';
import {
  isInSeason,
  listActiveCandidates,
  listAllCandidates,
  type SearchArea,
} from './candidates';
import { createForecastHeader } from './forecastHeader';
import { loadItemContext } from './itemContext';
import { computeSiteForecasts } from './siteForecasts';

const DISTANT_BATCH_SIZE = 20;

/** Scores the sites beyond the radius outward, in batches, until one is above 40. */
async function findNearestItemAboveThreshold(
  dependencies: ForecastDependencies,
  area: SearchArea,
  itemContext: ItemContext,
): Promise<ForecastItem | null> {
  const { catalog } = dependencies;
  const { now } = itemContext;
  const candidates = listAllCandidates(catalog, catalog.phenomena, area)
    .filter(
      (candidate) =>
        candidate.distanceKm > area.radiusKm && isInSeason(candidate, now),
    )
    .sort((first, second) => first.distanceKm - second.distanceKm);

  for (
    let offset = 0;
    offset < candidates.length;
    offset += DISTANT_BATCH_SIZE
  ) {
    const batch = candidates.slice(offset, offset + DISTANT_BATCH_SIZE);
    const nearest = (await computeSiteForecasts(dependencies, batch, now)).find(
      (siteForecast) =>
        (findNextWindow(siteForecast, now)?.peak.score ?? 0) >
        POSSIBLE_MIN_SCORE,
    );
    if (nearest) {
      return listTodayItems([nearest], itemContext)[0];
    }
  }
  return null;
}

export async function computeTodayForecast(
  dependencies: ForecastDependencies,
  area: SearchArea,
): Promise<TodayForecast> {
  const { catalog } = dependencies;
  const itemContext = await loadItemContext(dependencies, area);
  const { now } = itemContext;
  const candidates = listActiveCandidates(
    catalog,
    catalog.phenomena,
    area,
    now,
  );
  const items = listTodayItems(
    await computeSiteForecasts(dependencies, candidates, now),
    itemContext,
  );
  const hasStrongItem = items.some(
    ({ window }) => window.score >= POSSIBLE_MIN_SCORE,
  );
  return {
    ...createForecastHeader(itemContext),
    items,
    nearestItemAboveThreshold: hasStrongItem
      ? null
      : await findNearestItemAboveThreshold(dependencies, area, itemContext),
  };
}
