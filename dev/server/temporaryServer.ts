import type { AppDependencies } from '../../server/src/dependencies';
import { type DevServer, startDevServer } from './devServer';
import { createTemporaryStorage } from './temporaryStorage';

export interface TemporaryServer extends DevServer {
  databaseUrl: string;
  photoDirectory: string;
}

/** Starts the dev server on a free port, with a new database and photo directory that `stop` removes. */
export async function startTemporaryServer(
  replacements: Partial<AppDependencies> = {},
  environment: NodeJS.ProcessEnv = {},
): Promise<TemporaryServer> {
  const storage = await createTemporaryStorage();
  const { databaseUrl, photoDirectory } = storage;
  const server = await startDevServer(
    {
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '1000000000',
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      ...environment,
    },
    replacements,
  );
  return {
    ...server,
    databaseUrl,
    photoDirectory,
    stop: async () => {
      await server.stop();
      await storage.remove();
    },
  };
}
