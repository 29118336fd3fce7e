import type { RemoteRecord } from '@earthshine/domain/sync/syncApi';
import type { PoolClient } from 'pg';
import type { z } from 'zod';
import type { Database } from '../database/pool';
import { ApiError } from '../http/ApiError';
import {
  countRecords,
  deleteOldTombstones,
  type RecordKey,
  type RecordRow,
  type RecordTableName,
  type RecordVersion,
  selectChanges,
  selectRecord,
  upsertRecord,
} from './recordQueries';

/** Above `MAX_CHECKPOINT_COUNT`, so that a phone that missed a dropped tombstone downloads everything. */
export const MAX_TOMBSTONE_COUNT = 20_000;

/** One kind of record that an account's phones keep in sync. */
export interface SyncedResource<Content> {
  path: string;
  table: RecordTableName;
  contentSchema: z.ZodType<Content>;
  /** Device-only and read-only fields, which a `PUT` may include. */
  ignoredFields: string[];
  /** Per account, without tombstones. One more record gets a 409 with `limitErrorCode`. */
  maxCount: number;
  limitErrorCode: string;
  /** Resolves to the read-only fields that a response adds to each of `rows`, by id. */
  loadDerivedFields?(
    database: Database,
    userId: string,
    rows: RecordRow<Content>[],
  ): Promise<Map<string, object>>;
  /** Runs in the transaction that replaces the record with a tombstone. */
  deleteDependents?(client: PoolClient, key: RecordKey): Promise<void>;
}

export async function toRemoteRecords<Content>(
  database: Database,
  resource: SyncedResource<Content>,
  userId: string,
  rows: RecordRow<Content>[],
): Promise<RemoteRecord[]> {
  if (rows.length === 0) {
    return [];
  }
  const fieldsById = await resource.loadDerivedFields?.(database, userId, rows);
  return rows.map(({ id, updatedAt, content }) => ({
    id,
    ...(content && { userId, ...content, ...fieldsById?.get(id) }),
    updatedAt: updatedAt.toISOString(),
    deleted: content === null,
  }));
}

/** Each row took a revision, so a low `revision` spares the scan, which would make a first upload quadratic. */
async function enforceLimits<Content>(
  client: PoolClient,
  { table, maxCount, limitErrorCode }: SyncedResource<Content>,
  userId: string,
  { revision, content }: RecordRow<Content>,
): Promise<void> {
  if (content === null) {
    if (revision > MAX_TOMBSTONE_COUNT) {
      await deleteOldTombstones(client, table, userId, MAX_TOMBSTONE_COUNT);
    }
  } else if (
    revision > maxCount &&
    (await countRecords(client, table, userId)) > maxCount
  ) {
    throw new ApiError(
      409,
      limitErrorCode,
      `id: exceeds the account's limit of ${maxCount} records`,
    );
  }
}

/** Stores `version` if it is later than the stored one, and resolves to the later of the two. `client` has locked the user. */
export async function saveLatestVersion<Content>(
  client: PoolClient,
  resource: SyncedResource<Content>,
  key: RecordKey,
  version: RecordVersion<Content>,
): Promise<RemoteRecord> {
  let row = await selectRecord<Content>(client, resource.table, key);
  if (!row || version.updatedAt > row.updatedAt) {
    const isEdit = Boolean(row?.content && version.content);
    row = await upsertRecord(client, resource.table, key, version);
    if (!isEdit) {
      await enforceLimits(client, resource, key.userId, row);
    }
    if (version.content === null) {
      await resource.deleteDependents?.(client, key);
    }
  }
  const [record] = await toRemoteRecords(client, resource, key.userId, [row]);
  return record;
}

/** Resolves to all of the user's records, without tombstones. */
export async function listRecords<Content>(
  database: Database,
  resource: SyncedResource<Content>,
  userId: string,
): Promise<RemoteRecord[]> {
  const rows = await selectChanges<Content>(database, resource.table, {
    userId,
    afterRevision: 0,
    includesTombstones: false,
    maxCount: null,
  });
  return toRemoteRecords(database, resource, userId, rows);
}
