import { toRadians } from '@earthshine/domain/geo/angles';

export type Area = [x: number, y: number, width: number, height: number];
/** A negative `scale` flips the motif horizontally. `degrees` is clockwise. */
export type Placement = [x: number, y: number, scale: number, degrees?: number];

/**
 * Path data around the origin. It uses only the absolute commands M, L, Q, C
 * and Z, and writes each point as `x,y`, so that every point can be transformed.
 */
export type Motif = string;

export const SCENE_WIDTH = 360;
export const SCENE_TOP = -50;
export const SCENE_BOTTOM = 120;

const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

function placeMotif(motif: Motif, placement: Placement): string {
  const [originX, originY, scale, degrees = 0] = placement;
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return motif.replace(POINT_PATTERN, (_match, motifX, motifY) => {
    const scaledX = Number(motifX) * scale;
    const scaledY = Number(motifY) * Math.abs(scale);
    const x = originX + scaledX * cosine - scaledY * sine;
    const y = originY + scaledX * sine + scaledY * cosine;
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  });
}

/** Returns one path with a copy of `motif` at each placement. */
export function repeatMotif(motif: Motif, placements: Placement[]): Motif {
  return placements.map((placement) => placeMotif(motif, placement)).join('');
}

/**
 * Completes a symmetric motif from its right half. The halves have opposite
 * winding, so copies that overlap within one path leave holes.
 */
export function mirrorMotif(rightHalf: Motif): Motif {
  return rightHalf + placeMotif(rightHalf, [0, 0, -1]);
}

/** Returns `count` copies of `motif`, rotated evenly around the origin. */
export function repeatRadially(motif: Motif, count: number): Motif {
  return repeatMotif(
    motif,
    Array.from({ length: count }, (_, index) => [
      0,
      0,
      1,
      (360 * index) / count,
    ]),
  );
}

/** Returns a Park-Miller generator of numbers between `min` and `max`. */
function createRandom(seed: number): (min: number, max: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 123_456_789) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export interface ScatterOptions {
  /** Also the random seed: layers that share an area need different counts. */
  count: number;
  area: Area;
  scale: [min: number, max: number];
  degrees?: [min: number, max: number];
}

/** Returns pseudorandom placements, the same for the same options. */
export function scatterPlacements({
  count,
  area: [x, y, width, height],
  scale,
  degrees = [0, 0],
}: ScatterOptions): Placement[] {
  const getRandom = createRandom(count);
  // One placement per column avoids clumps and gaps.
  return Array.from({ length: count }, (_, index) => [
    x + (getRandom(index, index + 1) * width) / count,
    getRandom(y, y + height),
    getRandom(...scale),
    getRandom(...degrees),
  ]);
}

/** Returns the area below a smooth curve through evenly spaced y coordinates. */
export function createHillsPath(profile: number[]): string {
  const step = SCENE_WIDTH / (profile.length - 1);
  const curves = profile.slice(1).map((y, index) => {
    const controlX = (index + 0.5) * step;
    return `C${controlX},${profile[index]} ${controlX},${y} ${(index + 1) * step},${y}`;
  });
  return `M0,${profile[0]}${curves.join('')}V${SCENE_BOTTOM}H0Z`;
}

/** Returns a rectangle as wide as the scene. */
export function createBandPath(top: number, bottom: number): string {
  return `M0,${top}H${SCENE_WIDTH}V${bottom}H0Z`;
}
