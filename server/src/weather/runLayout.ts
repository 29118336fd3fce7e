import { normalizeDegrees } from '@earthshine/domain/geo/angles';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import type { WeatherHour } from '@earthshine/domain/weather/weatherTypes';
import { listHourTimes } from './estimateProvider';
import type { HourRange } from './weatherProvider';
import {
  MISSING_CODE,
  VARIABLE_DEFINITIONS,
  type WeatherVariable,
} from './weatherVariables';

export const POINTS_PER_TILE = 1024;

/** A regular grid. Its points are indexed row by row from the north-west corner. */
export interface Grid {
  northLat: number;
  westLon: number;
  latStepDeg: number;
  lonStepDeg: number;
  rowCount: number;
  columnCount: number;
}

/** A grid point's series holds, for each of `variables` in turn, one code per hour. */
export interface RunLayout {
  grid: Grid;
  hours: HourRange;
  variables: WeatherVariable[];
}

export function getPointCount({ rowCount, columnCount }: Grid): number {
  return rowCount * columnCount;
}

export function getSeriesLength({ hours, variables }: RunLayout): number {
  return hours.count * variables.length;
}

export function getLastHourTime({ start, count }: HourRange): number {
  return start + (count - 1) * HOUR_MS;
}

/** Returns the index of the nearest grid point, or null over half a step outside the grid. */
export function findPointIndex(
  grid: Grid,
  { lat, lon }: Coordinates,
): number | null {
  const rowIndex = Math.round((grid.northLat - lat) / grid.latStepDeg);
  const westEdgeLon = grid.westLon - grid.lonStepDeg / 2;
  const columnIndex = Math.floor(
    normalizeDegrees(lon - westEdgeLon) / grid.lonStepDeg,
  );
  return rowIndex >= 0 &&
    rowIndex < grid.rowCount &&
    columnIndex < grid.columnCount
    ? rowIndex * grid.columnCount + columnIndex
    : null;
}

/** Returns the weather at each of `hours`, or null where `series` has no cloud cover. */
export function decodeSeries(
  layout: RunLayout,
  series: Uint8Array,
  hours: HourRange,
): (WeatherHour | null)[] {
  const { start, count } = layout.hours;
  const createDecoder = (variable: WeatherVariable) => {
    const variableIndex = layout.variables.indexOf(variable);
    const { fromCode } = VARIABLE_DEFINITIONS[variable];
    return (hourIndex: number): number | null => {
      const isStored =
        variableIndex >= 0 && hourIndex >= 0 && hourIndex < count;
      const code = isStored
        ? series[variableIndex * count + hourIndex]
        : MISSING_CODE;
      return code === MISSING_CODE ? null : fromCode(code);
    };
  };
  const decodeCloudCover = createDecoder('cloudCoverPct');
  const decodeVisibility = createDecoder('visibilityM');
  const decodePrecipitation = createDecoder('precipitationMmPerHour');
  const decodeTemperature = createDecoder('temperatureC');
  const decodeHumidity = createDecoder('humidityPct');
  const decodeGust = createDecoder('gustKmh');

  return listHourTimes(hours).map((time) => {
    const hourIndex = Math.round((time - start) / HOUR_MS);
    const cloudCoverPct = decodeCloudCover(hourIndex);
    if (cloudCoverPct === null) {
      return null;
    }
    return {
      source: 'forecast',
      cloudCoverPct,
      visibilityM: decodeVisibility(hourIndex),
      precipProbPct: null,
      precipitationMmPerHour: decodePrecipitation(hourIndex),
      temperatureC: decodeTemperature(hourIndex),
      humidityPct: decodeHumidity(hourIndex),
      gustKmh: decodeGust(hourIndex),
    };
  });
}
