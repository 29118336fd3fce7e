import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import fc from 'fast-check';
import { ESTIMATED_SPACE_WEATHER } from '../../../server/src/weather/estimateProvider';
import { importKp } from '../../../server/src/weather/kp/importKp';
import {
  KP_INTERVAL_MS,
  parseKpIntervals,
} from '../../../server/src/weather/kp/kpParser';
import { checkProperty } from '../../support/checkProperty';
import { createImportFixture } from '../../support/weather/importFixture';
import { waitUntil } from '../../support/weather/waitUntil';

// A zone other than UTC shows a parser that reads times as local.
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
before(() => {
  process.env.TZ = 'America/Chicago';
});
after(() => {
  process.env.TZ = originalTimeZone;
});

const fixture = createImportFixture();
const TIME_TAG = '2024-05-10T21:00:00';
const START = Date.parse(`${TIME_TAG}Z`);

function createContent(kp) {
  return JSON.stringify([{ time_tag: TIME_TAG, kp }]);
}

async function importContent(content) {
  await fixture.files.writeFile('kp.json', content);
  return importKp(fixture.pool, `${fixture.files.url}/kp.json`, fixture.now);
}

async function readKpIndex(provider = fixture.createProvider()) {
  const [{ kpIndex }] = await provider.listSpaceWeatherHours({
    start: START,
    count: 1,
  });
  return kpIndex;
}

for (const [name, rows] of [
  [
    'the forecast format',
    [{ time_tag: TIME_TAG, kp: 8.67, observed: 'predicted' }],
  ],
  ['the key "Kp"', [{ time_tag: TIME_TAG, Kp: 8.67 }]],
  [
    'the key "time" with an offset',
    [{ time: '2024-05-10T23:00:00+02:00', kp: 8.67 }],
  ],
  [
    'the legacy format',
    [
      ['time_tag', 'kp'],
      ['2024-05-10 21:00:00.000', '8.67'],
    ],
  ],
  [
    'a list with a null Kp',
    [
      { time_tag: TIME_TAG, kp: 8.67 },
      { time_tag: '2024-05-11T00:00:00', kp: null },
    ],
  ],
]) {
  it(`parses ${name}`, () => {
    assert.deepEqual(parseKpIntervals(JSON.stringify(rows)), [
      { start: START, kpIndex: 8.67 },
    ]);
  });
}

it('parses any series of valid values into time order', () =>
  checkProperty(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 27 }), { minLength: 1 }),
      (thirdCounts) => {
        const intervals = thirdCounts.map((thirdCount, index) => ({
          start: START + index * KP_INTERVAL_MS,
          kpIndex: thirdCount / 3,
        }));
        const rows = intervals.map(({ start, kpIndex }) => ({
          time_tag: toIsoTime(start).slice(0, 19),
          kp: kpIndex,
        }));

        assert.deepEqual(
          parseKpIntervals(JSON.stringify(rows.reverse())),
          intervals,
        );
      },
    ),
  ));

it('serves a value for the 3 hours of its interval, and the estimate around them', async () => {
  await importContent(createContent(7));

  const hours = await fixture
    .createProvider()
    .listSpaceWeatherHours({ start: START - HOUR_MS, count: 5 });

  const forecast = { source: 'forecast', kpIndex: 7 };
  assert.deepEqual(hours, [
    ESTIMATED_SPACE_WEATHER,
    forecast,
    forecast,
    forecast,
    ESTIMATED_SPACE_WEATHER,
  ]);
});

it('reads a file with a byte order mark', async () => {
  await importContent(`\uFEFF${createContent(7)}`);

  assert.equal(await readKpIndex(), 7);
});

it('serves new values without waiting for the cache to expire', async () => {
  await importContent(createContent(3));
  const provider = fixture.createProvider();
  await readKpIndex(provider);
  const { version } = await provider.getStatus();

  await importContent(createContent(9));
  await waitUntil(async () => (await provider.getStatus()).version !== version);

  assert.equal(await readKpIndex(provider), 9);
});

for (const [name, content, expectedMessage] of [
  ['a truncated file', createContent(1).slice(0, -5), /kp\.json: invalid JSON/],
  ['an HTML page', '<html>Maintenance</html>', /HTML or XML page/],
  ['an oversized file', ' '.repeat(1_000_001), /oversized/],
  ['an error object', '{"error":"rate limit"}', /expected a JSON array/],
  ['an empty list', '[]', /no Kp values/],
  ['a value above 9', createContent(47), /row 1: kp is 47/],
  ['a blank value', createContent(' '), /row 1: kp is " "/],
  [
    'an ambiguous date',
    '[{"time_tag":"10/05/2024","kp":1}]',
    /row 1: time_tag is "10\/05\/2024"/,
  ],
  [
    'a time inside an interval',
    '[{"time_tag":"2024-05-10T21:01:00","kp":1}]',
    /start of a 3-hour interval/,
  ],
]) {
  it(`rejects ${name}, leaving the previous values in use`, async () => {
    await importContent(createContent(7));

    await assert.rejects(importContent(content), expectedMessage);

    assert.equal(await readKpIndex(), 7);
  });
}
