import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import {
  getSiteSeason,
  type Season,
} from '@earthshine/domain/forecast/factors';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import type { SearchArea } from '../forecast/candidates';
import { getLocalSeason } from './localSeason';
import type { TextMatch } from './TextIndex';
import type { UpcomingEclipse } from './upcomingEclipses';

/** A null field allows anywhere. */
export interface SearchCriteria {
  area: SearchArea | null;
  territorySites: Set<Site> | null;
  /** The positions at which entries without sites are evaluated. */
  viewpoints: Coordinates[] | null;
  /** Empty for any month. */
  months: number[];
  /** Those in the searched place and months. */
  eclipses: UpcomingEclipse[];
}

export interface CatalogMatch extends TextMatch {
  /** The season at each of `sites`; without sites, the one at `viewpoint`. */
  seasons: Season[];
  /** True when one of `seasons` peaks in a requested month. */
  isPeak: boolean;
  /** To the first of `sites`, which is the nearest; null without an area or a site. */
  distanceKm: number | null;
  /** The first viewpoint from which an entry without sites can be seen. */
  viewpoint?: Coordinates;
  /** The time of the entry's eclipse in the searched place and months. */
  eclipseTime?: number;
}

function hasCommonMonth(first: number[], second: number[]): boolean {
  return first.some((month) => second.includes(month));
}

function isInMonths({ seasonMonths }: Season, months: number[]): boolean {
  return months.length === 0 || hasCommonMonth(seasonMonths, months);
}

/** Returns true for an eclipse, a planet event or a supermoon, whose months differ from year to year. */
export function hasVaryingMonths({ signalModel: model }: Phenomenon): boolean {
  if (model.kind !== 'skyObject') {
    return model.kind === 'eclipse';
  }
  const { event } = model;
  return event.kind === 'moonPhase'
    ? event.maxDistanceKm !== undefined
    : event.kind !== 'fixedObject' && event.kind !== 'eclipticGlow';
}

type MatchLocations = Pick<
  CatalogMatch,
  'sites' | 'seasons' | 'distanceKm' | 'viewpoint' | 'eclipseTime'
>;

function locateSites(
  { phenomenon, sites }: TextMatch,
  { area, territorySites, months }: SearchCriteria,
): MatchLocations | null {
  const matchingSites = sortByDistance(
    sites.filter(
      (site) =>
        (!territorySites || territorySites.has(site)) &&
        (!area || getDistanceKm(area, site) <= area.radiusKm) &&
        isInMonths(getSiteSeason(phenomenon, site), months),
    ),
    area,
  );
  if (matchingSites.length === 0) {
    return null;
  }
  return {
    sites: matchingSites,
    seasons: matchingSites.map((site) => getSiteSeason(phenomenon, site)),
    distanceKm: area && getDistanceKm(area, matchingSites[0]),
  };
}

function locateViewpoint(
  { phenomenon, relevance }: TextMatch,
  { months, viewpoints, eclipses }: SearchCriteria,
): MatchLocations | null {
  const model = phenomenon.signalModel;
  const eclipse =
    model.kind === 'eclipse' &&
    eclipses.find(
      ({ body, eclipseKind }) =>
        body === model.body && eclipseKind === model.eclipseKind,
    );
  if (eclipse) {
    return {
      sites: [],
      seasons: [phenomenon],
      distanceKm: null,
      viewpoint: eclipse.viewpoint,
      eclipseTime: eclipse.time,
    };
  }
  const isRequestedByText = relevance !== null;
  if (months.length > 0 && hasVaryingMonths(phenomenon) && !isRequestedByText) {
    return null;
  }
  for (const viewpoint of viewpoints ?? [undefined]) {
    const season = viewpoint
      ? getLocalSeason(phenomenon, viewpoint)
      : phenomenon;
    if (season && isInMonths(season, months)) {
      return { sites: [], seasons: [season], distanceKm: null, viewpoint };
    }
  }
  return null;
}

/** Reduces `match` to the sites that meet every criterion. Returns null when it cannot be seen then and there. */
export function applyCriteria(
  match: TextMatch,
  criteria: SearchCriteria,
): CatalogMatch | null {
  const { phenomenon, relevance } = match;
  const locations =
    phenomenon.sites.length > 0
      ? locateSites(match, criteria)
      : locateViewpoint(match, criteria);
  if (!locations) {
    return null;
  }
  const { sites, seasons, distanceKm, viewpoint, eclipseTime } = locations;
  const isPeak = seasons.some(({ peakMonths }) =>
    hasCommonMonth(peakMonths, criteria.months),
  );
  return {
    phenomenon,
    relevance,
    sites,
    seasons,
    distanceKm,
    viewpoint,
    eclipseTime,
    isPeak,
  };
}
