import { readFileSync } from 'node:fs';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { parse } from 'csv-parse/sync';
import { getDataPath } from '../utils/dataPath';
import { interpolateGrid } from '../utils/interpolateGrid';

/** An empty cell becomes NaN. */
const rows: number[][] = parse(
  readFileSync(getDataPath('geomagnetic-latitude.csv')),
  { fromLine: 2 },
).map((row) => row.slice(1).map(parseFloat));

/** Returns the corrected geomagnetic latitude, or null near the equator, where it is undefined. */
export function getGeomagneticLatitude(
  coordinates: Coordinates,
): number | null {
  const latitude = interpolateGrid(
    coordinates,
    1,
    (rowIndex, columnIndex) => rows[rowIndex][columnIndex],
  );
  return Number.isNaN(latitude) ? null : latitude;
}
