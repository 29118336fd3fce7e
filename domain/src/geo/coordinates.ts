import { z } from 'zod';
import { normalizeDegrees, toDegrees, toRadians } from './angles';

export const EARTH_RADIUS_KM = 6371;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

export function roundCoordinates(
  { lat, lon }: Coordinates,
  decimalPlaces: number,
): Coordinates {
  return {
    lat: Number(lat.toFixed(decimalPlaces)),
    lon: Number(lon.toFixed(decimalPlaces)),
  };
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}
