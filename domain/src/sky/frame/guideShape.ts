import { getDotProduct, type Vector3 } from '../../astronomy/vector';
import type { Rectangle, SkyShape } from './frameTypes';
import type { Projection } from './Projection';
import { containsPoint, createSquare } from './rectangle';
import { formatCircle, formatPolygon, movePoint } from './svgPath';

export const GUIDE_RING_RADIUS = 22;
const MAX_ARROW_TIP_DISTANCE = 80;
const ARROW_LENGTH = 40;
const ARROW_NOTCH_DISTANCE = 28;
const ARROW_HALF_ANGLE_RAD = 0.42;

/** Returns a ring around `direction` when it is within `clearArea`, otherwise an arrow along the shortest turn to it. */
export function buildGuideShape(
  direction: Vector3,
  clearArea: Rectangle,
  projection: Projection,
): SkyShape & { bounds: Rectangle } {
  const point = projection.projectIfVisible(direction);
  if (point && containsPoint(clearArea, point)) {
    return {
      id: 'guide-ring',
      paint: 'guide',
      path: formatCircle(point, GUIDE_RING_RADIUS),
      strokeWidth: 2,
      bounds: createSquare(point, GUIDE_RING_RADIUS),
    };
  }
  const angleRad = Math.atan2(
    -getDotProduct(direction, projection.axes.up),
    getDotProduct(direction, projection.axes.right),
  );
  const center = {
    x: (clearArea.left + clearArea.right) / 2,
    y: (clearArea.top + clearArea.bottom) / 2,
  };
  const tipDistance = Math.min(
    MAX_ARROW_TIP_DISTANCE,
    center.y - clearArea.top,
  );
  const tip = movePoint(center, angleRad, tipDistance);
  return {
    id: 'guide-arrow',
    paint: 'guide',
    path: formatPolygon([
      tip,
      movePoint(tip, angleRad + ARROW_HALF_ANGLE_RAD, -ARROW_LENGTH),
      movePoint(tip, angleRad, -ARROW_NOTCH_DISTANCE),
      movePoint(tip, angleRad - ARROW_HALF_ANGLE_RAD, -ARROW_LENGTH),
    ]),
    bounds: createSquare(
      movePoint(tip, angleRad, -ARROW_LENGTH / 2),
      ARROW_LENGTH / 2,
    ),
  };
}
