import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import { listCountrySearchNames } from '../places/countryNames';
import {
  getFamilyKeywords,
  listSearchWords,
  toSearchTerm,
} from './searchTerms';
import { listRegionNames } from './territories';

const FIELD_BOOSTS = {
  name: 8,
  site: 4,
  region: 4,
  country: 4,
  keywords: 3,
  description: 1,
};

/** An entry, or one of its sites. */
interface IndexedSubject {
  phenomenon: Phenomenon;
  site?: Site;
}

interface WordMatch {
  entryScore: number;
  scoreBySite: Map<Site, number>;
}

export interface TextMatch {
  phenomenon: Phenomenon;
  sites: Site[];
  score: number;
}

function toDocument({ phenomenon, site }: IndexedSubject, id: number): object {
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
    keywords: `${phenomenon.id} ${getFamilyKeywords(phenomenon.family)}`,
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

/** Returns the queries for `word`, strictest first. A longer word may have more typos. */
function listWordQueries(word: string): Query[] {
  // One or two letters begin a word of almost every description.
  const fields =
    word.length <= 2 ? ['name', 'country'] : Object.keys(FIELD_BOOSTS);
  const queries: Query[] = [word, { queries: [word], prefix: true, fields }];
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
    wordMatches.filter(({ scoreBySite }) => scoreBySite.has(site)).length;
  const matchingSites = sites.filter((site) =>
    wordMatches.every(
      ({ entryScore, scoreBySite }) => entryScore > 0 || scoreBySite.has(site),
    ),
  );
  const maxWordCount = Math.max(...matchingSites.map(countOwnWords));
  return matchingSites.filter((site) => countOwnWords(site) === maxWordCount);
}

function listMatchedFields({ match }: SearchResult): string[] {
  return Object.values(match).flat();
}

/** A full-text index of catalog entries and their sites. */
export class TextIndex {
  private readonly subjects: IndexedSubject[];
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: listSearchWords,
    processTerm: toSearchTerm,
    searchOptions: { boost: FIELD_BOOSTS },
  });

  constructor(private readonly phenomena: Phenomenon[]) {
    this.subjects = phenomena.flatMap((phenomenon) => [
      { phenomenon },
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
        score: 0,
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
        const score = wordMatches.reduce(
          (sum, { entryScore, scoreBySite }) =>
            sum + Math.max(entryScore, ...scoreBySite.values()),
          0,
        );
        return {
          phenomenon,
          sites: selectSites(phenomenon.sites, wordMatches),
          score,
        };
      });
  }

  /** Returns `words` when an entry matches them all, otherwise the one that matches the fewest entries. */
  selectMatchableWords(words: string[]): string[] {
    if (words.length < 2 || this.findMatches(words).length > 0) {
      return words;
    }
    const entryCounts = words.map((word) => this.matchWord(word).size);
    return [words[entryCounts.indexOf(Math.min(...entryCounts))]];
  }

  private matchWord(word: string): Map<Phenomenon, WordMatch> {
    const matches = new Map<Phenomenon, WordMatch>();
    for (const { id, score } of this.omitRepeatedNames(this.searchWord(word))) {
      const { phenomenon, site } = this.subjects[id];
      const match = matches.get(phenomenon) ?? {
        entryScore: 0,
        scoreBySite: new Map(),
      };
      if (site) {
        match.scoreBySite.set(site, score);
      } else {
        match.entryScore = score;
      }
      matches.set(phenomenon, match);
    }
    return matches;
  }

  /** Omits a site whose name only repeats the entry's, so that "bluebells" does not select "Kinclaven Bluebell Wood" over the other woods. */
  private omitRepeatedNames(results: SearchResult[]): SearchResult[] {
    const namedPhenomena = new Set(
      results
        .filter((result) => listMatchedFields(result).includes('name'))
        .map(({ id }) => this.subjects[id].phenomenon),
    );
    return results.filter(
      (result) =>
        !namedPhenomena.has(this.subjects[result.id].phenomenon) ||
        listMatchedFields(result).some((field) => field !== 'site'),
    );
  }

  /** Uses the strictest query that has results, so that "Iceland" does not find Ireland. */
  private searchWord(word: string): SearchResult[] {
    for (const query of listWordQueries(word)) {
      const results = this.index.search(query);
      if (results.length > 0) {
        return results;
      }
    }
    return [];
  }
}
