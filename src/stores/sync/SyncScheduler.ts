import { MINUTE_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import { observable, reaction, runInAction } from 'mobx';
import { type ApiClient, RequestError } from '../../api/client';
import type { SyncRun } from '../../api/sync';
import type { CrashReporter } from '../../services/accountServices';
import type { Unsubscribe } from '../../services/coreServices';
import type { DeviceStatusStore } from '../DeviceStatusStore';
import type { SessionStore } from '../SessionStore';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface SyncDependencies {
  authenticatedApi: ApiClient;
  session: SessionStore;
  deviceStatus: DeviceStatusStore;
}

/** Runs one sync at a time for the signed-in account. Once started, it retries a failed sync with back-off. */
export class SyncScheduler {
  /** `hasFailed` is true when the last sync failed although the phone was online. */
  readonly status = observable({ hasFailed: false });

  private isStarted = false;
  private lastSync: Promise<void> = Promise.resolve();
  private isSyncQueued = false;
  private abortController = new AbortController();
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly crashReporter: CrashReporter,
    private readonly runSync: (run: SyncRun) => Promise<void>,
  ) {}

  /** Syncs at launch, in the foreground and on reconnection. */
  start(): Unsubscribe {
    const { deviceStatus } = this.dependencies;
    this.isStarted = true;
    const stopReacting = reaction(
      () => deviceStatus.isActive,
      (isActive) => {
        clearTimeout(this.retryTimer);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
        if (isActive) {
          this.requestSync();
        }
      },
      { fireImmediately: true },
    );
    return () => {
      this.isStarted = false;
      stopReacting();
      this.cancelSync();
    };
  }

  /** Resolves when a sync that started after this call has ended, whether or not it succeeded. */
  requestSync(): Promise<void> {
    if (!this.isSyncQueued) {
      this.isSyncQueued = true;
      this.lastSync = this.lastSync.then(() => this.runQueuedSync());
    }
    return this.lastSync;
  }

  /** Resolves when no sync is running. */
  cancelSync(): Promise<void> {
    this.isSyncQueued = false;
    clearTimeout(this.retryTimer);
    this.abortController.abort();
    return this.lastSync;
  }

  private async runQueuedSync(): Promise<void> {
    const { authenticatedApi: api, session } = this.dependencies;
    const { accountId, token } = session;
    const isCancelled = !this.isSyncQueued;
    this.isSyncQueued = false;
    if (isCancelled || accountId === null || token === null) {
      return;
    }

    clearTimeout(this.retryTimer);
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const stopWatchingToken = reaction(
      () => session.token,
      () => this.abortController.abort(),
    );
    try {
      await this.runSync({ api, accountId, signal });
      this.handleSuccess();
    } catch (error) {
      if (!signal.aborted) {
        this.handleFailure(error);
      }
    } finally {
      stopWatchingToken();
    }
  }

  private handleSuccess(): void {
    runInAction(() => {
      this.status.hasFailed = false;
    });
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  private handleFailure(error: unknown): void {
    const { isActive } = this.dependencies.deviceStatus;
    runInAction(() => {
      this.status.hasFailed = isActive;
    });
    if (!(error instanceof RequestError)) {
      this.crashReporter.recordError(error);
    }
    if (this.isStarted && isActive) {
      this.retryTimer = setTimeout(() => this.requestSync(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }
}
