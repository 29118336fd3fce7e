import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM } from '@earthshine/domain/geo/radius';
import { getLocalSeason } from './localSeason';
import type { CatalogMatch } from './searchCriteria';

function isNearOrigin(
  { phenomenon, sites }: CatalogMatch,
  origin: Coordinates,
): boolean {
  return sites.length > 0
    ? sites.some((site) => getDistanceKm(origin, site) <= DEFAULT_RADIUS_KM)
    : getLocalSeason(phenomenon, origin) !== null;
}

/** Entries with sites precede the sky, which is much the same elsewhere, and short seasons precede long ones. */
function compareMatches(first: CatalogMatch, second: CatalogMatch): number {
  return (
    second.score - first.score ||
    Number(second.sites.length > 0) - Number(first.sites.length > 0) ||
    Number(second.isPeak) - Number(first.isPeak) ||
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
    first.seasons[0].seasonMonths.length - second.seasons[0].seasonMonths.length
  );
}

/** Keeps the order within both groups. */
export function moveToFront(
  matches: CatalogMatch[],
  isPreferred: (match: CatalogMatch) => boolean,
): CatalogMatch[] {
  const preferredMatches = new Set(matches.filter(isPreferred));
  return [
    ...preferredMatches,
    ...matches.filter((match) => !preferredMatches.has(match)),
  ];
}

/** Ranks dated eclipses first, then what can be seen near `origin`, then the rest. */
export function rankMatches(
  matches: CatalogMatch[],
  origin: Coordinates | null,
): CatalogMatch[] {
  const nearbyFirst = moveToFront(
    matches.toSorted(compareMatches),
    (match) => origin !== null && isNearOrigin(match, origin),
  );
  return moveToFront(nearbyFirst, (match) => match.eclipseTime !== undefined);
}
