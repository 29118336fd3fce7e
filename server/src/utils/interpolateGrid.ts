import { normalizeDegrees } from '@earthshine/domain/geo/angles';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';

/**
 * Interpolates a global grid bilinearly. Its rows run from 90°N to 90°S and its
 * columns eastward from 180°W, `stepDeg` apart.
 */
export function interpolateGrid(
  { lat, lon }: Coordinates,
  stepDeg: number,
  getValue: (rowIndex: number, columnIndex: number) => number,
): number {
  const row = (90 - lat) / stepDeg;
  const column = normalizeDegrees(lon + 180) / stepDeg;
  const columnCount = 360 / stepDeg;
  const interpolateRow = (rowIndex: number): number => {
    const westValue = getValue(rowIndex, Math.floor(column) % columnCount);
    const eastValue = getValue(rowIndex, Math.ceil(column) % columnCount);
    return westValue + (eastValue - westValue) * (column % 1);
  };
  const northValue = interpolateRow(Math.floor(row));
  return northValue + (interpolateRow(Math.ceil(row)) - northValue) * (row % 1);
}
