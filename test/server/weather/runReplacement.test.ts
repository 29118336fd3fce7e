import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import {
  insertRun,
  selectCurrentRun,
  selectSeries,
} from '../../../server/src/weather/weatherQueries';
import { LONDON } from '../../support/positions';
import { RUN_TIME } from '../../support/weather/gribFixtures';
import { createImportFixture } from '../../support/weather/importFixture';
import { waitUntil } from '../../support/weather/waitUntil';

const fixture = createImportFixture();
const NEXT_RUN_TIME = RUN_TIME + 6 * HOUR_MS;
const FIRST_RUN = [6, 9].map((forecastHour) => ({
  forecastHour,
  getValue: () => 10,
}));
const NEXT_RUN = [0, 3, 6].map((forecastHour) => ({
  issuedAt: NEXT_RUN_TIME,
  forecastHour,
  getValue: () => 90,
}));

async function readCloudCover(provider, location = LONDON) {
  const [[weather]] = await provider.listWeatherSeries([location], {
    start: NEXT_RUN_TIME,
    count: 1,
  });
  return weather.cloudCoverPct;
}

/** Changes the stored cloud cover to 1%, which only an uncached read can see. */
function overwriteTiles() {
  return fixture.pool.query(
    "UPDATE weather_tiles SET series = decode(repeat('01', length(series)), 'hex')",
  );
}

/** Imports both runs, and returns the first. */
async function importAndReplaceRun() {
  await fixture.importFields(FIRST_RUN);
  const replacedRun = await selectCurrentRun(fixture.pool);
  await fixture.importFields(NEXT_RUN);
  return replacedRun;
}

/** Starts an import whose first request gets no response, and returns a function that ends it. */
async function startStalledImport() {
  let pendingResponse;
  fixture.files.middleware = (_request, response) => {
    pendingResponse = response;
  };
  const stalledImport = fixture.importSource(
    `${fixture.files.url}/f{forecastHour}`,
  );
  await waitUntil(() => pendingResponse);
  return async () => {
    pendingResponse.sendStatus(400);
    await assert.rejects(stalledImport);
  };
}

it('renews only the check time when the source still has the run in use', async () => {
  await fixture.importFields(FIRST_RUN);
  const importedRun = await selectCurrentRun(fixture.pool);
  fixture.now += HOUR_MS;

  await fixture.importFields(FIRST_RUN);

  assert.deepEqual(await selectCurrentRun(fixture.pool), {
    ...importedRun,
    checkedAt: fixture.now,
  });
});

it('rejects a newer run that ends before the run in use', async () => {
  await fixture.importFields(FIRST_RUN);

  await assert.rejects(
    fixture.importFields(NEXT_RUN.slice(0, 1)),
    /outdated or incomplete/,
  );
});

it('replaces the run in use with an older one when forced', async () => {
  await fixture.importFields(NEXT_RUN);

  await fixture.importSource(await fixture.writeGribFile(FIRST_RUN), true);

  assert.equal(await readCloudCover(fixture.createProvider()), 10);
});

it('keeps the run in use when storing fails after the first tile', async () => {
  await fixture.importFields(FIRST_RUN);
  const run = await selectCurrentRun(fixture.pool);
  function* generateTiles() {
    yield Buffer.alloc(1);
    throw new Error('disk full');
  }

  await assert.rejects(
    insertRun(fixture.pool, run, generateTiles()),
    /disk full/,
  );

  assert.deepEqual(await selectCurrentRun(fixture.pool), run);
});

it('skips a scheduled import while another import is running', async () => {
  const endImport = await startStalledImport();

  await fixture.importFields(FIRST_RUN).finally(endImport);

  assert.equal(await selectCurrentRun(fixture.pool), null);
});

it('rejects a manual import while another import is running', async () => {
  const source = await fixture.writeGribFile(FIRST_RUN);
  const endImport = await startStalledImport();

  await assert.rejects(
    fixture.importSource(source, true).finally(endImport),
    /another weather import is running/,
  );
});

it('keeps a just-replaced run for its remaining readers', async () => {
  const replacedRun = await importAndReplaceRun();

  await fixture.importFields(NEXT_RUN);

  assert.equal((await selectSeries(fixture.pool, replacedRun, [0])).size, 1);
});

it('prunes all but the run in use at the check an hour later', async () => {
  await importAndReplaceRun();
  const { id } = await selectCurrentRun(fixture.pool);
  await fixture.pool.query(
    "UPDATE weather_runs SET imported_at = imported_at - interval '1 hour'",
  );

  await fixture.importFields(NEXT_RUN);

  const { rows } = await fixture.pool.query(
    'SELECT DISTINCT run_id AS id FROM weather_tiles',
  );
  assert.deepEqual(rows, [{ id }]);
});

for (const [ageHours, expectedCloudCoverPct, outcome] of [
  [0.9, 10, 'from the cache'],
  [1.1, 1, 'from the database'],
]) {
  it(`serves the same 0.1° cell ${outcome} after ${ageHours} h`, async () => {
    await fixture.importFields(FIRST_RUN);
    const provider = fixture.createProvider();
    await readCloudCover(provider, { lat: 52.48, lon: 0 });
    await overwriteTiles();

    fixture.now += ageHours * HOUR_MS;

    assert.equal(
      await readCloudCover(provider, { lat: 52.52, lon: 0 }),
      expectedCloudCoverPct,
    );
  });
}

it('serves a new run without waiting for the cache to expire', async () => {
  await fixture.importFields(FIRST_RUN);
  const provider = fixture.createProvider();
  await readCloudCover(provider);
  const { version } = await provider.getStatus();

  await fixture.importFields(NEXT_RUN);
  await waitUntil(async () => (await provider.getStatus()).version !== version);

  assert.equal(await readCloudCover(provider), 90);
});
