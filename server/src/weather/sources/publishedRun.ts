import { FORECAST_HOUR_COUNT } from '@earthshine/domain/forecast/forecastApi';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import type { GribRecord } from '../grib/gribHeader';

/** A run that reaches this hour covers the whole forecast until it is 18 h old, and stale. */
export const REQUIRED_FORECAST_HOUR = FORECAST_HOUR_COUNT + 18;

export interface RunTimes {
  issuedAt: number;
  /** The time of the last cloud cover step. */
  endsAt: number;
}

/** A model run that a source offers. */
export interface PublishedRun extends RunTimes {
  listRecords(): Promise<GribRecord[]>;
}

/**
 * Ranks runs. Hours beyond the required ones do not count, so a newer run
 * outranks a longer one, but not while its first steps are still arriving.
 */
export function getCoverageEnd({ issuedAt, endsAt }: RunTimes): number {
  return Math.min(endsAt, issuedAt + REQUIRED_FORECAST_HOUR * HOUR_MS);
}
