import type { AccountParticipant } from './AccountParticipant';
import type { JournalStore } from './JournalStore';
import type { SavedPlaces } from './places/SavedPlaces';
import type { SessionStore } from './SessionStore';
import { isLiveRecord } from './sync/localRecord';

/**
 * The phone's records of previous accounts with the signed-in address. A restore
 * may have lost such an account, or its user may have deleted it. Neither phone
 * nor server can tell which, so the records stay hidden until the user decides.
 */
export class OrphanedRecords implements AccountParticipant {
  constructor(
    private readonly session: SessionStore,
    private readonly journal: JournalStore,
    private readonly savedPlaces: SavedPlaces,
  ) {}

  /** Includes drafts. */
  get entryCount(): number {
    const { collection, drafts } = this.journal;
    const entryIds = this.ownerIds.flatMap((ownerId) => [
      ...collection
        .listUserRecords(ownerId)
        .filter(isLiveRecord)
        .map(({ id }) => id),
      ...drafts.listUserDrafts(ownerId).map(({ entryId }) => entryId),
    ]);
    return new Set(entryIds).size;
  }

  get placeCount(): number {
    return this.ownerIds
      .flatMap((ownerId) =>
        this.savedPlaces.collection.listUserRecords(ownerId),
      )
      .filter(isLiveRecord).length;
  }

  private get ownerIds(): string[] {
    return this.session.listPreviousAccountIds(this.session.accountId);
  }

  /** Gives the records to `accountId`. The upload follows. */
  async transferRecords(accountId: string): Promise<void> {
    for (const ownerId of this.ownerIds) {
      await this.journal.collection.transferRecords(ownerId, accountId);
      await this.journal.drafts.transferDrafts(ownerId);
      await this.savedPlaces.collection.transferRecords(ownerId, accountId);
    }
    // Only tombstones remain.
    await this.discardRecords();
  }

  async discardRecords(): Promise<void> {
    const { session, journal, savedPlaces } = this;
    await Promise.all([journal.stopWork(), savedPlaces.stopWork()]);
    for (const ownerId of this.ownerIds) {
      await journal.collection.discardRecords(ownerId);
      await journal.drafts.removeUserDrafts(ownerId);
      await savedPlaces.collection.discardRecords(ownerId);
      await session.removeKnownAccount(ownerId);
    }
    await journal.photos.removeUnusedFiles();
    journal.syncEntries();
    savedPlaces.syncPlaces();
  }

  /** A sign-out removes these records too. */
  async syncBeforeSignOut(): Promise<number> {
    return this.entryCount + this.placeCount;
  }
}
