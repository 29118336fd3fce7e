import { DEFAULT_ALERT_PREFS } from '@earthshine/domain/alerts/alertPrefs';
import {
  type ForecastItem,
  todayForecastSchema,
} from '@earthshine/domain/forecast/forecastApi';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { createRandom, pickItem } from '../../../bench/support/random';
import { type ApiClient, createApiClient } from '../../../src/api/client';
import type { RareForecast, SimulationOutcome } from './rareEvents';
import { runWithServerPair } from './serverPair';
import { type City, SimulatedPhone, type UserProfile } from './SimulatedPhone';

const SEED = 20270108;
const MEAN_SYNC_INTERVAL_MS = 6 * HOUR_MS;
const SUDDEN_OVERCAST_PROBABILITY = 0.1;

const CITIES: City[] = [
  { lat: 36.5, lon: -6.3, timeZone: 'Europe/Madrid' },
  { lat: -42.9, lon: 147.3, timeZone: 'Australia/Hobart' },
  { lat: 34.1, lon: -118.2, timeZone: 'America/Los_Angeles' },
  { lat: 51.5, lon: -2.6, timeZone: 'Europe/London' },
  { lat: 69.7, lon: 19, timeZone: 'Europe/Oslo' },
  { lat: 45, lon: -93.3, timeZone: 'America/Chicago' },
  { lat: 19.1, lon: 72.9, timeZone: 'Asia/Kolkata' },
  { lat: -33.4, lon: -70.7, timeZone: 'America/Santiago' },
  { lat: -1.3, lon: 36.8, timeZone: 'Africa/Nairobi' },
  { lat: 35.7, lon: 139.7, timeZone: 'Asia/Tokyo' },
];
const QUIET_HOURS = [
  { quietStart: '23:00', quietEnd: '07:00' },
  { quietStart: '21:30', quietEnd: '08:15' },
  { quietStart: '09:00', quietEnd: '17:00' },
];
const CLOCK_SKEWS_MS = [0, 10 * MINUTE_MS, -3 * HOUR_MS];

export interface SimulationSettings {
  userCount: number;
  followCount: number;
  startDate: string;
  dayCount: number;
}

async function fetchTodayItems(
  api: ApiClient,
  { lat, lon }: City,
): Promise<ForecastItem[]> {
  const { radiusKm } = DEFAULT_ALERT_PREFS;
  const response = await api.get('/forecast', {
    params: { lat, lon, radiusKm },
  });
  return todayForecastSchema.parse(response.data).items;
}

/** Users follow the best of their city, so that the caps are under pressure. */
async function createProfile(
  api: ApiClient,
  index: number,
  followCount: number,
  getRandom: () => number,
): Promise<UserProfile> {
  const city = CITIES[index % CITIES.length];
  const bestItems = (await fetchTodayItems(api, city)).slice(
    0,
    2 * followCount,
  );
  return {
    city,
    clockSkewMs: CLOCK_SKEWS_MS[index % CLOCK_SKEWS_MS.length],
    prefs: {
      ...pickItem(QUIET_HOURS, getRandom),
      minVerdict: pickItem(['worth', 'possible'], getRandom),
    },
    followedIds: Array.from(
      { length: followCount },
      () => pickItem(bestItems, getRandom).phenomenon.id,
    ),
  };
}

function isImminentRareItem(
  { phenomenon, window }: ForecastItem,
  now: number,
): boolean {
  return (
    phenomenon.rarity !== 'annual' &&
    Date.parse(window.start) < now + MEAN_SYNC_INTERVAL_MS
  );
}

async function collectOutcome(
  phone: SimulatedPhone,
  rareForecasts: RareForecast[],
): Promise<SimulationOutcome> {
  return {
    ...phone.profile,
    displayedAlerts: phone.listDisplayedAlerts(),
    inbox: await phone.fetchFinalInbox(),
    syncTimes: phone.syncTimes,
    rareForecasts,
  };
}

async function runSimulation(
  urls: string[],
  { userCount, followCount, startDate, dayCount }: SimulationSettings,
): Promise<SimulationOutcome[]> {
  const getRandom = createRandom(SEED);
  const apis = urls.map(createApiClient);
  const start = Date.parse(startDate);
  const stormStart = start + 0.8 * dayCount * DAY_MS;
  let now = start;
  const clock = { getTime: () => now };

  // The stand-in weather drifts. On top of it come overcasts and one storm that no forecast announced.
  const publishConditions = (): Promise<unknown> => {
    const overrides = {
      now: toIsoTime(now),
      cloudCoverPct:
        getRandom() < SUDDEN_OVERCAST_PROBABILITY ? 100 : undefined,
      kpIndex: now >= stormStart && now < stormStart + DAY_MS ? 8.3 : undefined,
    };
    return Promise.all(
      apis.map((api) => api.put('/dev/conditions', overrides)),
    );
  };

  await publishConditions();
  const phones: SimulatedPhone[] = [];
  for (let index = 0; index < userCount; index += 1) {
    const profile = await createProfile(apis[0], index, followCount, getRandom);
    const phone = new SimulatedPhone(
      profile,
      urls,
      clock,
      Math.ceil(getRandom() * SEED),
    );
    await phone.createUser();
    phones.push(phone);
  }

  const rareForecastsByCity = new Map<City, RareForecast[]>(
    phones.map(({ profile }) => [profile.city, []]),
  );
  while (now < start + dayCount * DAY_MS) {
    now += Math.round((0.5 + getRandom()) * MEAN_SYNC_INTERVAL_MS);
    await publishConditions();
    for (const [city, rareForecasts] of rareForecastsByCity) {
      const cityPhones = phones.filter(({ profile }) => profile.city === city);
      await Promise.all(cityPhones.map((phone) => phone.runBackgroundTask()));
      const items = await fetchTodayItems(apis[0], city);
      rareForecasts.push(
        ...items
          .filter((item) => isImminentRareItem(item, now))
          .map((item) => ({ ...item, shownAt: now })),
      );
    }
  }
  return Promise.all(
    phones.map((phone) =>
      collectOutcome(phone, rareForecastsByCity.get(phone.profile.city)!),
    ),
  );
}

/** Runs seeded users through the real routes of two server processes, in simulated time. */
export function simulateAlerts(
  settings: SimulationSettings,
): Promise<SimulationOutcome[]> {
  return runWithServerPair((urls) => runSimulation(urls, settings));
}
