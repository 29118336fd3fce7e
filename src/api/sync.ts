import {
  type ChangesPage,
  changesPageSchema,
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
  params: { since: number; checkpoint: string | null },
): Promise<ChangesPage> {
  const response = await api.get(path, { params, signal });
  return changesPageSchema.parse(response.data);
}

export async function putRecord(
  { api, signal }: SyncRun,
  path: string,
  { id, updatedAt }: RecordVersion,
  fields: object,
): Promise<void> {
  const body = { ...fields, updatedAt: toIsoTime(updatedAt) };
  await api.put(`${path}/${id}`, body, { signal });
}

export async function deleteRecord(
  { api, signal }: SyncRun,
  path: string,
  { id, updatedAt }: RecordVersion,
): Promise<void> {
  const params = { updatedAt: toIsoTime(updatedAt) };
  await api.delete(`${path}/${id}`, { params, signal });
}
