// Each function keeps the part whose dot product with `normal` is at least `offset`.
import {
  getDotProduct,
  interpolateVectors,
  type Vector3,
} from '../astronomy/vector';

export interface Segment {
  start: Vector3;
  end: Vector3;
}

export function clipSegment(
  segment: Segment,
  normal: Vector3,
  offset: number = 0,
): Segment | null {
  const { start, end } = segment;
  const startDistance = getDotProduct(start, normal) - offset;
  const endDistance = getDotProduct(end, normal) - offset;
  if (startDistance < 0 && endDistance < 0) {
    return null;
  }
  if (startDistance >= 0 && endDistance >= 0) {
    return segment;
  }
  const fraction = startDistance / (startDistance - endDistance);
  const crossing = interpolateVectors(start, end, fraction);
  return startDistance < 0
    ? { start: crossing, end }
    : { start, end: crossing };
}

/** The Sutherland–Hodgman algorithm, for one plane. */
export function clipPolygon(
  vertices: Vector3[],
  normal: Vector3,
  offset: number = 0,
): Vector3[] {
  const clippedVertices: Vector3[] = [];
  vertices.forEach((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const edge = clipSegment({ start, end }, normal, offset);
    if (edge) {
      clippedVertices.push(edge.start);
      if (edge.end !== end) {
        clippedVertices.push(edge.end);
      }
    }
  });
  return clippedVertices;
}
