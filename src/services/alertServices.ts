import type {
  AlertOffer,
  SyncRequest,
} from '@earthshine/domain/alerts/alertApi';
import type { ApiClient } from '../api/client';
import type { Unsubscribe } from './coreServices';

export type OpenedAlert = Pick<AlertOffer, 'id' | 'phenomenonId'>;
export type ScheduledAlert = Pick<
  AlertOffer,
  'id' | 'phenomenonId' | 'replacesIds' | 'kind' | 'fireAt'
>;

/** The phone's local notifications. Each has the id of its alert. */
export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's permission prompt if needed. Resolves to true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  displayAlert(alert: AlertOffer): Promise<void>;
  /** Replaces a scheduled notification with the same id. Rejects a `fireAt` in the past. */
  scheduleAlert(alert: AlertOffer): Promise<void>;
  /** Resolves to the ids of the notifications that have not fired yet. */
  listScheduledIds(): Promise<string[]>;
  cancelScheduledAlert(alertId: string): Promise<void>;
  /** Removes the scheduled and the displayed notifications. */
  removeAllAlerts(): Promise<void>;
  /** Resolves to the alert whose tap launched the app, which `onPress` may report too. */
  getLaunchAlert(): Promise<OpenedAlert | null>;
  /** Sets the process's one listener. Call it outside React, before the app mounts. */
  onPress(listener: (alert: OpenedAlert) => void): void;
  /** Reports a notification that fires while the app is in the foreground. */
  onDelivery(listener: () => void): Unsubscribe;
}

/** The session in which a gateway calls the server. */
export interface GatewayConnection {
  authenticatedApi: ApiClient;
  /** Returns false once the session has ended or the user has made an unsent change. */
  isCurrent(): boolean;
}

export type SyncParameters = Pick<
  SyncRequest,
  'lat' | 'lon' | 'timeZone' | 'units' | 'timeFormat'
>;

/** The transport of alerts. Only one that schedules them on the phone needs the optional methods. */
export interface PushGateway {
  /** Resolves to the token that identifies this installation. */
  register(): Promise<string>;
  /** Also reports a tap from before the subscription, such as the one that launched the app. */
  onOpen(listener: (alert: OpenedAlert) => void): Unsubscribe;
  syncAlerts?(
    connection: GatewayConnection,
    parameters: SyncParameters,
  ): Promise<void>;
  /** Tells the server what was scheduled and cancelled, and requests no alerts. */
  sendReport?(connection: GatewayConnection): Promise<void>;
  /** Cancels the matching alerts that have not fired. It needs no network. */
  cancelAlerts?(isMatch: (alert: ScheduledAlert) => boolean): Promise<void>;
  /** Removes every notification, and the record of it. */
  clearAlerts?(): Promise<void>;
}

export interface BackgroundSyncService {
  /** Makes background tasks call the running app's `syncAlerts`, until it is unsubscribed. */
  attachApp(syncAlerts: () => Promise<void>): Unsubscribe;
}

export interface AlertServices {
  notifications: NotificationService;
  pushGateway: PushGateway;
  backgroundSync: BackgroundSyncService;
}
