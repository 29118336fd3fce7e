import type { Logger } from 'pino';
import type { AppDependencies } from '../dependencies';
import type { JobDefinition } from '../jobs/runJobs';
import { runImporterProcess } from './import/importerProcess';
import { importKp } from './kp/importKp';

/** Each task logs its own failure: a rejected task would be logged again, with a stack trace. */
function logImportFailure(
  logger: Logger,
  inputName: 'Weather' | 'Kp',
  error: unknown,
  shutdownSignal: AbortSignal,
): void {
  if (shutdownSignal.aborted) {
    logger.info(`${inputName} import interrupted by shutdown`);
  } else {
    logger.error(`${inputName} import failed: ${(error as Error).message}`);
  }
}

function createWeatherJob(
  { settings, clock, logger }: AppDependencies,
  source: string,
): JobDefinition {
  return {
    name: 'importWeather',
    schedule: '20 * * * *',
    runsAtStartup: true,
    task: async (_payload, { abortSignal }) => {
      try {
        const { summary, peakMemoryMb } = await runImporterProcess(
          settings.DATABASE_URL,
          { source, now: clock.getTime(), isForced: false },
          {
            onProgress: (line, importerPid) =>
              logger.info({ importerPid }, line),
            signal: abortSignal,
          },
        );
        logger.info({ peakMemoryMb }, summary);
      } catch (error) {
        logImportFailure(logger, 'Weather', error, abortSignal);
      }
    },
  };
}

function createKpJob(
  { pool, clock, logger }: AppDependencies,
  source: string,
): JobDefinition {
  return {
    name: 'importKp',
    schedule: '*/15 * * * *',
    runsAtStartup: true,
    task: async (_payload, { abortSignal }) => {
      try {
        logger.info(await importKp(pool, source, clock.getTime(), abortSignal));
      } catch (error) {
        logImportFailure(logger, 'Kp', error, abortSignal);
      }
    },
  };
}

/** Returns a job for each source that is set, and logs a warning for each that is not. */
export function listWeatherJobs(
  dependencies: AppDependencies,
): JobDefinition[] {
  const { settings, logger } = dependencies;
  const jobs: JobDefinition[] = [];
  if (settings.WEATHER_SOURCE) {
    jobs.push(createWeatherJob(dependencies, settings.WEATHER_SOURCE));
  } else {
    logger.warn(
      'WEATHER_SOURCE is not set, so no weather forecast is imported. See docs/weather-sources.md.',
    );
  }
  if (settings.KP_SOURCE) {
    jobs.push(createKpJob(dependencies, settings.KP_SOURCE));
  } else {
    logger.warn(
      'KP_SOURCE is not set, so no Kp forecast is imported. See docs/weather-sources.md.',
    );
  }
  return jobs;
}
