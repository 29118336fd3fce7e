import { z } from 'zod';
import { recordIdSchema } from '../sync/syncApi';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_MB = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * MEGABYTE;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTOS_PER_ENTRY = 10;
export const JPEG_QUALITY_PCT = 80;

/** The multipart fields of `POST /photos` beside `file`. */
export const photoUploadSchema = z.strictObject({
  entryId: recordIdSchema,
  /** Makes the upload idempotent. The server generates one if it is absent. */
  photoId: recordIdSchema.optional(),
});

export const remotePhotoSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  remoteKey: z.string(),
  width: z.number(),
  height: z.number(),
});
export type RemotePhoto = z.infer<typeof remotePhotoSchema>;
