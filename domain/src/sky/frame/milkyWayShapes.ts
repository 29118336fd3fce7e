import {
  fromSpherical,
  getDotProduct,
  type Vector3,
} from '../../astronomy/vector';
import { getBoundingSphere, type Sphere } from '../boundingSphere';
import { clipPolygon } from '../clipping';
import { ZENITH } from '../localDirection';
import type { LocalSky } from '../LocalSky';
import { type EquatorialPoint, SKY_CATALOG } from '../skyCatalog';
import type { SkyShape } from './frameTypes';
import { NEAR_PLANE_DEPTH, Projection } from './Projection';
import { formatIntegerPoint, formatPolygon } from './svgPath';

/** In the J2000 frame. */
interface Ring {
  vertices: Vector3[];
  bounds: Sphere;
}

function createRing(points: EquatorialPoint[]): Ring {
  const vertices = points.map((point) => fromSpherical(...point));
  return { vertices, bounds: getBoundingSphere(vertices) };
}

const LEVELS = SKY_CATALOG.milkyWayLevels.map((rings) => rings.map(createRing));

function formatRing(
  { vertices, bounds }: Ring,
  projection: Projection,
  zenith: Vector3,
): string {
  const { center, radius } = bounds;
  const height = getDotProduct(center, zenith);
  if (height < -radius || !projection.intersectsSphere(bounds)) {
    return '';
  }
  const { forward } = projection.axes;
  let visibleVertices = vertices;
  if (height < radius) {
    visibleVertices = clipPolygon(visibleVertices, zenith);
  }
  if (projection.crossesNearPlane(bounds)) {
    visibleVertices = clipPolygon(visibleVertices, forward, NEAR_PLANE_DEPTH);
  }
  return formatPolygon(
    projection.projectDirections(visibleVertices),
    formatIntegerPoint,
  );
}

/** The band is too diffuse for refraction to show, so the view is rotated into its frame, which costs less than the reverse. */
export function buildMilkyWayShapes(
  sky: LocalSky,
  { axes, viewport, fieldOfViewDeg }: Projection,
): SkyShape[] {
  const equatorialAxes = {
    right: sky.toEquatorial(axes.right),
    up: sky.toEquatorial(axes.up),
    forward: sky.toEquatorial(axes.forward),
  };
  const projection = new Projection(equatorialAxes, viewport, fieldOfViewDeg);
  const zenith = sky.toEquatorial(ZENITH);
  return LEVELS.map((rings, index) => ({
    id: `milky-way-${index}`,
    paint: 'milkyWay',
    path: rings.map((ring) => formatRing(ring, projection, zenith)).join(''),
  }));
}
