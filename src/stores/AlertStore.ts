import type { AlertPrefs } from '@earthshine/domain/alerts/alertPrefs';
import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { makeAutoObservable, reaction, runInAction } from 'mobx';
import {
  type AlertChanges,
  isExcludedByChanges,
  NO_CHANGES,
} from '../alerts/alertChanges';
import { AlertOutbox } from '../alerts/AlertOutbox';
import { AlertSync } from '../alerts/AlertSync';
import { fetchAlertPrefs, fetchFollows } from '../api/alerts';
import { createAlertQueryKey } from '../queries/alertQueryKeys';
import type { Runtime } from '../runtime/runtime';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/coreServices';
import type { AccountParticipant } from './AccountParticipant';

type Dependencies = Pick<
  Runtime,
  | 'authenticatedApi'
  | 'storage'
  | 'queryClient'
  | 'deviceStatus'
  | 'session'
  | 'preferences'
  | 'places'
>;

/** Takes the user's alert choices. Each applies on the phone at once, and reaches the server when it can. */
export class AlertStore implements AccountParticipant {
  hasPermission = true;
  /** This phone's token; null until there is a user. */
  pushToken: string | null = null;

  private readonly outbox: AlertOutbox;
  private readonly sync: AlertSync;

  constructor(
    private readonly services: AppServices,
    private readonly dependencies: Dependencies,
  ) {
    this.outbox = new AlertOutbox(dependencies);
    this.sync = new AlertSync(services, dependencies, this.outbox);
    makeAutoObservable<this, 'services' | 'dependencies'>(this, {
      services: false,
      dependencies: false,
    });
  }

  get unsentChanges(): AlertChanges {
    return this.outbox.changes;
  }

  get checkedAt(): number | null {
    return this.sync.checkedAt;
  }

  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.sync.load()]);
  }

  /** Syncs at launch, in the foreground, and whenever an input of the request changes. */
  start(): Unsubscribe {
    const { backgroundSync, notifications, crashReporter } = this.services;
    const { deviceStatus, session, places, preferences, queryClient } =
      this.dependencies;
    const subscriptions = [
      backgroundSync.attachApp(() => this.syncAlerts()),
      notifications.onDelivery(() =>
        queryClient.invalidateQueries({
          queryKey: createAlertQueryKey(session, 'inbox'),
        }),
      ),
      reaction(
        () => [
          deviceStatus.isForeground,
          deviceStatus.isOnline,
          session.token,
          places.currentPosition,
          preferences.units,
          preferences.timeFormat,
        ],
        () => {
          if (deviceStatus.isForeground) {
            this.readDeviceState().catch((error) =>
              crashReporter.recordError(error),
            );
            this.prefetchSettings();
            this.syncAlerts();
          }
        },
        { fireImmediately: true },
      ),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.sync.stop();
    };
  }

  syncAlerts(): Promise<void> {
    return this.sync.syncAlerts();
  }

  /** Shows the system's prompt if needed. Resolves to true when notifications are allowed. */
  async requestPermission(): Promise<boolean> {
    await this.services.notifications.requestPermission();
    await this.readDeviceState();
    return this.hasPermission;
  }

  /** Switches alerts on, and makes this phone the alert device. */
  async enableAlerts(): Promise<void> {
    if (!this.dependencies.session.isDeletionPending) {
      await this.registerDevice();
      await this.updatePrefs({ enabled: true, pushToken: this.pushToken });
    }
  }

  updatePrefs(prefs: Partial<AlertPrefs>): Promise<void> {
    return this.applyChanges({ prefs });
  }

  setFollowed(
    phenomenon: PhenomenonSummary,
    isFollowed: boolean,
  ): Promise<void> {
    return this.applyChanges({ follows: [{ phenomenon, isFollowed }] });
  }

  async markOpened(alertId: string): Promise<void> {
    if (this.dependencies.session.user) {
      await this.applyChanges({ openedIds: [alertId] });
    }
  }

  /** The alerts may be another user's. The next sync offers the account's own again. */
  async handleSignIn(): Promise<void> {
    await this.services.pushGateway.cancelAlerts?.(() => true);
    this.syncAlerts();
  }

  /** Unsent alert settings are not worth a question, so they count as no record. */
  async syncBeforeSignOut(): Promise<number> {
    if (this.dependencies.deviceStatus.isOnline) {
      await this.sync.releaseAlerts();
    }
    return 0;
  }

  async clearAccountData(): Promise<void> {
    await this.services.pushGateway.clearAlerts?.();
    await this.outbox.discardChanges();
    await this.sync.saveCheckedAt(null);
  }

  async handleDeletionRequest(): Promise<void> {
    await this.services.pushGateway.cancelAlerts?.(() => true);
  }

  async clearDeviceData(): Promise<void> {
    await this.services.pushGateway.clearAlerts?.();
  }

  private async applyChanges(fields: Partial<AlertChanges>): Promise<void> {
    const changes = { ...NO_CHANGES, ...fields };
    const { pushGateway, locale } = this.services;
    const localWork = Promise.all([
      this.outbox.addChanges(changes),
      pushGateway.cancelAlerts?.((alert) =>
        isExcludedByChanges(alert, changes, locale),
      ),
    ]);
    // Not after `localWork`, so that a full disk does not keep the change from the server.
    this.syncAlerts();
    await localWork;
  }

  /** Lets the user unfollow or switch off offline, without having opened the settings before. */
  private prefetchSettings(): void {
    const { authenticatedApi, queryClient, session } = this.dependencies;
    if (session.user) {
      queryClient.prefetchQuery({
        queryKey: createAlertQueryKey(session, 'alertPrefs'),
        queryFn: () => fetchAlertPrefs(authenticatedApi),
      });
      queryClient.prefetchQuery({
        queryKey: createAlertQueryKey(session, 'follows'),
        queryFn: () => fetchFollows(authenticatedApi),
      });
    }
  }

  private async readDeviceState(): Promise<void> {
    const hasPermission = await this.services.notifications.hasPermission();
    runInAction(() => {
      this.hasPermission = hasPermission;
    });
    if (this.dependencies.session.token !== null) {
      await this.registerDevice();
    }
  }

  private async registerDevice(): Promise<void> {
    const pushToken = await this.services.pushGateway.register();
    runInAction(() => {
      this.pushToken = pushToken;
    });
  }
}
