import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import initGdalJs from 'gdal3.js/node.js';
import type { Grid } from '../runLayout';
import { readRange } from '../sources/readLocation';
import { encodeValues } from '../weatherVariables';
import {
  checkGrid,
  checkMessageLength,
  END_MARKER,
  type GribRecord,
  parseField,
  parseMessageLength,
} from './gribHeader';

const GDAL_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('gdal3.js'),
);
// Raw floats. Naming a known datum skips a slow search of the projection database.
const TRANSLATE_OPTIONS = ['-of', 'ENVI', '-ot', 'Float32', '-a_srs', 'WGS84'];

/** The part of `gdalinfo -json` that is used. */
interface RasterInfo {
  size: [number, number];
  geoTransform: number[];
  bands: { noDataValue?: number }[];
}

export interface DecodedField {
  grid: Grid;
  /** One code per grid point. */
  codes: Uint8Array;
}

async function readMessage(record: GribRecord): Promise<Buffer> {
  checkMessageLength(record.length);
  const bytes = await readRange(record.location, record);
  const message = bytes.subarray(0, parseMessageLength(bytes, bytes.length));
  if (message.subarray(-END_MARKER.length).toString() !== END_MARKER) {
    throw new Error(`corrupt message at byte ${record.offset}: no end marker`);
  }
  const field = parseField(message);
  if (
    field?.variable !== record.variable ||
    field.issuedAt !== record.issuedAt ||
    field.validAt !== record.validAt
  ) {
    throw new Error(
      `the message at byte ${record.offset} does not match its inventory entry`,
    );
  }
  checkGrid(message);
  return message;
}

/** Returns the values with north up, whatever the file's scanning mode. */
async function unpackFile(
  filePath: string,
): Promise<{ info: RasterInfo; values: Float32Array }> {
  // Initializes once per process.
  const gdal = await initGdalJs({
    // gdal3.js accepts only a path relative to the working directory.
    path: path.relative('', GDAL_DIRECTORY),
    env: { GRIB_NORMALIZE_UNITS: 'NO', GDAL_PAM_ENABLED: 'NO' },
    // A failure also rejects its call, which is reported once.
    logHandler: () => {},
    errorHandler: () => {},
  });
  const [dataset] = (await gdal.open(filePath)).datasets;
  try {
    const output = await gdal.gdal_translate(dataset, TRANSLATE_OPTIONS);
    const { buffer } = await gdal.getFileBytes(output);
    return {
      info: dataset.info as RasterInfo,
      values: new Float32Array(buffer),
    };
  } finally {
    await gdal.close(dataset);
  }
}

function toGrid({ size, geoTransform }: RasterInfo): Grid {
  const [westEdgeLon, lonStepDeg, , northEdgeLat, , signedLatStepDeg] =
    geoTransform;
  return {
    northLat: northEdgeLat + signedLatStepDeg / 2,
    westLon: westEdgeLon + lonStepDeg / 2,
    latStepDeg: -signedLatStepDeg,
    lonStepDeg,
    rowCount: size[1],
    columnCount: size[0],
  };
}

/** Reads, checks and unpacks one record. Blocks the event loop while it unpacks. */
export async function decodeRecord(
  record: GribRecord,
  workDirectory: string,
): Promise<DecodedField> {
  const filePath = path.join(workDirectory, 'message.grib2');
  await writeFile(filePath, await readMessage(record));
  const { info, values } = await unpackFile(filePath).catch((cause) => {
    throw new Error(
      `corrupt message at byte ${record.offset}: GDAL cannot unpack it`,
      { cause },
    );
  });
  return {
    grid: toGrid(info),
    codes: encodeValues(record.variable, values, info.bands[0].noDataValue),
  };
}
