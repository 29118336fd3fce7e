import {
  FIXED_SKY_OBJECTS,
  type FixedSkyObject,
} from '../astronomy/fixedSkyObjects';
import {
  SOLAR_SYSTEM_OBJECTS,
  type SolarSystemObject,
} from '../astronomy/skyObjects';
import { SKY_CATALOG } from './skyCatalog';

interface FixedSkyTarget extends Omit<FixedSkyObject, 'kind'> {
  kind: FixedSkyObject['kind'] | 'constellation';
  /** Set for stars. */
  magnitude?: number;
  /** Set for constellations: "Swan" for Cygnus. */
  englishName?: string;
}

/** Anything that Sky view can name and lead to. */
export type SkyTarget = SolarSystemObject | FixedSkyTarget;

/** Returns "berenices-hair" for "Berenice's Hair", and "bootes" for "Boötes". */
function toSlug(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,]/g, '')
    .toLowerCase()
    .trim()
    .replace(/[\s-]+/g, '-');
}

const NAMED_STARS = SKY_CATALOG.stars.flatMap(
  ([raDeg, decDeg, magnitude, , name]): FixedSkyTarget[] =>
    name
      ? [{ id: toSlug(name), name, kind: 'star', raDeg, decDeg, magnitude }]
      : [],
);

const CONSTELLATIONS = SKY_CATALOG.constellations.map(
  ({ name, englishName, labelPoint: [raDeg, decDeg] }): FixedSkyTarget => ({
    id: toSlug(name),
    name,
    englishName,
    kind: 'constellation',
    raDeg,
    decDeg,
  }),
);

/** In descending priority, for labels and search results. */
export const SKY_TARGETS: SkyTarget[] = [
  ...SOLAR_SYSTEM_OBJECTS,
  ...NAMED_STARS,
  ...CONSTELLATIONS,
  ...FIXED_SKY_OBJECTS.filter(({ kind }) => kind !== 'star'),
];

const TARGETS_BY_ID = new Map(SKY_TARGETS.map((target) => [target.id, target]));

export function findSkyTarget(skyObjectId: string): SkyTarget | undefined {
  return TARGETS_BY_ID.get(toSlug(skyObjectId));
}

export function getSkyTarget(skyObjectId: string): SkyTarget {
  const target = findSkyTarget(skyObjectId);
  if (!target) {
    throw new Error(`Unknown skyObjectId "${skyObjectId}"`);
  }
  return target;
}

export function isStarFainterThan(
  target: SkyTarget,
  magnitude: number,
): boolean {
  return target.kind === 'star' && target.magnitude! > magnitude;
}

/** Returns the targets with a word that starts with `searchText`, an exact match first. */
export function searchSkyTargets(searchText: string): SkyTarget[] {
  const searchSlug = toSlug(searchText);
  const matches = SKY_TARGETS.filter((target) => {
    const alias = target.kind === 'constellation' ? target.englishName : '';
    // A shower is known by its plural: "Perseids" for "Perseid radiant".
    const showerName = target.name.replace(' radiant', 's');
    return `-${toSlug(`${target.name} ${showerName} ${alias}`)}`.includes(
      `-${searchSlug}`,
    );
  });
  return [
    ...matches.filter(({ id }) => id === searchSlug),
    ...matches.filter(({ id }) => id !== searchSlug),
  ];
}
