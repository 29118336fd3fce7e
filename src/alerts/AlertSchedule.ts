import {
  type AlertOffer,
  alertOfferSchema,
  type DeliveryReport,
} from '@earthshine/domain/alerts/alertApi';
import { DAY_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import { z } from 'zod';
import type {
  NotificationService,
  ScheduledAlert,
} from '../services/alertServices';
import type { Clock, KeyValueStorage } from '../services/coreServices';
import { PersistedValue } from '../stores/PersistedValue';

const STORAGE_KEY = 'alertSchedule';
/** An alert that is due sooner is displayed at once, because a trigger in the past is refused. */
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;
/** A record outlives its alert, so that a repeated offer is ignored even after the clock is set forward. */
const RECORD_LIFETIME_MS = 7 * DAY_MS;

const recordSchema = alertOfferSchema
  .pick({
    id: true,
    phenomenonId: true,
    replacesIds: true,
    kind: true,
    fireAt: true,
  })
  .extend({ isCancelled: z.boolean(), isReported: z.boolean() });
type AlertRecord = z.infer<typeof recordSchema>;

export interface ScheduleServices {
  clock: Clock;
  storage: KeyValueStorage;
  notifications: NotificationService;
}

/**
 * Turns offers into notifications, and records the outcome for the server.
 * All times are on the phone's clock. Calls must not overlap.
 */
export class AlertSchedule {
  private readonly records: PersistedValue<AlertRecord[]>;

  constructor(private readonly services: ScheduleServices) {
    this.records = new PersistedValue(services.storage, {
      key: STORAGE_KEY,
      version: 1,
      schema: z.array(recordSchema),
    });
  }

  async applyOffers(offers: AlertOffer[]): Promise<void> {
    await this.cancelAlerts((alert) =>
      offers.some(({ id, isRevoked }) => id === alert.id && isRevoked),
    );
    const records = await this.loadRecords();
    for (const offer of offers) {
      if (records.some(({ id }) => id === offer.id)) {
        await this.recreateTrigger(offer);
      } else {
        await this.applyNewOffer(offer);
      }
    }
  }

  /** An alert without a trigger has been displayed, and so is never recorded as cancelled. */
  async cancelAlerts(
    isMatch: (alert: ScheduledAlert) => boolean,
  ): Promise<void> {
    const { notifications } = this.services;
    for (const record of (await this.loadRecords()).filter(isMatch)) {
      if (await this.hasTrigger(record.id)) {
        await notifications.cancelScheduledAlert(record.id);
        await this.saveRecord(record, { isCancelled: true });
      }
    }
  }

  async clearAlerts(): Promise<void> {
    await this.services.notifications.removeAllAlerts();
    await this.services.storage.removeItem(STORAGE_KEY);
  }

  async createReport(): Promise<DeliveryReport> {
    const records = (await this.loadRecords()).filter(
      ({ isReported }) => !isReported,
    );
    return {
      scheduledIds: records
        .filter(({ isCancelled }) => !isCancelled)
        .map(({ id }) => id),
      cancelledIds: records
        .filter(({ isCancelled }) => isCancelled)
        .map(({ id }) => id),
    };
  }

  /** An alert that was cancelled while `report` was in flight stays unreported. */
  async markReported(report: DeliveryReport): Promise<void> {
    const minFireAt = this.services.clock.getTime() - RECORD_LIFETIME_MS;
    const records = await this.loadRecords();
    for (const record of records) {
      const reportedIds = record.isCancelled
        ? report.cancelledIds
        : report.scheduledIds;
      record.isReported ||= reportedIds.includes(record.id);
    }
    await this.records.save(
      records.filter(
        ({ isReported, fireAt }) =>
          !isReported || Date.parse(fireAt) > minFireAt,
      ),
    );
  }

  private async applyNewOffer(offer: AlertOffer): Promise<void> {
    const { clock, notifications } = this.services;
    if (offer.isRevoked || clock.getTime() > Date.parse(offer.expiresAt)) {
      return this.saveRecord(offer, { isCancelled: true });
    }
    // Recorded first, so that a crash can lose the alert but not repeat it.
    await this.saveRecord(offer, { isCancelled: false });
    try {
      await (this.isDue(offer)
        ? notifications.displayAlert(offer)
        : notifications.scheduleAlert(offer));
    } catch (error) {
      await this.saveRecord(offer, { isCancelled: true });
      throw error;
    }
  }

  /** Applies the latest text, and the phone's time zone, which an iOS trigger does not carry. */
  private async recreateTrigger(offer: AlertOffer): Promise<void> {
    if ((await this.hasTrigger(offer.id)) && !this.isDue(offer)) {
      await this.services.notifications.scheduleAlert(offer);
    }
  }

  private isDue({ fireAt }: AlertOffer): boolean {
    return (
      Date.parse(fireAt) < this.services.clock.getTime() + MIN_TRIGGER_DELAY_MS
    );
  }

  private async hasTrigger(alertId: string): Promise<boolean> {
    return (await this.services.notifications.listScheduledIds()).includes(
      alertId,
    );
  }

  private async loadRecords(): Promise<AlertRecord[]> {
    return (await this.records.load()) ?? [];
  }

  private async saveRecord(
    alert: ScheduledAlert,
    { isCancelled }: { isCancelled: boolean },
  ): Promise<void> {
    const otherRecords = (await this.loadRecords()).filter(
      ({ id }) => id !== alert.id,
    );
    await this.records.save([
      ...otherRecords,
      recordSchema.parse({ ...alert, isCancelled, isReported: false }),
    ]);
  }
}
