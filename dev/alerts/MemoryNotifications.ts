import type { AlertOffer } from '@earthshine/domain/alerts/alertApi';
import type {
  NotificationService,
  OpenedAlert,
} from '../../src/services/alertServices';
import type { Clock, Unsubscribe } from '../../src/services/coreServices';

export type DisplayedAlert = AlertOffer & { displayedAt: number };

/** Stands in for the phone's notification center in tests, the simulation and the preview. */
export class MemoryNotifications implements NotificationService {
  isAllowed = true;
  scheduled: AlertOffer[] = [];
  displayed: DisplayedAlert[] = [];
  launchAlert: OpenedAlert | null = null;

  private pressListener: ((alert: OpenedAlert) => void) | null = null;
  private readonly deliveryListeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async displayAlert(alert: AlertOffer): Promise<void> {
    this.deliverAlert({ ...alert, displayedAt: this.clock.getTime() });
  }

  async scheduleAlert(alert: AlertOffer): Promise<void> {
    if (Date.parse(alert.fireAt) <= this.clock.getTime()) {
      throw new Error(`fireAt must be in the future, but is ${alert.fireAt}`);
    }
    await this.cancelScheduledAlert(alert.id);
    this.scheduled.push(alert);
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduled.map(({ id }) => id);
  }

  async cancelScheduledAlert(alertId: string): Promise<void> {
    this.scheduled = this.scheduled.filter(({ id }) => id !== alertId);
  }

  async removeAllAlerts(): Promise<void> {
    this.scheduled = [];
    this.displayed = [];
  }

  async getLaunchAlert(): Promise<OpenedAlert | null> {
    return this.launchAlert;
  }

  onPress(listener: (alert: OpenedAlert) => void): void {
    this.pressListener = listener;
  }

  onDelivery(listener: () => void): Unsubscribe {
    this.deliveryListeners.add(listener);
    return () => this.deliveryListeners.delete(listener);
  }

  /** Displays each scheduled alert whose time has come, as the system does. */
  fireDueAlerts(): void {
    const dueAlerts = this.scheduled.filter(
      ({ fireAt }) => Date.parse(fireAt) <= this.clock.getTime(),
    );
    this.scheduled = this.scheduled.filter(
      (alert) => !dueAlerts.includes(alert),
    );
    for (const alert of dueAlerts) {
      this.deliverAlert({ ...alert, displayedAt: Date.parse(alert.fireAt) });
    }
  }

  pressAlert(alert: OpenedAlert): void {
    this.pressListener?.(alert);
  }

  protected deliverAlert(alert: DisplayedAlert): void {
    this.displayed.push(alert);
    this.deliveryListeners.forEach((listener) => listener());
  }
}
