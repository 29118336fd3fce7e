import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import fc from 'fast-check';
import { estimateWeatherSeries } from '../../../server/src/weather/estimateProvider';
import { checkProperty } from '../../support/checkProperty';
import { LONDON } from '../../support/positions';
import { ENGLAND_GRID, RUN_TIME } from '../../support/weather/gribFixtures';
import { createImportFixture } from '../../support/weather/importFixture';

const fixture = createImportFixture();

async function readCloudCoverAt(points) {
  const series = await Promise.all(
    points.map(([lat, lon]) =>
      fixture.readCloudCover({ location: { lat, lon } }),
    ),
  );
  return series.flat();
}

it('converts each variable to the unit of the forecast', async () => {
  const gribValues = {
    TCDC: 37.4,
    VIS: 8200,
    PRATE: 4 / 3600,
    TMP: 268.65,
    RH: 91,
    GUST: 10,
  };
  await fixture.importFields(
    Object.entries(gribValues).map(([name, value]) => ({
      name,
      getValue: () => value,
    })),
  );

  assert.deepEqual(await fixture.readWeather(), [
    {
      source: 'forecast',
      cloudCoverPct: 37,
      visibilityM: 8200,
      precipProbPct: null,
      precipitationMmPerHour: 4,
      temperatureC: -4.5,
      humidityPct: 91,
      gustKmh: 36,
    },
  ]);
});

it('serves null for a variable that the run lacks', async () => {
  await fixture.importFields([{}]);

  const [{ temperatureC }] = await fixture.readWeather();

  assert.equal(temperatureC, null);
});

it('ignores a variable at other levels', async () => {
  await fixture.importFields([
    { level: [100, 50_000], getValue: () => 99 },
    { name: 'TMP', level: [103, 80], getValue: () => 280 },
    { getValue: () => 10 },
  ]);

  const [{ cloudCoverPct, temperatureC }] = await fixture.readWeather();

  assert.deepEqual([cloudCoverPct, temperatureC], [10, null]);
});

it('clamps cloud cover to the range 0 to 100', async () => {
  await fixture.importFields([
    { getValue: () => -2 },
    { forecastHour: 1, getValue: () => 102 },
  ]);

  assert.deepEqual(await fixture.readCloudCover({ count: 2 }), [0, 100]);
});

it('interpolates between 3-hourly steps', async () => {
  await fixture.importFields([
    { getValue: () => 0 },
    { forecastHour: 3, getValue: () => 100 },
  ]);

  assert.deepEqual(
    await fixture.readCloudCover({ count: 4 }),
    [0, 33, 67, 100],
  );
});

it('applies an average throughout its interval', async () => {
  await fixture.importFields([
    { averagedFromHour: 0, forecastHour: 3, getValue: () => 20 },
    { averagedFromHour: 3, forecastHour: 6, getValue: () => 80 },
  ]);

  assert.deepEqual(
    await fixture.readCloudCover({ count: 7 }),
    [20, 20, 20, 20, 80, 80, 80],
  );
});

it('prefers an instantaneous record to an average', async () => {
  await fixture.importFields([
    { averagedFromHour: 0, forecastHour: 1, getValue: () => 20 },
    { forecastHour: 1, getValue: () => 70 },
  ]);

  assert.deepEqual(await fixture.readCloudCover({ fromHour: 1 }), [70]);
});

for (const [firstLat, lastLat] of [
  [54, 50],
  [50, 54],
]) {
  it(`reads rows that run from ${firstLat}°N to ${lastLat}°N`, async () => {
    await fixture.importFields([
      { grid: { ...ENGLAND_GRID, firstLat, lastLat }, getValue: (lat) => lat },
    ]);

    assert.deepEqual(
      await readCloudCoverAt([
        [50, 0],
        [53, 0],
      ]),
      [50, 53],
    );
  });
}

it('reads a regional grid across the prime meridian', async () => {
  await fixture.importFields([{ getValue: (_lat, lon) => lon % 100 }]);

  assert.deepEqual(
    await readCloudCoverAt([
      [52, -4],
      [52, 3],
    ]),
    [56, 3],
  );
});

it('reads a regional grid across the date line', async () => {
  await fixture.importFields([
    {
      grid: { ...ENGLAND_GRID, firstLon: 176 },
      getValue: (_lat, lon) => lon % 100,
    },
  ]);

  assert.deepEqual(
    await readCloudCoverAt([
      [52, 179],
      [52, -180],
      [52, -177],
    ]),
    [79, 80, 83],
  );
});

for (const firstLon of [0, 180]) {
  it(`reads the nearest point anywhere on a global grid from ${firstLon}°E`, async () => {
    const getValue = (lat, lon) => (7 * (lat + 90) + lon) % 101;
    const grid = {
      firstLat: 90,
      lastLat: -90,
      firstLon,
      columnCount: 360,
      stepDeg: 1,
    };
    await fixture.importFields([{ grid, getValue }]);

    await checkProperty(
      fc.asyncProperty(
        fc.integer({ min: -90, max: 90 }),
        fc.integer({ min: -180, max: 180 }),
        fc.constantFrom(-0.4, 0, 0.4),
        async (lat, lon, offsetDeg) => {
          assert.deepEqual(await readCloudCoverAt([[lat, lon + offsetDeg]]), [
            getValue(lat, (lon + 360) % 360),
          ]);
        },
      ),
    );
  });
}

it('uses the estimate beyond each edge of a regional grid', async () => {
  await fixture.importFields([{}]);

  assert.deepEqual(
    await readCloudCoverAt([
      [54.7, 0],
      [49.3, 0],
      [52, -4.7],
      [52, 3.7],
    ]),
    [null, null, null, null],
  );
});

it('uses the estimate at a point that the bitmap omits', async () => {
  await fixture.importFields([
    { getValue: (lat) => (lat === 52 ? null : lat) },
  ]);

  assert.deepEqual(
    await readCloudCoverAt([
      [52, 0],
      [51, 0],
    ]),
    [null, 51],
  );
});

it('uses the estimate only for the hours outside the run', async () => {
  await fixture.importFields([{}]);
  const [estimate] = estimateWeatherSeries(LONDON, {
    start: RUN_TIME,
    count: 1,
  });

  const [before, during, after] = await fixture.readWeather({
    fromHour: -1,
    count: 3,
  });

  assert.deepEqual(
    [before, during.source, after],
    [estimate, 'forecast', estimate],
  );
});

it('imports the newest run of a directory and skips its other files', async () => {
  await fixture.writeGribFile(
    [{ issuedAt: RUN_TIME - 6 * HOUR_MS, forecastHour: 6 }],
    'source/00/gfs.f006',
  );
  await fixture.writeGribFile([{ getValue: () => 11 }], 'source/06/gfs.f000');
  await fixture.writeGribFile(
    [{ forecastHour: 1, getValue: () => 22 }],
    'source/06/gfs.f001',
  );
  await fixture.files.writeFile('source/06/gfs.f001.idx', 'inventory');

  await fixture.importSource(path.join(fixture.files.directory, 'source'));

  assert.deepEqual(await fixture.readCloudCover({ count: 2 }), [11, 22]);
});
