import { normalizeSignedDegrees } from '@earthshine/domain/geo/angles';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import type { MapRegion } from '../services/nativeViews';

/** The edge of a Web Mercator map. */
const MAX_MAP_LAT = 85;
/** Google Maps cannot represent bounds that span all 360°. */
const MAX_LON_SPAN_DEG = 340;
const PADDING_FACTOR = 1.4;

const WORLD_REGION: MapRegion = {
  lat: 25,
  lon: 0,
  latSpanDeg: 100,
  lonSpanDeg: 120,
};

/** Returns the shortest eastward arc that contains `lons`, which may cross the date line. */
function getShortestArc(lons: number[]): { westLon: number; spanDeg: number } {
  const sortedLons = [...lons].sort((first, second) => first - second);
  const lastLon = sortedLons[sortedLons.length - 1];
  return sortedLons
    .map((westLon, index) => ({
      westLon,
      spanDeg: (index === 0 ? lastLon : sortedLons[index - 1] + 360) - westLon,
    }))
    .reduce((shortest, arc) =>
      arc.spanDeg < shortest.spanDeg ? arc : shortest,
    );
}

/** Returns a padded region around `points` that stays clear of the poles; without points, the world. */
export function getEnclosingRegion(
  points: Coordinates[],
  minSpanDeg: number,
): MapRegion {
  if (points.length === 0) {
    return WORLD_REGION;
  }
  const lats = points.map(({ lat }) =>
    clampValue(lat, -MAX_MAP_LAT, MAX_MAP_LAT),
  );
  const [minLat, maxLat] = [Math.min(...lats), Math.max(...lats)];
  const halfLatSpanDeg =
    Math.max(minSpanDeg, PADDING_FACTOR * (maxLat - minLat)) / 2;
  const south = Math.max(-MAX_MAP_LAT, (minLat + maxLat) / 2 - halfLatSpanDeg);
  const north = Math.min(MAX_MAP_LAT, (minLat + maxLat) / 2 + halfLatSpanDeg);
  const { westLon, spanDeg } = getShortestArc(points.map(({ lon }) => lon));
  return {
    lat: (south + north) / 2,
    lon: normalizeSignedDegrees(westLon + spanDeg / 2),
    latSpanDeg: north - south,
    lonSpanDeg: clampValue(
      PADDING_FACTOR * spanDeg,
      minSpanDeg,
      MAX_LON_SPAN_DEG,
    ),
  };
}
