import { insertDeletedSessions } from '../auth/sessionQueries';
import { selectUserExport } from '../auth/userQueries';
import type { AppDependencies } from '../dependencies';
import { selectPasskeySummaries } from '../passkeys/passkeyQueries';
import type { UserDataHandler } from './userDataHandlers';

export function createAccountDataHandler({
  pool,
}: AppDependencies): UserDataHandler {
  return {
    exportData: async (archive, userId) => {
      archive.addJson('account.json', await selectUserExport(pool, userId));
      archive.addJson(
        'passkeys.json',
        await selectPasskeySummaries(pool, userId),
      );
    },
    prepareDeletion: insertDeletedSessions,
  };
}
