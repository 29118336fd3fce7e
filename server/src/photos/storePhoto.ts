import { randomUUID } from 'node:crypto';
import {
  MAX_PHOTOS_PER_ENTRY,
  MEGABYTE,
  type RemotePhoto,
} from '@earthshine/domain/journal/photoApi';
import { runUserTransaction, type Session } from '../auth/sessions';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  incrementRevision,
  type RecordKey,
  selectRecord,
} from '../sync/recordQueries';
import {
  insertPhoto,
  selectEntryPhotos,
  selectPhoto,
  selectRemovedPhotoIds,
  selectUsedByteCount,
} from './photoQueries';
import type { Upload } from './receiveUpload';

async function checkEntryAcceptsPhoto(
  database: Database,
  entryKey: RecordKey,
  photoId: string,
): Promise<void> {
  const { userId, id: entryId } = entryKey;
  const entry = await selectRecord(database, 'journal_entries', entryKey);
  if (!entry?.content) {
    throw new ApiError(404, 'not_found', 'entryId: no such entry');
  }
  const removedIds = await selectRemovedPhotoIds(database, userId, [entryId]);
  if (removedIds.get(entryId)?.includes(photoId)) {
    throw new ApiError(409, 'photo_removed', 'photoId: the photo was removed');
  }
  const photos = await selectEntryPhotos(database, userId, [entryId]);
  if (photos.length >= MAX_PHOTOS_PER_ENTRY) {
    throw new ApiError(
      409,
      'photo_limit',
      `entryId: the entry already has ${MAX_PHOTOS_PER_ENTRY} photos`,
    );
  }
}

async function checkQuota(
  database: Database,
  userId: string,
  addedByteCount: number,
  quotaMb: number,
): Promise<void> {
  const usedByteCount = await selectUsedByteCount(database, userId);
  if (usedByteCount + addedByteCount > quotaMb * MEGABYTE) {
    throw new ApiError(
      409,
      'photo_quota',
      `file: exceeds the account's quota of ${quotaMb} MB`,
    );
  }
}

/** Resolves to the new photo, or to the existing one with the same `photoId`. */
export async function storePhoto(
  { pool, photoStorage, settings }: AppDependencies,
  session: Session,
  { photoId, entryId, image: { bytes, width, height } }: Upload,
): Promise<RemotePhoto> {
  const { userId } = session;
  const entryKey = { userId, id: entryId };
  const remoteKey = randomUUID();
  try {
    // The slow write precedes the lock. Publishing follows it, so that it cannot overlap a deletion.
    await photoStorage.stageFile(remoteKey, bytes);
    return await runUserTransaction(pool, session, async (client) => {
      const existingPhoto = await selectPhoto(client, userId, 'id', photoId);
      if (existingPhoto) {
        return existingPhoto;
      }
      await checkEntryAcceptsPhoto(client, entryKey, photoId);
      await checkQuota(client, userId, bytes.length, settings.PHOTO_QUOTA_MB);

      const photo = { id: photoId, entryId, remoteKey, width, height };
      await insertPhoto(client, userId, photo, bytes.length);
      await incrementRevision(client, 'journal_entries', entryKey);
      await photoStorage.publishFile(remoteKey);
      return photo;
    });
  } finally {
    await photoStorage.removeStagedFile(remoteKey);
  }
}
