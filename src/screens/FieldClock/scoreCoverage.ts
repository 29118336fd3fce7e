import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { TopWindowList } from '@earthshine/domain/fieldClock/fieldClockApi';
import {
  FORECAST_HOUR_COUNT,
  type ForecastItem,
} from '@earthshine/domain/forecast/forecastApi';
import { POSSIBLE_MIN_SCORE } from '@earthshine/domain/forecast/score';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { HOUR_MS } from '@earthshine/domain/time/durations';

const FORECAST_DURATION_MS = FORECAST_HOUR_COUNT * HOUR_MS;

/** Returns true when a forecast computed at `now` reaches into `day`. */
export function isWithinForecast(day: ClockDay, now: number): boolean {
  return day.start < now + FORECAST_DURATION_MS;
}

export function listDayItems(
  day: ClockDay,
  topWindows: TopWindowList | undefined,
): ForecastItem[] {
  return (topWindows?.items ?? []).filter(({ date }) => date === day.date);
}

/** Returns the reason why `day` has no scores, or has them only in part; otherwise null. */
export function describeMissingScores(
  day: ClockDay,
  topWindows: TopWindowList | undefined,
  formatter: Formatter,
): string | null {
  if (!isWithinForecast(day, formatter.now)) {
    return 'Scores appear three days ahead.';
  }
  if (!topWindows) {
    return 'No scores loaded yet.';
  }
  const scoredUntil = Date.parse(topWindows.computedAt) + FORECAST_DURATION_MS;
  if (scoredUntil <= day.start) {
    return 'The last forecast ends before this night.';
  }
  if (scoredUntil < day.end) {
    return `Scored up to ${formatter.formatDateTime(scoredUntil)}.`;
  }
  return listDayItems(day, topWindows).length === 0
    ? `Nothing nearby scores ${POSSIBLE_MIN_SCORE} or more.`
    : null;
}
