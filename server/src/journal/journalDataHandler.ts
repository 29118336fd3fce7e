import type { UserDataHandler } from '../account/userDataHandlers';
import type { AppDependencies } from '../dependencies';
import { enqueueFileDeletion } from '../photos/photoJobs';
import { selectUserPhotoKeys } from '../photos/photoQueries';
import { listRecords } from '../sync/syncedResource';
import { createJournalResource } from './journalResource';

export function createJournalDataHandler(
  dependencies: AppDependencies,
): UserDataHandler {
  const { pool, photoStorage } = dependencies;
  const resource = createJournalResource(dependencies);
  return {
    exportData: async (archive, userId) => {
      archive.addJson(
        'journal.json',
        await listRecords(pool, resource, userId),
      );
      for (const key of await selectUserPhotoKeys(pool, userId)) {
        archive.addFile(`photos/${key}.jpg`, () => photoStorage.openFile(key));
      }
    },
    prepareDeletion: async (client, userId) =>
      enqueueFileDeletion(client, await selectUserPhotoKeys(client, userId)),
  };
}
