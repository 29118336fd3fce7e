import { HOUR_MS } from '@earthshine/domain/time/durations';
import { readRange, readText } from '../sources/readLocation';
import { VARIABLE_DEFINITIONS, WEATHER_VARIABLES } from '../weatherVariables';
import {
  type GribField,
  type GribRecord,
  INDICATOR_BYTES,
  parseMessageLength,
} from './gribHeader';

/** Example: `636:446359275:d=2025080100:TCDC:entire atmosphere:7 hour fcst:` */
const LINE_PATTERN =
  /^[\d.]+:(\d+):d=(\d{4})(\d\d)(\d\d)(\d\d):([^:]*:[^:]*):([^:]*)/;
/** Matches `anl`, `7 hour fcst` and `6-7 hour ave fcst`. */
const TIME_RANGE_PATTERN = /^(?:anl|(\d+)(?: hour|-(\d+) hour ave) fcst)$/;

interface InventoryEntry {
  offset: number;
  /** Null for a field that the forecast does not use. */
  field: GribField | null;
}

function parseLine(line: string, lineIndex: number): InventoryEntry {
  const match = LINE_PATTERN.exec(line);
  if (!match) {
    throw new Error(
      `corrupt .idx inventory: line ${lineIndex + 1} is ${JSON.stringify(line.slice(0, 40))}`,
    );
  }
  const [offset, year, month, day, hour] = match.slice(1, 6).map(Number);
  const [name, timeRange] = match.slice(6);
  // A level's name can have a suffix: "entire atmosphere (considered as a single layer)".
  const variable = WEATHER_VARIABLES.find(
    (candidate) =>
      VARIABLE_DEFINITIONS[candidate].inventoryName === name.split(' (')[0],
  );
  const timeMatch = TIME_RANGE_PATTERN.exec(timeRange);
  if (!variable || !timeMatch) {
    return { offset, field: null };
  }
  const [, startHour = '0', endHour = startHour] = timeMatch;
  const issuedAt = Date.UTC(year, month - 1, day, hour);
  return {
    offset,
    field: {
      variable,
      issuedAt,
      validFrom: issuedAt + Number(startHour) * HOUR_MS,
      validAt: issuedAt + Number(endHour) * HOUR_MS,
    },
  };
}

function parseInventory(text: string): InventoryEntry[] {
  return text.trim().split('\n').map(parseLine);
}

async function readMessageLength(url: string, offset: number): Promise<number> {
  const indicator = await readRange(url, { offset, length: INDICATOR_BYTES });
  return parseMessageLength(indicator, Infinity);
}

/** Lists the usable records of a remote GRIB2 file from the `.idx` inventory beside it. */
export async function listInventoryRecords(url: string): Promise<GribRecord[]> {
  const inventoryUrl = new URL(url);
  inventoryUrl.pathname += '.idx';
  const entries = parseInventory(await readText(inventoryUrl.href));
  const records: GribRecord[] = [];
  for (const { offset, field } of entries) {
    if (field) {
      const nextEntry = entries.find((entry) => entry.offset > offset);
      const length = nextEntry
        ? nextEntry.offset - offset
        : await readMessageLength(url, offset);
      records.push({ ...field, location: url, offset, length });
    }
  }
  return records;
}
