import { isAlertDevice } from '@earthshine/domain/alerts/alertPrefs';
import { roundCoordinates } from '@earthshine/domain/geo/coordinates';
import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import { fetchAlertPrefs } from '../api/alerts';
import { RequestError } from '../api/client';
import type { Runtime } from '../runtime/runtime';
import type { GatewayConnection } from '../services/alertServices';
import type { AppServices } from '../services/AppServices';
import { PersistedValue } from '../stores/PersistedValue';
import type { AlertOutbox } from './AlertOutbox';
import { TaskQueue } from './TaskQueue';

/** About 10 km. */
const POSITION_DECIMAL_PLACES = 1;

type Dependencies = Pick<
  Runtime,
  'authenticatedApi' | 'session' | 'preferences' | 'places'
>;

/** Sends the outbox, and only then lets the gateway request alerts. */
export class AlertSync {
  /** The time of the last successful request for alerts. */
  checkedAt: number | null = null;

  private isStopped = false;
  private waitingSync: Promise<void> | null = null;
  private readonly queue = new TaskQueue();
  private readonly persistedCheckedAt: PersistedValue<number | null>;

  constructor(
    private readonly services: AppServices,
    private readonly dependencies: Dependencies,
    private readonly outbox: AlertOutbox,
  ) {
    this.persistedCheckedAt = new PersistedValue(services.storage, {
      key: 'alertsCheckedAt',
      version: 1,
      schema: z.number().nullable(),
    });
    makeAutoObservable<this, 'services' | 'dependencies' | 'waitingSync'>(
      this,
      { services: false, dependencies: false, waitingSync: false },
    );
  }

  async load(): Promise<void> {
    const checkedAt = await this.persistedCheckedAt.load();
    runInAction(() => {
      this.checkedAt = checkedAt;
    });
  }

  /** Runs after the sync in progress. Calls that arrive meanwhile share one run. */
  syncAlerts(): Promise<void> {
    this.waitingSync ??= this.runTask(() => {
      this.waitingSync = null;
      return this.runSync();
    });
    return this.waitingSync;
  }

  /** Cancels and reports every scheduled alert, so that none reaches the inbox undelivered. */
  releaseAlerts(): Promise<void> {
    return this.runTask(async () => {
      await this.outbox.sendChanges();
      await this.cancelAndReport(this.createConnection());
    });
  }

  /** Discards the responses in flight, which must not reach the next runtime's schedule. */
  stop(): void {
    this.isStopped = true;
  }

  saveCheckedAt(checkedAt: number | null): Promise<void> {
    this.checkedAt = checkedAt;
    return this.persistedCheckedAt.save(checkedAt);
  }

  /** Never rejects: the next sync repeats whatever failed. */
  private async runTask(task: () => Promise<void>): Promise<void> {
    try {
      await this.queue.runTask(task);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        this.services.crashReporter.recordError(error);
      }
    }
  }

  private async runSync(): Promise<void> {
    const { pushGateway, clock, locale } = this.services;
    const { preferences, places } = this.dependencies;
    if (this.isStopped) {
      return;
    }
    await this.outbox.sendChanges();
    const connection = this.createConnection();
    const position = places.currentPosition;
    if (!(await this.canReceiveAlerts(connection)) || !position) {
      return this.cancelAndReport(connection);
    }
    await pushGateway.syncAlerts?.(connection, {
      ...roundCoordinates(position, POSITION_DECIMAL_PLACES),
      timeZone: locale.getTimeZone(),
      units: preferences.units,
      timeFormat: preferences.timeFormat,
    });
    if (connection.isCurrent()) {
      await this.saveCheckedAt(clock.getTime());
    }
  }

  /** Asks the server, because another phone can switch alerts off or take them over. */
  private async canReceiveAlerts(
    connection: GatewayConnection,
  ): Promise<boolean> {
    const { notifications, pushGateway } = this.services;
    if (!(await notifications.hasPermission())) {
      return false;
    }
    const prefs = await fetchAlertPrefs(connection.authenticatedApi);
    return (
      connection.isCurrent() &&
      isAlertDevice(prefs, await pushGateway.register())
    );
  }

  private async cancelAndReport(connection: GatewayConnection): Promise<void> {
    const { pushGateway } = this.services;
    if (connection.isCurrent()) {
      await pushGateway.cancelAlerts?.(() => true);
      await pushGateway.sendReport?.(connection);
    }
  }

  private createConnection(): GatewayConnection {
    const { authenticatedApi, session } = this.dependencies;
    const { token } = session;
    return {
      authenticatedApi,
      isCurrent: () =>
        !this.isStopped &&
        token !== null &&
        session.token === token &&
        this.outbox.isEmpty,
    };
  }
}
