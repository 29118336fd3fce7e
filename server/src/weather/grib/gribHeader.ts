// Reads the headers of a GRIB2 message (WMO FM 92), so that a file can be
// indexed and checked without unpacking it. Offsets are zero-based, one less
// than the standard's octet numbers.
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { type ByteRange, rejectHtmlPage } from '../sources/readLocation';
import {
  VARIABLE_DEFINITIONS,
  WEATHER_VARIABLES,
  type WeatherVariable,
} from '../weatherVariables';

export const END_MARKER = '7777';
export const INDICATOR_BYTES = 16;
const MAX_MESSAGE_BYTES = 16_000_000;
const MAX_POINT_COUNT = 2_000_000;
/** A shorter section cannot hold a template. */
const MIN_SECTION_BYTES = 11;

const LAT_LON_GRID_TEMPLATE = 0;
/** West to east, with rows from the north or from the south. */
const SCANNING_MODES = [0, 64];
const INSTANTANEOUS_TEMPLATE = 0;
const INTERVAL_TEMPLATE = 8;
/** "Average", and "missing", which redistributors write for it. */
const AVERAGE_PROCESSES = [0, 255];
const SUPPORTED_PACKINGS = [0, 2, 3];
const PACKING_NAMES: Record<number, string> = {
  40: 'JPEG 2000',
  41: 'PNG',
  42: 'CCSDS',
};
const DURATION_MS_BY_TIME_UNIT: Record<number, number> = {
  0: MINUTE_MS,
  1: HOUR_MS,
};

/** One variable at one step of one run. Times are in epoch ms. */
export interface GribField {
  variable: WeatherVariable;
  issuedAt: number;
  /** The start of the averaging interval. Equals `validAt` for an instantaneous field. */
  validFrom: number;
  validAt: number;
}

/** A field and the position of its message. */
export interface GribRecord extends GribField, ByteRange {
  location: string;
}

export function checkMessageLength(length: number): void {
  if (length > MAX_MESSAGE_BYTES) {
    throw new Error(
      `oversized message: ${length} bytes, limit ${MAX_MESSAGE_BYTES}`,
    );
  }
  if (length < INDICATOR_BYTES + END_MARKER.length) {
    throw new Error(`corrupt message: length ${length}`);
  }
}

/** Returns the length of the message that `bytes` begins with, which must fit in `availableLength`. */
export function parseMessageLength(
  bytes: Buffer,
  availableLength: number,
): number {
  const indicator = bytes.toString('utf8', 0, INDICATOR_BYTES);
  rejectHtmlPage(indicator);
  if (bytes.length < INDICATOR_BYTES) {
    throw new Error(`truncated message: ${bytes.length} bytes`);
  }
  if (!indicator.startsWith('GRIB')) {
    throw new Error('not GRIB2 data: a message must start with "GRIB"');
  }
  if (bytes[7] !== 2) {
    throw new Error(`unsupported GRIB edition ${bytes[7]}; expected 2`);
  }
  const length = Number(bytes.readBigUInt64BE(8));
  checkMessageLength(length);
  if (length > availableLength) {
    throw new Error(`truncated message: ${availableLength} of ${length} bytes`);
  }
  return length;
}

function findSection(message: Buffer, sectionNumber: number): Buffer {
  let offset = INDICATOR_BYTES;
  while (offset + 5 <= message.length && message.readUInt32BE(offset) > 0) {
    const end = offset + message.readUInt32BE(offset);
    if (
      message[offset + 4] === sectionNumber &&
      end >= offset + MIN_SECTION_BYTES
    ) {
      return message.subarray(offset, end);
    }
    offset = end;
  }
  throw new Error(`corrupt message: no valid section ${sectionNumber}`);
}

function parseTime(section: Buffer, offset: number): number {
  const [month, day, hour, minute] = section.subarray(offset + 2);
  return Date.UTC(section.readUInt16BE(offset), month - 1, day, hour, minute);
}

function parseLeadTimeMs(product: Buffer): number {
  const timeUnit = product[17];
  if (!(timeUnit in DURATION_MS_BY_TIME_UNIT)) {
    throw new Error(
      `unsupported time unit ${timeUnit}; expected minutes or hours`,
    );
  }
  return product.readUInt32BE(18) * DURATION_MS_BY_TIME_UNIT[timeUnit];
}

function findVariable(
  discipline: number,
  product: Buffer,
): WeatherVariable | undefined {
  const parameter = [discipline, product[9], product[10]].join('/');
  const levelType = product[22];
  const level = product.readUInt32BE(24) / 10 ** product[23];
  return WEATHER_VARIABLES.find((variable) => {
    const definition = VARIABLE_DEFINITIONS[variable];
    return (
      definition.parameter === parameter &&
      definition.levelTypes.includes(levelType) &&
      (definition.heightM === undefined || definition.heightM === level)
    );
  });
}

function checkPacking(message: Buffer): void {
  const template = findSection(message, 5).readUInt16BE(9);
  if (!SUPPORTED_PACKINGS.includes(template)) {
    throw new Error(
      `unsupported ${PACKING_NAMES[template] ?? 'data'} packing (template 5.${template}); expected simple or complex packing`,
    );
  }
}

export function checkGrid(message: Buffer): void {
  const section = findSection(message, 3);
  const template = section.readUInt16BE(12);
  if (template !== LAT_LON_GRID_TEMPLATE) {
    throw new Error(
      `unsupported grid (template 3.${template}); expected a regular latitude-longitude grid`,
    );
  }
  const pointCount = section.readUInt32BE(30) * section.readUInt32BE(34);
  if (pointCount > MAX_POINT_COUNT) {
    throw new Error(
      `oversized grid: ${pointCount} points, limit ${MAX_POINT_COUNT}`,
    );
  }
  const scanningMode = section[71];
  if (!SCANNING_MODES.includes(scanningMode)) {
    throw new Error(
      `unsupported scanning mode ${scanningMode}; expected ${SCANNING_MODES.join(' or ')}`,
    );
  }
}

/** Returns null for a field that the forecast does not use. `message` may end after section 5. */
export function parseField(message: Buffer): GribField | null {
  checkPacking(message);
  const product = findSection(message, 4);
  const template = product.readUInt16BE(7);
  const isAverage =
    template === INTERVAL_TEMPLATE && AVERAGE_PROCESSES.includes(product[46]);
  if (!isAverage && template !== INSTANTANEOUS_TEMPLATE) {
    return null;
  }
  const variable = findVariable(message[6], product);
  if (!variable) {
    return null;
  }
  const issuedAt = parseTime(findSection(message, 1), 12);
  const validFrom = issuedAt + parseLeadTimeMs(product);
  return {
    variable,
    issuedAt,
    validFrom,
    validAt: isAverage ? parseTime(product, 34) : validFrom,
  };
}
