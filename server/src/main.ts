import { SECOND_MS } from '@earthshine/domain/time/durations';
import type { Logger } from 'pino';
import { createLogger } from './logger';
import { settingsSchema } from './settings';
import type { RunningServer } from './startServer';
import { parseSettings } from './utils/parseSettings';

/** Longer than the time that open requests get to finish. */
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;

/** Keeps its listeners, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function shutDown(server: RunningServer, logger: Logger): Promise<void> {
  setTimeout(() => {
    logger.error(`Shutdown timeout after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  logger.info('Stopped');
}

try {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // graphile-worker does not await the query that records a job's result,
  // so a job that ends during a database outage would end the process.
  process.on('unhandledRejection', (error) =>
    logger.error({ err: error }, 'Unhandled rejection'),
  );
  // Loading it takes seconds, which an invalid setting should not wait for.
  const { startServer } = await import('./startServer');
  const server = await startServer(settings, logger);
  const stopSignal = waitForStopSignal();
  logger.info({ port: server.port }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  await shutDown(server, logger);
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
