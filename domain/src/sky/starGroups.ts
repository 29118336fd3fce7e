import { fromSpherical, type Vector3 } from '../astronomy/vector';
import { SKY_CATALOG } from './skyCatalog';

export type StarColor = 'blueStar' | 'whiteStar' | 'yellowStar' | 'orangeStar';

/** Stars of one size and color, which are drawn as one path. */
export interface StarGroup {
  id: string;
  color: StarColor;
  /** In points. */
  diameter: number;
  directions: Vector3[];
}

const SIZE_CLASSES = [
  { maxMagnitude: 0.6, diameter: 8 },
  { maxMagnitude: 1.6, diameter: 6.4 },
  { maxMagnitude: 2.5, diameter: 5 },
  { maxMagnitude: 3.5, diameter: 3.5 },
  { maxMagnitude: 4.3, diameter: 2.4 },
  { maxMagnitude: 5, diameter: 1.7 },
  { maxMagnitude: Infinity, diameter: 1.2 },
];
/** The eye sees no color in fainter stars. */
const MAX_COLORED_MAGNITUDE = 3.5;

function getStarColor(magnitude: number, colorIndex: number): StarColor {
  if (magnitude > MAX_COLORED_MAGNITUDE) {
    return 'whiteStar';
  }
  if (colorIndex < 0.6) {
    return colorIndex < 0 ? 'blueStar' : 'whiteStar';
  }
  return colorIndex < 1.2 ? 'yellowStar' : 'orangeStar';
}

function groupStars(): StarGroup[] {
  const groupsById: Record<string, StarGroup> = {};
  for (const [raDeg, decDeg, magnitude, colorIndex] of SKY_CATALOG.stars) {
    const color = getStarColor(magnitude, colorIndex);
    const { diameter } = SIZE_CLASSES.find(
      ({ maxMagnitude }) => magnitude <= maxMagnitude,
    )!;
    const id = `${color}-${diameter}`;
    groupsById[id] ??= { id, color, diameter, directions: [] };
    groupsById[id].directions.push(fromSpherical(raDeg, decDeg));
  }
  return Object.values(groupsById);
}

/** Directions are J2000 unit vectors. */
export const EQUATORIAL_STAR_GROUPS = groupStars();
