import {
  phenomenonDetailSchema,
  siteSummarySchema,
} from '@earthshine/domain/catalog/catalogApi';
import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import type { PhenomenonForecast } from '@earthshine/domain/forecast/forecastApi';
import { toForecastItem } from '@earthshine/domain/forecast/forecastItems';
import { toForecastWindow } from '@earthshine/domain/forecast/forecastWindow';
import { listHourlyScores } from '@earthshine/domain/forecast/hourlyScores';
import {
  findBestSiteWindow,
  findTodayWindow,
  listSiteWindows,
} from '@earthshine/domain/forecast/ranking';
import { listScoredSlots } from '@earthshine/domain/forecast/scoreSlots';
import {
  getBearingDeg,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import type { Catalog } from '../catalog/catalog';
import type { ForecastDependencies } from '../dependencies';
import {
  type Candidate,
  createObserverSite,
  listAllCandidates,
  type SearchArea,
} from './candidates';
import { createForecastHeader } from './forecastHeader';
import { loadItemContext } from './itemContext';
import { computeSiteForecasts } from './siteForecasts';

/** Returns the sites inside `area`, nearest first, or else the nearest site alone. */
function listNearestCandidates(
  catalog: Catalog,
  phenomenon: Phenomenon,
  area: SearchArea,
): Candidate[] {
  return listAllCandidates(catalog, [phenomenon], area)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .filter(
      ({ distanceKm }, index) => index === 0 || distanceKm <= area.radiusKm,
    );
}

export async function computePhenomenonForecast(
  dependencies: ForecastDependencies,
  phenomenon: Phenomenon,
  area: SearchArea,
): Promise<PhenomenonForecast> {
  const { catalog } = dependencies;
  const itemContext = await loadItemContext(dependencies, area);
  const { now, freshness } = itemContext;
  const siteForecasts = await computeSiteForecasts(
    dependencies,
    listNearestCandidates(catalog, phenomenon, area),
    now,
  );

  const siteWindow =
    findTodayWindow(siteForecasts, now) ??
    findBestSiteWindow(listSiteWindows(siteForecasts));
  // There is no site at all when the observer is outside the entry's latitudeRange.
  const best = siteWindow?.siteForecast ?? siteForecasts.at(0);
  const site = best?.context.site ?? createObserverSite(phenomenon, area);
  const distanceKm = getDistanceKm(area, site);
  // A distant site is shown in its own time zone.
  const viewedPoint = distanceKm > area.radiusKm ? site : area;
  return {
    ...createForecastHeader({ ...itemContext, origin: viewedPoint }),
    phenomenon: phenomenonDetailSchema.parse(phenomenon),
    site: siteSummarySchema.parse(site),
    distanceKm: Math.round(distanceKm),
    bearingDeg: Math.floor(getBearingDeg(area, site)),
    item: siteWindow
      ? toForecastItem(siteForecasts, siteWindow, itemContext)
      : null,
    windows: best
      ? best.windows.map((window) =>
          toForecastWindow(best.context, window, freshness),
        )
      : [],
    hourlyScores: listHourlyScores(
      best ? listScoredSlots(best.context) : [],
      now,
    ),
  };
}
