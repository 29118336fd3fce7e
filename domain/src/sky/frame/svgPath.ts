import type { Line, Point } from './frameTypes';

/** Rounds to 0.1 pt, which keeps paths short and motion smooth. */
function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Faster than `formatPoint`, for an outline too faint to show steps of 1 pt. */
export function formatIntegerPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** `angleRad` is clockwise from the screen's X axis. */
export function movePoint(
  { x, y }: Point,
  angleRad: number,
  distance: number,
): Point {
  return {
    x: x + distance * Math.cos(angleRad),
    y: y + distance * Math.sin(angleRad),
  };
}

/** A stroke with round caps draws this as a disc. */
export function formatDot(center: Point): string {
  return `M${formatPoint(center)}h0.01`;
}

export function formatLine({ start, end }: Line): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function formatPolygon(
  vertices: Point[],
  formatVertex: (vertex: Point) => string = formatPoint,
): string {
  return vertices.length < 3 ? '' : `M${vertices.map(formatVertex).join('L')}Z`;
}

export function formatCircle({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
