import { after, afterEach, beforeEach } from 'node:test';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import { createTemporaryDatabase } from '../../../dev/database/localDatabase';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createPool } from '../../../server/src/database/pool';
import { createLogger } from '../../../server/src/logger';
import { importRun } from '../../../server/src/weather/import/importRun';
import { createImportedWeatherProvider } from '../../../server/src/weather/importedWeatherProvider';
import { LONDON } from '../positions';
import { startFileServer } from './fileServer';
import { createMessage, joinMessages, RUN_TIME } from './gribFixtures';

async function startDatabase() {
  const database = await createTemporaryDatabase();
  const logger = createLogger('silent');
  const pool = createPool(database.url, logger);
  await migrateDatabase(pool, logger);
  return { database, pool };
}

/** Gives each test of one file a database without imports, and an empty file server. */
export function createImportFixture() {
  const fixture = {
    database: null,
    pool: null,
    files: null,
    now: RUN_TIME,

    /** Each of `fields` holds options for `createMessage`. */
    writeGribFile: (fields, fileName = 'source/run.grib2') =>
      fixture.files.writeFile(
        fileName,
        joinMessages(fields.map((field) => createMessage(field))),
      ),

    importSource: (source, isForced = false) =>
      importRun(
        {
          pool: fixture.pool,
          workDirectory: fixture.files.directory,
          onProgress: () => {},
        },
        { source, now: fixture.now, isForced },
      ),

    importFields: async (fields) =>
      fixture.importSource(await fixture.writeGribFile(fields)),

    createProvider: () =>
      createImportedWeatherProvider(fixture.pool, {
        getTime: () => fixture.now,
      }),

    /** Reads through a new provider, so that no cache is involved. */
    async readWeather({ location = LONDON, fromHour = 0, count = 1 } = {}) {
      const [series] = await fixture
        .createProvider()
        .listWeatherSeries([location], {
          start: RUN_TIME + fromHour * HOUR_MS,
          count,
        });
      return series;
    },

    /** Null stands for an estimate. */
    readCloudCover: async (options) =>
      (await fixture.readWeather(options)).map(({ source, cloudCoverPct }) =>
        source === 'forecast' ? cloudCoverPct : null,
      ),
  };
  const startup = startDatabase();
  beforeEach(async () => {
    Object.assign(fixture, await startup);
    fixture.files = await startFileServer();
    fixture.now = RUN_TIME + 5 * HOUR_MS;
    await fixture.pool.query(
      'DELETE FROM weather_runs; DELETE FROM kp_forecast',
    );
  });
  afterEach(() => fixture.files.stop());
  after(async () => {
    const { database, pool } = await startup;
    await pool.end();
    await database.drop();
  });
  return fixture;
}
