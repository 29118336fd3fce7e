import { clipSegment } from '../clipping';
import { MAX_DETAILED_FIELD_OF_VIEW_DEG } from '../fieldOfView';
import type { ConstellationFigure } from '../skyScene';
import type { StarGroup } from '../starGroups';
import type { Line, Rectangle, SkyShape } from './frameTypes';
import { NEAR_PLANE_DEPTH, type Projection } from './Projection';
import {
  getBoundingRectangle,
  hasOverlap,
  isLineBeyondEdge,
  subtractRectangle,
} from './rectangle';
import { formatDot, formatLine } from './svgPath';

/** Excludes the stars fainter than magnitude 5. */
const MIN_WIDE_VIEW_DIAMETER = 1.5;

function buildStarShape(
  { id, color, diameter, directions }: StarGroup,
  projection: Projection,
): SkyShape {
  const path = projection
    .projectVisibleDirections(directions)
    .map(formatDot)
    .join('');
  return { id, paint: color, path, strokeWidth: diameter };
}

export function buildStarShapes(
  groups: StarGroup[],
  projection: Projection,
): SkyShape[] {
  const isDetailed =
    projection.fieldOfViewDeg <= MAX_DETAILED_FIELD_OF_VIEW_DEG;
  return groups
    .filter(({ diameter }) => isDetailed || diameter >= MIN_WIDE_VIEW_DIAMETER)
    .map((group) => buildStarShape(group, projection));
}

function formatFigure(
  { segments, bounds }: ConstellationFigure,
  labelAreas: Rectangle[],
  projection: Projection,
): string {
  const frontSegments = projection.crossesNearPlane(bounds)
    ? segments.flatMap(
        (segment) =>
          clipSegment(segment, projection.axes.forward, NEAR_PLANE_DEPTH) ?? [],
      )
    : segments;
  const starts = projection.projectDirections(
    frontSegments.map(({ start }) => start),
  );
  const ends = projection.projectDirections(
    frontSegments.map(({ end }) => end),
  );
  const figureArea = getBoundingRectangle([...starts, ...ends]);
  let lines = starts
    .map((start, index): Line => ({ start, end: ends[index] }))
    .filter((line) => !isLineBeyondEdge(line, projection.bounds));
  for (const area of labelAreas.filter((labelArea) =>
    hasOverlap(labelArea, figureArea),
  )) {
    lines = lines.flatMap((line) =>
      isLineBeyondEdge(line, area) ? line : subtractRectangle(line, area),
    );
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
      .map((figure) => formatFigure(figure, labelAreas, projection))
      .join(''),
    strokeWidth: 1,
  };
}
