import type { Phenomenon } from '@earthshine/domain/catalog/phenomenon';
import { FORECAST_HOUR_COUNT } from '@earthshine/domain/forecast/forecastApi';
import { createForecastPeriod } from '@earthshine/domain/forecast/period';
import { listScoredSlots } from '@earthshine/domain/forecast/scoreSlots';
import {
  computeMoonState,
  SiteConditions,
} from '@earthshine/domain/forecast/SiteConditions';
import { listWindows } from '@earthshine/domain/forecast/windows';
import { DAY_MS, HOUR_MS } from '@earthshine/domain/time/durations';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import {
  createCloudOnlyHour,
  type WeatherHour,
} from '@earthshine/domain/weather/weatherTypes';
import {
  type Candidate,
  createObserverSite,
  isInSeason,
} from '../../server/src/forecast/candidates';
import { createSiteData } from '../../server/src/forecast/siteForecasts';

/** Fixed, so that the result does not depend on the day of the run. */
const START_TIME = Date.parse('2027-01-01T00:00:00Z');
/** A little over a year, since Jupiter's oppositions are 399 days apart. */
const END_TIME = START_TIME + 400 * DAY_MS;

/** Returns the entry's sites, or one dark position within its latitude range. */
function listCandidates(phenomenon: Phenomenon): Candidate[] {
  const [minLat, maxLat] = phenomenon.latitudeRange ?? [-90, 90];
  const observerSite = createObserverSite(phenomenon, {
    lat: (minLat + maxLat) / 2,
    lon: -150,
  });
  const sites = phenomenon.sites.length > 0 ? phenomenon.sites : [observerSite];
  return sites.map((site) => ({ phenomenon, site, distanceKm: 0 }));
}

function createSuitableWeather({ signalModel }: Phenomenon): WeatherHour {
  const limits =
    signalModel.kind === 'weatherCondition' ? signalModel : undefined;
  return {
    ...createCloudOnlyHour('forecast', 0),
    precipitationMmPerHour: limits?.minPrecipitationMmPerHour ?? 0,
    temperatureC: clampValue(
      10,
      limits?.minTemperatureC ?? -60,
      limits?.maxTemperatureC ?? 60,
    ),
    humidityPct: clampValue(
      50,
      limits?.minHumidityPct ?? 0,
      limits?.maxHumidityPct ?? 100,
    ),
    gustKmh: clampValue(10, limits?.minGustKmh ?? 0, limits?.maxGustKmh ?? 200),
  };
}

function hasWindow({ phenomenon, site }: Candidate, now: number): boolean {
  const period = createForecastPeriod(now);
  const conditions = new SiteConditions({
    period,
    coordinates: site,
    weatherHours: Array(period.hours.count).fill(
      createSuitableWeather(phenomenon),
    ),
    spaceWeatherHours: Array(period.hours.count).fill({
      source: 'forecast',
      kpIndex: 9,
    }),
    moonModel: computeMoonState,
  });
  const report = {
    phenomenonId: phenomenon.id,
    siteId: site.id,
    userId: 'user',
    isSeen: true,
    reportedAt: now,
  };
  const slots = listScoredSlots({
    phenomenon,
    site,
    conditions,
    siteData: createSiteData([report]),
  });
  return listWindows(slots, period.end).length > 0;
}

/** Reports each site of an annual entry that has no window in a year of suitable conditions. */
export function checkWindows(phenomena: Phenomenon[]): string[] {
  let pendingCandidates = phenomena
    .filter(({ rarity }) => rarity === 'annual')
    .flatMap(listCandidates);
  for (
    let now = START_TIME;
    now < END_TIME;
    now += FORECAST_HOUR_COUNT * HOUR_MS
  ) {
    pendingCandidates = pendingCandidates.filter(
      (candidate) => !(isInSeason(candidate, now) && hasWindow(candidate, now)),
    );
  }
  return pendingCandidates.map(
    ({ phenomenon, site }) =>
      `${phenomenon.id}: site ${site.id}: no window in a year of suitable conditions`,
  );
}
