// Like the violation checks, this shares no code with the planner.
import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import { MIN_SCORE_BY_VERDICT } from '@earthshine/domain/forecast/score';
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import {
  isInQuietHours,
  isOverDailyCap,
  isOverWeeklyCap,
  listDisplayTimes,
  type UserOutcome,
} from './violations';

const LEAD_TIME_MS = 2 * HOUR_MS;
const MIN_REMAINING_MS = 30 * MINUTE_MS;

/** In the order of the checks. A miss takes the last cause that any of its forecasts reaches. */
export const MISS_CAUSES = [
  'under 30 minutes left at the first forecast',
  'quiet hours',
  'weekly cap',
  'daily cap',
  'no sync while it qualified',
  'planner fault',
] as const;
type MissCause = (typeof MISS_CAUSES)[number];

export interface RareEvent {
  phenomenonId: string;
  /** Null when the user was alerted. */
  missCause: MissCause | null;
}

/** A rare item that Today showed at `shownAt`, at most 6 h before its window. */
export interface RareForecast extends ForecastItem {
  shownAt: number;
}

export interface SimulationOutcome extends UserOutcome {
  /** The times at which the phone completed a sync. */
  syncTimes: number[];
  rareForecasts: RareForecast[];
}

/** Returns each minute at which the window could alert, without quiet hours and caps. */
function listAlertTimes({ window, shownAt }: RareForecast): number[] {
  const start = Date.parse(window.start);
  const lastTime = Math.max(start, Date.parse(window.end) - MIN_REMAINING_MS);
  const times: number[] = [];
  for (
    let time = Math.max(shownAt, start - LEAD_TIME_MS);
    time <= lastTime;
    time += MINUTE_MS
  ) {
    times.push(time);
  }
  return times;
}

function getMissCause(
  forecast: RareForecast,
  outcome: SimulationOutcome,
): MissCause {
  const displayTimes = listDisplayTimes(outcome);
  let times = listAlertTimes(forecast);
  if (times.length === 0) {
    return 'under 30 minutes left at the first forecast';
  }
  times = times.filter((time) => !isInQuietHours(time, outcome));
  if (times.length === 0) {
    return 'quiet hours';
  }
  times = times.filter((time) => !isOverWeeklyCap([...displayTimes, time]));
  if (times.length === 0) {
    return 'weekly cap';
  }
  if (times.every((time) => isOverDailyCap([...displayTimes, time]))) {
    return 'daily cap';
  }
  return outcome.syncTimes.includes(forecast.shownAt)
    ? 'planner fault'
    : 'no sync while it qualified';
}

/** Returns one event per rare entry that reached the user's minimum verdict. */
export function listRareEvents(outcome: SimulationOutcome): RareEvent[] {
  const { rareForecasts, prefs, displayedAlerts } = outcome;
  const forecastsById = groupItems(
    rareForecasts.filter(
      ({ window }) => window.score >= MIN_SCORE_BY_VERDICT[prefs.minVerdict],
    ),
    ({ phenomenon }) => phenomenon.id,
  );
  return [...forecastsById].map(([phenomenonId, forecasts]) => {
    if (displayedAlerts.some((alert) => alert.phenomenonId === phenomenonId)) {
      return { phenomenonId, missCause: null };
    }
    const causeIndexes = forecasts.map((forecast) =>
      MISS_CAUSES.indexOf(getMissCause(forecast, outcome)),
    );
    return { phenomenonId, missCause: MISS_CAUSES[Math.max(...causeIndexes)] };
  });
}
