import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { PersistedValue } from '../PersistedValue';
import { type EditorState, editorStateSchema } from './editorState';
import type { EntryCollection } from './journalEntry';

const storedDraftSchema = editorStateSchema.extend({
  /** Null for a guest. */
  userId: z.string().nullable(),
});
type StoredDraft = z.infer<typeof storedDraftSchema>;

/** The editor's unsaved changes, at most one draft an entry. They are stored because the system can end the app at any time. */
export class StoredDrafts {
  private readonly draftsByEntryId = observable.map<string, StoredDraft>(
    {},
    { deep: false },
  );
  private readonly persistedDrafts: PersistedValue<StoredDraft[]>;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: Pick<AppServices, 'storage' | 'crashReporter'>,
    private readonly collection: EntryCollection,
  ) {
    this.persistedDrafts = new PersistedValue(services.storage, {
      key: 'journalDrafts',
      version: 1,
      schema: z.array(storedDraftSchema),
    });
  }

  /** Unreadable drafts must not stop the launch. */
  async load(): Promise<void> {
    try {
      const drafts = await this.persistedDrafts.load();
      runInAction(() =>
        drafts?.forEach((draft) =>
          this.draftsByEntryId.set(draft.entryId, draft),
        ),
      );
    } catch {
      this.services.crashReporter.recordError(
        new Error('The stored journal drafts are unreadable'),
      );
    }
  }

  /** Returns a guest's drafts and those of the account whose entries are shown. */
  listVisibleDrafts(): EditorState[] {
    return [...this.draftsByEntryId.values()].filter(
      ({ userId }) => userId === null || userId === this.collection.accountId,
    );
  }

  listUserDrafts(userId: string | null): EditorState[] {
    return [...this.draftsByEntryId.values()].filter(
      (draft) => draft.userId === userId,
    );
  }

  /** Covers every user's drafts. */
  listPhotoIds(): string[] {
    return [...this.draftsByEntryId.values()]
      .flatMap(({ basePhotos, addedPhotos }) => [...basePhotos, ...addedPhotos])
      .map(({ id }) => id);
  }

  saveDraft(state: EditorState): Promise<void> {
    const userId = this.collection.accountId;
    runInAction(() =>
      this.draftsByEntryId.set(state.entryId, { ...state, userId }),
    );
    return this.writeDrafts();
  }

  async removeDraft(entryId: string): Promise<void> {
    if (this.draftsByEntryId.has(entryId)) {
      runInAction(() => this.draftsByEntryId.delete(entryId));
      await this.writeDrafts();
    }
  }

  async removeUserDrafts(userId: string | null): Promise<void> {
    for (const { entryId } of this.listUserDrafts(userId)) {
      await this.removeDraft(entryId);
    }
  }

  /** Gives the drafts of `ownerId` to the account whose entries are shown. */
  async transferDrafts(ownerId: string): Promise<void> {
    for (const draft of this.listUserDrafts(ownerId)) {
      await this.saveDraft(draft);
    }
  }

  /** A failure does not interrupt the user: the editor still has the draft, and Save shows its own error. */
  private writeDrafts(): Promise<void> {
    this.lastWrite = this.lastWrite
      .then(() => this.persistedDrafts.save([...this.draftsByEntryId.values()]))
      .catch((error) => this.services.crashReporter.recordError(error));
    return this.lastWrite;
  }
}
