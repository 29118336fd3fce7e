import type { UserDataHandler } from '../account/userDataHandlers';
import type { AppDependencies } from '../dependencies';
import { selectReportExport } from './reportQueries';

export function createReportDataHandler({
  pool,
}: AppDependencies): UserDataHandler {
  return {
    exportData: async (archive, userId) =>
      archive.addJson(
        'sighting-reports.json',
        await selectReportExport(pool, userId),
      ),
  };
}
