import { computed, makeObservable } from 'mobx';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/coreServices';
import { JournalError } from '../services/journalServices';
import type { AccountParticipant } from './AccountParticipant';
import {
  type EntryCollection,
  getBackupState,
  JOURNAL_FORMAT,
  type JournalEntry,
  type Sighting,
} from './journal/journalEntry';
import { LocalPhotos } from './journal/LocalPhotos';
import { hasFailed, PENDING_UPLOAD, type Photo } from './journal/photo';
import { PhotoSync } from './journal/PhotoSync';
import { StoredDrafts } from './journal/StoredDrafts';
import { exchangeRecords } from './sync/exchangeRecords';
import { SyncedCollection } from './sync/SyncedCollection';
import { type SyncDependencies, SyncScheduler } from './sync/SyncScheduler';

type JournalStoreServices = Pick<
  AppServices,
  | 'apiUrl'
  | 'camera'
  | 'clock'
  | 'crashReporter'
  | 'photoFiles'
  | 'photoPicker'
  | 'storage'
>;

/** A difference, so that a save keeps the photos that a sync added while the editor was open. */
interface PhotoChanges {
  addedPhotos: Photo[];
  removedPhotoIds: string[];
  /** The entry's photos, should another device have deleted it meanwhile. */
  basePhotos?: Photo[];
}

function throwStorageError(): never {
  throw new JournalError('storage_full');
}

export class JournalStore implements AccountParticipant {
  readonly collection: EntryCollection;
  readonly drafts: StoredDrafts;
  readonly photos: LocalPhotos;

  private readonly scheduler: SyncScheduler;

  constructor(
    services: JournalStoreServices,
    private readonly dependencies: SyncDependencies,
  ) {
    const { session, deviceStatus } = dependencies;
    this.collection = new SyncedCollection(services, session, JOURNAL_FORMAT);
    this.drafts = new StoredDrafts(services, this.collection);
    this.photos = new LocalPhotos(
      services,
      session,
      this.collection,
      this.drafts,
    );
    const photoSync = new PhotoSync(
      this.collection,
      services.photoFiles,
      deviceStatus,
    );
    this.scheduler = new SyncScheduler(
      dependencies,
      services.crashReporter,
      (run) =>
        exchangeRecords(this.collection, run, [
          () => this.photos.removeUnusedFiles(),
          () => photoSync.pushPhotos(run),
        ]),
    );
    makeObservable(this, { entries: computed });
  }

  /** The latest sighting first. */
  get entries(): JournalEntry[] {
    return this.collection
      .listVisibleRecords()
      .map((entry) => ({ entry, time: Date.parse(entry.content.observedAt) }))
      .sort(
        (first, second) =>
          second.time - first.time ||
          second.entry.updatedAt - first.entry.updatedAt,
      )
      .map(({ entry }) => entry);
  }

  /** The account whose journal is shown, also while its session is expired. */
  get accountId(): string | null {
    return this.collection.accountId;
  }

  get isAwaitingDownload(): boolean {
    return this.collection.isAwaitingDownload;
  }

  get hasSyncFailed(): boolean {
    return this.scheduler.status.hasFailed;
  }

  async load(): Promise<void> {
    await Promise.all([this.collection.load(), this.drafts.load()]);
  }

  start(): Unsubscribe {
    // Unused files remain when the app ends during an import or a cleanup.
    this.photos.removeUnusedFiles();
    return this.scheduler.start();
  }

  /** Resolves when the sync has ended, whether or not it succeeded. */
  syncEntries(): Promise<void> {
    return this.scheduler.requestSync();
  }

  /** Resolves when the entry is stored on the phone. The sync follows. */
  saveEntry(
    id: string,
    sighting: Sighting,
    { addedPhotos, removedPhotoIds, basePhotos = [] }: PhotoChanges,
  ): Promise<void> {
    return this.finishWrite(
      this.collection.saveRecord(id, (previousContent) => {
        const previousPhotos = (previousContent?.photos ?? basePhotos).map(
          (photo) =>
            removedPhotoIds.includes(photo.id)
              ? { ...photo, isRemoved: true }
              : photo,
        );
        return { ...sighting, photos: [...previousPhotos, ...addedPhotos] };
      }),
    );
  }

  deleteEntry(id: string): Promise<void> {
    return this.finishWrite(this.collection.deleteRecord(id));
  }

  /** Sends a failed entry, and its failed photos, again. */
  retryEntry(id: string): Promise<void> {
    return this.finishWrite(
      this.collection.updateDeviceFields(id, ({ syncState, content }) => ({
        syncState: syncState === 'failed' ? 'pending' : syncState,
        content: content && {
          ...content,
          photos: content.photos.map((photo) =>
            hasFailed(photo) ? { ...photo, ...PENDING_UPLOAD } : photo,
          ),
        },
      })),
    );
  }

  /** Does not wait for the sync, which can upload many photos. */
  async handleSignIn(): Promise<void> {
    this.syncEntries();
  }

  async syncBeforeSignOut(): Promise<number> {
    const { accountId } = this.dependencies.session;
    await this.syncEntries();
    const unsyncedIds = this.collection
      .listUserRecords(accountId)
      .filter((record) => getBackupState(record) !== 'synced')
      .map(({ id }) => id);
    const draftIds = this.drafts
      .listVisibleDrafts()
      .map(({ entryId }) => entryId);
    return new Set([...unsyncedIds, ...draftIds]).size;
  }

  stopWork(): Promise<void> {
    return this.scheduler.cancelSync();
  }

  async clearAccountData(accountId: string): Promise<void> {
    await this.collection.removeAccountRecords(accountId);
    await this.drafts.removeUserDrafts(accountId);
    // A guest's drafts passed to the account at sign-in.
    await this.drafts.removeUserDrafts(null);
    await this.photos.removeUnusedFiles();
  }

  clearDeviceData(): Promise<void> {
    return this.photos.eraseFiles();
  }

  private async finishWrite(write: Promise<void>): Promise<void> {
    await write.catch(throwStorageError);
    this.photos.removeUnusedFiles();
    this.syncEntries();
  }
}
