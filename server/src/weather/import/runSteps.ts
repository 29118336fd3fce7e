import { HOUR_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import type { GribField } from '../grib/gribHeader';
import type { HourRange } from '../weatherProvider';
import type { WeatherVariable } from '../weatherVariables';

export const NO_CLOUD_COVER_MESSAGE =
  'no total cloud cover record (TCDC, entire atmosphere)';

/** The length of a GFS run. */
const MAX_FORECAST_HOUR = 384;
export const MAX_STEP_HOURS = 3;
const MAX_STEP_MS = MAX_STEP_HOURS * HOUR_MS;

/** An hour's value is that of `previous`, moved by `fraction` toward that of `next`. */
export interface Interpolation {
  previous: GribField;
  next: GribField;
  fraction: number;
}

function getForecastHour({ issuedAt, validAt }: GribField): number {
  return (validAt - issuedAt) / HOUR_MS;
}

/** Returns one field per step, in time order: the instantaneous one, or else the shortest average. */
export function listSteps<Field extends GribField>(
  fields: Field[],
  variable: WeatherVariable,
): Field[] {
  return fields
    .filter(
      (field) =>
        field.variable === variable &&
        getForecastHour(field) <= MAX_FORECAST_HOUR,
    )
    .sort(
      (first, second) =>
        first.validAt - second.validAt || second.validFrom - first.validFrom,
    )
    .filter(
      (field, index, sorted) => field.validAt !== sorted[index - 1]?.validAt,
    );
}

/** Throws unless the steps are hourly, 3-hourly, or hourly and then 3-hourly. */
function checkStepSpacing(steps: GribField[]): void {
  const gapsMs = steps
    .slice(1)
    .map((step, index) => step.validAt - steps[index].validAt);
  const lastHourlyIndex = gapsMs.lastIndexOf(HOUR_MS);
  const gapIndex = gapsMs.findIndex(
    (gapMs, index) =>
      gapMs !== (index <= lastHourlyIndex ? HOUR_MS : MAX_STEP_MS),
  );
  if (gapIndex >= 0) {
    const [previous, next] = steps.slice(gapIndex);
    throw new Error(
      `missing step: run ${toIsoTime(next.issuedAt)} has no cloud cover between forecast hours ${getForecastHour(previous)} and ${getForecastHour(next)}`,
    );
  }
}

/** Returns the hours that the cloud cover of one run spans. Throws when a step is missing. */
export function getRunHours(fields: GribField[]): HourRange {
  const steps = listSteps(fields, 'cloudCoverPct');
  if (steps.length === 0) {
    throw new Error(NO_CLOUD_COVER_MESSAGE);
  }
  checkStepSpacing(steps);
  const start = steps[0].validFrom;
  return { start, count: (steps.at(-1)!.validAt - start) / HOUR_MS + 1 };
}

/** An average holds throughout its interval. Returns null when no steps lie close around `time`. */
export function findInterpolation(
  steps: GribField[],
  time: number,
): Interpolation | null {
  const next = steps.find(({ validAt }) => validAt >= time);
  if (next && next.validFrom <= time) {
    return { previous: next, next, fraction: 0 };
  }
  const previous = steps.findLast(({ validAt }) => validAt < time);
  if (!previous || !next || next.validAt - previous.validAt > MAX_STEP_MS) {
    return null;
  }
  return {
    previous,
    next,
    fraction: (time - previous.validAt) / (next.validAt - previous.validAt),
  };
}
