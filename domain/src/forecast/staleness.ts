import { HOUR_MS } from '../time/durations';
import type { ScoredSlot } from './scoreSlots';

const MAX_DATA_AGE_MS = 6 * HOUR_MS;
const MAX_MODEL_RUN_AGE_MS = 18 * HOUR_MS;

/** The times, in epoch ms, of the imported inputs; null for an input that was never imported. */
export interface InputFreshness {
  /** `checkedAt` is the last time at which the source was read successfully. */
  weather: { issuedAt: number; checkedAt: number } | null;
  kp: { checkedAt: number } | null;
}

/** Returns the time from which a score computed at `now` is stale, counting only the inputs that it used. */
export function getStaleTime(
  { sample, signal }: ScoredSlot,
  { weather, kp }: InputFreshness,
  now: number,
): number {
  const staleTimes = [now + MAX_DATA_AGE_MS];
  if (weather && sample.weather.source === 'forecast') {
    staleTimes.push(
      weather.checkedAt + MAX_DATA_AGE_MS,
      weather.issuedAt + MAX_MODEL_RUN_AGE_MS,
    );
  }
  if (
    kp &&
    signal.evidence.kind === 'aurora' &&
    signal.evidence.kpSource === 'forecast'
  ) {
    staleTimes.push(kp.checkedAt + MAX_DATA_AGE_MS);
  }
  return Math.min(...staleTimes);
}
