import { HOUR_MS } from '../time/durations';
import { floorTime, hasOverlap } from '../time/interval';
import { toIsoTime } from '../time/isoTime';
import { FORECAST_HOUR_COUNT, type PhenomenonForecast } from './forecastApi';
import type { ScoredSlot } from './scoreSlots';

/** Returns the highest score within each of the 72 hours, from the current one. */
export function listHourlyScores(
  slots: ScoredSlot[],
  now: number,
): PhenomenonForecast['hourlyScores'] {
  return Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) => {
    const start = floorTime(now, HOUR_MS) + hourIndex * HOUR_MS;
    const scores = slots
      .filter((slot) => hasOverlap(slot, { start, end: start + HOUR_MS }))
      .map(({ score }) => score);
    return { time: toIsoTime(start), score: Math.max(0, ...scores) };
  });
}
