import assert from 'node:assert/strict';
import { after, beforeEach, it } from 'node:test';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { KP_INTERVAL_MS } from '../../../server/src/weather/kp/kpParser';
import { LONDON } from '../../support/positions';
import {
  createServerFixture,
  DEFAULT_NOW,
} from '../../support/server/serverFixture';
import { startFileServer } from '../../support/weather/fileServer';
import {
  createMessage,
  joinMessages,
  RUN_TIME,
} from '../../support/weather/gribFixtures';
import { waitUntil } from '../../support/weather/waitUntil';

const CLEAR_FORECAST_HOUR = 18;
const STEP_COUNT = 13;

// A severe storm throughout, under an overcast sky that clears only at midnight.
const files = await startFileServer();
after(() => files.stop());
const messages = Array.from({ length: STEP_COUNT }, (_, index) =>
  createMessage({
    forecastHour: 3 * index,
    getValue: () => (3 * index === CLEAR_FORECAST_HOUR ? 0 : 100),
  }),
);
const kpRows = Array.from({ length: STEP_COUNT }, (_, index) => ({
  time_tag: toIsoTime(RUN_TIME + index * KP_INTERVAL_MS),
  kp: 9,
}));
await files.writeFile('kp.json', JSON.stringify(kpRows));

let now = Date.parse(DEFAULT_NOW);
const fixture = createServerFixture(
  { clock: { getTime: () => now } },
  {
    WEATHER_SOURCE: await files.writeFile('run.grib2', joinMessages(messages)),
    KP_SOURCE: `${files.url}/kp.json`,
  },
);

beforeEach(async () => {
  now = Date.parse(DEFAULT_NOW);
  await waitUntil(async () => {
    const { weather, kp } =
      await fixture.server.dependencies.weatherProvider.getStatus();
    return weather && kp;
  });
});

async function getStormWindow() {
  const { body } = await fixture.api.get('/forecast').query(LONDON).expect(200);
  return body.items.find(
    ({ phenomenon }) => phenomenon.id === 'great-aurora-storm',
  ).window;
}

it('rates an aurora in London by the imported Kp', async () => {
  assert.equal((await getStormWindow()).verdict, 'worth');
});

it('puts the peak of a window in the hour that the imported run has clear', async () => {
  assert.match(
    (await getStormWindow()).peakAt,
    /^2027-01-(08T23:[34]|09T00:[01])/,
  );
});

it('reports the age of each input in /health', async () => {
  now += 90_000;

  const { body } = await fixture.api.get('/health').expect(200);

  assert.deepEqual(body, {
    status: 'ok',
    weather: {
      issuedAt: '2027-01-08T06:00:00.000Z',
      runAgeSeconds: 36_090,
      checkAgeSeconds: 90,
    },
    kp: { checkAgeSeconds: 90, forecastHourCount: 29 },
  });
});

it('reports no Kp forecast hours in /health once the imported values have ended', async () => {
  now = RUN_TIME + STEP_COUNT * KP_INTERVAL_MS;

  const { body } = await fixture.api.get('/health').expect(200);

  assert.equal(body.kp.forecastHourCount, 0);
});
