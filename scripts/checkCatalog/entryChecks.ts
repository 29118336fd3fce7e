import { getSkyObject } from '@earthshine/domain/astronomy/skyObjects';
import {
  FAMILIES_BY_TYPE,
  type Family,
} from '@earthshine/domain/catalog/families';
import type { Phenomenon, Site } from '@earthshine/domain/catalog/phenomenon';
import {
  getSiteSeason,
  type Season,
} from '@earthshine/domain/forecast/factors';
import { getDistanceKm } from '@earthshine/domain/geo/coordinates';
import { stationsById } from '@neaps/tide-database';
import type { DarkSkySite } from '../../server/src/catalog/catalog';
import { getTown, listNearbyTowns } from '../../server/src/places/gazetteer';
import { isUsableStation } from '../../server/src/tides/tidePrediction';

const MAX_TOWN_DISTANCE_KM = 100;
const MAX_STATION_DISTANCE_KM = 250;
const MAX_EVERYDAY_BASE_SIGNAL = 0.65;
const HAZARDOUS_FAMILIES: Family[] = [
  'lava',
  'geothermal',
  'mudVolcano',
  'eternalFlame',
  'tide',
  'tidalBore',
  'tidalCurrent',
  'wave',
  'blowhole',
  'seaIce',
  'ice',
  'glacier',
  'storm',
  'bear',
];

/** A fault's condition and message. */
type Rule = [isViolated: boolean, message: string];

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

function listViolations(rules: Rule[]): string[] {
  return rules
    .filter(([isViolated]) => isViolated)
    .map(([, message]) => message);
}

function hasPeakOutsideSeason({ seasonMonths, peakMonths }: Season): boolean {
  return peakMonths.some((month) => !seasonMonths.includes(month));
}

function isHazardous({ family, signalModel }: Phenomenon): boolean {
  const isSolarEclipse =
    signalModel.kind === 'eclipse' && signalModel.body === 'sun';
  return HAZARDOUS_FAMILIES.includes(family) || isSolarEclipse;
}

export function checkSitePosition(site: DarkSkySite): string[] {
  const nearbyTowns = listNearbyTowns(site, MAX_TOWN_DISTANCE_KM);
  const hasTown = nearbyTowns.some(
    ({ townIndex }) => getTown(townIndex).countryCode === site.countryCode,
  );
  return listViolations([
    [
      !hasTown && !site.isRemote,
      `no town of countryCode ${site.countryCode} within ${MAX_TOWN_DISTANCE_KM} km; correct lat and lon, or set isRemote`,
    ],
    [hasTown && site.isRemote === true, 'isRemote is set, but a town is near'],
  ]);
}

function checkSiteTide({ signalModel }: Phenomenon, site: Site): string[] {
  if (signalModel.kind !== 'tide') {
    return site.tide ? ['tide is set, but signalModel is not tide'] : [];
  }
  const station = stationsById.get(site.tide?.stationId ?? '');
  if (!station || !isUsableStation(station)) {
    return [`tide.stationId "${site.tide?.stationId}" is not a usable station`];
  }
  const distanceKm = getDistanceKm(site, {
    lat: station.latitude,
    lon: station.longitude,
  });
  return listViolations([
    [
      distanceKm > MAX_STATION_DISTANCE_KM,
      `the tide station is ${Math.round(distanceKm)} km away`,
    ],
  ]);
}

function checkSite(phenomenon: Phenomenon, site: Site): string[] {
  const { signalModel } = phenomenon;
  const hasPeakCurve =
    signalModel.kind === 'seasonal' && signalModel.peak !== undefined;
  return [
    ...checkSitePosition(site),
    ...checkSiteTide(phenomenon, site),
    ...listViolations([
      [
        hasPeakOutsideSeason(getSiteSeason(phenomenon, site)),
        'peakMonths is not within seasonMonths',
      ],
      [
        site.peakDate !== undefined && !hasPeakCurve,
        'peakDate requires signalModel.peak',
      ],
    ]),
  ].map((message) => `site ${site.id}: ${message}`);
}

/** Returns one message per fault of a single entry. Throws on an unknown `skyObjectId`. */
export function checkEntry(phenomenon: Phenomenon): string[] {
  const { type, family, signalModel, skyObjectId, sites } = phenomenon;
  const families: readonly Family[] = FAMILIES_BY_TYPE[type];
  const sentenceCount = [...sentenceSegmenter.segment(phenomenon.description)]
    .length;
  const isAboveClouds =
    (skyObjectId && getSkyObject(skyObjectId)) ||
    ['aurora', 'eclipse', 'alignment'].includes(signalModel.kind);
  const isEveryday =
    signalModel.kind === 'seasonal' && phenomenon.peakMonths.length > 5;
  return [
    ...listViolations([
      [!families.includes(family), `family ${family} is not of type ${type}`],
      [
        hasPeakOutsideSeason(phenomenon),
        'peakMonths is not within seasonMonths',
      ],
      [
        sentenceCount < 2 || sentenceCount > 4,
        `description has ${sentenceCount} sentences; expected 2 to 4`,
      ],
      [
        isHazardous(phenomenon) && !phenomenon.safetyNote,
        'safetyNote is required',
      ],
      [
        type !== 'sky' && sites.length === 0,
        'only a sky entry may have no sites',
      ],
      [
        Boolean(isAboveClouds) && phenomenon.factorWeights.cloud < 1,
        'factorWeights.cloud must be 1',
      ],
      [
        isEveryday && phenomenon.baseSignal > MAX_EVERYDAY_BASE_SIGNAL,
        `baseSignal exceeds ${MAX_EVERYDAY_BASE_SIGNAL} with more than 5 peak months`,
      ],
    ]),
    ...sites.flatMap((site) => checkSite(phenomenon, site)),
  ].map((message) => `${phenomenon.id}: ${message}`);
}
