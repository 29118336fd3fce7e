import type { DeliveryReport } from '@earthshine/domain/alerts/alertApi';
import { convertToPhoneClock } from '@earthshine/domain/alerts/clockSkew';
import { v4 as createUuid } from 'uuid';
import { requestOffers, sendDeliveryReport } from '../api/alerts';
import type {
  GatewayConnection,
  OpenedAlert,
  PushGateway,
  ScheduledAlert,
  SyncParameters,
} from '../services/alertServices';
import type { Unsubscribe } from '../services/coreServices';
import { AlertSchedule, type ScheduleServices } from './AlertSchedule';
import { TaskQueue } from './TaskQueue';

const INSTALLATION_ID_KEY = 'installationId';
/** Replacing an alert takes three requests. A report that remains goes with the next sync. */
const MAX_REQUEST_COUNT = 4;

function isEmptyReport({
  scheduledIds,
  cancelledIds,
}: DeliveryReport): boolean {
  return scheduledIds.length + cancelledIds.length === 0;
}

/** Delivers alerts without a push vendor: it fetches them ahead of time, and schedules local notifications. */
export class LocalPushGateway implements PushGateway {
  private readonly schedule: AlertSchedule;
  /** Orders all local work. Requests run outside it, so that a cancellation never waits for the network. */
  private readonly queue = new TaskQueue();
  private readonly pressedIds = new Set<string>();
  private openListener: ((alert: OpenedAlert) => void) | null = null;
  private undeliveredPress: OpenedAlert | null = null;

  constructor(private readonly services: ScheduleServices) {
    this.schedule = new AlertSchedule(services);
    services.notifications.onPress((alert) => this.handlePress(alert));
  }

  register(): Promise<string> {
    const { storage } = this.services;
    return this.queue.runTask(async () => {
      const storedId = await storage.getItem(INSTALLATION_ID_KEY);
      if (storedId !== null) {
        return storedId;
      }
      const installationId = createUuid();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    });
  }

  onOpen(listener: (alert: OpenedAlert) => void): Unsubscribe {
    this.openListener = listener;
    this.deliverPress();
    this.services.notifications
      .getLaunchAlert()
      .then((alert) => alert && this.handlePress(alert));
    return () => {
      this.openListener = null;
    };
  }

  async syncAlerts(
    connection: GatewayConnection,
    parameters: SyncParameters,
  ): Promise<void> {
    const { clock } = this.services;
    let report = await this.createReport();
    for (
      let requestCount = 0;
      requestCount < MAX_REQUEST_COUNT && connection.isCurrent();
      requestCount += 1
    ) {
      const request = {
        ...parameters,
        ...report,
        pushToken: await this.register(),
      };
      const start = clock.getTime();
      const response = await requestOffers(
        connection.authenticatedApi,
        request,
      );
      const offers = convertToPhoneClock(response, {
        start,
        end: clock.getTime(),
      });
      await this.applyResponse(connection, async () => {
        await this.schedule.markReported(request);
        await this.schedule.applyOffers(offers);
      });
      report = await this.createReport();
      if (isEmptyReport(report)) {
        return;
      }
    }
  }

  async sendReport(connection: GatewayConnection): Promise<void> {
    const report = await this.createReport();
    if (!isEmptyReport(report)) {
      await sendDeliveryReport(connection.authenticatedApi, report);
      await this.applyResponse(connection, () =>
        this.schedule.markReported(report),
      );
    }
  }

  cancelAlerts(isMatch: (alert: ScheduledAlert) => boolean): Promise<void> {
    return this.queue.runTask(() => this.schedule.cancelAlerts(isMatch));
  }

  clearAlerts(): Promise<void> {
    this.undeliveredPress = null;
    return this.queue.runTask(() => this.schedule.clearAlerts());
  }

  private createReport(): Promise<DeliveryReport> {
    return this.queue.runTask(() => this.schedule.createReport());
  }

  /** Treats an outdated response as lost, so that it restores nothing after an unfollow, sign-out or deletion. */
  private applyResponse(
    connection: GatewayConnection,
    updateSchedule: () => Promise<void>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      if (connection.isCurrent()) {
        await updateSchedule();
      }
    });
  }

  private handlePress(alert: OpenedAlert): void {
    if (!this.pressedIds.has(alert.id)) {
      this.pressedIds.add(alert.id);
      this.undeliveredPress = alert;
      this.deliverPress();
    }
  }

  private deliverPress(): void {
    if (this.openListener && this.undeliveredPress) {
      this.openListener(this.undeliveredPress);
      this.undeliveredPress = null;
    }
  }
}
