import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { getDataPath } from '../utils/dataPath';
import { normalizeText } from '../utils/normalizeText';
import { listCountrySearchNames } from './countryNames';
import {
  getTown,
  listCountryTownIndexes,
  listPopulations,
  type Town,
} from './gazetteer';

/**
 * Sorted lines of `normalizedName \t townIndex \t isAlternate`. It is searched
 * in place, because 700,000 separate strings would need several times the memory.
 */
export const NAME_INDEX_PATH = getDataPath('gazetteer/names.tsv.gz');

const MAX_RESULT_COUNT = 10;
/** Leaves room for the towns that have a country's name, such as Lebanon, Ohio. */
const COUNTRY_RESULT_COUNT = 5;
// A town's rank is log10(population) plus the bonuses of its best matching name.
const WHOLE_NAME_BONUS = 1.5;
const PRIMARY_NAME_BONUS = 1.5;
const UNQUALIFIED_BONUS = 1;

interface NameMatch {
  townIndex: number;
  isWholeName: boolean;
  isPrimaryName: boolean;
}

const getNameIndex = memoizeFunction(1, (): string =>
  gunzipSync(readFileSync(NAME_INDEX_PATH)).toString('latin1'),
);

/** Returns the offset of the first line that sorts at or after `key`. */
function findFirstLine(text: string, key: string): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const lineStart =
      text.lastIndexOf('\n', Math.floor((low + high) / 2) - 1) + 1;
    const lineEnd = text.indexOf('\n', lineStart);
    if (text.slice(lineStart, lineEnd) < key) {
      low = lineEnd + 1;
    } else {
      high = lineStart;
    }
  }
  return low;
}

function listNameMatches(prefix: string): NameMatch[] {
  const text = getNameIndex();
  return text
    .slice(findFirstLine(text, prefix), findFirstLine(text, `${prefix}~`))
    .split('\n')
    .slice(0, -1)
    .map((line) => ({
      townIndex: parseInt(line.slice(line.indexOf('\t') + 1), 10),
      isWholeName: line.indexOf('\t') <= prefix.length,
      isPrimaryName: line.endsWith('0'),
    }));
}

const listQualifiers = memoizeFunction(
  5000,
  (region: string, regionCode: string, countryCode: string): string[] => {
    const regionName = normalizeText(region);
    const initials = regionName.replace(/\B\w| /g, '');
    const countryNames = [
      countryCode.toLowerCase(),
      ...listCountrySearchNames(countryCode),
    ];
    const regionsWithCountry = [
      regionName,
      initials,
      regionCode.toLowerCase(),
    ].flatMap((name) =>
      countryNames.map((countryName) => `${name} ${countryName}`),
    );
    return [...countryNames, ...regionsWithCountry];
  },
);

/** Returns true when `qualifier` begins the town's region, country, or both. */
function matchesQualifier(
  { region, regionCode, countryCode }: Town,
  qualifier: string,
): boolean {
  return listQualifiers(region, regionCode, countryCode).some((name) =>
    name.startsWith(qualifier),
  );
}

/** Finds towns by the start of a name, by a whole name and a trailing region or country, or by a country alone. */
export function searchTowns(query: string): Town[] {
  const populations = listPopulations();
  const words = normalizeText(query).split(' ').filter(Boolean);
  const rankByTownIndex = new Map<number, number>();

  function addTown(townIndex: number, bonus: number): void {
    const rank = Math.log10(populations[townIndex] + 1) + bonus;
    rankByTownIndex.set(
      townIndex,
      Math.max(rank, rankByTownIndex.get(townIndex) ?? 0),
    );
  }

  listCountryTownIndexes(words.join(' '))
    .slice(0, COUNTRY_RESULT_COUNT)
    .forEach((townIndex) =>
      addTown(townIndex, WHOLE_NAME_BONUS + UNQUALIFIED_BONUS),
    );

  for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
    const name = words.slice(0, wordCount).join(' ');
    const qualifier = words.slice(wordCount).join(' ');
    // A single letter begins too many names to be useful as a prefix.
    const requiresWholeName = qualifier !== '' || name.length === 1;
    for (const match of listNameMatches(
      requiresWholeName ? `${name}\t` : name,
    )) {
      const { townIndex } = match;
      if (qualifier === '' || matchesQualifier(getTown(townIndex), qualifier)) {
        addTown(
          townIndex,
          (match.isWholeName ? WHOLE_NAME_BONUS : 0) +
            (match.isPrimaryName ? PRIMARY_NAME_BONUS : 0) +
            (qualifier === '' ? UNQUALIFIED_BONUS : 0),
        );
      }
    }
  }

  return [...rankByTownIndex]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_RESULT_COUNT)
    .map(([townIndex]) => getTown(townIndex));
}
