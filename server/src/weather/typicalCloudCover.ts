import { readFileSync } from 'node:fs';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import { parse } from 'csv-parse/sync';
import { getDataPath } from '../utils/dataPath';
import { interpolateGrid } from '../utils/interpolateGrid';

const STEP_DEG = 3;
const COLUMN_COUNT = 360 / STEP_DEG;

/** Rows of `lat, lon, meanPct, amplitudePct, peakMonth`, in the order of `interpolateGrid`. */
const cells: number[][] = parse(
  readFileSync(getDataPath('cloud-seasonal-model.csv')),
  { fromLine: 2 },
).map((row) => row.map(Number));

/** Returns the long-term mean cloud cover of a month, from 1 to 12. It is not a forecast. */
export function getTypicalCloudCoverPct(
  coordinates: Coordinates,
  month: number,
): number {
  const cloudCoverPct = interpolateGrid(
    coordinates,
    STEP_DEG,
    (rowIndex, columnIndex) => {
      const [, , meanPct, amplitudePct, peakMonth] =
        cells[rowIndex * COLUMN_COUNT + columnIndex];
      return (
        meanPct +
        amplitudePct * Math.cos((2 * Math.PI * (month - peakMonth)) / 12)
      );
    },
  );
  return Math.round(clampValue(cloudCoverPct, 0, 100));
}
