import { Logger as JobLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

const LEVEL_BY_JOB_LEVEL: Record<string, Level> = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
};

/** Routes graphile-worker's messages into the server's log. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(
    () => (level, message) => logger[LEVEL_BY_JOB_LEVEL[level]](message),
  );
}
