import { clipSegment, type Segment } from '../clipping';
import type { ConstellationFigure } from '../skyScene';
import type { StarGroup } from '../starGroups';
import type { Line, Rectangle, SkyShape } from './frameTypes';
import { NEAR_PLANE_DEPTH, type Projection } from './Projection';
import { hasOverlap, subtractRectangle } from './rectangle';
import { formatDot, formatLine } from './svgPath';

export function buildStarShape(
  { id, color, diameter, directions }: StarGroup,
  projection: Projection,
): SkyShape {
  const path = projection
    .projectVisibleDirections(directions)
    .map(formatDot)
    .join('');
  return { id, paint: color, path, strokeWidth: diameter };
}

function formatSegment(
  segment: Segment,
  labelAreas: Rectangle[],
  projection: Projection,
): string {
  const front = clipSegment(segment, projection.axes.forward, NEAR_PLANE_DEPTH);
  if (!front) {
    return '';
  }
  const start = projection.projectDirection(front.start);
  const end = projection.projectDirection(front.end);
  const left = Math.min(start.x, end.x);
  const top = Math.min(start.y, end.y);
  const right = Math.max(start.x, end.x);
  const bottom = Math.max(start.y, end.y);
  if (!hasOverlap({ left, top, right, bottom }, projection.bounds)) {
    return '';
  }
  let lines: Line[] = [{ start, end }];
  // This runs thousands of times per frame, so it uses no iterator and inlines `hasOverlap`.
  for (let index = 0; index < labelAreas.length; index += 1) {
    const area = labelAreas[index];
    if (
      top < area.bottom &&
      area.top < bottom &&
      left < area.right &&
      area.left < right
    ) {
      lines = lines.flatMap((line) => subtractRectangle(line, area));
    }
  }
  return lines.map(formatLine).join('');
}

/** Leaves a gap where a line would cross one of `labelAreas`. */
export function buildConstellationShape(
  figures: ConstellationFigure[],
  labelAreas: Rectangle[],
  projection: Projection,
): SkyShape {
  return {
    id: 'constellations',
    paint: 'constellation',
    path: figures
      .filter(({ bounds }) => projection.intersectsSphere(bounds))
      .flatMap(({ segments }) => segments)
      .map((segment) => formatSegment(segment, labelAreas, projection))
      .join(''),
    strokeWidth: 1,
  };
}
