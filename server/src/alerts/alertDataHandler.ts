import type { UserDataHandler } from '../account/userDataHandlers';
import type { Database } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { moveAlerts, selectAlertExport } from './alertQueries';
import { copyFollows, selectFollows } from './followQueries';
import { selectPrefs, selectSavedPrefs, upsertPrefs } from './prefsQueries';

/** An account keeps its own preferences, but a guest with alerts on stays the alert device. */
async function mergePrefs(
  database: Database,
  guestId: string,
  accountId: string,
): Promise<void> {
  const guestPrefs = await selectSavedPrefs(database, guestId);
  if (!guestPrefs) {
    return;
  }
  const accountPrefs = await selectSavedPrefs(database, accountId);
  if (!accountPrefs) {
    await upsertPrefs(database, accountId, guestPrefs);
  } else if (guestPrefs.enabled) {
    await upsertPrefs(database, accountId, {
      ...accountPrefs,
      enabled: true,
      pushToken: guestPrefs.pushToken,
    });
  }
}

export function createAlertDataHandler({
  pool,
}: AppDependencies): UserDataHandler {
  return {
    exportData: async (archive, userId) => {
      archive.addJson('follows.json', await selectFollows(pool, userId));
      archive.addJson('alert-settings.json', await selectPrefs(pool, userId));
      archive.addJson('alerts.json', await selectAlertExport(pool, userId));
    },
    mergeGuest: async (client, guestId, accountId) => {
      await copyFollows(client, guestId, accountId);
      await mergePrefs(client, guestId, accountId);
      await moveAlerts(client, guestId, accountId);
    },
  };
}
