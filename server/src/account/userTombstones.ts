import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The hashed ids of deleted users. They are kept outside the database, so that restoring it cannot undo a deletion. */
export interface UserTombstones {
  addHash(userIdHash: string): Promise<void>;
  listHashes(): Promise<string[]>;
}

/** Each tombstone is an empty file, so that copying a backup over `directory` removes none. */
export async function createDirectoryTombstones(
  directory: string,
): Promise<UserTombstones> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    addHash: (userIdHash) =>
      writeFile(path.join(directory, userIdHash), '', { flush: true }),
    listHashes: () => readdir(directory),
  };
}
