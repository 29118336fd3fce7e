import path from 'node:path';
import pg from 'pg';
import {
  createDatabaseIfAbsent,
  getDevDatabaseUrl,
} from '../database/localDatabase';
import { startDevServer } from './devServer';

try {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  const databaseName = new pg.Client(databaseUrl).database!;
  const server = await startDevServer({
    // One directory per database: the server deletes the files that its database does not list.
    PHOTO_DIRECTORY: path.join(import.meta.dirname, 'photos', databaseName),
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  server.mailbox.on('message', ({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  console.log(`API: ${server.url}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
