import { getSkyClass } from '../astronomy/skyBrightness';
import {
  phenomenonSummarySchema,
  siteSummarySchema,
} from '../catalog/catalogApi';
import type { Phenomenon } from '../catalog/phenomenon';
import { type Coordinates, getBearingDeg } from '../geo/coordinates';
import { toIsoTime } from '../time/isoTime';
import { groupItems } from '../utils/groupItems';
import { listCaveats } from './caveats';
import { type ForecastItem, OBSERVER_SITE_ID } from './forecastApi';
import { toForecastWindow } from './forecastWindow';
import {
  compareForecastItems,
  findBetterWindow,
  findTodayWindow,
  type SiteForecast,
  type SiteWindow,
} from './ranking';
import type { InputFreshness } from './staleness';

/** What the items of one forecast have in common. */
export interface ItemContext {
  origin: Coordinates;
  now: number;
  freshness: InputFreshness;
}

/** Returns the score at the observer's position on the same night as a window elsewhere. */
function compareWithObserver(
  siteForecasts: SiteForecast[],
  { siteForecast, window }: SiteWindow,
): ForecastItem['observer'] {
  const observerForecast = siteForecasts.find(
    ({ context }) => context.site.id === OBSERVER_SITE_ID,
  );
  if (!observerForecast || observerForecast === siteForecast) {
    return null;
  }
  const { site, siteData } = observerForecast.context;
  const observerWindow = observerForecast.windows.find(
    ({ peak }) => peak.observingDay === window.peak.observingDay,
  );
  return {
    score: observerWindow?.peak.score ?? 0,
    skyClass: getSkyClass(siteData.getSkyBrightness(site)),
  };
}

/** `siteForecasts` are all sites of the phenomenon that `siteWindow` belongs to. */
export function toForecastItem(
  siteForecasts: SiteForecast[],
  siteWindow: SiteWindow,
  { origin, freshness }: ItemContext,
): ForecastItem {
  const { context, distanceKm } = siteWindow.siteForecast;
  const betterWindow = findBetterWindow(siteForecasts, siteWindow.window);
  return {
    phenomenon: phenomenonSummarySchema.parse(context.phenomenon),
    site: siteSummarySchema.parse(context.site),
    distanceKm: Math.round(distanceKm),
    bearingDeg: Math.floor(getBearingDeg(origin, context.site)),
    window: toForecastWindow(context, siteWindow.window, freshness),
    observer: compareWithObserver(siteForecasts, siteWindow),
    betterWindow: betterWindow
      ? {
          start: toIsoTime(betterWindow.start),
          score: betterWindow.peak.score,
          caveats: listCaveats(
            betterWindow.peak.factors,
            betterWindow.peak.signal,
          ),
        }
      : null,
  };
}

export function groupByPhenomenon(
  siteForecasts: SiteForecast[],
): Map<Phenomenon, SiteForecast[]> {
  return groupItems(siteForecasts, ({ context }) => context.phenomenon);
}

/** Returns one item per phenomenon that has a window within 24 h, ranked. */
export function listTodayItems(
  siteForecasts: SiteForecast[],
  itemContext: ItemContext,
): ForecastItem[] {
  const items: ForecastItem[] = [];
  const replacedIds: string[] = [];
  for (const [phenomenon, group] of groupByPhenomenon(siteForecasts)) {
    const siteWindow = findTodayWindow(group, itemContext.now);
    if (siteWindow) {
      items.push(toForecastItem(group, siteWindow, itemContext));
      replacedIds.push(...(phenomenon.replacesIds ?? []));
    }
  }
  return items
    .filter(({ phenomenon }) => !replacedIds.includes(phenomenon.id))
    .sort(compareForecastItems);
}
