import { toIsoTime } from '@earthshine/domain/time/isoTime';
import type { Database } from '../../database/pool';
import { labelErrors } from '../sources/location';
import { readText } from '../sources/readLocation';
import { KP_INTERVAL_MS, parseKpIntervals } from './kpParser';
import { replaceKpIntervals } from './kpQueries';

/** Replaces the stored Kp values with those at `location`, and returns a summary line. */
export async function importKp(
  database: Database,
  location: string,
  now: number,
  signal?: AbortSignal,
): Promise<string> {
  const intervals = await labelErrors(location, async () =>
    parseKpIntervals(await readText(location, { signal })),
  );
  await replaceKpIntervals(database, intervals, now);
  const end = intervals.at(-1)!.start + KP_INTERVAL_MS;
  return `Imported ${intervals.length} Kp values, from ${toIsoTime(intervals[0].start)} to ${toIsoTime(end)}`;
}
