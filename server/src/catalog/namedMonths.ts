import { getLocalMonth } from '@earthshine/domain/forecast/observingDay';
import { DAY_MS } from '@earthshine/domain/time/durations';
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

function findRelativeMonth(words: string[], now: number): NamedMonths | null {
  const getMonthAfter = (dayCount: number): number =>
    getLocalMonth(now + dayCount * DAY_MS, 0);
  const monthByPattern = new Map([
    [
      /\b((right )?now|today|tonight|this (week|weekend|month))\b/,
      getMonthAfter(0),
    ],
    [/\btomorrow\b/, getMonthAfter(1)],
    [/\bnext (week|weekend)\b/, getMonthAfter(7)],
    [/\bnext month\b/, addMonths(getMonthAfter(0), 1)],
  ]);
  for (const [pattern, month] of monthByPattern) {
    const phrase = pattern.exec(words.join(' '))?.[0];
    if (phrase) {
      return { months: [month], words: phrase.split(' ') };
    }
  }
  return null;
}

/** Two months are read as a range. A season needs `lat`, the latitude of the searched place. */
export function findNamedMonths(
  words: string[],
  lat: number | undefined,
  now: number,
): NamedMonths {
  const relativeMonth = findRelativeMonth(words, now);
  if (relativeMonth) {
    return relativeMonth;
  }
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
