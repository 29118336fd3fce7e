import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import {
  type Coordinates,
  getDistanceKm,
} from '@earthshine/domain/geo/coordinates';
import { memoizeFunction } from '@earthshine/domain/utils/memoize';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getDataPath } from '../utils/dataPath';
import { listCountrySearchNames } from './countryNames';

/** One line per town, descending by population, with the fields that `parseTown` reads. */
export const TOWNS_PATH = getDataPath('gazetteer/towns.tsv.gz');

export interface Town extends Coordinates {
  name: string;
  region: string;
  /** The GeoNames code, which is the postal abbreviation in some countries. */
  regionCode: string;
  countryCode: string;
  population: number;
  timeZone: string;
  /** True for a part of a larger town, whose population that town includes. */
  isDistrict: boolean;
}

export interface NearbyTown {
  townIndex: number;
  population: number;
  distanceKm: number;
}

/** The towns stay unparsed, because 200,000 objects would need over 100 MB. */
interface TownTable {
  lines: Buffer;
  /** The byte offset of each town's line, and of the end. */
  lineOffsets: number[];
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  districtIndexes: Set<number>;
  /** Each country's towns without districts, descending by population. */
  townIndexesByCountryCode: Map<string, number[]>;
}

function parseTown({ lines, lineOffsets }: TownTable, townIndex: number): Town {
  const [
    name,
    region,
    regionCode,
    countryCode,
    lat,
    lon,
    population,
    timeZone,
    featureCode,
  ] = lines
    .toString('utf8', lineOffsets[townIndex], lineOffsets[townIndex + 1] - 1)
    .split('\t');
  return {
    name,
    region,
    regionCode,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    population: Number(population),
    timeZone,
    isDistrict: featureCode === 'PPLX',
  };
}

const getTownTable = memoizeFunction(1, (): TownTable => {
  const lines = gunzipSync(readFileSync(TOWNS_PATH));
  const table: TownTable = {
    lines,
    lineOffsets: [0],
    latitudes: [],
    longitudes: [],
    populations: [],
    districtIndexes: new Set(),
    townIndexesByCountryCode: new Map(),
  };
  for (let index = 0; table.lineOffsets[index] < lines.length; index += 1) {
    table.lineOffsets.push(lines.indexOf('\n', table.lineOffsets[index]) + 1);
    const { lat, lon, population, countryCode, isDistrict } = parseTown(
      table,
      index,
    );
    table.latitudes.push(lat);
    table.longitudes.push(lon);
    table.populations.push(population);
    if (isDistrict) {
      table.districtIndexes.add(index);
    } else {
      const townIndexes = table.townIndexesByCountryCode.get(countryCode) ?? [];
      townIndexes.push(index);
      table.townIndexesByCountryCode.set(countryCode, townIndexes);
    }
  }
  return table;
});

const getSpatialIndex = memoizeFunction(1, (): KDBush => {
  const { latitudes, longitudes } = getTownTable();
  const spatialIndex = new KDBush(latitudes.length);
  latitudes.forEach((lat, index) => spatialIndex.add(longitudes[index], lat));
  return spatialIndex.finish();
});

export function getTown(townIndex: number): Town {
  return parseTown(getTownTable(), townIndex);
}

/** Returns the population of every town, by town index. */
export function listPopulations(): number[] {
  return getTownTable().populations;
}

/** Returns the towns of at least `minPopulation`, descending by population. */
export function listTowns(minPopulation: number): Town[] {
  return listPopulations()
    .filter((population) => population >= minPopulation)
    .map((_, townIndex) => getTown(townIndex));
}

/** Returns the indexes of the towns of the country named `normalizedName`, descending by population. */
export function listCountryTownIndexes(normalizedName: string): number[] {
  return [...getTownTable().townIndexesByCountryCode]
    .filter(([code]) => listCountrySearchNames(code).includes(normalizedName))
    .flatMap(([, townIndexes]) => townIndexes);
}

/** Returns the towns within `radiusKm`, nearest first, without districts. */
export function listNearbyTowns(
  center: Coordinates,
  radiusKm: number,
): NearbyTown[] {
  const { latitudes, longitudes, populations, districtIndexes } =
    getTownTable();
  return around(getSpatialIndex(), center.lon, center.lat, Infinity, radiusKm)
    .filter((townIndex) => !districtIndexes.has(townIndex))
    .map((townIndex) => ({
      townIndex,
      population: populations[townIndex],
      distanceKm: getDistanceKm(center, {
        lat: latitudes[townIndex],
        lon: longitudes[townIndex],
      }),
    }));
}
