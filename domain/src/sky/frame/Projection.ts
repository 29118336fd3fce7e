import { getDotProduct, getLength, type Vector3 } from '../../astronomy/vector';
import type { Sphere } from '../boundingSphere';
import { getFocalLength, type Size } from '../fieldOfView';
import type { ViewAxes } from '../orientation/viewAxes';
import type { Point, Rectangle } from './frameTypes';
import { containsPoint } from './rectangle';

/** Geometry is clipped at this depth, since the projection diverges at 0. */
export const NEAR_PLANE_DEPTH = 0.05;
/** Keeps an object until all of its disc has left the screen. */
const SCREEN_MARGIN = 24;

/**
 * The perspective (gnomonic) projection of a pinhole camera. The methods that
 * run once per star or tile expand their dot products, because Hermes has no JIT
 * compiler to inline calls.
 */
export class Projection {
  /** The viewport and its margin. */
  readonly bounds: Rectangle;
  private readonly center: Point;
  private readonly focalLength: number;
  /** The depth of the unit vector through a corner of `bounds`. */
  private readonly minVisibleDepth: number;

  constructor(
    readonly axes: ViewAxes,
    readonly viewport: Size,
    readonly fieldOfViewDeg: number,
  ) {
    const { width, height } = viewport;
    this.center = { x: width / 2, y: height / 2 };
    this.bounds = {
      left: -SCREEN_MARGIN,
      top: -SCREEN_MARGIN,
      right: width + SCREEN_MARGIN,
      bottom: height + SCREEN_MARGIN,
    };
    this.focalLength = getFocalLength(fieldOfViewDeg, height);
    const corner = { x: this.bounds.left, y: this.bounds.top };
    this.minVisibleDepth = 1 / getLength(this.unprojectPoint(corner));
  }

  /** The direction must be in front of the near plane. */
  projectDirection({ x, y, z }: Vector3): Point {
    const { right, up, forward } = this.axes;
    const scale =
      this.focalLength / (x * forward.x + y * forward.y + z * forward.z);
    return {
      x: this.center.x + scale * (x * right.x + y * right.y + z * right.z),
      y: this.center.y - scale * (x * up.x + y * up.y + z * up.z),
    };
  }

  /** Returns null when the unit vector `direction` is out of view. */
  projectIfVisible(direction: Vector3): Point | null {
    const { x, y, z } = this.axes.forward;
    const depth = x * direction.x + y * direction.y + z * direction.z;
    if (depth < this.minVisibleDepth) {
      return null;
    }
    const point = this.projectDirection(direction);
    return containsPoint(this.bounds, point) ? point : null;
  }

  /** `projectDirection` for many directions. It reads the axes once, since an interpreter hoists nothing out of a loop. */
  projectDirections(directions: Vector3[]): Point[] {
    const { x: rightX, y: rightY, z: rightZ } = this.axes.right;
    const { x: upX, y: upY, z: upZ } = this.axes.up;
    const { x: forwardX, y: forwardY, z: forwardZ } = this.axes.forward;
    const { x: centerX, y: centerY } = this.center;
    const { focalLength } = this;
    return directions.map(({ x, y, z }) => {
      const scale = focalLength / (x * forwardX + y * forwardY + z * forwardZ);
      return {
        x: centerX + scale * (x * rightX + y * rightY + z * rightZ),
        y: centerY - scale * (x * upX + y * upY + z * upZ),
      };
    });
  }

  /** Returns the points of the unit vectors `directions` that are in view. */
  projectVisibleDirections(directions: Vector3[]): Point[] {
    const { x: forwardX, y: forwardY, z: forwardZ } = this.axes.forward;
    const { bounds, minVisibleDepth } = this;
    const nearbyDirections = directions.filter(
      ({ x, y, z }) =>
        x * forwardX + y * forwardY + z * forwardZ >= minVisibleDepth,
    );
    return this.projectDirections(nearbyDirections).filter((point) =>
      containsPoint(bounds, point),
    );
  }

  /** Returns false when a sphere lies wholly outside a side of the view frustum. */
  intersectsSphere({ center: { x, y, z }, radius }: Sphere): boolean {
    const { right, up, forward } = this.axes;
    const depth = x * forward.x + y * forward.y + z * forward.z;
    const xSlope = this.center.x / this.focalLength;
    const ySlope = this.center.y / this.focalLength;
    return (
      Math.abs(x * right.x + y * right.y + z * right.z) - xSlope * depth <=
        radius * Math.sqrt(1 + xSlope * xSlope) &&
      Math.abs(x * up.x + y * up.y + z * up.z) - ySlope * depth <=
        radius * Math.sqrt(1 + ySlope * ySlope)
    );
  }

  /** Returns true when part of a sphere lies behind the near plane. */
  crossesNearPlane({ center, radius }: Sphere): boolean {
    return getDotProduct(center, this.axes.forward) < radius + NEAR_PLANE_DEPTH;
  }

  /** Returns the vector of depth 1 that projects to `point`. */
  unprojectPoint(point: Point): Vector3 {
    const { right, up, forward } = this.axes;
    const rightOffset = (point.x - this.center.x) / this.focalLength;
    const upOffset = (this.center.y - point.y) / this.focalLength;
    return {
      x: forward.x + rightOffset * right.x + upOffset * up.x,
      y: forward.y + rightOffset * right.y + upOffset * up.y,
      z: forward.z + rightOffset * right.z + upOffset * up.z,
    };
  }
}
