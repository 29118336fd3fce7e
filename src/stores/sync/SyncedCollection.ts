import type { ChangesPage } from '@earthshine/domain/sync/syncApi';
import { compareStructural, observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { PersistedValue } from '../PersistedValue';
import type { SessionStore } from '../SessionStore';
import {
  isLiveRecord,
  type LiveRecord,
  type LocalRecord,
  mergeRemoteRecord,
  type RecordFormat,
} from './localRecord';
import { RecordTable } from './RecordTable';

const progressSchema = z.object({
  /** The account that synced last. It outlives an expired session, but not a sign-out. */
  accountId: z.string().nullable(),
  /** Every change up to this revision is stored. Null before the first page. */
  revision: z.number().nullable(),
  /** A server that has this checkpoint has every record that is marked as synced. */
  checkpoint: z.string().nullable(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: z.number(),
});
type Progress = z.infer<typeof progressSchema>;

const START_POSITION = { revision: null, checkpoint: null };

type Services = Pick<AppServices, 'storage' | 'clock' | 'crashReporter'>;

/** The phone's copy of one kind of record. `exchangeRecords` syncs it with the server. */
export class SyncedCollection<Content> {
  readonly table: RecordTable<Content>;

  private readonly progress = observable<Progress>({
    accountId: null,
    ...START_POSITION,
    clockOffsetMs: 0,
  });
  private readonly persistedProgress: PersistedValue<Progress>;

  constructor(
    private readonly services: Services,
    private readonly session: SessionStore,
    readonly format: RecordFormat<Content>,
  ) {
    this.table = new RecordTable(services, format);
    this.persistedProgress = new PersistedValue(services.storage, {
      key: `syncProgress/${format.name}`,
      version: 1,
      schema: progressSchema,
    });
  }

  get downloadPosition(): { since: number; checkpoint: string | null } {
    const { revision, checkpoint } = this.progress;
    return { since: revision ?? 0, checkpoint };
  }

  /** The account whose records are shown, also while its session is expired. Null for a guest. */
  get accountId(): string | null {
    return this.session.accountId ?? this.progress.accountId;
  }

  /** True from a sign-in until the first page of the account's records is stored. */
  get isAwaitingDownload(): boolean {
    const { accountId } = this.session;
    return (
      accountId !== null &&
      (this.progress.accountId !== accountId || this.progress.revision === null)
    );
  }

  async load(): Promise<void> {
    const [progress] = await Promise.all([
      this.persistedProgress.load(),
      this.table.load(),
    ]);
    runInAction(() => {
      Object.assign(this.progress, progress);
      // A full download replaces an unreadable record with the server's copy.
      if (this.table.unreadableTexts.length > 0) {
        this.progress.revision = 0;
      }
    });
  }

  /** Returns the records to show: a guest's, and those of `accountId`. */
  listVisibleRecords(): LiveRecord<Content>[] {
    const { accountId } = this;
    return this.table
      .listRecords()
      .filter(isLiveRecord)
      .filter(({ userId }) => userId === null || userId === accountId);
  }

  /** Includes tombstones. */
  listUserRecords(userId: string | null): LocalRecord<Content>[] {
    return this.table
      .listRecords()
      .filter((record) => record.userId === userId);
  }

  /** Stores a new version, to be synced. `getContent` receives null for a new or deleted record. */
  saveRecord(
    id: string,
    getContent: (previousContent: Content | null) => Content | null,
  ): Promise<void> {
    return this.table.writeRecords(() => {
      const previous = this.table.getRecord(id);
      const userId = previous?.userId ?? this.accountId;
      const now = this.services.clock.getTime() + this.progress.clockOffsetMs;
      return [
        {
          id,
          userId,
          updatedAt: Math.max(now, (previous?.updatedAt ?? 0) + 1),
          syncState: userId === null ? 'local' : 'pending',
          content: getContent(previous?.content ?? null),
        },
      ];
    });
  }

  /** Also retries the failed records, for which it can make room. */
  async deleteRecord(id: string): Promise<void> {
    await this.saveRecord(id, () => null);
    await this.retryFailedRecords();
  }

  listFailedRecords(): LocalRecord<Content>[] {
    return this.listUserRecords(this.accountId).filter(
      ({ syncState }) => syncState === 'failed',
    );
  }

  retryFailedRecords(): Promise<void> {
    return this.table.writeRecords(() =>
      this.listFailedRecords().map((record) => ({
        ...record,
        syncState: 'pending',
      })),
    );
  }

  /** Changes a record, if it exists, without making a new version. */
  updateDeviceFields(
    id: string,
    getChanges: (record: LocalRecord<Content>) => Partial<LocalRecord<Content>>,
  ): Promise<void> {
    return this.table.writeRecords(() => {
      const record = this.table.getRecord(id);
      return record ? [{ ...record, ...getChanges(record) }] : [];
    });
  }

  /** Gives a guest's records to the account. Every sync starts with it, so a crash during sign-in only delays it. */
  async attachToAccount(accountId: string): Promise<void> {
    if (this.progress.accountId !== accountId) {
      await this.saveProgress({ accountId, ...START_POSITION });
    }
    await this.transferRecords(null, accountId);
  }

  /** Leaves the tombstones with `ownerId`. */
  transferRecords(ownerId: string | null, accountId: string): Promise<void> {
    return this.table.writeRecords(() =>
      this.listUserRecords(ownerId)
        .filter(isLiveRecord)
        .map((record) => ({
          ...record,
          userId: accountId,
          syncState: 'pending',
        })),
    );
  }

  /** Stores the checkpoint first and the revision last, so that both stay true after an interruption. */
  async mergePage(
    accountId: string,
    { items, revision, checkpoint, serverTime }: ChangesPage,
  ): Promise<void> {
    const clockOffsetMs =
      Date.parse(serverTime) - this.services.clock.getTime();
    await this.saveProgress({ checkpoint, clockOffsetMs });
    await this.table.writeRecords(() =>
      items
        .map((remote) =>
          mergeRemoteRecord(
            this.format,
            this.table.getRecord(remote.id),
            remote,
            accountId,
          ),
        )
        .filter(
          (record) =>
            !compareStructural(record, this.table.getRecord(record.id)),
        ),
    );
    await this.saveProgress({ revision });
  }

  /** The full download marks the records that the server has as synced again, and the others are uploaded. */
  async restartSync(accountId: string): Promise<void> {
    await this.table.writeRecords(() =>
      this.listUserRecords(accountId).map((record) => ({
        ...record,
        syncState: 'pending',
      })),
    );
    await this.saveProgress(START_POSITION);
  }

  /** Resets the revision first, so that an interrupted removal cannot leave a gap in the next download. */
  async removeAccountRecords(accountId: string): Promise<void> {
    await this.persistedProgress.remove();
    runInAction(() =>
      Object.assign(this.progress, { accountId: null, ...START_POSITION }),
    );
    await this.table.removeUserRecords(accountId);
  }

  /** Removes a previous account's records. They can hide records with the same ids, so the next download is a full one. */
  async discardRecords(ownerId: string): Promise<void> {
    await this.saveProgress({ revision: 0 });
    await this.table.removeUserRecords(ownerId);
  }

  private async saveProgress(changes: Partial<Progress>): Promise<void> {
    await this.persistedProgress.save({ ...this.progress, ...changes });
    runInAction(() => Object.assign(this.progress, changes));
  }
}
