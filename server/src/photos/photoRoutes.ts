import type { RemotePhoto } from '@earthshine/domain/journal/photoApi';
import { recordIdSchema } from '@earthshine/domain/sync/syncApi';
import { Router } from 'express';
import { requireAccountSession, runUserTransaction } from '../auth/sessions';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { sendStream } from '../http/sendStream';
import { incrementRevision } from '../sync/recordQueries';
import { enqueueFileDeletion } from './photoJobs';
import { replacePhotoWithTombstone, selectPhoto } from './photoQueries';
import { receiveUpload } from './receiveUpload';
import { storePhoto } from './storePhoto';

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
  const { pool, photoStorage, logger } = dependencies;
  const router = Router();

  router.post('/photos', async (request, response) => {
    const session = await requireAccountSession(dependencies, request);
    const upload = await receiveUpload(photoStorage, request, response);
    response.json(await storePhoto(dependencies, session, upload));
  });

  router.get('/photos/:key', async (request, response) => {
    const { userId } = await requireAccountSession(dependencies, request);
    const { remoteKey } = await requirePhoto(pool, userId, request.params.key);
    const file = await photoStorage.openFile(remoteKey);
    if (!file) {
      logger.error('PHOTO_DIRECTORY lacks the file of a requested photo');
      throw new ApiError(404, 'not_found', "key: the photo's file is missing");
    }
    response.type('jpeg').set('Content-Length', String(file.byteCount));
    await sendStream(file.stream, response);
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
