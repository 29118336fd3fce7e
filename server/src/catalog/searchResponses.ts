import {
  type CatalogItem,
  catalogItemSchema,
  type CatalogPage,
  type SiteMap,
} from '@earthshine/domain/catalog/searchApi';
import type { Season } from '@earthshine/domain/forecast/factors';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { MONTHS } from '@earthshine/domain/time/months';
import { type CatalogMatch, hasVaryingMonths } from './searchCriteria';

const PAGE_SIZE = 40;

function mergeMonths(seasons: Season[], field: keyof Season): number[] {
  return MONTHS.filter((month) =>
    seasons.some((season) => season[field].includes(month)),
  );
}

export function toCatalogItem({
  phenomenon,
  sites,
  seasons,
  distanceKm,
  viewpoint,
  eclipseTime,
}: Omit<CatalogMatch, 'relevance' | 'isPeak'>): CatalogItem {
  return catalogItemSchema.parse({
    ...phenomenon,
    seasonMonths: mergeMonths(seasons, 'seasonMonths'),
    peakMonths: mergeMonths(seasons, 'peakMonths'),
    sites: sites.map((site, index) => ({ ...site, ...seasons[index] })),
    hasVaryingMonths: hasVaryingMonths(phenomenon),
    viewpoint,
    eclipseAt: eclipseTime === undefined ? undefined : toIsoTime(eclipseTime),
    distanceKm: distanceKm === null ? null : Math.round(distanceKm),
  });
}

export function toCatalogPage(
  matches: CatalogMatch[],
  offset: number,
): CatalogPage {
  const end = offset + PAGE_SIZE;
  return {
    items: matches.slice(offset, end).map(toCatalogItem),
    totalCount: matches.length,
    nextCursor: end < matches.length ? String(end) : undefined,
  };
}

export function toSiteMap(
  matches: Pick<CatalogMatch, 'phenomenon' | 'sites'>[],
): SiteMap {
  return {
    items: matches.map(
      ({ phenomenon: { id, name, type, family, rarity }, sites }) => ({
        id,
        name,
        type,
        family,
        rarity,
        sites: sites.map((site) => [site.id, site.name, site.lat, site.lon]),
      }),
    ),
  };
}
