import type { ForecastItem } from '../forecast/forecastApi';
import {
  groupByPhenomenon,
  type ItemContext,
  toForecastItem,
} from '../forecast/forecastItems';
import {
  compareForecastItems,
  findBestSiteWindow,
  listSiteWindows,
  type SiteForecast,
} from '../forecast/ranking';
import { POSSIBLE_MIN_SCORE } from '../forecast/score';
import { HOUR_MS } from '../time/durations';
import type { Interval } from '../time/interval';

const MAX_WINDOW_COUNT = 3;
const NIGHT_MAX_SUN_ALTITUDE_DEG = -12;

/** A window that ends in the first hour of `day` belongs to the day in which it began. */
function belongsToDay(window: Interval, day: Interval): boolean {
  return window.start < day.start
    ? window.end > day.start + HOUR_MS
    : window.start < day.end;
}

/** Always keeps the best window that peaks at night, which daytime wildlife would otherwise displace. */
function selectTopItems(rankedItems: ForecastItem[]): ForecastItem[] {
  const nightIndex = rankedItems.findIndex(
    ({ window }) =>
      window.conditions.sunAltitudeDeg <= NIGHT_MAX_SUN_ALTITUDE_DEG,
  );
  return nightIndex >= MAX_WINDOW_COUNT
    ? [...rankedItems.slice(0, MAX_WINDOW_COUNT - 1), rankedItems[nightIndex]]
    : rankedItems.slice(0, MAX_WINDOW_COUNT);
}

/**
 * Returns the best windows of `day` that reach `possible`, ranked
 * as on Today, with at most one per phenomenon.
 */
export function listTopWindows(
  siteForecasts: SiteForecast[],
  day: Interval,
  itemContext: ItemContext,
): ForecastItem[] {
  const activeEntries = [...groupByPhenomenon(siteForecasts)].flatMap(
    ([phenomenon, group]) => {
      const siteWindow = findBestSiteWindow(
        listSiteWindows(group).filter(({ window }) =>
          belongsToDay(window, day),
        ),
      );
      return siteWindow ? [{ phenomenon, group, siteWindow }] : [];
    },
  );
  const replacedIds = activeEntries.flatMap(
    ({ phenomenon }) => phenomenon.replacesIds ?? [],
  );
  const rankedItems = activeEntries
    .filter(
      ({ phenomenon, siteWindow }) =>
        !replacedIds.includes(phenomenon.id) &&
        siteWindow.window.peak.score >= POSSIBLE_MIN_SCORE,
    )
    .map(({ group, siteWindow }) =>
      toForecastItem(group, siteWindow, itemContext),
    )
    .sort(compareForecastItems);
  return selectTopItems(rankedItems);
}
