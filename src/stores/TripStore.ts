import { DAY_MS } from '@earthshine/domain/time/durations';
import { observable, reaction, runInAction } from 'mobx';
import { z } from 'zod';
import { TaskQueue } from '../alerts/TaskQueue';
import { fetchOutlook, fetchPhenomenon } from '../api/catalog';
import type { ApiClient } from '../api/client';
import type {
  Clock,
  CoreServices,
  Unsubscribe,
} from '../services/coreServices';
import type { DeviceStatusStore } from './DeviceStatusStore';
import { ignoreRequestError } from './ignoreRequestError';
import { PersistedValue } from './PersistedValue';
import { getTripKey, type TripItem, tripItemSchema } from './trip/tripItem';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;

interface Dependencies {
  api: ApiClient;
  deviceStatus: DeviceStatusStore;
}

/** The trip list, which is stored only on the phone. */
export class TripStore {
  private readonly storedItems = observable.box<TripItem[]>([], {
    deep: false,
  });
  private readonly writeQueue = new TaskQueue();
  private readonly clock: Clock;
  private readonly persisted: PersistedValue<TripItem[]>;

  constructor(
    { storage, clock }: Pick<CoreServices, 'storage' | 'clock'>,
    private readonly dependencies: Dependencies,
  ) {
    this.clock = clock;
    this.persisted = new PersistedValue(storage, {
      key: 'tripList',
      version: 1,
      schema: z.array(tripItemSchema),
    });
  }

  get items(): TripItem[] {
    return this.storedItems.get();
  }

  async load(): Promise<void> {
    const items = await this.persisted.load();
    runInAction(() => this.storedItems.set(items ?? []));
  }

  /** Refreshes outdated items at launch, in the foreground, on reconnection and after an addition. */
  start(): Unsubscribe {
    const { deviceStatus } = this.dependencies;
    return reaction(
      () => deviceStatus.isActive && this.items.length,
      () => deviceStatus.isActive && this.refreshOutdatedItems(),
      { fireImmediately: true },
    );
  }

  findItem(key: string): TripItem | undefined {
    return this.items.find((item) => getTripKey(item) === key);
  }

  addItem(item: TripItem): Promise<void> {
    return this.writeItems(() => [...this.listOtherItems(item), item]);
  }

  removeItem(item: TripItem): Promise<void> {
    return this.writeItems(() => this.listOtherItems(item));
  }

  private listOtherItems(item: TripItem): TripItem[] {
    return this.items.filter((other) => getTripKey(other) !== getTripKey(item));
  }

  private async refreshOutdatedItems(): Promise<void> {
    for (const item of this.items) {
      if (this.clock.getTime() - item.refreshedAt > REFRESH_INTERVAL_MS) {
        await this.refreshItem(item).catch(ignoreRequestError);
      }
    }
  }

  private async refreshItem(item: TripItem): Promise<void> {
    const { api } = this.dependencies;
    const [detail, outlook] = await Promise.all([
      fetchPhenomenon(api, item.phenomenon.id),
      // Unlike a site id, a position stays valid when the catalog changes.
      fetchOutlook(api, item.phenomenon.id, {
        lat: item.site?.lat,
        lon: item.site?.lon,
      }),
    ]);
    const changes = { detail, outlook, refreshedAt: this.clock.getTime() };
    await this.writeItems(() =>
      this.items.map((other) =>
        getTripKey(other) === getTripKey(item)
          ? { ...other, ...changes }
          : other,
      ),
    );
  }

  /** Calls `getItems` after the earlier writes. Its result becomes visible once it is stored. */
  private writeItems(getItems: () => TripItem[]): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const items = getItems();
      await this.persisted.save(items);
      runInAction(() => this.storedItems.set(items));
    });
  }
}
