import { randomUUID } from 'node:crypto';
import {
  access,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { recordIdSchema } from '@earthshine/domain/sync/syncApi';

/** A file without a name, so that it cannot outlive its process or enter a backup. */
export interface TemporaryFile {
  appendBytes(bytes: Buffer): Promise<void>;
  /** Copies the file to the start of `buffer`, and resolves to its byte count. */
  readInto(buffer: Buffer): Promise<number>;
  /** Frees its disk space. */
  close(): Promise<void>;
}

export interface OpenedFile {
  stream: Readable;
  byteCount: number;
}

/** The photo files, by random key. A file is staged first, and can be opened once it is published. */
export interface PhotoStorage {
  createTemporaryFile(): Promise<TemporaryFile>;
  stageFile(key: string, bytes: Buffer): Promise<void>;
  publishFile(key: string): Promise<void>;
  removeStagedFile(key: string): Promise<void>;
  /** Resolves to null when the storage is usable and the file is missing. */
  openFile(key: string): Promise<OpenedFile | null>;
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

async function openForReading(filePath: string): Promise<OpenedFile> {
  const { size } = await stat(filePath);
  return { stream: (await open(filePath)).createReadStream(), byteCount: size };
}

async function createUnlinkedFile(filePath: string): Promise<TemporaryFile> {
  const handle = await open(filePath, 'wx+');
  await rm(filePath).catch(async (error) => {
    await handle.close();
    throw error;
  });
  return {
    appendBytes: (bytes) => handle.appendFile(bytes).catch(throwStorageError),
    readInto: (buffer) =>
      handle
        .read({ buffer, position: 0 })
        .then(({ bytesRead }) => bytesRead, throwStorageError),
    close: () => handle.close().catch(throwStorageError),
  };
}

/** The storage is unusable without `markerPath`, which tells it from the empty mount point of its volume. */
export async function createDirectoryStorage(
  directory: string,
  markerPath: string = directory,
): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const getPath = (key: string): string => path.join(directory, `${key}.jpg`);
  const getStagedPath = (key: string): string =>
    path.join(directory, `${key}.tmp`);
  const checkMarker = (): Promise<void> =>
    access(markerPath).catch(throwStorageError);

  return {
    createTemporaryFile: () =>
      createUnlinkedFile(getStagedPath(randomUUID())).catch(throwStorageError),
    stageFile: async (key, bytes) => {
      await checkMarker();
      await writeFile(getStagedPath(key), bytes, { flush: true }).catch(
        throwStorageError,
      );
    },
    publishFile: (key) =>
      renameDurably(getStagedPath(key), getPath(key)).catch(throwStorageError),
    removeStagedFile: (key) =>
      rm(getStagedPath(key), { force: true }).catch(throwStorageError),
    openFile: async (key) => {
      await checkMarker();
      return openForReading(getPath(key)).catch((error) =>
        error.code === 'ENOENT' ? null : throwStorageError(error),
      );
    },
    removeFile: async (key) => {
      await checkMarker();
      await rm(getPath(key), { force: true }).catch(throwStorageError);
    },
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
