import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MB,
  photoUploadSchema,
  type RemotePhoto,
} from '@earthshine/domain/journal/photoApi';
import { recordIdSchema } from '@earthshine/domain/sync/syncApi';
import { Router } from 'express';
import multer from 'multer';
import { requireAccountSession, runUserTransaction } from '../auth/sessions';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { incrementRevision } from '../sync/recordQueries';
import { normalizeJpeg } from './normalizeJpeg';
import { enqueueFileDeletion } from './photoJobs';
import { replacePhotoWithTombstone, selectPhoto } from './photoQueries';
import { storePhoto } from './storePhoto';

const readMultipartBody = promisify(
  multer({
    limits: { fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 1024 },
  }).single('file'),
);

function throwMultipartError(error?: unknown): never {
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

async function requirePhoto(
  database: Database,
  userId: string,
  key: string,
): Promise<RemotePhoto> {
  const photo =
    recordIdSchema.safeParse(key).success &&
    (await selectPhoto(database, userId, 'remote_key', key));
  if (!photo) {
    throw new ApiError(404, 'not_found', 'key: no such photo');
  }
  return photo;
}

export function createPhotoRouter(dependencies: AppDependencies): Router {
  const { pool, photoStorage } = dependencies;
  const router = Router();

  router.post('/photos', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    await readMultipartBody(request, response).catch(throwMultipartError);
    if (!request.file) {
      throwMultipartError();
    }
    const { entryId, photoId = randomUUID() } = parseInput(
      photoUploadSchema,
      request.body,
    );
    const image = await normalizeJpeg(request.file.buffer);
    response.json(
      await storePhoto(dependencies, session, { photoId, entryId, image }),
    );
  });

  router.get('/photos/:key', async (request, response) => {
    const { userId } = await requireAccountSession(dependencies, request);
    const { remoteKey } = await requirePhoto(pool, userId, request.params.key);
    response.type('jpeg').send(await photoStorage.readFile(remoteKey));
  });

  router.delete('/photos/:key', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const { userId } = session;
    await runUserTransaction(pool, session, async (client) => {
      const photo = await requirePhoto(client, userId, request.params.key);
      await replacePhotoWithTombstone(client, userId, photo);
      await incrementRevision(client, 'journal_entries', {
        userId,
        id: photo.entryId,
      });
      await enqueueFileDeletion(client, [photo.remoteKey]);
    });
    response.sendStatus(204);
  });

  return router;
}
