import { clipPolygon } from '../clipping';
import { NADIR, toLocalDirection } from '../localDirection';
import type { HorizonLabel, Point, SkyShape } from './frameTypes';
import type { Projection } from './Projection';
import { formatDot, formatPolygon } from './svgPath';

export function projectHorizonPoint(
  azimuthDeg: number,
  projection: Projection,
): Point | null {
  return projection.projectIfVisible(
    toLocalDirection({ azimuthDeg, altitudeDeg: 0 }),
  );
}

/** Returns the ground, the horizon line, and a mark for each of `horizonLabels`. */
export function buildGroundShapes(
  horizonLabels: HorizonLabel[],
  projection: Projection,
): SkyShape[] {
  const { left, top, right, bottom } = projection.bounds;
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ].map((corner) => projection.unprojectPoint(corner));
  const path = formatPolygon(
    projection.projectDirections(clipPolygon(corners, NADIR)),
  );
  const markPath = horizonLabels
    .map(({ azimuthDeg }) => projectHorizonPoint(azimuthDeg, projection))
    .map((point) => (point ? formatDot(point) : ''))
    .join('');
  return [
    { id: 'ground', paint: 'ground', path },
    // Every other edge of the ground lies in the margin, off screen.
    { id: 'horizon', paint: 'horizon', path, strokeWidth: 1.2 },
    { id: 'horizon-marks', paint: 'horizon', path: markPath, strokeWidth: 5 },
  ];
}
