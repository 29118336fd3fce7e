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

const ALIASES_BY_ID: Partial<Record<string, string[]>> = {
  venus: ['Evening Star', 'Morning Star'],
  polaris: ['North Star', 'Pole Star'],
  sirius: ['Dog Star'],
  'rigil-kentaurus': ['Alpha Centauri'],
  alnilam: ["Orion's Belt"],
  'ursa-major': ['Great Bear', 'Plough'],
  'ursa-minor': ['Little Bear'],
  'andromeda-galaxy': ['M31'],
  'beehive-cluster': ['M44'],
  'hercules-cluster': ['M13'],
  'lagoon-nebula': ['M8'],
  'orion-nebula': ['M42'],
  pleiades: ['M45', 'Seven Sisters'],
  'ptolemy-cluster': ['M7'],
  'triangulum-galaxy': ['M33'],
};

/** Each follows a stem such as "Perseid". */
const SHOWER_NAME_SUFFIXES = [
  ' radiant',
  ' meteors',
  ' meteor shower',
  's meteor shower',
];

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

function listNames(target: SkyTarget): string[] {
  switch (target.kind) {
    case 'constellation':
      return [target.name, target.englishName!];
    case 'radiant':
      return SHOWER_NAME_SUFFIXES.map((suffix) =>
        target.name.replace(' radiant', suffix),
      );
    default:
      return [target.name];
  }
}

/** Returns the targets with a word that starts with `searchText`: an exact match first, and aliases last. */
export function searchSkyTargets(searchText: string): SkyTarget[] {
  const searchSlug = toSlug(searchText).replace(/^the-/, '');
  const isMatch = (name: string): boolean =>
    `-${toSlug(name)}`.includes(`-${searchSlug}`);
  return [
    ...new Set([
      ...SKY_TARGETS.filter(({ id }) => id === searchSlug),
      ...SKY_TARGETS.filter((target) => listNames(target).some(isMatch)),
      ...SKY_TARGETS.filter(({ id }) => ALIASES_BY_ID[id]?.some(isMatch)),
    ]),
  ];
}
