import type { UserDataHandler } from '../account/userDataHandlers';
import type { AppDependencies } from '../dependencies';
import { listRecords } from '../sync/syncedResource';
import { SAVED_PLACE_RESOURCE } from './savedPlaceResource';

export function createSavedPlaceDataHandler({
  pool,
}: AppDependencies): UserDataHandler {
  return {
    exportData: async (archive, userId) =>
      archive.addJson(
        'saved-places.json',
        await listRecords(pool, SAVED_PLACE_RESOURCE, userId),
      ),
  };
}
