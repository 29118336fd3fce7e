import { phenomenonSummarySchema } from '@earthshine/domain/catalog/catalogApi';
import {
  type EntryFields,
  entryFieldsSchema,
  MAX_ENTRY_COUNT,
  type RemoteEntry,
} from '@earthshine/domain/journal/journalApi';
import { groupItems } from '@earthshine/domain/utils/groupItems';
import type { AppDependencies } from '../dependencies';
import { enqueueFileDeletion } from '../photos/photoJobs';
import {
  deleteEntryPhotos,
  selectEntryPhotos,
  selectRemovedPhotoIds,
} from '../photos/photoQueries';
import type { SyncedResource } from '../sync/syncedResource';

export function createJournalResource({
  catalog,
}: AppDependencies): SyncedResource<EntryFields> {
  return {
    path: '/journal',
    table: 'journal_entries',
    contentSchema: entryFieldsSchema,
    ignoredFields: ['phenomenon', 'photos', 'removedPhotoIds'],
    maxCount: MAX_ENTRY_COUNT,
    limitErrorCode: 'journal_limit',

    loadDerivedFields: async (database, userId, rows) => {
      const entryIds = rows.map(({ id }) => id);
      const photosByEntryId = groupItems(
        await selectEntryPhotos(database, userId, entryIds),
        ({ entryId }) => entryId,
      );
      const removedIdsByEntryId = await selectRemovedPhotoIds(
        database,
        userId,
        entryIds,
      );
      return new Map(
        rows.map(({ id, content }) => {
          const phenomenon = catalog.phenomenaById.get(
            content?.phenomenonId ?? '',
          );
          const fields: Omit<RemoteEntry, keyof EntryFields> = {
            phenomenon: phenomenon
              ? phenomenonSummarySchema.parse(phenomenon)
              : null,
            photos: photosByEntryId.get(id) ?? [],
            removedPhotoIds: removedIdsByEntryId.get(id) ?? [],
          };
          return [id, fields];
        }),
      );
    },

    deleteDependents: async (client, entryKey) =>
      enqueueFileDeletion(client, await deleteEntryPhotos(client, entryKey)),
  };
}
