import {
  getLength,
  interpolateVectors,
  subtractVectors,
  type Vector3,
} from '../astronomy/vector';

export interface Sphere {
  center: Vector3;
  radius: number;
}

/** Returns the sphere around the mean of `vertices` that contains them all. */
export function getBoundingSphere(vertices: Vector3[]): Sphere {
  const center = vertices.reduce((mean, vertex, index) =>
    interpolateVectors(mean, vertex, 1 / (index + 1)),
  );
  const distances = vertices.map((vertex) =>
    getLength(subtractVectors(vertex, center)),
  );
  return { center, radius: Math.max(...distances) };
}
