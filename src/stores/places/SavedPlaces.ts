import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import {
  type NamedPlace,
  toNamedPlace,
} from '@earthshine/domain/places/namedPlace';
import { MAX_PLACE_NAME_LENGTH } from '@earthshine/domain/places/savedPlaceApi';
import { computed, makeObservable, reaction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../api/client';
import { fetchNearestPlace } from '../../api/places';
import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/coreServices';
import type { AccountParticipant } from '../AccountParticipant';
import { ignoreRequestError } from '../ignoreRequestError';
import { exchangeRecords, pullChanges } from '../sync/exchangeRecords';
import type { LiveRecord } from '../sync/localRecord';
import { SyncedCollection } from '../sync/SyncedCollection';
import { type SyncDependencies, SyncScheduler } from '../sync/SyncScheduler';
import {
  getPlaceKey,
  hasOutdatedRules,
  SAVED_PLACE_FORMAT,
} from './savedPlace';

/** Each place takes one request, and hundreds of them would delay the app's other requests. */
const MAX_REFRESHED_PLACE_COUNT = 20;

type Services = Pick<AppServices, 'clock' | 'crashReporter' | 'storage'>;

/** The user's named places: local for a guest, and synced for an account. */
export class SavedPlaces implements AccountParticipant {
  readonly collection: SyncedCollection<NamedPlace>;

  private readonly scheduler: SyncScheduler;

  constructor(
    private readonly services: Services,
    private readonly dependencies: SyncDependencies & { api: ApiClient },
  ) {
    this.collection = new SyncedCollection(
      services,
      dependencies.session,
      SAVED_PLACE_FORMAT,
    );
    this.scheduler = new SyncScheduler(
      dependencies,
      services.crashReporter,
      async (run) => {
        await this.collection.attachToAccount(run.accountId);
        await pullChanges(this.collection, run);
        if (this.countUnsyncedRecords() > 0) {
          await this.deleteUnsyncedDuplicates();
          await exchangeRecords(this.collection, run);
        }
      },
    );
    makeObservable(this, { items: computed });
  }

  /** One place per position, by name. */
  get items(): NamedPlace[] {
    const placesByKey = new Map(
      this.collection
        .listVisibleRecords()
        .map(({ content }) => [getPlaceKey(content), content]),
    );
    return [...placesByKey.values()].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  }

  get hasSyncFailed(): boolean {
    return this.scheduler.status.hasFailed;
  }

  /** One code for each place that the server refused. */
  get refusalCodes(): string[] {
    return this.collection
      .listFailedRecords()
      .flatMap(({ errorCode }) => errorCode ?? []);
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  start(): Unsubscribe {
    const { deviceStatus } = this.dependencies;
    const stopSyncing = this.scheduler.start();
    const stopRefreshing = reaction(
      () => deviceStatus.isActive && this.items.map(getPlaceKey).join(),
      () =>
        deviceStatus.isActive &&
        this.refreshTimeZoneRules().catch(ignoreRequestError),
      { fireImmediately: true },
    );
    return () => {
      stopSyncing();
      stopRefreshing();
    };
  }

  findPlace(position: Coordinates): NamedPlace | undefined {
    return this.items.find(
      (place) => getPlaceKey(place) === getPlaceKey(position),
    );
  }

  /** Keeps the name of a place that is already saved. Truncates a gazetteer name that exceeds the limit. */
  async addPlace(place: NamedPlace): Promise<void> {
    if (!this.findPlace(place)) {
      const name = Array.from(place.name)
        .slice(0, MAX_PLACE_NAME_LENGTH)
        .join('');
      await this.savePlace(place, name);
    }
  }

  /** Adds or renames `place`. Resolves when it is stored on the phone. The sync follows. */
  async savePlace(place: NamedPlace, name: string): Promise<void> {
    const existingIds = this.listRecordsAt(place).map(({ id }) => id);
    for (const id of existingIds.length > 0 ? existingIds : [createUuid()]) {
      await this.collection.saveRecord(id, (previous) => ({
        ...(previous ?? place),
        name,
      }));
    }
    this.syncPlaces();
  }

  async deletePlace(position: Coordinates): Promise<void> {
    for (const { id } of this.listRecordsAt(position)) {
      await this.collection.deleteRecord(id);
    }
    this.syncPlaces();
  }

  /** Resolves when the sync has ended, whether or not it succeeded. */
  syncPlaces(): Promise<void> {
    return this.scheduler.requestSync();
  }

  async retryRefusedPlaces(): Promise<void> {
    await this.collection.retryFailedRecords();
    await this.syncPlaces();
  }

  async handleSignIn(): Promise<void> {
    this.syncPlaces();
  }

  async syncBeforeSignOut(): Promise<number> {
    await this.syncPlaces();
    return this.countUnsyncedRecords();
  }

  stopWork(): Promise<void> {
    return this.scheduler.cancelSync();
  }

  clearAccountData(accountId: string): Promise<void> {
    return this.collection.removeAccountRecords(accountId);
  }

  /** Returns several only if two phones uploaded the place at the same time. */
  private listRecordsAt(position: Coordinates): LiveRecord<NamedPlace>[] {
    return this.collection
      .listVisibleRecords()
      .filter(({ content }) => getPlaceKey(content) === getPlaceKey(position));
  }

  private countUnsyncedRecords(): number {
    return this.collection
      .listUserRecords(this.dependencies.session.accountId)
      .filter(({ syncState }) => syncState !== 'synced').length;
  }

  private async deleteUnsyncedDuplicates(): Promise<void> {
    const records = this.collection.listVisibleRecords();
    const syncedKeys = new Set(
      records
        .filter(({ syncState }) => syncState === 'synced')
        .map(({ content }) => getPlaceKey(content)),
    );
    for (const { id, syncState, content } of records) {
      if (syncState === 'pending' && syncedKeys.has(getPlaceKey(content))) {
        await this.collection.deleteRecord(id);
      }
    }
  }

  /** Writes once, because each write renders every list of places again. */
  private async refreshTimeZoneRules(): Promise<void> {
    const { table } = this.collection;
    const now = this.services.clock.getTime();
    const outdatedRecords = this.collection
      .listVisibleRecords()
      .filter(({ content }) => hasOutdatedRules(content, now))
      .slice(0, MAX_REFRESHED_PLACE_COUNT);
    const nearestPlaces = await Promise.all(
      outdatedRecords.map(({ content }) =>
        fetchNearestPlace(this.dependencies.api, content),
      ),
    );
    await table.writeRecords(() =>
      outdatedRecords.flatMap(({ id }, index) => {
        const record = table.getRecord(id);
        const { timeZoneRules } = toNamedPlace(nearestPlaces[index]);
        return record?.content
          ? { ...record, content: { ...record.content, timeZoneRules } }
          : [];
      }),
    );
  }
}
