import { z } from 'zod';

export const phenomenonTypeSchema = z.enum([
  'sky',
  'sea',
  'land',
  'life',
  'fire',
]);
export type PhenomenonType = z.infer<typeof phenomenonTypeSchema>;

export const FAMILIES_BY_TYPE = {
  sky: [
    'aurora',
    'deepSky',
    'planet',
    'moon',
    'meteorShower',
    'eclipse',
    'alignment',
    'cloud',
    'optics',
    'storm',
  ],
  sea: ['tide', 'wave', 'seaIce', 'bioluminescence'],
  land: [
    'blossom',
    'wildflower',
    'autumnColor',
    'waterfall',
    'lake',
    'ice',
    'glacier',
    'dune',
  ],
  life: [
    'bird',
    'perchingBird',
    'raptor',
    'crane',
    'flamingo',
    'wadingBird',
    'waterfowl',
    'shorebird',
    'seabird',
    'penguin',
    'marineMammal',
    'dolphin',
    'seal',
    'fish',
    'elasmobranch',
    'mammal',
    'bear',
    'bigCat',
    'elephant',
    'plainsHerd',
    'primate',
    'bat',
    'reptile',
    'turtle',
    'amphibian',
    'spawning',
    'insect',
    'cicada',
    'firefly',
  ],
  fire: ['lava', 'geothermal'],
} as const satisfies Record<PhenomenonType, readonly string[]>;

export const familySchema = z.enum(Object.values(FAMILIES_BY_TYPE).flat());
export type Family = z.infer<typeof familySchema>;
