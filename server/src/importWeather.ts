// Imports one source at once, replacing the weather run or the Kp values in use.
import { systemClock } from './clock';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createLogger } from './logger';
import { settingsSchema } from './settings';
import { formatIssues } from './utils/formatIssues';
import { parseSettings } from './utils/parseSettings';
import { runImporterProcess } from './weather/import/importerProcess';
import { importKp } from './weather/kp/importKp';
import { locationSchema, weatherSourceSchema } from './weather/weatherSettings';

const USAGE =
  'Usage: npm run import-weather -w server -- <GRIB2 file | directory | template | Kp .json file>';

async function importSource(argument: string): Promise<string> {
  const isKp = /\.json(\?|$)/i.test(argument);
  const source = (isKp ? locationSchema : weatherSourceSchema).safeParse(
    argument,
  );
  if (!source.success) {
    throw new Error(formatIssues(source.error));
  }
  const { DATABASE_URL } = parseSettings(
    settingsSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const logger = createLogger('warn');
  const pool = createPool(DATABASE_URL, logger);
  try {
    await migrateDatabase(pool, logger);
    const now = systemClock.getTime();
    if (isKp) {
      return await importKp(pool, source.data, now);
    }
    const interruption = new AbortController();
    process.once('SIGINT', () => interruption.abort());
    const { summary } = await runImporterProcess(
      DATABASE_URL,
      { source: source.data, now, isForced: true },
      { onProgress: (line) => console.log(line), signal: interruption.signal },
    );
    return summary;
  } finally {
    await pool.end();
  }
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length !== 1 || commandArguments[0].startsWith('-')) {
  console.error(USAGE);
  process.exit(2);
}
try {
  console.log(await importSource(commandArguments[0]));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Import failed: ${message || code}`);
  process.exitCode = 1;
}
