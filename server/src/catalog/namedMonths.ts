import { listMonthsInRange } from '@earthshine/domain/time/monthRange';
import {
  addMonths,
  getMonthName,
  MONTHS,
} from '@earthshine/domain/time/months';

const MONTH_BY_NAME = new Map(
  MONTHS.map((month) => [getMonthName(month).toLowerCase(), month]),
);
const MONTH_BY_ABBREVIATION = new Map([
  ...[...MONTH_BY_NAME].map(
    ([name, month]) => [name.slice(0, 3), month] as const,
  ),
  ['sept', 9],
]);
const NORTHERN_MONTHS_BY_SEASON = new Map([
  ['spring', [3, 4, 5]],
  ['summer', [6, 7, 8]],
  ['autumn', [9, 10, 11]],
  ['fall', [9, 10, 11]],
  ['winter', [12, 1, 2]],
]);

interface NamedMonths {
  months: number[];
  /** The words that name `months`. */
  words: string[];
}

function findNamedSeason(words: string[], lat: number): NamedMonths {
  const seasonWords = words.filter((word) =>
    NORTHERN_MONTHS_BY_SEASON.has(word),
  );
  return {
    months: seasonWords
      .flatMap((word) => NORTHERN_MONTHS_BY_SEASON.get(word) ?? [])
      .map((month) => addMonths(month, lat < 0 ? 6 : 0)),
    words: seasonWords,
  };
}

/** Two months are read as a range. A season needs `lat`, the latitude of the searched place. */
export function findNamedMonths(
  words: string[],
  lat: number | undefined,
): NamedMonths {
  // A lone "mar" or "oct" is more likely the beginning of another word.
  const findMonth = (word: string): number | undefined =>
    MONTH_BY_NAME.get(word) ??
    (words.length > 1 ? MONTH_BY_ABBREVIATION.get(word) : undefined);
  const months = words.flatMap((word) => findMonth(word) ?? []);
  if (months.length === 0 && lat !== undefined) {
    return findNamedSeason(words, lat);
  }
  return {
    months:
      months.length === 2
        ? listMonthsInRange({ fromMonth: months[0], toMonth: months[1] })
        : months,
    words: words.filter(findMonth),
  };
}
