import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM } from '@earthshine/domain/geo/radius';
import { getGeomagneticLatitude } from '../weather/geomagneticLatitude';
import type { CatalogFile } from './catalog';
import { getLocalSeason } from './localSeason';
import type { CatalogMatch } from './searchCriteria';

/** The terms that are added to a match's text relevance, which is from 0 to 1. */
const WEIGHTS = {
  majorEclipse: 10,
  wholeName: 5,
  auroralZone: 1.4,
  ordinarySky: -0.7,
  nearOrigin: 0.45,
  wordsInName: 0.35,
  firstInFile: 0.35,
  signal: 0.5,
  peakMonth: 0.1,
  siteCount: 0.03,
  siteShare: 0.12,
  distance: -0.08,
};
/** From here toward the pole, an aurora needs no storm. */
const MIN_AURORAL_ZONE_LATITUDE_DEG = 59;
const STRONGEST_SHOWER_ZHR = 150;
/** An aurora's `baseSignal` presumes a storm. */
const TYPICAL_AURORA_SIGNAL = 0.4;
/** Each doubling of the distance beyond this one counts alike. */
const DISTANCE_SCALE_KM = 25;

export interface RankingContext {
  prominenceByEntry: Map<Phenomenon, number>;
  /** The searched place, or the median site of a territory. */
  center: Coordinates | undefined;
  /** The user's position, when the search names no place. */
  origin: Coordinates | null;
  hasWordsInName(phenomenon: Phenomenon): boolean;
  isWholeName(phenomenon: Phenomenon): boolean;
}

function getSignal({ signalModel, baseSignal }: Phenomenon): number {
  switch (signalModel.kind) {
    case 'meteorShower':
      return signalModel.zhr / STRONGEST_SHOWER_ZHR;
    case 'aurora':
      return TYPICAL_AURORA_SIGNAL;
    default:
      return baseSignal;
  }
}

/**
 * Estimates how much each entry matters to a traveler. A file tends to list its
 * best-known entries first, but those without sites are in no such order.
 */
export function computeProminence(
  files: CatalogFile[],
): Map<Phenomenon, number> {
  return new Map(
    files.flatMap(({ phenomena }) =>
      phenomena.map((phenomenon, index) => {
        const fame = phenomenon.sites.length > 0 ? 3 / (3 + index) : 0.5;
        return [
          phenomenon,
          WEIGHTS.firstInFile * fame + WEIGHTS.signal * getSignal(phenomenon),
        ];
      }),
    ),
  );
}

function isNearOrigin(
  { phenomenon, sites }: CatalogMatch,
  origin: Coordinates,
): boolean {
  return sites.length > 0
    ? sites.some((site) => getDistanceKm(origin, site) <= DEFAULT_RADIUS_KM)
    : getLocalSeason(phenomenon, origin) !== null;
}

function isMajorEclipse({
  phenomenon: { signalModel: model },
  eclipseTime,
}: CatalogMatch): boolean {
  return (
    eclipseTime !== undefined &&
    model.kind === 'eclipse' &&
    model.eclipseKind !== 'partial'
  );
}

function isAuroralZoneMatch(
  { signalModel }: Phenomenon,
  center: Coordinates | undefined,
): boolean {
  return (
    signalModel.kind === 'aurora' &&
    signalModel.minKp === undefined &&
    center !== undefined &&
    Math.abs(getGeomagneticLatitude(center) ?? 0) >=
      MIN_AURORAL_ZONE_LATITUDE_DEG
  );
}

/** Favors what is particular to the searched place. The sky is much the same elsewhere. */
function getLocationScore(match: CatalogMatch): number {
  const { phenomenon, sites, distanceKm, relevance, eclipseTime } = match;
  if (sites.length === 0) {
    return (
      WEIGHTS.ordinarySky *
      Number(relevance === null && eclipseTime === undefined)
    );
  }
  return (
    WEIGHTS.siteCount * Math.log2(sites.length) +
    WEIGHTS.siteShare * (sites.length / phenomenon.sites.length) +
    WEIGHTS.distance * Math.log2(1 + (distanceKm ?? 0) / DISTANCE_SCALE_KM)
  );
}

function getRankScore(match: CatalogMatch, context: RankingContext): number {
  const { phenomenon, relevance, isPeak } = match;
  const { prominenceByEntry, center, origin, hasWordsInName, isWholeName } =
    context;
  return (
    (relevance ?? 1) +
    prominenceByEntry.get(phenomenon)! +
    getLocationScore(match) +
    WEIGHTS.majorEclipse * Number(isMajorEclipse(match)) +
    WEIGHTS.wholeName * Number(isWholeName(phenomenon)) +
    WEIGHTS.auroralZone * Number(isAuroralZoneMatch(phenomenon, center)) +
    WEIGHTS.wordsInName * Number(hasWordsInName(phenomenon)) +
    WEIGHTS.nearOrigin *
      Number(origin !== null && isNearOrigin(match, origin)) +
    WEIGHTS.peakMonth * Number(isPeak)
  );
}

export function rankMatches(
  matches: CatalogMatch[],
  context: RankingContext,
): CatalogMatch[] {
  return matches
    .map((match) => ({ match, score: getRankScore(match, context) }))
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => match);
}
