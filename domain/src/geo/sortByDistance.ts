import { type Coordinates, getDistanceKm } from './coordinates';

/** Returns `points` nearest first, or unchanged when `origin` is null. */
export function sortByDistance<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates | null,
): Point[] {
  return origin
    ? [...points].sort(
        (first, second) =>
          getDistanceKm(origin, first) - getDistanceKm(origin, second),
      )
    : points;
}
