import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import type { FollowedPhenomenon } from '@earthshine/domain/alerts/bestVerdict';
import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import { saveAlertOpened, saveAlertPrefs, saveFollow } from '../api/alerts';
import {
  type AlertQueryName,
  createAlertQueryKey,
} from '../queries/alertQueryKeys';
import type { Runtime } from '../runtime/runtime';
import { PersistedValue } from '../stores/PersistedValue';
import {
  type AlertChanges,
  alertChangesSchema,
  applyFollowChanges,
  applyInboxChanges,
  mergeChanges,
  NO_CHANGES,
} from './alertChanges';

const entrySchema = z
  .object({
    /** Null for a guest's changes, which carry over to the account at sign-in. */
    accountId: z.string().nullable(),
    changes: alertChangesSchema,
  })
  .nullable();
type Entry = z.infer<typeof entrySchema>;

type Dependencies = Pick<
  Runtime,
  'authenticatedApi' | 'storage' | 'queryClient' | 'session'
>;

/** Stores the user's changes until the server has them. Screens show them over the cached responses. */
export class AlertOutbox {
  private entry: Entry = null;
  private readonly persisted: PersistedValue<Entry>;

  constructor(private readonly dependencies: Dependencies) {
    this.persisted = new PersistedValue(dependencies.storage, {
      key: 'alertOutbox',
      version: 1,
      schema: entrySchema,
    });
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** The changes of an account whose session has expired wait until it signs in again. */
  get changes(): AlertChanges {
    const { entry } = this;
    const { accountId } = this.dependencies.session;
    return entry && [null, accountId].includes(entry.accountId)
      ? entry.changes
      : NO_CHANGES;
  }

  get isEmpty(): boolean {
    return this.changes === NO_CHANGES;
  }

  async load(): Promise<void> {
    const entry = await this.persisted.load();
    runInAction(() => {
      this.entry = entry;
    });
  }

  addChanges(changes: AlertChanges): Promise<void> {
    return this.saveEntry({
      accountId: this.dependencies.session.accountId,
      changes: mergeChanges(this.changes, changes),
    });
  }

  discardChanges(): Promise<void> {
    return this.saveEntry(null);
  }

  /** Every request is idempotent, so a failure or a change made meanwhile resends them all. */
  async sendChanges(): Promise<void> {
    while (!this.isEmpty) {
      const { changes } = this;
      await this.dependencies.session.ensureSession();
      await this.sendFollows(changes);
      await this.sendPrefs(changes);
      await this.sendOpenedIds(changes);
      if (this.changes === changes) {
        await this.discardChanges();
      }
    }
  }

  private async sendFollows(changes: AlertChanges): Promise<void> {
    for (const { phenomenon, isFollowed } of changes.follows) {
      await saveFollow(
        this.dependencies.authenticatedApi,
        phenomenon.id,
        isFollowed,
      );
    }
    if (changes.follows.length > 0) {
      await this.updateQuery<FollowedPhenomenon[]>(
        'follows',
        (phenomena = []) => applyFollowChanges(phenomena, changes),
      );
    }
  }

  private async sendPrefs({ prefs }: AlertChanges): Promise<void> {
    if (Object.keys(prefs).length > 0) {
      const savedPrefs = await saveAlertPrefs(
        this.dependencies.authenticatedApi,
        prefs,
      );
      await this.updateQuery('alertPrefs', () => savedPrefs);
    }
  }

  private async sendOpenedIds(changes: AlertChanges): Promise<void> {
    for (const alertId of changes.openedIds) {
      await saveAlertOpened(this.dependencies.authenticatedApi, alertId);
    }
    if (changes.openedIds.length > 0) {
      await this.updateQuery<InboxItem[]>('inbox', (items = []) =>
        applyInboxChanges(items, changes),
      );
    }
  }

  /** Replaces a fetch in flight, whose response may predate the change. */
  private async updateQuery<Data>(
    name: AlertQueryName,
    updateData: (data: Data | undefined) => Data,
  ): Promise<void> {
    const { queryClient, session } = this.dependencies;
    const queryKey = createAlertQueryKey(session, name);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Data>(queryKey, updateData);
    queryClient.invalidateQueries({ queryKey });
  }

  private saveEntry(entry: Entry): Promise<void> {
    this.entry = entry;
    return this.persisted.save(entry);
  }
}
