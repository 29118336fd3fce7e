import { DAY_MS, HOUR_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { listFileRecords } from '../grib/gribFile';
import type { GribRecord } from '../grib/gribHeader';
import { listInventoryRecords } from '../grib/gribInventory';
import { MAX_STEP_HOURS } from '../import/runSteps';
import { describeLocation, isUrl, labelErrors } from './location';
import { type PublishedRun, REQUIRED_FORECAST_HOUR } from './publishedRun';
import { isNotFoundError } from './readLocation';

const RUN_INTERVAL_MS = 6 * HOUR_MS;

export function isTemplate(source: string): boolean {
  return source.includes('{forecastHour}');
}

export function expandTemplate(
  template: string,
  issuedAt: number,
  forecastHour: number,
): string {
  const [date, time] = toIsoTime(issuedAt).split('T');
  return template
    .replaceAll('{runDate}', date.replaceAll('-', ''))
    .replaceAll('{runHour}', time.slice(0, 2))
    .replaceAll('{forecastHour}', String(forecastHour).padStart(3, '0'));
}

function hasCloudCover(records: GribRecord[]): boolean {
  return records.some(({ variable }) => variable === 'cloudCoverPct');
}

/** Returns no records for a step that is not published. */
function listStepRecords(
  template: string,
  issuedAt: number,
  forecastHour: number,
): Promise<GribRecord[]> {
  const location = expandTemplate(template, issuedAt, forecastHour);
  const listRecords = isUrl(location) ? listInventoryRecords : listFileRecords;
  return labelErrors(location, async () => {
    try {
      const records = await listRecords(location);
      return records.filter((record) => record.issuedAt === issuedAt);
    } catch (error) {
      if (isNotFoundError(error)) {
        return [];
      }
      throw error;
    }
  });
}

async function listRunRecords(
  template: string,
  issuedAt: number,
): Promise<GribRecord[]> {
  const records: GribRecord[] = [];
  for (let hour = 0; hour <= REQUIRED_FORECAST_HOUR; hour += 1) {
    records.push(...(await listStepRecords(template, issuedAt, hour)));
    // Later gaps show in the spacing of the steps.
    if (hour === MAX_STEP_HOURS && !hasCloudCover(records)) {
      throw new Error(
        `missing step: run ${toIsoTime(issuedAt)} has no cloud cover in its first ${MAX_STEP_HOURS} hours`,
      );
    }
  }
  return records;
}

/** Returns the newest run whose last required step is published. Steps appear in order. */
export async function findTemplateRun(
  template: string,
  now: number,
): Promise<PublishedRun> {
  const newestIssuedAt = floorTime(now, RUN_INTERVAL_MS);
  const oldestIssuedAt = newestIssuedAt - DAY_MS;
  for (
    let issuedAt = newestIssuedAt;
    issuedAt >= oldestIssuedAt;
    issuedAt -= RUN_INTERVAL_MS
  ) {
    const lastStepRecords = await listStepRecords(
      template,
      issuedAt,
      REQUIRED_FORECAST_HOUR,
    );
    if (hasCloudCover(lastStepRecords)) {
      return {
        issuedAt,
        endsAt: issuedAt + REQUIRED_FORECAST_HOUR * HOUR_MS,
        listRecords: () => listRunRecords(template, issuedAt),
      };
    }
  }
  const lastLocation = expandTemplate(
    template,
    oldestIssuedAt,
    REQUIRED_FORECAST_HOUR,
  );
  throw new Error(
    `no complete run in the last 24 h: ${describeLocation(lastLocation)} and its successors are missing, forbidden or without cloud cover`,
  );
}
