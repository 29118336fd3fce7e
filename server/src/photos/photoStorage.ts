import { createReadStream } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { recordIdSchema } from '@earthshine/domain/sync/syncApi';

/** The photo files, by random key. A file is staged first, and can be opened once it is published. */
export interface PhotoStorage {
  stageFile(key: string, bytes: Buffer): Promise<void>;
  publishFile(key: string): Promise<void>;
  removeStagedFile(key: string): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openFile(key: string): Readable;
  removeFile(key: string): Promise<void>;
  /** Resolves to the keys of all staged and published files. */
  listKeys(): Promise<string[]>;
  /** Removes the staged or published file of `key` if it was written before `time`. */
  removeFileOlderThan(key: string, time: number): Promise<void>;
}

export class PhotoStorageError extends Error {}

/** Omits the original message, whose path holds a photo's key. */
function throwStorageError({ syscall, code }: NodeJS.ErrnoException): never {
  throw new PhotoStorageError(
    `PHOTO_DIRECTORY: ${syscall} failed with ${code}`,
  );
}

/** Flushes the directory too, because a power failure could otherwise undo the rename. */
async function renameDurably(oldPath: string, newPath: string): Promise<void> {
  await rename(oldPath, newPath);
  const directoryHandle = await open(path.dirname(newPath));
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

export async function createDirectoryStorage(
  directory: string,
): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const getPath = (key: string): string => path.join(directory, `${key}.jpg`);
  const getStagedPath = (key: string): string =>
    path.join(directory, `${key}.tmp`);

  return {
    stageFile: (key, bytes) =>
      writeFile(getStagedPath(key), bytes, { flush: true }).catch(
        throwStorageError,
      ),
    publishFile: (key) =>
      renameDurably(getStagedPath(key), getPath(key)).catch(throwStorageError),
    removeStagedFile: (key) =>
      rm(getStagedPath(key), { force: true }).catch(throwStorageError),
    readFile: (key) => readFile(getPath(key)).catch(throwStorageError),
    openFile: (key) => createReadStream(getPath(key)),
    removeFile: (key) => rm(getPath(key), { force: true }),
    listKeys: async () =>
      (await readdir(directory))
        .map((fileName) => path.parse(fileName).name)
        .filter((name) => recordIdSchema.safeParse(name).success),
    removeFileOlderThan: async (key, time) => {
      for (const filePath of [getStagedPath(key), getPath(key)]) {
        const status = await stat(filePath).catch(() => null);
        if (status && status.mtimeMs < time) {
          await rm(filePath, { force: true });
        }
      }
    },
  };
}
