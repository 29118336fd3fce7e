import { createForecastPeriod } from '@earthshine/domain/forecast/period';
import type { SiteForecast } from '@earthshine/domain/forecast/ranking';
import { listScoredSlots } from '@earthshine/domain/forecast/scoreSlots';
import { MAX_REPORT_AGE_MS } from '@earthshine/domain/forecast/signals/sightingReports';
import type { SiteData } from '@earthshine/domain/forecast/signals/signalTypes';
import { SiteConditions } from '@earthshine/domain/forecast/SiteConditions';
import { listWindows } from '@earthshine/domain/forecast/windows';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import type { ForecastDependencies } from '../dependencies';
import { getSkyBrightness } from '../places/skyBrightness';
import { selectReportsSince, type SiteReport } from '../reports/reportQueries';
import { predictTides } from '../tides/tidePrediction';
import { getGeomagneticLatitude } from '../weather/geomagneticLatitude';
import type { Candidate } from './candidates';

export function createSiteData(reports: SiteReport[]): SiteData {
  return {
    getSkyBrightness,
    getGeomagneticLatitude,
    predictTides,
    listReports: (site) =>
      reports.filter(
        ({ phenomenonId, siteId }) =>
          phenomenonId === site.phenomenonId && siteId === site.id,
      ),
  };
}

async function loadSiteData(
  { pool }: ForecastDependencies,
  candidates: Candidate[],
  now: number,
): Promise<SiteData> {
  const reportedIds = candidates
    .filter(
      ({ phenomenon }) => phenomenon.signalModel.kind === 'sightingReports',
    )
    .map(({ phenomenon }) => phenomenon.id);
  return createSiteData(
    reportedIds.length > 0
      ? await selectReportsSince(pool, reportedIds, now - MAX_REPORT_AGE_MS)
      : [],
  );
}

/** Groups the candidates that share a position, and therefore its sky and weather. */
function groupByLocation(candidates: Candidate[]): Candidate[][] {
  return [
    ...groupItems(candidates, ({ site }) => `${site.lat},${site.lon}`).values(),
  ];
}

/** Scores each candidate over the 72 h from `now`. Locations keep their order. */
export async function computeSiteForecasts(
  dependencies: ForecastDependencies,
  candidates: Candidate[],
  now: number,
): Promise<SiteForecast[]> {
  const { weatherProvider, moonModel } = dependencies;
  const period = createForecastPeriod(now);
  const groups = groupByLocation(candidates);
  const locations = groups.map(([{ site }]) => site);
  const [weatherSeries, spaceWeatherHours, siteData] = await Promise.all([
    weatherProvider.listWeatherSeries(locations, period.hours),
    weatherProvider.listSpaceWeatherHours(period.hours),
    loadSiteData(dependencies, candidates, now),
  ]);

  return groups.flatMap((group, index) => {
    const conditions = new SiteConditions({
      period,
      coordinates: locations[index],
      weatherHours: weatherSeries[index],
      spaceWeatherHours,
      moonModel,
    });
    const samples = conditions.listSamples();
    return group.map(({ phenomenon, site, distanceKm }) => {
      const context = { phenomenon, site, conditions, siteData };
      const slots = listScoredSlots(context, samples);
      return { context, distanceKm, windows: listWindows(slots, period.end) };
    });
  });
}
