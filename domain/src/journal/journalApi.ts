import { z } from 'zod';
import { phenomenonSummarySchema } from '../catalog/catalogApi';
import { phenomenonTypeSchema } from '../catalog/families';
import { slugSchema } from '../catalog/phenomenon';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { recordTimeSchema } from '../sync/syncApi';
import { createUserTextSchema } from '../sync/userText';
import { remotePhotoSchema } from './photoApi';

export const MAX_ENTRY_COUNT = 20_000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_NAME_LENGTH = 200;
export const MAX_RATING = 5;
const MAX_UTC_OFFSET_MINUTES = 16 * 60;

const nameSchema = createUserTextSchema(MAX_NAME_LENGTH);

/** The content of `PUT /journal/:id`. */
export const entryFieldsSchema = z.strictObject({
  phenomenonId: slugSchema.nullable().default(null),
  customName: nameSchema.nullable().default(null),
  /** The type of a sighting that is not in the catalog. */
  customType: phenomenonTypeSchema.nullable().default(null),
  observedAt: recordTimeSchema,
  /** The offset of the local time at which it was observed. */
  utcOffsetMinutes: z
    .number()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .nullable()
    .default(null),
  lat: latitudeSchema.nullable().default(null),
  lon: longitudeSchema.nullable().default(null),
  placeName: nameSchema.nullable().default(null),
  notes: createUserTextSchema(MAX_NOTES_LENGTH).default(''),
  rating: z.int().min(1).max(MAX_RATING).nullable().default(null),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** Checks types only, so that no limit can make a saved entry unreadable. */
export const savedEntryFieldsSchema = z.object({
  phenomenonId: z.string().nullable(),
  customName: z.string().nullable(),
  customType: phenomenonTypeSchema.nullable(),
  observedAt: z.string(),
  utcOffsetMinutes: z.number().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  placeName: z.string().nullable(),
  notes: z.string(),
  rating: z.number().nullable(),
}) satisfies z.ZodType<EntryFields>;

/** The content of an entry in a response. */
export const remoteEntrySchema = savedEntryFieldsSchema.extend({
  /** The catalog entry of `phenomenonId`, so that a phone can show it offline. */
  phenomenon: phenomenonSummarySchema.nullable(),
  photos: z.array(remotePhotoSchema),
  /** The tombstones of photos. */
  removedPhotoIds: z.array(z.string()),
});
export type RemoteEntry = z.infer<typeof remoteEntrySchema>;
