import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import {
  type CatalogQuery,
  getQueryPosition,
} from '@earthshine/domain/catalog/searchApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { listMonthsInRange } from '@earthshine/domain/time/monthRange';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import type { CatalogFile } from './catalog';
import { LocationNames } from './LocationNames';
import { findNamedMonths } from './namedMonths';
import {
  applyCriteria,
  type CatalogMatch,
  type SearchCriteria,
} from './searchCriteria';
import { computeProminence, rankMatches } from './searchRanking';
import { listQueryWords, listSearchWords, toSearchTerm } from './searchTerms';
import {
  findNamedTerritory,
  groupByTerritory,
  type IndexedTerritory,
  listTerritorySites,
} from './territories';
import { RELEVANCE_BY_FIELD, TextIndex, type TextMatch } from './TextIndex';
import { listUpcomingEclipses } from './upcomingEclipses';

const FILLER_WORDS =
  'go holiday me nearby safari things time tour tours travel trip vacation visit'.split(
    ' ',
  );

const YEAR_PATTERN = /^20\d\d$/;

/** A null or empty field allows anything. */
interface Filters {
  position: Coordinates | null;
  radiusKm: number;
  /** From south to north. */
  sites: Site[] | null;
  months: number[];
}

interface ParsedText {
  /** The query's filters, completed by the location and months in its text. */
  filters: Filters;
  /** A country or region is matched as text, because its name can mean something else, as in "Victoria Falls". */
  territoryWords: string[];
  territorySites: Site[] | null;
  subjectWords: string[];
}

const listTerms = memoizeFunction(5000, (text: string) =>
  listSearchWords(text).map(toSearchTerm),
);

/** Returns true when each of `terms` begins a term of `text`. */
function containsTerms(text: string, terms: string[]): boolean {
  return terms.every((term) =>
    listTerms(text).some((textTerm) => textTerm.startsWith(term)),
  );
}

function omitWords(words: string[], omittedWords: string[]): string[] {
  return words.filter((word) => !omittedWords.includes(word));
}

/** A lone word stays, because it can be the beginning of another. */
function omitFillerWords(words: string[]): string[] {
  return words.length > 1
    ? omitWords(words, FILLER_WORDS).filter((word) => !YEAR_PATTERN.test(word))
    : words;
}

/** When `terms` are an entry's name, a description must have them as a phrase, so that "northern lights" does not find "first light in northern Sulawesi". */
function omitIncidentalMatches(
  matches: TextMatch[],
  terms: string[],
): TextMatch[] {
  const phrase = terms.join(' ');
  const isName =
    terms.length > 1 &&
    matches.some(
      ({ phenomenon }) => listTerms(phenomenon.name).join(' ') === phrase,
    );
  return isName
    ? matches.filter(
        ({ phenomenon, relevance }) =>
          relevance !== RELEVANCE_BY_FIELD.description ||
          listTerms(phenomenon.description).join(' ').includes(phrase),
      )
    : matches;
}

/** Represents a territory by the median, southernmost and northernmost of its sites. */
function listViewpoints(
  position: Coordinates | null,
  sites: Site[] | null,
): Coordinates[] | null {
  if (position) {
    return [position];
  }
  return (
    sites &&
    [Math.floor(sites.length / 2), 0, -1].flatMap(
      (index) => sites.at(index) ?? [],
    )
  );
}

/** Without a position, the sky is evaluated from `skySites`. */
function createCriteria(
  { position, radiusKm, sites, months }: Filters,
  skySites: Site[] | null,
  now: number,
): SearchCriteria {
  return {
    area: position && { ...position, radiusKm },
    territorySites: sites && new Set(sites),
    viewpoints: listViewpoints(position, skySites),
    months,
    eclipses: listUpcomingEclipses(
      position ? [position] : (skySites ?? []),
      months,
      now,
    ),
  };
}

export class CatalogSearch {
  readonly territories: IndexedTerritory[];
  private readonly textIndex: TextIndex;
  private readonly locationNames: LocationNames;
  private readonly prominenceByEntry: Map<Phenomenon, number>;

  constructor(files: CatalogFile[]) {
    const topicByEntry = new Map(
      files.flatMap(({ topic, phenomena }) =>
        phenomena.map((phenomenon) => [phenomenon, topic]),
      ),
    );
    const phenomena = [...topicByEntry.keys()];
    const sites = phenomena.flatMap((phenomenon) => phenomenon.sites);
    this.territories = groupByTerritory(sites);
    this.textIndex = new TextIndex(phenomena, topicByEntry);
    this.locationNames = new LocationNames(sites, this.textIndex);
    this.prominenceByEntry = computeProminence(files);
  }

  /**
   * Returns every match, best first. Months and a location in `q` act as
   * filters, unless they are part of an entry's name, as in "elephant march".
   */
  findMatches(query: CatalogQuery, now: number): CatalogMatch[] {
    const { q, type, rarity } = query;
    const queryFilters = this.getFilters(query);
    const text = this.parseText(q, queryFilters, now);
    const queryCriteria = createCriteria(queryFilters, queryFilters.sites, now);
    const terms = listQueryWords(q).map(toSearchTerm);
    const hasText = terms.length > 0;
    const textCriteria = hasText
      ? createCriteria(
          text.filters,
          text.filters.sites ?? text.territorySites,
          now,
        )
      : queryCriteria;

    const hasSubject = text.subjectWords.length > 0;
    const isWholeName = ({ name }: Phenomenon): boolean =>
      hasText &&
      terms.length === listTerms(name).length &&
      terms.every((term) => listTerms(name).includes(term));
    const isNamed = (phenomenon: Phenomenon): boolean =>
      hasSubject
        ? containsTerms(phenomenon.name, terms)
        : isWholeName(phenomenon);

    const matches = this.findTextMatches(text)
      .filter(({ phenomenon }) => !type || type.includes(phenomenon.type))
      .filter(({ phenomenon }) => !rarity || rarity.includes(phenomenon.rarity))
      .map((match) =>
        applyCriteria(
          match,
          isNamed(match.phenomenon) ? queryCriteria : textCriteria,
        ),
      )
      .filter((match) => match !== null);
    return rankMatches(matches, {
      prominenceByEntry: this.prominenceByEntry,
      center: textCriteria.viewpoints?.at(0),
      origin:
        hasSubject && !textCriteria.viewpoints
          ? getQueryPosition({ lat: query.originLat, lon: query.originLon })
          : null,
      hasWordsInName: ({ id, name }) =>
        hasSubject &&
        terms.length > 1 &&
        (containsTerms(name, terms) || containsTerms(id, terms)),
      isWholeName,
    });
  }

  private getFilters(query: CatalogQuery): Filters {
    const { fromMonth, toMonth, radiusKm } = query;
    return {
      position: getQueryPosition(query),
      radiusKm,
      sites: listTerritorySites(this.territories, query),
      months:
        fromMonth && toMonth ? listMonthsInRange({ fromMonth, toMonth }) : [],
    };
  }

  private parseText(q: string, filters: Filters, now: number): ParsedText {
    const words = omitFillerWords(listQueryWords(q));
    const territory = findNamedTerritory(this.territories, q);
    const territoryName = territory?.name ?? '';
    const territorySites = territory?.sites ?? null;
    const location =
      filters.position || filters.sites
        ? null
        : this.locationNames.findLocation(words, territoryName);
    const locationWords = location?.words ?? [];
    const territoryWords = omitWords(
      listSearchWords(territoryName),
      locationWords,
    );
    const { position, sites } = location ?? filters;
    const viewpoint = listViewpoints(position, sites ?? territorySites)?.at(0);
    const namedMonths = findNamedMonths(words, viewpoint?.lat, now);
    return {
      filters: {
        ...filters,
        position,
        sites,
        months: filters.months.length > 0 ? filters.months : namedMonths.months,
      },
      territoryWords,
      territorySites,
      subjectWords: this.textIndex.selectMatchableWords(
        omitWords(words, [
          ...locationWords,
          ...territoryWords,
          ...namedMonths.words,
        ]),
      ),
    };
  }

  /** An entry without sites need not match `territoryWords`, so that "aurora Norway" finds the northern lights. */
  private findTextMatches({
    subjectWords,
    territoryWords,
  }: ParsedText): TextMatch[] {
    const matches = [
      ...this.textIndex
        .findMatches([...subjectWords, ...territoryWords])
        .filter(({ sites }) => sites.length > 0),
      ...this.textIndex
        .findMatches(subjectWords)
        .filter(({ phenomenon }) => phenomenon.sites.length === 0),
    ];
    return omitIncidentalMatches(matches, subjectWords.map(toSearchTerm));
  }
}
