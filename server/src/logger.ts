import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** Omits an error's other properties: pg and nodemailer put row values and addresses there. */
function serializeError({
  name,
  message,
  stack,
  code,
}: NodeJS.ErrnoException): object {
  return { name, message, stack, code };
}

export function createLogger(
  level: Level | 'silent',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
