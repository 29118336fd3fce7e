import { fromSpherical, type Vector3 } from '../astronomy/vector';
import type { Coordinates } from '../geo/coordinates';
import { getBoundingSphere, type Sphere } from './boundingSphere';
import { clipSegment, type Segment } from './clipping';
import { ZENITH } from './localDirection';
import { applyRefraction, LocalSky } from './LocalSky';
import { SKY_CATALOG } from './skyCatalog';
import { SKY_TARGETS, type SkyTarget } from './skyTargets';
import { EQUATORIAL_STAR_GROUPS, type StarGroup } from './starGroups';

const HORIZON_REFRACTION_RAD = 0.01;

export interface ConstellationFigure {
  segments: Segment[];
  bounds: Sphere;
}

export interface SceneObject {
  target: SkyTarget;
  direction: Vector3;
}

/** What is above the horizon, as local directions. One scene serves many frames. */
export interface SkyScene {
  sky: LocalSky;
  starGroups: StarGroup[];
  figures: ConstellationFigure[];
  objects: SceneObject[];
}

const EQUATORIAL_FIGURES = SKY_CATALOG.constellations.map((constellation) => {
  const lines = constellation.lines.map((line) =>
    line.map((point) => fromSpherical(...point)),
  );
  return { lines, bounds: getBoundingSphere(lines.flat()) };
});

function listRisenSegments(line: Vector3[], sky: LocalSky): Segment[] {
  const vertices = line.map((vector) =>
    applyRefraction(sky.fromEquatorial(vector)),
  );
  return vertices
    .slice(1)
    .map((end, index) => clipSegment({ start: vertices[index], end }, ZENITH))
    .filter((segment) => segment !== null);
}

function listRisenDirections(vectors: Vector3[], sky: LocalSky): Vector3[] {
  return vectors
    .map((vector) => sky.fromEquatorial(vector))
    .filter(({ z }) => z >= -HORIZON_REFRACTION_RAD)
    .map(applyRefraction);
}

export function buildSkyScene(observer: Coordinates, time: number): SkyScene {
  const sky = new LocalSky(observer, time);
  return {
    sky,
    starGroups: EQUATORIAL_STAR_GROUPS.map((group) => ({
      ...group,
      directions: listRisenDirections(group.directions, sky),
    })),
    figures: EQUATORIAL_FIGURES.map(({ lines, bounds }) => ({
      segments: lines.flatMap((line) => listRisenSegments(line, sky)),
      bounds: {
        center: sky.fromEquatorial(bounds.center),
        radius: bounds.radius + HORIZON_REFRACTION_RAD,
      },
    })),
    objects: SKY_TARGETS.map((target) => ({
      target,
      direction: sky.getDirection(target),
    })).filter(({ direction }) => direction.z >= 0),
  };
}
