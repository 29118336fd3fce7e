import { interpolateVectors } from '../../astronomy/vector';
import type { LocalSky } from '../LocalSky';
import { getSkyTarget, isStarFainterThan, type SkyTarget } from '../skyTargets';
import type { PaintName, Point, ProjectedObject, SkyShape } from './frameTypes';
import type { Projection } from './Projection';
import { formatCircle, formatPolygon, movePoint } from './svgPath';

// Symbols are larger than the true discs, so that they can be recognized.
const SYMBOL_RADIUS_BY_ID: Partial<Record<string, number>> = {
  sun: 14,
  moon: 14,
  venus: 7,
  jupiter: 6.5,
  uranus: 2.5,
  neptune: 2.5,
};
const DEFAULT_SYMBOL_RADIUS = 5;
const MOON_VERTEX_COUNT = 32;
const GLOW_SCALE = 3;
const MAX_GLOWING_MAGNITUDE = 1.6;
const PAINT_BY_ID: Partial<Record<string, PaintName>> = {
  sun: 'sun',
  moon: 'moonUnlit',
  mars: 'mars',
};
const SUN = getSkyTarget('sun');

export function getSymbolRadius({ id }: SkyTarget): number {
  return SYMBOL_RADIUS_BY_ID[id] ?? DEFAULT_SYMBOL_RADIUS;
}

function formatSymbols(objects: ProjectedObject[], scale: number = 1): string {
  return objects
    .map(({ target, point }) =>
      formatCircle(point, scale * getSymbolRadius(target)),
    )
    .join('');
}

function hasGlow(target: SkyTarget): boolean {
  return target.kind === 'star'
    ? !isStarFainterThan(target, MAX_GLOWING_MAGNITUDE)
    : target.kind === 'solarSystem';
}

/** One path per object, because the glow's gradient spans the bounds of its path. */
export function buildGlowShapes(objects: ProjectedObject[]): SkyShape[] {
  return objects
    .filter(({ target }) => hasGlow(target))
    .map((object) => ({
      id: `glow-${object.target.id}`,
      paint: 'glow',
      path: formatSymbols([object], GLOW_SCALE),
    }));
}

/** The lit part lies between the limb that faces `sunAngleRad` and the terminator, a half ellipse. */
function formatMoonPhase(
  center: Point,
  radius: number,
  sunAngleRad: number,
  illuminationPct: number,
): string {
  const terminatorRadius = radius * (illuminationPct / 50 - 1);
  return formatPolygon(
    Array.from({ length: MOON_VERTEX_COUNT }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / MOON_VERTEX_COUNT;
      const cosine = Math.cos(angleRad);
      const sunwardOffset = cosine * (cosine > 0 ? radius : terminatorRadius);
      return movePoint(
        movePoint(center, sunAngleRad, sunwardOffset),
        sunAngleRad + Math.PI / 2,
        radius * Math.sin(angleRad),
      );
    }),
  );
}

function buildMoonPhaseShape(
  { target, direction, point }: ProjectedObject,
  sky: LocalSky,
  projection: Projection,
): SkyShape {
  const sunwardPoint = projection.projectDirection(
    interpolateVectors(direction, sky.getDirection(SUN), 0.01),
  );
  return {
    id: 'moon-phase',
    paint: 'moonLit',
    path: formatMoonPhase(
      point,
      getSymbolRadius(target),
      Math.atan2(sunwardPoint.y - point.y, sunwardPoint.x - point.x),
      sky.moonIlluminationPct,
    ),
  };
}

/** Returns the symbols of the sun, the moon, planets and deep-sky objects. */
export function buildObjectShapes(
  objects: ProjectedObject[],
  sky: LocalSky,
  projection: Projection,
): SkyShape[] {
  const bodies = objects.filter(({ target }) => target.kind === 'solarSystem');
  const deepSkyObjects = objects.filter(
    ({ target }) => target.kind === 'deepSky',
  );
  const moon = bodies.find(({ target }) => target.id === 'moon');
  return [
    {
      id: 'deep-sky',
      paint: 'deepSky',
      path: formatSymbols(deepSkyObjects),
      strokeWidth: 1,
    },
    ...bodies.map((body) => ({
      id: body.target.id,
      paint: PAINT_BY_ID[body.target.id] ?? 'planet',
      path: formatSymbols([body]),
    })),
    ...(moon ? [buildMoonPhaseShape(moon, sky, projection)] : []),
  ];
}
