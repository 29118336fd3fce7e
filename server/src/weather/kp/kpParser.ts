import { HOUR_MS } from '@earthshine/domain/time/durations';
import { isoTimeSchema } from '@earthshine/domain/time/isoTime';
import { z } from 'zod';

export const KP_INTERVAL_MS = 3 * HOUR_MS;

export interface KpInterval {
  /** In epoch ms. */
  start: number;
  kpIndex: number;
}

/** A time without an offset is UTC. */
const startSchema = z
  .string()
  .trim()
  .transform((text) => text.replace(' ', 'T').replace(/T[\d:.]+$/, '$&Z'))
  .pipe(isoTimeSchema)
  .transform(Date.parse)
  .refine((time) => time % KP_INTERVAL_MS === 0);

const kpIndexSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number().min(0).max(9));

/** Rows are objects or, in the legacy format, arrays after a header. Both become `[key, value]` entries. */
const rowsSchema = z.union([
  z.array(z.record(z.string(), z.unknown()).transform(Object.entries)),
  z
    .tuple([z.array(z.string())], z.array(z.unknown()))
    .transform(([header, ...rows]) =>
      rows.map((row) =>
        header.map((key, index): [string, unknown] => [key, row[index]]),
      ),
    ),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `invalid JSON: ${(error as Error).message.replace(/\s+/g, ' ')}`,
    );
  }
}

/** Returns null for a row whose Kp is null. */
function parseRow(
  entries: [string, unknown][],
  rowIndex: number,
): KpInterval | null {
  const row = new Map(
    entries.map(([key, value]) => [key.toLowerCase(), value]),
  );
  const time = row.get('time_tag') ?? row.get('time');
  const kp = row.get('kp');
  const start = startSchema.safeParse(time);
  if (!start.success) {
    throw new Error(
      `row ${rowIndex + 1}: time_tag is ${JSON.stringify(time)}; expected the UTC start of a 3-hour interval, such as "2024-05-10T21:00:00"`,
    );
  }
  if (kp === null) {
    return null;
  }
  const kpIndex = kpIndexSchema.safeParse(kp);
  if (!kpIndex.success) {
    throw new Error(
      `row ${rowIndex + 1}: kp is ${JSON.stringify(kp)}; expected a number from 0 to 9`,
    );
  }
  return { start: start.data, kpIndex: kpIndex.data };
}

/** Parses planetary K-index JSON into at least one interval, in time order. */
export function parseKpIntervals(text: string): KpInterval[] {
  const rows = rowsSchema.safeParse(parseJson(text));
  if (!rows.success) {
    throw new Error('expected a JSON array of rows with time_tag and kp');
  }
  const intervals = rows.data
    .map(parseRow)
    .filter((interval) => interval !== null);
  if (intervals.length === 0) {
    throw new Error('no Kp values');
  }
  return intervals.sort((first, second) => first.start - second.start);
}
