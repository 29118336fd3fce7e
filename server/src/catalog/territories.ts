import type { Site } from '@earthshine/domain/catalog/phenomenon';
import type {
  CatalogQuery,
  Territory,
} from '@earthshine/domain/catalog/searchApi';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import { getCountryName, listCountrySearchNames } from '../places/countryNames';
import { getTown, listNearbyTowns } from '../places/gazetteer';
import { normalizeText } from '../utils/normalizeText';

const MAX_RESULT_COUNT = 4;
const NATION_LOOKUP_RADIUS_KM = 60;

export interface IndexedTerritory extends Territory {
  /** The normalized names that people type for it. */
  names: string[];
  /** From south to north. */
  sites: Site[];
}

/** A site in the United Kingdom names its county, so its nation is taken from the nearest town. */
export function listRegionNames(site: Site): string[] {
  const nation =
    site.countryCode === 'GB' &&
    listNearbyTowns(site, NATION_LOOKUP_RADIUS_KM)
      .map(({ townIndex }) => getTown(townIndex))
      .find(({ countryCode }) => countryCode === 'GB')?.region;
  return nation && nation !== site.region
    ? [site.region, nation]
    : [site.region];
}

/** Groups `sites` into countries followed by regions, each descending by site count. */
export function groupByTerritory(sites: Site[]): IndexedTerritory[] {
  const memberships = sites
    .toSorted((first, second) => first.lat - second.lat)
    .flatMap((site) =>
      [null, ...listRegionNames(site)].map((region) => ({ site, region })),
    );
  const groups = groupItems(
    memberships,
    ({ site, region }) => `${site.countryCode} ${region}`,
  );
  const territories = [...groups.values()].map((group) => {
    const { region } = group[0];
    const { countryCode } = group[0].site;
    return {
      countryCode,
      country: getCountryName(countryCode),
      region,
      names: region
        ? [normalizeText(region)]
        : listCountrySearchNames(countryCode),
      sites: group.map(({ site }) => site),
    };
  });
  return territories.sort(
    (first, second) =>
      Number(first.region !== null) - Number(second.region !== null) ||
      second.sites.length - first.sites.length,
  );
}

/** Finds the territories in whose name a word begins with `text`. */
export function searchTerritories(
  territories: IndexedTerritory[],
  text: string,
): Territory[] {
  const prefix = normalizeText(text);
  return territories
    .filter(
      ({ names }) =>
        prefix !== '' &&
        names.some((name) => ` ${name}`.includes(` ${prefix}`)),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ countryCode, country, region }) => ({
      countryCode,
      country,
      region,
    }));
}

/** Returns the sites in the country and region of a query, or null when it names neither. */
export function listTerritorySites(
  territories: IndexedTerritory[],
  { countryCode, region }: CatalogQuery,
): Site[] | null {
  if (!countryCode && !region) {
    return null;
  }
  const regionName = normalizeText(region ?? '');
  return territories
    .filter(
      (territory) => !countryCode || territory.countryCode === countryCode,
    )
    .filter((territory) =>
      region ? territory.names.includes(regionName) : territory.region === null,
    )
    .flatMap(({ sites }) => sites);
}

/** Finds the longest whole name of a territory in `text`. */
export function findNamedTerritory(
  territories: IndexedTerritory[],
  text: string,
): { name: string; sites: Site[] } | undefined {
  const paddedText = ` ${normalizeText(text)} `;
  return territories
    .filter(({ names }) => names.some((name) => paddedText.includes(name)))
    .flatMap(({ names, sites }) =>
      names
        .filter((name) => paddedText.includes(` ${name} `))
        .map((name) => ({ name, sites })),
    )
    .sort((first, second) => second.name.length - first.name.length)[0];
}
