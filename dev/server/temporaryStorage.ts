import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../database/localDatabase';

export interface TemporaryStorage {
  databaseUrl: string;
  photoDirectory: string;
  remove(): Promise<void>;
}

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(
    path.join(tmpdir(), 'earthshine-photos-'),
  );
  return {
    databaseUrl: database.url,
    photoDirectory,
    remove: async () => {
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
