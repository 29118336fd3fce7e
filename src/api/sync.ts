import {
  type ChangesPage,
  changesPageSchema,
  type RemoteRecord,
  remoteRecordSchema,
} from '@earthshine/domain/sync/syncApi';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import type { ApiClient } from './client';

/** The context of one sync. */
export interface SyncRun {
  api: ApiClient;
  accountId: string;
  /** Aborts when the session changes, so that no request carries another account's token. */
  signal: AbortSignal;
}

interface RecordVersion {
  id: string;
  updatedAt: number;
}

export async function fetchChanges(
  { api, signal }: SyncRun,
  path: string,
  since: number,
): Promise<ChangesPage> {
  const response = await api.get(path, { params: { since }, signal });
  return changesPageSchema.parse(response.data);
}

/** Resolves to the latest version, which can be another device's. */
export async function putRecord(
  { api, signal }: SyncRun,
  path: string,
  { id, updatedAt }: RecordVersion,
  fields: object,
): Promise<RemoteRecord> {
  const body = { ...fields, updatedAt: toIsoTime(updatedAt) };
  const response = await api.put(`${path}/${id}`, body, { signal });
  return remoteRecordSchema.parse(response.data);
}

/** Resolves to the tombstone, or to a later version. */
export async function deleteRecord(
  { api, signal }: SyncRun,
  path: string,
  { id, updatedAt }: RecordVersion,
): Promise<RemoteRecord> {
  const params = { updatedAt: toIsoTime(updatedAt) };
  const response = await api.delete(`${path}/${id}`, { params, signal });
  return remoteRecordSchema.parse(response.data);
}
