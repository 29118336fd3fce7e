import type { RemoteRecord } from '@earthshine/domain/sync/syncApi';
import { z } from 'zod';

/** `local` is a guest's record, and `failed` one that the server refused. */
export const syncStateSchema = z.enum(['local', 'pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

export interface LiveRecord<Content> {
  id: string;
  /** Null for a guest. */
  userId: string | null;
  /** In epoch ms of the server's clock. */
  updatedAt: number;
  syncState: SyncState;
  /** Why the server last refused this version. */
  errorCode?: string;
  content: Content;
}

/** A null `content` is a tombstone. */
export type LocalRecord<Content> = LiveRecord<Content | null>;

/** How one kind of record is stored on the phone and exchanged with the server. */
export interface RecordFormat<Content> {
  /** The route without its slash, and the prefix of the storage keys. */
  name: string;
  /** Increment it, and migrate the earlier versions, when a released format changes. */
  version: number;
  contentSchema: z.ZodType<Content>;
  toRequestFields(content: Content): object;
  /** Returns the content of `remote`, with the device-only fields of `localContent`. */
  fromRemoteRecord(remote: RemoteRecord, localContent: Content | null): Content;
  /** Returns `localContent` with whatever it must take from the earlier version or tombstone `remote`. */
  mergeEarlierVersion?(localContent: Content, remote: RemoteRecord): Content;
}

export function isLiveRecord<Content>(
  record: LocalRecord<Content>,
): record is LiveRecord<Content> {
  return record.content !== null;
}

/** The later `updatedAt` wins, and the server wins a tie. */
export function mergeRemoteRecord<Content>(
  format: RecordFormat<Content>,
  local: LocalRecord<Content> | undefined,
  remote: RemoteRecord,
  userId: string,
): LocalRecord<Content> {
  const updatedAt = Date.parse(remote.updatedAt);
  if (local && local.updatedAt > updatedAt) {
    return isLiveRecord(local) && format.mergeEarlierVersion
      ? { ...local, content: format.mergeEarlierVersion(local.content, remote) }
      : local;
  }
  const content = remote.deleted
    ? null
    : format.fromRemoteRecord(remote, local?.content ?? null);
  return { id: remote.id, userId, updatedAt, syncState: 'synced', content };
}
