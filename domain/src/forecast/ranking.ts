import { raritySchema } from '../catalog/phenomenon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { ForecastItem } from './forecastApi';
import { POSSIBLE_MIN_SCORE } from './score';
import type { SignalContext } from './signals/signalTypes';
import type { ScoredWindow } from './windows';

export const MIN_REMAINING_WINDOW_MS = 30 * MINUTE_MS;
/** The straight-line distance that a drive covers in an hour. */
const TRAVEL_SPEED_KMH = 70;
/** A later window is "clearly better" from this many points. */
const BETTER_WINDOW_MIN_GAIN = 20;

/** The windows of one phenomenon at one site. */
export interface SiteForecast {
  context: SignalContext;
  distanceKm: number;
  windows: ScoredWindow[];
}

export interface SiteWindow {
  siteForecast: SiteForecast;
  window: ScoredWindow;
}

/**
 * Returns the first window that is under way or starts within 24 h. One with
 * under 30 minutes left after the drive to its site yields to a following one.
 */
export function findNextWindow(
  { windows, distanceKm }: SiteForecast,
  now: number,
): ScoredWindow | undefined {
  const arrivalTime = now + (distanceKm / TRAVEL_SPEED_KMH) * HOUR_MS;
  const upcomingWindows = windows.filter(
    ({ start, end }) => end > now && start < now + DAY_MS,
  );
  return (
    upcomingWindows.find(
      ({ start, end }) =>
        start > arrivalTime || end - arrivalTime >= MIN_REMAINING_WINDOW_MS,
    ) ?? upcomingWindows[0]
  );
}

export function listSiteWindows(siteForecasts: SiteForecast[]): SiteWindow[] {
  return siteForecasts.flatMap((siteForecast) =>
    siteForecast.windows.map((window) => ({ siteForecast, window })),
  );
}

/** Returns the window with the highest score. Distance breaks ties, then time. */
export function findBestSiteWindow(
  siteWindows: SiteWindow[],
): SiteWindow | undefined {
  return [...siteWindows].sort(
    (first, second) =>
      second.window.peak.score - first.window.peak.score ||
      first.siteForecast.distanceKm - second.siteForecast.distanceKm ||
      first.window.start - second.window.start,
  )[0];
}

/** Returns the window that Today shows for the sites of one phenomenon. */
export function findTodayWindow(
  siteForecasts: SiteForecast[],
  now: number,
): SiteWindow | undefined {
  return findBestSiteWindow(
    siteForecasts.flatMap((siteForecast) => {
      const window = findNextWindow(siteForecast, now);
      return window ? [{ siteForecast, window }] : [];
    }),
  );
}

export function findBetterWindow(
  siteForecasts: SiteForecast[],
  current: ScoredWindow,
): ScoredWindow | undefined {
  const minScore = Math.max(
    POSSIBLE_MIN_SCORE,
    current.peak.score + BETTER_WINDOW_MIN_GAIN,
  );
  const betterWindows = listSiteWindows(siteForecasts).filter(
    ({ window }) =>
      window.start >= current.end && window.peak.score >= minScore,
  );
  return findBestSiteWindow(betterWindows)?.window;
}

function getRarityRank({ phenomenon }: ForecastItem): number {
  return raritySchema.options.indexOf(phenomenon.rarity);
}

/** Orders by descending score, then the rarer, then the nearer. */
export function compareForecastItems(
  first: ForecastItem,
  second: ForecastItem,
): number {
  return (
    second.window.score - first.window.score ||
    getRarityRank(second) - getRarityRank(first) ||
    first.distanceKm - second.distanceKm
  );
}
