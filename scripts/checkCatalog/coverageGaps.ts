import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import { getSiteSeason } from '@earthshine/domain/forecast/factors';
import { getDistanceKm } from '@earthshine/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM } from '@earthshine/domain/geo/radius';
import { MONTHS } from '@earthshine/domain/time/months';
import { listTowns, type Town } from '../../server/src/places/gazetteer';

const LARGE_CITY_POPULATION = 2_000_000;
const MIN_ENTRY_COUNT = 3;

export interface CityCoverage {
  city: Town;
  /** The months with fewer than three site-bound entries in season within 300 km. */
  gapMonths: number[];
}

export function listCityCoverage(phenomena: Phenomenon[]): CityCoverage[] {
  const cities = listTowns(LARGE_CITY_POPULATION).filter(
    ({ isDistrict }) => !isDistrict,
  );
  return cities.map((city) => {
    const monthsByEntry = phenomena.map((phenomenon) =>
      phenomenon.sites
        .filter((site) => getDistanceKm(city, site) <= DEFAULT_RADIUS_KM)
        .flatMap((site) => getSiteSeason(phenomenon, site).seasonMonths),
    );
    const gapMonths = MONTHS.filter(
      (month) =>
        monthsByEntry.filter((months) => months.includes(month)).length <
        MIN_ENTRY_COUNT,
    );
    return { city, gapMonths };
  });
}
