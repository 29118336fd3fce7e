import type { Point, Rectangle } from './frameTypes';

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

export function createSquare({ x, y }: Point, halfSize: number): Rectangle {
  return {
    left: x - halfSize,
    top: y - halfSize,
    right: x + halfSize,
    bottom: y + halfSize,
  };
}
