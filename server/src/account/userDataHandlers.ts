import type { PoolClient } from 'pg';
import { createAlertDataHandler } from '../alerts/alertDataHandler';
import type { AppDependencies } from '../dependencies';
import { createJournalDataHandler } from '../journal/journalDataHandler';
import { createReportDataHandler } from '../reports/reportDataHandler';
import { createSavedPlaceDataHandler } from '../savedPlaces/savedPlaceDataHandler';
import { createAccountDataHandler } from './accountDataHandler';
import type { ExportArchive } from './ExportArchive';

/** How one feature's personal data takes part in export, sign-in and deletion. */
export interface UserDataHandler {
  exportData(archive: ExportArchive, userId: string): Promise<void>;
  /** Moves a guest's rows to the account. Both users are locked; rows left behind are deleted. */
  mergeGuest?(
    client: PoolClient,
    guestId: string,
    accountId: string,
  ): Promise<void>;
  /** Runs in the deletion's transaction while the rows exist, for data that does not cascade. */
  prepareDeletion?(client: PoolClient, userId: string): Promise<void>;
}

export function listUserDataHandlers(
  dependencies: AppDependencies,
): UserDataHandler[] {
  return [
    createAccountDataHandler(dependencies),
    createAlertDataHandler(dependencies),
    createJournalDataHandler(dependencies),
    createReportDataHandler(dependencies),
    createSavedPlaceDataHandler(dependencies),
  ];
}
