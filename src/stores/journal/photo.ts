import type { RemoteEntry } from '@earthshine/domain/journal/journalApi';
import { z } from 'zod';
import type { ImageSize } from '../../services/journalServices';

export const photoSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
  /** Relative to the photo directory. Null until another device's photo is downloaded. */
  localUri: z.string().nullable(),
  remoteKey: z.string().nullable(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  /** Why the upload failed. */
  errorCode: z.string().nullable(),
  /** A removed photo stays listed until the server has its tombstone: an upload whose response was lost can still appear there. */
  isRemoved: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

export const PENDING_UPLOAD = {
  remoteKey: null,
  uploadState: 'pending',
  errorCode: null,
} as const;

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function createPhoto(
  id: string,
  { width, height }: ImageSize,
  localUri: string | null,
): Photo {
  return { id, width, height, localUri, isRemoved: false, ...PENDING_UPLOAD };
}

export function toUploadedFields(remoteKey: string): Partial<Photo> {
  return { remoteKey, uploadState: 'uploaded', errorCode: null };
}

export function needsUpload({ isRemoved, uploadState }: Photo): boolean {
  return !isRemoved && uploadState === 'pending';
}

export function needsDeletion({ isRemoved, remoteKey }: Photo): boolean {
  return isRemoved && remoteKey !== null;
}

export function hasFailed({ isRemoved, uploadState }: Photo): boolean {
  return !isRemoved && uploadState === 'failed';
}

/** Returns the union of both sides' photos, without those that have a tombstone, whichever side's entry is later. */
export function mergePhotos(
  localPhotos: Photo[],
  remote: Pick<RemoteEntry, 'photos' | 'removedPhotoIds'>,
): Photo[] {
  const newPhotos = remote.photos
    .filter(({ id }) => !localPhotos.some((photo) => photo.id === id))
    .map((remotePhoto) => createPhoto(remotePhoto.id, remotePhoto, null));
  return [...localPhotos, ...newPhotos]
    .filter(({ id }) => !remote.removedPhotoIds.includes(id))
    .flatMap((photo) => {
      const remotePhoto = remote.photos.find(({ id }) => id === photo.id);
      if (remotePhoto) {
        return { ...photo, ...toUploadedFields(remotePhoto.remoteKey) };
      }
      if (photo.remoteKey === null) {
        return photo;
      }
      // The server deleted it with its entry, which a later edit restores.
      const isUnavailable = photo.localUri === null && !photo.isRemoved;
      return isUnavailable ? [] : { ...photo, ...PENDING_UPLOAD };
    });
}
