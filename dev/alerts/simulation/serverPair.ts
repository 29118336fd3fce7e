import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startTemporaryServer } from '../../server/temporaryServer';

/** Calls `runRequests` with the URLs of two servers on one new database: in this process, and in a child. */
export async function runWithServerPair<Result>(
  runRequests: (urls: string[]) => Promise<Result>,
): Promise<Result> {
  const server = await startTemporaryServer();
  const { DATABASE_URL, PHOTO_DIRECTORY, LOG_LEVEL, RATE_LIMIT_PER_MINUTE } =
    server.dependencies.settings;
  const settings = {
    DATABASE_URL,
    PHOTO_DIRECTORY,
    LOG_LEVEL,
    RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT_PER_MINUTE),
    PORT: '0',
  };
  const child = fork(
    path.join(import.meta.dirname, 'serverProcess.ts'),
    [JSON.stringify(settings)],
    { execArgv: ['--import', 'tsx'] },
  );
  const childExit = once(child, 'exit');
  try {
    const [childUrl] = await once(child, 'message');
    return await runRequests([server.url, childUrl]);
  } finally {
    child.disconnect();
    await childExit;
    await server.stop();
  }
}
