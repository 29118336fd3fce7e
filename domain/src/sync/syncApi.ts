import { z } from 'zod';
import { queryNumberSchema } from '../api/queryParameters';
import { isoTimeSchema } from '../time/isoTime';

export const recordIdSchema = z.guid('expected a UUID').toLowerCase();

export const recordTimeSchema = isoTimeSchema.regex(
  /^[12]/,
  'expected a year from 1000 to 2999',
);

const revisionQuerySchema = queryNumberSchema.pipe(z.int32().min(0));

export const changesQuerySchema = z.object({
  /** The `revision` of the last page that the client has stored. Without it, tombstones are omitted. */
  since: revisionQuerySchema.optional(),
  cursor: revisionQuerySchema.optional(),
  /** The `checkpoint` of that page. One that the server does not have gives a 410. */
  checkpoint: recordIdSchema.optional(),
});

export const deletionQuerySchema = z.object({
  updatedAt: recordTimeSchema.optional(),
});

/** The fields that the `PUT` of any record has beside its content. */
export const recordVersionSchema = z.object({
  updatedAt: recordTimeSchema,
  deleted: z.boolean().default(false),
});

/** A record in a response. Its other fields are its content; a tombstone has none. */
const remoteRecordSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

export const changesPageSchema = z.object({
  /** In the order in which they changed. */
  items: z.array(remoteRecordSchema),
  revision: z.int(),
  /** Identifies the account's latest change. Null before the first. */
  checkpoint: z.string().nullable(),
  nextCursor: z.string().optional(),
  serverTime: isoTimeSchema,
});
export type ChangesPage = z.infer<typeof changesPageSchema>;
