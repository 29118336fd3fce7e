import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import {
  type CatalogQuery,
  getQueryPosition,
} from '@earthshine/domain/catalog/searchApi';
import { listMonthsInRange } from '@earthshine/domain/time/monthRange';
import { getMonthName, MONTHS } from '@earthshine/domain/time/months';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import {
  applyCriteria,
  type CatalogMatch,
  type SearchCriteria,
} from './searchCriteria';
import { moveToFront, rankMatches } from './searchRanking';
import { listQueryWords, listSearchWords, toSearchTerm } from './searchTerms';
import {
  findNamedTerritory,
  groupByTerritory,
  type IndexedTerritory,
  listTerritorySites,
} from './territories';
import { TextIndex, type TextMatch } from './TextIndex';
import { listUpcomingEclipses } from './upcomingEclipses';

const MONTH_WORDS = MONTHS.map((month) => getMonthName(month).toLowerCase());

const listNameTerms = memoizeFunction(5000, (name: string) =>
  listSearchWords(name).map(toSearchTerm),
);

/** Returns true when each of `terms` begins a term of the entry's name. */
function isNameMatch({ name }: Phenomenon, terms: string[]): boolean {
  return terms.every((term) =>
    listNameTerms(name).some((nameTerm) => nameTerm.startsWith(term)),
  );
}

/** Two month names are read as a range. */
function listNamedMonths(words: string[]): number[] {
  const namedMonths = words
    .filter((word) => MONTH_WORDS.includes(word))
    .map((word) => MONTH_WORDS.indexOf(word) + 1);
  return namedMonths.length === 2
    ? listMonthsInRange({ fromMonth: namedMonths[0], toMonth: namedMonths[1] })
    : namedMonths;
}

/** Represents a territory by the median, southernmost and northernmost of its sites. */
function listViewpoints(sites: Site[]): Site[] {
  return [Math.floor(sites.length / 2), 0, -1].flatMap(
    (index) => sites.at(index) ?? [],
  );
}

export class CatalogSearch {
  readonly territories: IndexedTerritory[];
  private readonly textIndex: TextIndex;

  constructor(phenomena: Phenomenon[]) {
    this.territories = groupByTerritory(
      phenomena.flatMap(({ sites }) => sites),
    );
    this.textIndex = new TextIndex(phenomena);
  }

  /**
   * Returns every match, those whose name matches `q` first. Months and a
   * territory in `q` act as filters, unless they are part of that name, as
   * in "elephant march".
   */
  findMatches(query: CatalogQuery, now: number): CatalogMatch[] {
    const { q, type, rarity } = query;
    const words = listQueryWords(q);
    const namedTerritory = findNamedTerritory(this.territories, q);
    const filters = this.getFilterCriteria(query);
    const months =
      filters.months.length > 0 ? filters.months : listNamedMonths(words);
    const positions =
      filters.territorySites ??
      filters.viewpoints ??
      namedTerritory?.sites ??
      [];
    const criteria: SearchCriteria = {
      ...filters,
      eclipses: listUpcomingEclipses([...positions], months, now),
    };
    const impliedCriteria: SearchCriteria = {
      ...criteria,
      months,
      viewpoints:
        criteria.viewpoints ??
        (namedTerritory ? listViewpoints(namedTerritory.sites) : null),
    };
    const textWords = words.filter((word) => !MONTH_WORDS.includes(word));
    const terms = words.map(toSearchTerm);
    const isNamed = ({ phenomenon }: TextMatch): boolean =>
      isNameMatch(phenomenon, terms);
    const matches = this.findTextMatches(textWords, namedTerritory?.name ?? '')
      .filter(({ phenomenon }) => !type || type.includes(phenomenon.type))
      .filter(({ phenomenon }) => !rarity || rarity.includes(phenomenon.rarity))
      .map((match) =>
        applyCriteria(match, isNamed(match) ? criteria : impliedCriteria),
      )
      .filter((match) => match !== null);
    const isWorldwideText = textWords.length > 0 && !impliedCriteria.viewpoints;
    const origin = isWorldwideText
      ? getQueryPosition({ lat: query.originLat, lon: query.originLon })
      : null;
    return moveToFront(rankMatches(matches, origin), isNamed);
  }

  private getFilterCriteria(
    query: CatalogQuery,
  ): Omit<SearchCriteria, 'eclipses'> {
    const { fromMonth, toMonth, radiusKm } = query;
    const position = getQueryPosition(query);
    const territorySites = listTerritorySites(this.territories, query);
    return {
      area: position && { ...position, radiusKm },
      territorySites: territorySites && new Set(territorySites),
      viewpoints: position
        ? [position]
        : territorySites && listViewpoints(territorySites),
      months:
        fromMonth && toMonth ? listMonthsInRange({ fromMonth, toMonth }) : [],
    };
  }

  /** An entry without sites need not match `territoryName`, so that "aurora Norway" finds the northern lights. */
  private findTextMatches(words: string[], territoryName: string): TextMatch[] {
    const territoryWords = listSearchWords(territoryName);
    const isTerritoryWord = (word: string): boolean =>
      territoryWords.includes(word);
    const subjectWords = this.textIndex.selectMatchableWords(
      words.filter((word) => !isTerritoryWord(word)),
    );
    return [
      ...this.textIndex
        .findMatches([...subjectWords, ...words.filter(isTerritoryWord)])
        .filter(({ sites }) => sites.length > 0),
      ...this.textIndex
        .findMatches(subjectWords)
        .filter(({ phenomenon }) => phenomenon.sites.length === 0),
    ];
  }
}
