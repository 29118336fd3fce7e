// Generates GRIB2 messages with 8-bit simple packing, following WMO FM 92.
import { HOUR_MS } from '@earthshine/domain/time/durations';

/** Parameter category and number, level type and value, and the level's name in an inventory. */
const PRODUCTS = {
  TCDC: [6, 1, 10, 0, 'entire atmosphere'],
  LCDC: [6, 3, 214, 0, 'low cloud layer'],
  VIS: [19, 0, 1, 0, 'surface'],
  PRATE: [1, 7, 1, 0, 'surface'],
  TMP: [0, 0, 103, 2, '2 m above ground'],
  RH: [1, 1, 103, 2, '2 m above ground'],
  GUST: [2, 22, 1, 0, 'surface'],
} as const;

export interface FixtureGrid {
  /** Rows run from `firstLat` to `lastLat`, in either direction. */
  firstLat: number;
  lastLat: number;
  /** From 0 to 360. */
  firstLon: number;
  columnCount: number;
  stepDeg: number;
}

export interface FixtureValues {
  grid: FixtureGrid;
  /** In GRIB2 units. Null is a missing value. */
  getValue(lat: number, lon: number): number | null;
  packingTemplate: number;
}

export interface FixtureProduct {
  name: keyof typeof PRODUCTS;
  issuedAt: number;
  forecastHour: number;
  /** Makes the field an average from this hour to `forecastHour`. */
  averagedFromHour?: number;
  /** Replaces the product's usual level type and value. */
  level?: [number, number];
}

export interface FixtureMessage {
  bytes: Buffer;
  /** The message's `.idx` line, after its number and offset. */
  description: string;
}

export const RUN_TIME = Date.parse('2027-01-08T06:00:00Z');
/** 50°N to 54°N and 4°W to 3°E. */
export const ENGLAND_GRID: FixtureGrid = {
  firstLat: 54,
  lastLat: 50,
  firstLon: 356,
  columnCount: 8,
  stepDeg: 1,
};

/** Big-endian, with GRIB's sign bit in place of two's complement. */
function encodeInteger(byteCount: number, value: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(Math.abs(value), 0, byteCount);
  bytes[0] += value < 0 ? 128 : 0;
  return bytes;
}

function encodeDegrees(angleDeg: number): Buffer {
  return encodeInteger(4, Math.round(angleDeg * 1e6));
}

function encodeTime(time: number): Buffer {
  const date = new Date(time);
  return Buffer.from([
    ...encodeInteger(2, date.getUTCFullYear()),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    0,
    0,
  ]);
}

function encodeSection(
  sectionNumber: number,
  parts: (Uint8Array | number[])[],
): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([
    encodeInteger(4, body.length + 5),
    Buffer.of(sectionNumber),
    body,
  ]);
}

function getRowCount({ firstLat, lastLat, stepDeg }: FixtureGrid): number {
  return Math.round(Math.abs(lastLat - firstLat) / stepDeg) + 1;
}

function encodeGridSection(grid: FixtureGrid): Buffer {
  const { firstLat, lastLat, firstLon, columnCount, stepDeg } = grid;
  return encodeSection(3, [
    [0],
    encodeInteger(4, columnCount * getRowCount(grid)),
    [0, 0, 0, 0, 6], // Template 3.0 on a spherical Earth.
    Buffer.alloc(15),
    encodeInteger(4, columnCount),
    encodeInteger(4, getRowCount(grid)),
    Buffer.alloc(8),
    encodeDegrees(firstLat),
    encodeDegrees(firstLon),
    [48], // Both increments are given.
    encodeDegrees(lastLat),
    encodeDegrees((firstLon + (columnCount - 1) * stepDeg) % 360),
    encodeDegrees(stepDeg),
    encodeDegrees(stepDeg),
    [lastLat > firstLat ? 64 : 0], // Scanning mode.
  ]);
}

function encodeProductSection({
  name,
  issuedAt,
  forecastHour,
  averagedFromHour,
  level,
}: FixtureProduct): Buffer {
  const [category, number, ...usualLevel] = PRODUCTS[name];
  const [levelType, levelValue] = level ?? usualLevel;
  const isAverage = averagedFromHour !== undefined;
  const averageParts = isAverage
    ? [
        encodeTime(issuedAt + forecastHour * HOUR_MS),
        [1, 0, 0, 0, 0, 0, 2, 1], // One time range: an average, in hours.
        encodeInteger(4, forecastHour - averagedFromHour),
        [255, 0, 0, 0, 0],
      ]
    : [];
  return encodeSection(4, [
    encodeInteger(4, isAverage ? 8 : 0),
    [category, number, 2, 0, 96, 0, 0, 0, 1], // A GFS forecast, in hours.
    encodeInteger(4, averagedFromHour ?? forecastHour),
    [levelType, 0],
    encodeInteger(4, levelValue),
    [255, 0, 0, 0, 0, 0], // No second level.
    ...averageParts,
  ]);
}

function encodeBitmapSection(values: (number | null)[]): Buffer {
  if (!values.includes(null)) {
    return encodeSection(6, [[255]]);
  }
  const bitmap = Buffer.alloc(Math.ceil(values.length / 8));
  values.forEach((value, index) => {
    bitmap[Math.floor(index / 8)] +=
      value === null ? 0 : 2 ** (7 - (index % 8));
  });
  return encodeSection(6, [[0], bitmap]);
}

/** Returns sections 5 to 7, which several messages can share. */
export function encodeDataSections({
  grid,
  getValue,
  packingTemplate,
}: FixtureValues): Buffer {
  const { firstLat, lastLat, firstLon, columnCount, stepDeg } = grid;
  const latStepDeg = Math.sign(lastLat - firstLat) * stepDeg;
  const values = Array.from(
    { length: columnCount * getRowCount(grid) },
    (_, index) =>
      getValue(
        firstLat + Math.floor(index / columnCount) * latStepDeg,
        (firstLon + (index % columnCount) * stepDeg) % 360,
      ),
  );
  const presentValues = values.filter((value) => value !== null);
  const min = presentValues.reduce((first, second) => Math.min(first, second));
  const max = presentValues.reduce((first, second) => Math.max(first, second));
  const exponent = max > min ? Math.ceil(Math.log2((max - min) / 255)) : 0;
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(min);
  return Buffer.concat([
    encodeSection(5, [
      encodeInteger(4, presentValues.length),
      encodeInteger(2, packingTemplate),
      reference,
      encodeInteger(2, exponent),
      [0, 0, 8, 0], // No decimal scaling, 8 bits per value.
    ]),
    encodeBitmapSection(values),
    encodeSection(7, [
      presentValues.map((value) => Math.round((value - min) / 2 ** exponent)),
    ]),
  ]);
}

function describeProduct({
  name,
  issuedAt,
  forecastHour,
  averagedFromHour,
}: FixtureProduct): string {
  const runName = new Date(issuedAt)
    .toISOString()
    .replace(/\D/g, '')
    .slice(0, 10);
  const timeRange =
    averagedFromHour === undefined
      ? `${forecastHour} hour fcst`
      : `${averagedFromHour}-${forecastHour} hour ave fcst`;
  return `d=${runName}:${name}:${PRODUCTS[name][4]}:${forecastHour === 0 ? 'anl' : timeRange}:`;
}

export function assembleMessage(
  product: FixtureProduct,
  grid: FixtureGrid,
  dataSections: Buffer,
): FixtureMessage {
  const sections = [
    encodeSection(1, [
      [0, 7, 0, 0, 2, 1, 1],
      encodeTime(product.issuedAt),
      [0, 1],
    ]),
    encodeGridSection(grid),
    encodeProductSection(product),
    dataSections,
    Buffer.from('7777'),
  ];
  const indicator = Buffer.alloc(16);
  indicator.write('GRIB\0\0\0\x02');
  indicator.writeUInt32BE(
    sections.reduce((sum, { length }) => sum + length, indicator.length),
    12,
  );
  return {
    bytes: Buffer.concat([indicator, ...sections]),
    description: describeProduct(product),
  };
}

/** Defaults to 40% cloud cover over England at `RUN_TIME`. */
export function createMessage(
  options: Partial<FixtureProduct & FixtureValues> = {},
): FixtureMessage {
  const field: FixtureProduct & FixtureValues = {
    name: 'TCDC',
    issuedAt: RUN_TIME,
    forecastHour: 0,
    grid: ENGLAND_GRID,
    getValue: () => 40,
    packingTemplate: 0,
    ...options,
  };
  return assembleMessage(field, field.grid, encodeDataSections(field));
}

export function joinMessages(messages: FixtureMessage[]): Buffer {
  return Buffer.concat(messages.map(({ bytes }) => bytes));
}

export function createInventory(messages: FixtureMessage[]): string {
  let offset = 0;
  let inventory = '';
  for (const [index, { bytes, description }] of messages.entries()) {
    inventory += `${index + 1}:${offset}:${description}\n`;
    offset += bytes.length;
  }
  return inventory;
}
