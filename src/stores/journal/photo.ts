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
  /** A removed photo stays listed, because it can reappear on the server after a lost response or a restore. */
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

export function needsUpload({ isRemoved, uploadState }: Photo): boolean {
  return !isRemoved && uploadState === 'pending';
}

export function needsDeletion({ isRemoved, remoteKey }: Photo): boolean {
  return isRemoved && remoteKey !== null;
}

export function hasFailed({ isRemoved, uploadState }: Photo): boolean {
  return !isRemoved && uploadState === 'failed';
}

/** Returns the union of both sides' photos, whichever side's entry is later. A removal on either side wins. */
export function mergePhotos(
  localPhotos: Photo[],
  remote: Pick<RemoteEntry, 'photos' | 'removedPhotoIds'>,
): Photo[] {
  const newPhotos = remote.photos
    .filter(({ id }) => !localPhotos.some((photo) => photo.id === id))
    .map((remotePhoto) => createPhoto(remotePhoto.id, remotePhoto, null));
  return [...localPhotos, ...newPhotos].flatMap((photo) => {
    if (remote.removedPhotoIds.includes(photo.id)) {
      return { ...photo, isRemoved: true, remoteKey: null };
    }
    const remotePhoto = remote.photos.find(({ id }) => id === photo.id);
    if (remotePhoto) {
      const { remoteKey } = remotePhoto;
      return { ...photo, remoteKey, uploadState: 'uploaded', errorCode: null };
    }
    if (photo.remoteKey === null) {
      return photo;
    }
    // The server deleted it with its entry, which a later edit restores.
    const isUnavailable = photo.localUri === null && !photo.isRemoved;
    return isUnavailable ? [] : { ...photo, ...PENDING_UPLOAD };
  });
}
