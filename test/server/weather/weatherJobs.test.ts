import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { createLogger } from '../../../server/src/logger';
import { parseSettings } from '../../../server/src/utils/parseSettings';
import { runImporterProcess } from '../../../server/src/weather/import/importerProcess';
import { listWeatherJobs } from '../../../server/src/weather/weatherJobs';
import { weatherSettingsSchema } from '../../../server/src/weather/weatherSettings';
import { createImportFixture } from '../../support/weather/importFixture';

const fixture = createImportFixture();
const SCRIPT_PATH = path.join(
  import.meta.dirname,
  '../../../server/src/importWeather.ts',
);

/** Runs each job once, and returns the messages that were logged as warnings or errors. */
async function runWeatherJobs(
  sources,
  { onLogEntry = () => {}, abortSignal = new AbortController().signal } = {},
) {
  const entries = [];
  const logger = createLogger('info', {
    write(line) {
      entries.push(JSON.parse(line));
      onLogEntry(entries.at(-1));
    },
  });
  const jobs = listWeatherJobs({
    settings: { DATABASE_URL: fixture.database.url, ...sources },
    pool: fixture.pool,
    clock: { getTime: () => fixture.now },
    logger,
  });
  for (const { task } of jobs) {
    await task({}, { abortSignal });
  }
  const listMessages = (levelName) =>
    entries
      .filter(({ level }) => logger.levels.labels[level] === levelName)
      .map(({ msg }) => msg);
  return { warnings: listMessages('warn'), errors: listMessages('error') };
}

/** `INIT_CWD` is how npm passes on the directory in which it was run. */
function runImportScript(argument) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, argument],
    {
      env: {
        ...process.env,
        DATABASE_URL: fixture.database.url,
        INIT_CWD: fixture.files.directory,
      },
    },
  );
}

it('warns at startup about each source that is not set', async () => {
  const { warnings } = await runWeatherJobs({});

  assert.match(
    warnings.join(),
    /WEATHER_SOURCE is not set.*KP_SOURCE is not set/,
  );
});

it('logs one line for each source that fails', async () => {
  const filePath = await fixture.files.writeFile(
    'page',
    '<html>\n<h1>Service unavailable</h1>',
  );

  const { errors } = await runWeatherJobs({
    WEATHER_SOURCE: filePath,
    KP_SOURCE: `${fixture.files.url}/kp.json`,
  });

  assert.deepEqual(errors, [
    `Weather import failed: ${filePath}: the content is an HTML or XML page, not data`,
    `Kp import failed: ${fixture.files.url}/kp.json: HTTP status 404`,
  ]);
});

it('logs one line for a killed importer, and keeps the previous run', async () => {
  await fixture.importFields([{ getValue: () => 15 }]);
  const longRunPath = await fixture.writeGribFile(
    Array.from({ length: 120 }, (_, forecastHour) => ({ forecastHour })),
  );
  let isKilled = false;

  const { errors } = await runWeatherJobs(
    { WEATHER_SOURCE: longRunPath },
    {
      onLogEntry: ({ importerPid }) => {
        if (importerPid && !isKilled) {
          isKilled = process.kill(importerPid, 'SIGKILL');
        }
      },
    },
  );

  assert.deepEqual(errors, [
    'Weather import failed: the importer process ended with SIGKILL',
  ]);
  assert.deepEqual(await fixture.readCloudCover(), [15]);
});

it('logs no error for imports that a shutdown interrupts', async () => {
  const { errors } = await runWeatherJobs(
    {
      WEATHER_SOURCE: await fixture.writeGribFile([{}]),
      KP_SOURCE: `${fixture.files.url}/kp.json`,
    },
    { abortSignal: AbortSignal.abort() },
  );

  assert.deepEqual(errors, []);
});

it('ends an importer that exceeds its timeout', async () => {
  const request = {
    source: await fixture.writeGribFile([{}]),
    now: fixture.now,
  };

  await assert.rejects(
    runImporterProcess(fixture.database.url, request, {
      onProgress() {},
      timeoutMs: 1,
    }),
    /importer timeout after 1 ms/,
  );
});

it('imports a relative GRIB2 path from the command line, with progress', async () => {
  await fixture.writeGribFile([{}], 'run.grib2');

  const { stdout } = await runImportScript('run.grib2');

  assert.match(
    stdout,
    /^Decoded 1 of 1 records\nStored 1 of 1 tiles\nImported weather run/,
  );
});

it('reads a .json argument as Kp, and exits with 1 when it is invalid', async () => {
  const filePath = await fixture.files.writeFile('kp.json', '[]');

  await assert.rejects(runImportScript('kp.json'), {
    code: 1,
    stderr: `Import failed: ${filePath}: no Kp values\n`,
  });
});

for (const [source, expectedMessage] of [
  ['http://127.0.0.1/run.grib2', /must contain \{forecastHour\}/],
  ['/data/{date}/f{forecastHour}', /unknown placeholder/],
  ['ftp://127.0.0.1/f{forecastHour}', /http or https URL/],
  [
    'http://user:secret@127.0.0.1/f{forecastHour}',
    /without a user name or password/,
  ],
]) {
  it(`rejects the setting WEATHER_SOURCE=${source}`, () => {
    assert.throws(
      () => parseSettings(weatherSettingsSchema, { WEATHER_SOURCE: source }),
      expectedMessage,
    );
  });
}
