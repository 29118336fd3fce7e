import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import MiniSearch, { type Query } from 'minisearch';
import { listCountrySearchNames } from '../places/countryNames';
import {
  getFamilyKeywords,
  listSearchWords,
  toSearchTerm,
} from './searchTerms';
import { listRegionNames } from './territories';

/** A family outweighs a name, so that "volcano" finds Stromboli before the volcano azaleas. */
export const RELEVANCE_BY_FIELD: Record<string, number> = {
  family: 1,
  country: 1,
  topic: 1,
  name: 0.8,
  slug: 0.75,
  region: 0.75,
  site: 0.7,
  description: 0.1,
};
const MIN_STEM_LENGTH = 4;

/** An entry, or one of its sites. */
interface IndexedSubject {
  phenomenon: Phenomenon;
  site?: Site;
  topic?: string;
}

interface SearchHit {
  subject: IndexedSubject;
  /** The fields in which the word matches. */
  fields: string[];
}

interface WordMatch {
  entryRelevance: number;
  relevanceBySite: Map<Site, number>;
}

export interface TextMatch {
  phenomenon: Phenomenon;
  sites: Site[];
  /** That of the word that matches least well, from 0 to 1; null without words. */
  relevance: number | null;
}

function toDocument(
  { phenomenon, site, topic }: IndexedSubject,
  id: number,
): object {
  if (site) {
    return {
      id,
      site: site.name,
      region: listRegionNames(site).join(' '),
      country: listCountrySearchNames(site.countryCode).join(' '),
    };
  }
  return {
    id,
    name: phenomenon.name,
    slug: phenomenon.id,
    family: getFamilyKeywords(phenomenon.family),
    // An entry of "sharks-and-rays" is only one of the two.
    topic: topic?.includes('-and-') ? '' : topic,
    description: phenomenon.description,
  };
}

/** Returns `word` with each pair of adjacent letters swapped in turn. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}

/** A word that ends in "ing" also matches by its stem, so that "hatching" finds hatchlings. */
function createExactQuery(word: string): Query {
  const stem = word.replace(/ing$/, '');
  return stem !== word && stem.length >= MIN_STEM_LENGTH
    ? { queries: [stem], prefix: true }
    : word;
}

/** Returns the queries for `word`, strictest first. A longer word may have more typos. */
function listWordQueries(word: string): Query[] {
  // One or two letters begin a word of almost every description.
  if (word.length <= 2) {
    const prefixQuery = {
      queries: [word],
      prefix: true,
      fields: ['name', 'country'],
    };
    return [{ queries: [word, prefixQuery] }];
  }
  const queries: Query[] = [
    createExactQuery(word),
    { queries: [word], prefix: true },
  ];
  if (word.length >= 4) {
    queries.push(
      { queries: listTranspositions(word) },
      { queries: [word], fuzzy: 1 },
    );
  }
  if (word.length >= 8) {
    queries.push({ queries: [word], fuzzy: 2 });
  }
  return queries;
}

/** Keeps the sites that match every word, and of those, the ones whose own text matches the most words. */
function selectSites(sites: Site[], wordMatches: WordMatch[]): Site[] {
  const countOwnWords = (site: Site): number =>
    wordMatches.filter(({ relevanceBySite }) => relevanceBySite.has(site))
      .length;
  const matchingSites = sites.filter((site) =>
    wordMatches.every(
      ({ entryRelevance, relevanceBySite }) =>
        entryRelevance > 0 || relevanceBySite.has(site),
    ),
  );
  const maxWordCount = Math.max(...matchingSites.map(countOwnWords));
  return matchingSites.filter((site) => countOwnWords(site) === maxWordCount);
}

/** Omits a site whose name only repeats the entry's, so that "bluebells" does not select "Kinclaven Bluebell Wood" over the other woods. */
function omitRepeatedNames(hits: SearchHit[]): SearchHit[] {
  const namedPhenomena = new Set(
    hits
      .filter(({ fields }) => fields.includes('name'))
      .map(({ subject }) => subject.phenomenon),
  );
  return hits.filter(
    ({ subject, fields }) =>
      !namedPhenomena.has(subject.phenomenon) ||
      fields.some((field) => field !== 'site'),
  );
}

/** A full-text index of catalog entries and their sites. */
export class TextIndex {
  private readonly subjects: IndexedSubject[];
  private readonly index = new MiniSearch({
    fields: Object.keys(RELEVANCE_BY_FIELD),
    tokenize: listSearchWords,
    processTerm: toSearchTerm,
  });
  /** One search matches each of its words several times. */
  private readonly matchWord = memoizeFunction(50, (word: string) =>
    this.computeWordMatches(word),
  );

  constructor(
    private readonly phenomena: Phenomenon[],
    topicByEntry?: Map<Phenomenon, string>,
  ) {
    this.subjects = phenomena.flatMap((phenomenon) => [
      { phenomenon, topic: topicByEntry?.get(phenomenon) },
      ...phenomenon.sites.map((site) => ({ phenomenon, site })),
    ]);
    this.index.addAll(this.subjects.map(toDocument));
  }

  /** Returns the entries in which each of `words` matches the entry or a site. No words match every entry. */
  findMatches(words: string[]): TextMatch[] {
    if (words.length === 0) {
      return this.phenomena.map((phenomenon) => ({
        phenomenon,
        sites: phenomenon.sites,
        relevance: null,
      }));
    }
    const matchesPerWord = words.map((word) => this.matchWord(word));
    return this.phenomena
      .filter((phenomenon) =>
        matchesPerWord.every((matches) => matches.has(phenomenon)),
      )
      .map((phenomenon) => {
        const wordMatches = matchesPerWord.map((matches) =>
          matches.get(phenomenon)!,
        );
        const relevance = Math.min(
          ...wordMatches.map(({ entryRelevance, relevanceBySite }) =>
            Math.max(entryRelevance, ...relevanceBySite.values()),
          ),
        );
        return {
          phenomenon,
          sites: selectSites(phenomenon.sites, wordMatches),
          relevance,
        };
      });
  }

  /** Returns the entry of each document that has every word of `text`: whole, or failing that, as a prefix. */
  listMentions(text: string): Phenomenon[] {
    const exactResults = this.index.search(text, { combineWith: 'AND' });
    const results =
      exactResults.length > 0
        ? exactResults
        : this.index.search(text, { combineWith: 'AND', prefix: true });
    return results.map(({ id }) => this.subjects[id].phenomenon);
  }

  /**
   * Returns `words` when an entry matches them all, otherwise the one that matches the fewest entries.
   * They are joined when the catalog more often has them as one word, as it does "glow worms".
   */
  selectMatchableWords(words: string[]): string[] {
    if (words.length < 2) {
      return words;
    }
    const matchCount = this.findMatches(words).length;
    const compound = words.join('');
    if (this.index.search(compound, { fields: ['name'] }).length > matchCount) {
      return [compound];
    }
    if (matchCount > 0) {
      return words;
    }
    const entryCounts = words.map((word) => this.matchWord(word).size);
    return [words[entryCounts.indexOf(Math.min(...entryCounts))]];
  }

  private computeWordMatches(word: string): Map<Phenomenon, WordMatch> {
    const matches = new Map<Phenomenon, WordMatch>();
    for (const { subject, fields } of omitRepeatedNames(
      this.searchWord(word),
    )) {
      const { phenomenon, site } = subject;
      const relevance = Math.max(
        ...fields.map((field) => RELEVANCE_BY_FIELD[field]),
      );
      const match = matches.get(phenomenon) ?? {
        entryRelevance: 0,
        relevanceBySite: new Map(),
      };
      if (site) {
        match.relevanceBySite.set(site, relevance);
      } else {
        match.entryRelevance = relevance;
      }
      matches.set(phenomenon, match);
    }
    return matches;
  }

  /** Uses the strictest query that has results, so that "Iceland" does not find Ireland. */
  private searchWord(word: string): SearchHit[] {
    for (const query of listWordQueries(word)) {
      const results = this.index.search(query);
      if (results.length > 0) {
        return results.map(({ id, match }) => ({
          subject: this.subjects[id],
          fields: Object.values(match).flat(),
        }));
      }
    }
    return [];
  }
}
