import type { RemoteRecord } from '@earthshine/domain/sync/syncApi';
import { isRefusal } from '../../api/client';
import {
  deleteRecord,
  fetchChanges,
  putRecord,
  type SyncRun,
} from '../../api/sync';
import { runTransfers } from './runTransfers';
import type { SyncedCollection } from './SyncedCollection';

/** Responses are stored in batches, because each write renders the list again. */
const PUSH_BATCH_SIZE = 50;

export async function pullChanges<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
): Promise<void> {
  const path = `/${collection.format.name}`;
  let hasMore = true;
  while (hasMore) {
    // Requests the last stored change again, which a restored server lacks.
    const since = Math.max(collection.revision - 1, 0);
    const page = await fetchChanges(run, path, since);
    hasMore = await collection.mergePage(run.accountId, page);
  }
}

/** Resolves to the server's version, or to null when the server refuses the record. */
async function pushRecord<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
  id: string,
): Promise<RemoteRecord | null> {
  const { format, table } = collection;
  const path = `/${format.name}`;
  const record = table.getRecord(id)!;
  try {
    return record.content === null
      ? await deleteRecord(run, path, record)
      : await putRecord(
          run,
          path,
          record,
          format.toRequestFields(record.content),
        );
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await collection.updateDeviceFields(id, ({ updatedAt }) =>
      updatedAt === record.updatedAt ? { syncState: 'failed' } : {},
    );
    return null;
  }
}

async function pushBatch<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
  ids: string[],
): Promise<void> {
  const results: (RemoteRecord | null)[] = [];
  try {
    await runTransfers(
      ids.map(
        (id) => async () => results.push(await pushRecord(collection, run, id)),
      ),
    );
  } finally {
    const remotes = results.filter((result) => result !== null);
    await collection.mergeUploads(run.accountId, remotes);
  }
}

/**
 * Downloads the account's changes, uploads the phone's, and runs `finalSteps`,
 * also when the server failed to store a record. Without changes, it makes one request.
 */
export async function exchangeRecords<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
  finalSteps: (() => Promise<void>)[] = [],
): Promise<void> {
  await collection.attachToAccount(run.accountId);
  await pullChanges(collection, run);

  const pendingIds = collection
    .listUserRecords(run.accountId)
    .filter(({ syncState }) => syncState === 'pending')
    .map(({ id }) => id);
  const transfers: (() => Promise<void>)[] = [];
  for (let index = 0; index < pendingIds.length; index += PUSH_BATCH_SIZE) {
    const ids = pendingIds.slice(index, index + PUSH_BATCH_SIZE);
    transfers.push(
      () => pushBatch(collection, run, ids),
      // Advances the revision past the batch's own writes.
      () => pullChanges(collection, run),
    );
  }
  await runTransfers([...transfers, ...finalSteps]);
}
