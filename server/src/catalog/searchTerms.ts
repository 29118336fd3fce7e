import type { Family } from '@earthshine/domain/catalog/families';
import { normalizeText } from '../utils/normalizeText';

const STOP_WORDS = new Set(
  'a an and are at best can do for from i in is it near of on see spotting the to viewing watch watching what when where with'.split(
    ' ',
  ),
);

/** The indexed form of irregular plurals, adjectives and British spellings. */
const TERM_BY_VARIANT = new Map([
  ['geese', 'goose'],
  ['wolves', 'wolf'],
  ['leaves', 'leaf'],
  ['calves', 'calf'],
  ['fungi', 'fungus'],
  ['cacti', 'cactus'],
  ['tidal', 'tide'],
  ['volcanic', 'volcano'],
  ['bioluminescent', 'bioluminescence'],
  ['colour', 'color'],
  ['colours', 'color'],
  ['grey', 'gray'],
  ['xmas', 'christmas'],
]);

const SYNONYMS_BY_FAMILY: Partial<Record<Family, string>> = {
  deepSky: 'stars stargazing',
  zodiacalLight: 'stargazing',
  meteorShower: 'shooting stars',
  blossom: 'flowers bloom',
  floweringTree: 'flowers bloom blossom',
  wildflower: 'flowers bloom',
  autumnColor: 'fall foliage leaves',
  blowhole: 'waves',
  bioluminescence: 'glowing waves water',
  raptor: 'birds of prey',
  crane: 'birds',
  flamingo: 'wading birds',
  waterfowl: 'birds',
  shorebird: 'birds waders',
  seabird: 'birds',
  penguin: 'birds seabirds',
  dolphin: 'marine mammals',
  seal: 'marine mammals',
  shoal: 'fish',
  elasmobranch: 'fish',
  bear: 'mammals',
  bigCat: 'mammals',
  elephant: 'mammals',
  plainsHerd: 'mammals',
  primate: 'mammals',
  turtle: 'sea reptiles',
  cicada: 'insects',
  lava: 'volcano eruption',
  mudVolcano: 'geothermal',
  eternalFlame: 'geothermal fire',
};

export function getFamilyKeywords(family: Family): string {
  return `${family.replace(/[A-Z]/g, ' $&')} ${SYNONYMS_BY_FAMILY[family] ?? ''}`;
}

export function listSearchWords(text: string): string[] {
  return normalizeText(text)
    .replaceAll('killer whale', 'orca')
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** The catalog lists the stages of the wildebeest migration, each under its own name. */
export function listQueryWords(queryText: string): string[] {
  return listSearchWords(
    queryText.replace(/(great|wildebeest)\s+migration/gi, 'wildebeest'),
  );
}

/** Maps the singular and the plural of a word to the same term. */
export function toSearchTerm(word: string): string {
  return (
    TERM_BY_VARIANT.get(word) ??
    word
      .replace(/(?<=\w{2})ies?$/, 'y')
      .replace(/(?<=\w{2}(ch|sh|ss|us|o)|x)es?$/, '')
      .replace(/(?<=\w{2}[^su])s$/, '')
  );
}
