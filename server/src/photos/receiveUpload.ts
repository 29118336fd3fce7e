import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import { promisify } from 'node:util';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MB,
  photoUploadSchema,
} from '@earthshine/domain/journal/photoApi';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { type JpegImage, normalizeJpeg } from './normalizeJpeg';
import {
  type PhotoStorage,
  PhotoStorageError,
  type TemporaryFile,
} from './photoStorage';

const MULTIPART_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  fields: 10,
  fieldSize: 1024,
};

export interface Upload {
  photoId: string;
  entryId: string;
  image: JpegImage;
}

function throwMultipartError(error?: unknown): never {
  if (error instanceof PhotoStorageError) {
    throw error;
  }
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(
      413,
      'photo_too_large',
      `file: exceeds ${MAX_PHOTO_MB} MB`,
    );
  }
  throw new ApiError(
    400,
    'invalid_parameter',
    'body: expected the multipart fields entryId, photoId and file',
  );
}

function createStorageEngine(file: TemporaryFile): StorageEngine {
  return {
    _handleFile: (_request, { stream }, callback) => {
      const destination = new Writable({
        write: (chunk, _encoding, onWritten) =>
          file.appendBytes(chunk).then(() => onWritten(), onWritten),
      });
      stream.pipe(destination).on('finish', callback).on('error', callback);
    },
    // `receiveUpload` closes the file, which removes it.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

async function readMultipartBody(
  request: Request,
  response: Response,
  file: TemporaryFile,
): Promise<void> {
  const storage = createStorageEngine(file);
  const runMulter = promisify(
    multer({ storage, limits: MULTIPART_LIMITS }).single('file'),
  );
  // multer would wait forever for a client that has already disconnected.
  if (!request.destroyed) {
    await runMulter(request, response).catch(throwMultipartError);
  }
  if (!request.file) {
    throwMultipartError();
  }
}

/** Reads the body of `POST /photos`. Its file waits on disk for the conversion, so that concurrent uploads take little memory. */
export async function receiveUpload(
  photoStorage: PhotoStorage,
  request: Request,
  response: Response,
): Promise<Upload> {
  const file = await photoStorage.createTemporaryFile();
  try {
    await readMultipartBody(request, response, file);
    const { entryId, photoId = randomUUID() } = parseInput(
      photoUploadSchema,
      request.body,
    );
    return { photoId, entryId, image: await normalizeJpeg(file) };
  } finally {
    await file.close();
  }
}
