import {
  catalogEntrySchema,
  toPhenomenon,
} from '@earthshine/domain/catalog/phenomenon';
import { toForecastWindow } from '@earthshine/domain/forecast/forecastWindow';
import { createForecastPeriod } from '@earthshine/domain/forecast/period';
import { listScoredSlots } from '@earthshine/domain/forecast/scoreSlots';
import {
  computeMoonState,
  SiteConditions,
} from '@earthshine/domain/forecast/SiteConditions';
import { listWindows } from '@earthshine/domain/forecast/windows';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { MONTHS } from '@earthshine/domain/time/months';
import { createCloudOnlyHour } from '@earthshine/domain/weather/weatherTypes';

const CLEAR_WEATHER = createCloudOnlyHour('forecast', 0);

export function createSite(fields = {}) {
  return {
    id: 'site',
    name: 'Site',
    lat: 0,
    lon: 0,
    region: 'Region',
    countryCode: 'GB',
    ...fields,
  };
}

/** By default: a year-round daytime sight with signal 1 at 0°N 0°E. */
export function createPhenomenon(fields = {}) {
  return toPhenomenon(
    catalogEntrySchema.parse({
      id: 'fixture',
      name: 'Fixture',
      type: 'sky',
      family: 'optics',
      description: 'A description. '.repeat(6),
      viewingTip: 'A tip. '.repeat(3),
      seasonMonths: MONTHS,
      peakMonths: MONTHS,
      timeOfDay: ['day'],
      baseSignal: 1,
      signalModel: { kind: 'seasonal' },
      sites: [createSite()],
      ...fields,
    }),
  );
}

/** Scores the first site of a phenomenon. By default the sky is clear and dark. */
export function scorePhenomenon(
  fields,
  {
    now = '2027-01-08T00:00:00Z',
    getWeather = () => ({}),
    kpIndex = 2,
    moon,
    siteData = {},
    freshness = { weather: null, kp: null },
  } = {},
) {
  const phenomenon = createPhenomenon(fields);
  const [site] = phenomenon.sites;
  const period = createForecastPeriod(new Date(now).getTime());
  const hourTimes = Array.from(
    { length: period.hours.count },
    (_, index) => new Date(period.hours.start + index * HOUR_MS),
  );
  const conditions = new SiteConditions({
    period,
    coordinates: site,
    weatherHours: hourTimes.map((date) => ({
      ...CLEAR_WEATHER,
      ...getWeather(date),
    })),
    spaceWeatherHours: hourTimes.map(() => ({ source: 'forecast', kpIndex })),
    moonModel: moon ? () => moon : computeMoonState,
  });
  const context = {
    phenomenon,
    site,
    conditions,
    siteData: { getSkyBrightness: () => 21.8, ...siteData },
  };
  const slots = listScoredSlots(context);
  return {
    windows: listWindows(slots, period.end).map((window) =>
      toForecastWindow(context, window, freshness),
    ),
    getSignalAt: (isoTime) => {
      const time = Date.parse(isoTime);
      return (
        slots.find(({ start, end }) => start <= time && time < end)?.factors
          .signal ?? 0
      );
    },
  };
}

export function getFirstWindow(fields, options) {
  return scorePhenomenon(fields, options).windows[0];
}
