import type { Site } from '@earthshine/domain/catalog/phenomenon';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM } from '@earthshine/domain/geo/radius';
import { listTowns } from '../places/gazetteer';
import { normalizeText } from '../utils/normalizeText';
import type { TextIndex } from './TextIndex';
import { groupByWorldRegion } from './worldRegions';

const MIN_TOWN_POPULATION = 30_000;
const MIN_CITY_POPULATION = 1_000_000;

/** Exactly one of `sites`, from south to north, and `position` is set. */
interface NamedLocation {
  words: string[];
  sites: Site[] | null;
  position: Coordinates | null;
}

/** Returns each run of up to three consecutive `words`, the longest first. */
function listPhrases(words: string[]): string[] {
  return [3, 2, 1].flatMap((length) =>
    words
      .slice(length - 1)
      .map((_, index) => words.slice(index, index + length).join(' ')),
  );
}

/** Recognizes the locations that sites do not record: continents and towns. */
export class LocationNames {
  private readonly sitesByWorldRegion: Map<string, Site[]>;
  /** Of towns with the same name, the largest. */
  private readonly positionsByTown = new Map<string, Coordinates>(
    listTowns(MIN_TOWN_POPULATION)
      .reverse()
      .map(({ name, lat, lon }) => [normalizeText(name), { lat, lon }]),
  );
  /** These always mean the city, also when a region or a distant site has the name. */
  private readonly cityNames = new Set(
    listTowns(MIN_CITY_POPULATION).map(({ name }) => normalizeText(name)),
  );

  constructor(
    sites: Site[],
    private readonly textIndex: TextIndex,
  ) {
    this.sitesByWorldRegion = groupByWorldRegion(
      sites.toSorted((first, second) => first.lat - second.lat),
    );
  }

  /** Ignores a phrase that is part of `territoryName`, as Africa is of South Africa. */
  findLocation(words: string[], territoryName: string): NamedLocation | null {
    const phrases = listPhrases(words).filter((phrase) =>
      phrase === territoryName
        ? this.cityNames.has(phrase)
        : !territoryName.includes(phrase),
    );
    for (const phrase of phrases) {
      const sites = this.sitesByWorldRegion.get(phrase) ?? null;
      const position = sites ? null : this.findTownPosition(phrase);
      if (sites || position) {
        return { words: phrase.split(' '), sites, position };
      }
    }
    return null;
  }

  /** A name such as Aurora or Jupiter is not a town, because most entries that mention it are elsewhere. */
  private findTownPosition(name: string): Coordinates | null {
    const position = this.positionsByTown.get(name);
    if (!position) {
      return null;
    }
    if (this.cityNames.has(name)) {
      return position;
    }
    const mentions = this.textIndex.listMentions(name);
    const nearbyMentions = mentions.filter(({ sites }) =>
      sites.some((site) => getDistanceKm(position, site) <= DEFAULT_RADIUS_KM),
    );
    return nearbyMentions.length >= mentions.length / 2 ? position : null;
  }
}
