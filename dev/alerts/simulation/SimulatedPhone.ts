import type { InboxItem } from '@earthshine/domain/alerts/alertApi';
import type { AlertPrefs } from '@earthshine/domain/alerts/alertPrefs';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { createRandom, pickItem } from '../../../bench/support/random';
import { LocalPushGateway } from '../../../src/alerts/LocalPushGateway';
import {
  fetchInbox,
  saveAlertPrefs,
  saveFollow,
} from '../../../src/api/alerts';
import {
  type ApiClient,
  createApiClient,
  createTokenHeaders,
} from '../../../src/api/client';
import type { Clock } from '../../../src/services/coreServices';
import { createMemoryStorage } from '../../memoryStorage';
import {
  type DisplayedAlert,
  MemoryNotifications,
} from '../MemoryNotifications';

const SKIPPED_SYNC_PROBABILITY = 0.2;
const CONCURRENT_SYNC_PROBABILITY = 0.3;
const LOST_RESPONSE_PROBABILITY = 0.15;

class LostResponseError extends Error {}

export interface City extends Coordinates {
  timeZone: string;
}

export interface UserProfile {
  city: City;
  prefs: Pick<AlertPrefs, 'quietStart' | 'quietEnd' | 'minVerdict'>;
  followedIds: string[];
  /** The phone's time minus the true time. */
  clockSkewMs: number;
}

/** The production gateway on a phone that misses syncs, repeats them and loses responses. */
export class SimulatedPhone {
  /** The times of the syncs that lost no response. */
  readonly syncTimes: number[] = [];

  private readonly notifications: MemoryNotifications;
  private readonly gateway: LocalPushGateway;
  private readonly apis: ApiClient[];
  private readonly getRandom: () => number;
  private lossProbability = 0;

  constructor(
    readonly profile: UserProfile,
    urls: string[],
    private readonly clock: Clock,
    seed: number,
  ) {
    this.getRandom = createRandom(seed);
    const phoneClock = { getTime: () => clock.getTime() + profile.clockSkewMs };
    this.notifications = new MemoryNotifications(phoneClock);
    this.gateway = new LocalPushGateway({
      clock: phoneClock,
      storage: createMemoryStorage(),
      notifications: this.notifications,
    });
    this.apis = urls.map(createApiClient);
    for (const api of this.apis) {
      api.interceptors.response.use((response) => {
        if (this.getRandom() < this.lossProbability) {
          throw new LostResponseError();
        }
        return response;
      });
    }
  }

  async createUser(): Promise<void> {
    const [api] = this.apis;
    const { token } = (await api.post('/auth/guest')).data;
    for (const { defaults } of this.apis) {
      Object.assign(defaults.headers.common, createTokenHeaders(token));
    }
    await saveAlertPrefs(api, {
      ...this.profile.prefs,
      enabled: true,
      pushToken: await this.gateway.register(),
    });
    for (const phenomenonId of this.profile.followedIds) {
      await saveFollow(api, phenomenonId, true);
    }
  }

  /** Syncs with neither server, one, or both at once. */
  async runBackgroundTask(): Promise<void> {
    this.notifications.fireDueAlerts();
    if (this.getRandom() < SKIPPED_SYNC_PROBABILITY) {
      return;
    }
    this.lossProbability = LOST_RESPONSE_PROBABILITY;
    const apis =
      this.getRandom() < CONCURRENT_SYNC_PROBABILITY
        ? this.apis
        : [pickItem(this.apis, this.getRandom)];
    await Promise.all(apis.map((api) => this.syncAlerts(api)));
  }

  /** `displayedAt` is the true time. */
  listDisplayedAlerts(): DisplayedAlert[] {
    return this.notifications.displayed.map((alert) => ({
      ...alert,
      displayedAt: alert.displayedAt - this.profile.clockSkewMs,
    }));
  }

  /** Sends the last report over a reliable network, and then reads the inbox. */
  async fetchFinalInbox(): Promise<InboxItem[]> {
    const [authenticatedApi] = this.apis;
    this.lossProbability = 0;
    await this.gateway.sendReport({ authenticatedApi, isCurrent: () => true });
    return fetchInbox(authenticatedApi);
  }

  private async syncAlerts(authenticatedApi: ApiClient): Promise<void> {
    try {
      await this.gateway.syncAlerts(
        { authenticatedApi, isCurrent: () => true },
        { ...this.profile.city, units: 'metric', timeFormat: '24h' },
      );
      this.syncTimes.push(this.clock.getTime());
    } catch (error) {
      if (!(error instanceof LostResponseError)) {
        throw error;
      }
    }
  }
}
