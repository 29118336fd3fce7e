import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { readText } from '../../../server/src/weather/sources/readLocation';
import { expandTemplate } from '../../../server/src/weather/sources/templateSource';
import { FILE_NAME_TEMPLATE } from '../../support/weather/fileServer';
import { createMessage, RUN_TIME } from '../../support/weather/gribFixtures';
import { createImportFixture } from '../../support/weather/importFixture';

const fixture = createImportFixture();
const FORECAST_HOURS = Array.from({ length: 31 }, (_, index) => 3 * index);

/** The cloud cover equals the forecast hour, and follows a record that the importer must skip. */
async function publishRun(forecastHours = FORECAST_HOURS, issuedAt = RUN_TIME) {
  for (const forecastHour of forecastHours) {
    await fixture.files.publishStep(issuedAt, forecastHour, [
      createMessage({ issuedAt, forecastHour, name: 'LCDC' }),
      createMessage({ issuedAt, forecastHour, getValue: () => forecastHour }),
    ]);
  }
}

function importTemplate(query = '') {
  return fixture.importSource(
    `${fixture.files.url}/${FILE_NAME_TEMPLATE}${query}`,
  );
}

/** Returns an array that collects the Range header of each later request for GRIB2 data. */
function recordDataRanges() {
  const ranges = [];
  fixture.files.middleware = (request, _response, next) => {
    if (!request.path.endsWith('.idx')) {
      ranges.push(request.headers.range);
    }
    next();
  };
  return ranges;
}

it('pads the placeholders of a template', () => {
  assert.equal(
    expandTemplate(
      '{runDate}/{runHour}/t{runHour}z.f{forecastHour}',
      RUN_TIME,
      7,
    ),
    '20270108/06/t06z.f007',
  );
});

it('imports a run over HTTP up to forecast hour 90', async () => {
  await publishRun();

  await importTemplate();

  assert.deepEqual(await fixture.readCloudCover({ fromHour: 88, count: 4 }), [
    88,
    89,
    90,
    null,
  ]);
});

it('imports a run through a template of local paths', async () => {
  await publishRun();

  await fixture.importSource(
    `${fixture.files.directory}/${FILE_NAME_TEMPLATE}`,
  );

  assert.deepEqual(await fixture.readCloudCover({ fromHour: 30 }), [30]);
});

it('requests only the byte ranges of the records that it uses', async () => {
  await publishRun();
  const ranges = recordDataRanges();

  await importTemplate();

  assert.deepEqual(
    new Set(ranges.map((range) => range.split('-')[0])),
    new Set([`bytes=${createMessage().bytes.length}`]),
  );
});

it('skips a newer run whose steps are still appearing', async () => {
  await publishRun(FORECAST_HOURS, RUN_TIME - 6 * HOUR_MS);
  await publishRun([0, 3, 6]);

  assert.match(await importTemplate(), /Imported weather run 2027-01-08T00:00/);
});

it('rejects a run with a missing step', async () => {
  await publishRun(FORECAST_HOURS.filter((hour) => hour !== 12));

  await assert.rejects(importTemplate(), /missing step.* 9 and 15/);
});

it('rejects a run without its first steps', async () => {
  await publishRun(FORECAST_HOURS.filter((hour) => hour >= 12));

  await assert.rejects(importTemplate(), /missing step.* first 3 hours/);
});

it('names the file that it looked for when no run is published', async () => {
  await assert.rejects(
    importTemplate(),
    /no complete run.*gfs\.20270107\/gfs\.t06z\.pgrb2\.f090/,
  );
});

it('rejects a source that ignores Range', async () => {
  await publishRun();
  fixture.files.middleware = (request, _response, next) => {
    delete request.headers.range;
    next();
  };

  await assert.rejects(importTemplate(), /ignores the Range header/);
});

it('rejects an inventory that describes another file', async () => {
  await publishRun();
  await fixture.writeGribFile(
    [{}, { name: 'RH' }],
    expandTemplate(FILE_NAME_TEMPLATE, RUN_TIME, 0),
  );

  await assert.rejects(
    importTemplate(),
    /f000: .* does not match its inventory entry/,
  );
});

for (const [name, body, expectedMessage] of [
  [
    'an HTML page with status 200',
    '<html>Over rate limit</html>',
    /HTML or XML page/,
  ],
  ['a corrupt inventory', 'Over rate limit', /corrupt \.idx inventory: line 1/],
  ['an oversized inventory', '1'.repeat(1_000_001), /oversized/],
]) {
  it(`rejects ${name}`, async () => {
    fixture.files.middleware = (_request, response) => response.send(body);

    await assert.rejects(importTemplate(), expectedMessage);
  });
}

it('omits the query of a URL from an error', async () => {
  fixture.files.middleware = (_request, response) => response.sendStatus(401);

  await assert.rejects(
    importTemplate('?key=secret'),
    /\.f090: HTTP status 401$/,
  );
});

it('retries a request after a server error', async () => {
  await fixture.files.writeFile('file.txt', 'content');
  fixture.files.middleware = (_request, response) => {
    fixture.files.middleware = undefined;
    response.sendStatus(503);
  };

  assert.equal(await readText(`${fixture.files.url}/file.txt`), 'content');
});

it('reports a response that stalls as a timeout', async () => {
  fixture.files.middleware = (_request, response) => response.write('1:0:');

  await assert.rejects(
    readText(fixture.files.url, { timeoutMs: 50 }),
    /timeout after 50 ms/,
  );
});
