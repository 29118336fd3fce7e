import { hasErrorCode, isRefusal, RequestError } from '../../api/client';
import {
  deleteRecord,
  fetchChanges,
  putRecord,
  type SyncRun,
} from '../../api/sync';
import { runTransfers } from './runTransfers';
import type { SyncedCollection } from './SyncedCollection';

/** A download follows each batch of uploads, and marks its records as synced. */
const PUSH_BATCH_SIZE = 50;

export async function pullChanges<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
): Promise<void> {
  const path = `/${collection.format.name}`;
  let hasMore = true;
  while (hasMore) {
    try {
      const page = await fetchChanges(run, path, collection.downloadPosition);
      await collection.mergePage(run.accountId, page);
      hasMore = page.nextCursor !== undefined;
    } catch (error) {
      if (!hasErrorCode(error, 'checkpoint_unknown')) {
        throw error;
      }
      await collection.restartSync(run.accountId);
    }
  }
}

async function pushRecord<Content>(
  collection: SyncedCollection<Content>,
  run: SyncRun,
  id: string,
): Promise<void> {
  const { format, table } = collection;
  const path = `/${format.name}`;
  const record = table.getRecord(id)!;
  try {
    if (record.content === null) {
      await deleteRecord(run, path, record);
    } else {
      await putRecord(
        run,
        path,
        record,
        format.toRequestFields(record.content),
      );
    }
  } catch (error) {
    if (!(error instanceof RequestError && isRefusal(error))) {
      throw error;
    }
    await collection.updateDeviceFields(id, ({ updatedAt }) =>
      updatedAt === record.updatedAt
        ? { syncState: 'failed', errorCode: error.code }
        : {},
    );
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

  const pendingRecords = collection
    .listUserRecords(run.accountId)
    .filter(({ syncState }) => syncState === 'pending');
  // Deletions come first, because they free the account's limit.
  const pendingIds = [
    ...pendingRecords.filter(({ content }) => content === null),
    ...pendingRecords.filter(({ content }) => content !== null),
  ].map(({ id }) => id);
  const transfers: (() => Promise<void>)[] = [];
  for (let index = 0; index < pendingIds.length; index += PUSH_BATCH_SIZE) {
    const ids = pendingIds.slice(index, index + PUSH_BATCH_SIZE);
    transfers.push(
      ...ids.map((id) => () => pushRecord(collection, run, id)),
      () => pullChanges(collection, run),
    );
  }
  await runTransfers([...transfers, ...finalSteps]);
}
