import catalogJson from './skyCatalog.min.json';

/** J2000. */
export type EquatorialPoint = [raDeg: number, decDeg: number];

/** The output of scripts/buildSkyCatalog.ts. */
export interface SkyCatalog {
  /** The notice of d3-celestial, which must accompany its data. */
  license: string;
  /** Brightest first. `colorIndex` is B−V. */
  stars: [
    raDeg: number,
    decDeg: number,
    magnitude: number,
    colorIndex: number,
    name?: string,
  ][];
  /** Serpens has two entries, one for each of its parts. */
  constellations: {
    name: string;
    englishName: string;
    labelPoint: EquatorialPoint;
    lines: EquatorialPoint[][];
  }[];
  /**
   * The rings of each brightness contour, faintest first, for an even-odd fill.
   * They are cut into tiles, because a ring around the whole sky has no
   * interior in a perspective projection.
   */
  milkyWayLevels: EquatorialPoint[][][];
}

// TypeScript infers arrays, not tuples, from JSON.
export const SKY_CATALOG = catalogJson as unknown as SkyCatalog;
