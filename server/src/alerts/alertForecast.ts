import type {
  AlertContext,
  AlertWindow,
} from '@earthshine/domain/alerts/alertTypes';
import { isFollowed } from '@earthshine/domain/alerts/eligibility';
import { getOpeningSeasonKey } from '@earthshine/domain/alerts/seasonOpening';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import { toForecastItem } from '@earthshine/domain/forecast/forecastItems';
import { listSiteWindows } from '@earthshine/domain/forecast/ranking';
import type { InputFreshness } from '@earthshine/domain/forecast/staleness';
import type { ScoredWindow } from '@earthshine/domain/forecast/windows';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { ForecastDependencies } from '../dependencies';
import {
  type Candidate,
  listActiveCandidates,
  listAllCandidates,
} from '../forecast/candidates';
import { computeSiteForecasts } from '../forecast/siteForecasts';
import { isDatedRareEvent, listWindowsAfterForecast } from './datedRareEvents';

export interface AlertForecast {
  windows: AlertWindow[];
  /** Holds the windows of the next 72 h, and therefore every one that can be offered. */
  itemsByWindowId: Map<string, ForecastItem>;
  freshness: InputFreshness;
}

function toAlertWindow(
  id: string,
  { phenomenon, site, distanceKm }: Candidate,
  { start, end, peak }: ScoredWindow,
): AlertWindow {
  return {
    id,
    phenomenon,
    start,
    end,
    distanceKm,
    observingDay: peak.observingDay,
    seasonKey: getOpeningSeasonKey(
      getSiteSeason(phenomenon, site),
      peak.sample.time,
      site.lon,
    ),
    score: peak.score,
    evidence: peak.signal.evidence,
  };
}

/** Scores the followed and the rare entries within the user's alert radius of `origin`. */
export async function computeAlertForecast(
  dependencies: ForecastDependencies,
  origin: Coordinates,
  { now, prefs, followedIds }: AlertContext,
): Promise<AlertForecast> {
  const { catalog, weatherProvider } = dependencies;
  const area = { ...origin, radiusKm: prefs.radiusKm };
  const phenomena = catalog.phenomena.filter(
    (phenomenon) =>
      phenomenon.rarity !== 'annual' || isFollowed(phenomenon, followedIds),
  );
  const [freshness, siteForecasts] = await Promise.all([
    weatherProvider.getStatus(),
    computeSiteForecasts(
      dependencies,
      listActiveCandidates(catalog, phenomena, area, now),
      now,
    ),
  ]);

  const windows: AlertWindow[] = [];
  const itemsByWindowId = new Map<string, ForecastItem>();
  for (const siteWindow of listSiteWindows(siteForecasts)) {
    const { siteForecast, window } = siteWindow;
    const { context, distanceKm } = siteForecast;
    const item = toForecastItem([siteForecast], siteWindow, {
      origin,
      now,
      freshness,
    });
    itemsByWindowId.set(item.window.id, item);
    windows.push(
      toAlertWindow(item.window.id, { ...context, distanceKm }, window),
    );
  }
  for (const candidate of listAllCandidates(
    catalog,
    phenomena.filter(isDatedRareEvent),
    area,
  )) {
    for (const window of await listWindowsAfterForecast(candidate, now)) {
      const id = `${candidate.phenomenon.id}:${window.start}`;
      windows.push(toAlertWindow(id, candidate, window));
    }
  }
  return { windows, itemsByWindowId, freshness };
}
