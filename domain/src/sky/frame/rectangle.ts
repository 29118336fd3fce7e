import type { Line, Point, Rectangle } from './frameTypes';

export function containsPoint(rectangle: Rectangle, { x, y }: Point): boolean {
  return (
    x >= rectangle.left &&
    x <= rectangle.right &&
    y >= rectangle.top &&
    y <= rectangle.bottom
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    containsPoint(outer, { x: inner.left, y: inner.top }) &&
    containsPoint(outer, { x: inner.right, y: inner.bottom })
  );
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns true when both ends of `line` lie beyond the same edge of the rectangle. */
export function isLineBeyondEdge(
  { start, end }: Line,
  { left, top, right, bottom }: Rectangle,
): boolean {
  return (
    (start.y < top && end.y < top) ||
    (start.y > bottom && end.y > bottom) ||
    (start.x < left && end.x < left) ||
    (start.x > right && end.x > right)
  );
}

export function getBoundingRectangle(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function createSquare({ x, y }: Point, halfSize: number): Rectangle {
  return {
    left: x - halfSize,
    top: y - halfSize,
    right: x + halfSize,
    bottom: y + halfSize,
  };
}

/** Returns the parts of `line` that lie outside the rectangle, by the Liang–Barsky algorithm. */
export function subtractRectangle(
  line: Line,
  { left, top, right, bottom }: Rectangle,
): Line[] {
  const { start, end } = line;
  const width = end.x - start.x;
  const height = end.y - start.y;
  // A fraction is infinite for an edge that the line is parallel to, and NaN for one that it lies on.
  const xFractions = [(left - start.x) / width, (right - start.x) / width];
  const yFractions = [(top - start.y) / height, (bottom - start.y) / height];
  const entry = Math.max(0, Math.min(...xFractions), Math.min(...yFractions));
  const exit = Math.min(1, Math.max(...xFractions), Math.max(...yFractions));
  const crossesRectangle = entry < exit;
  if (!crossesRectangle) {
    return [line];
  }
  const getPoint = (fraction: number): Point => ({
    x: start.x + fraction * width,
    y: start.y + fraction * height,
  });
  return [
    ...(entry > 0 ? [{ start, end: getPoint(entry) }] : []),
    ...(exit < 1 ? [{ start: getPoint(exit), end }] : []),
  ];
}
