import type { AlertOffer } from '@earthshine/domain/alerts/alertApi';
import {
  ALERT_KIND_LABELS,
  alertKindSchema,
} from '@earthshine/domain/alerts/alertPrefs';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationService,
  OpenedAlert,
} from '../../services/alertServices';
import { LIGHT_COLORS } from '../../theme/colors';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android keeps the user's settings for a channel that exists. iOS has no channels. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    alertKindSchema.options.map((kind) => ({
      id: kind,
      name: ALERT_KIND_LABELS[kind],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}

function toNotification({
  id,
  kind,
  phenomenonId,
  title,
  body,
}: AlertOffer): Notification {
  return {
    id,
    title,
    body,
    data: { phenomenonId },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.primaryButton,
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
      // Without it, the caveats are cut off after one line.
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

function toOpenedAlert({ id, data }: Notification = {}): OpenedAlert | null {
  const phenomenonId = data?.phenomenonId;
  return id && typeof phenomenonId === 'string' ? { id, phenomenonId } : null;
}

export const notifications: NotificationService = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  displayAlert: async (alert) => {
    await createChannels();
    await notifee.displayNotification(toNotification(alert));
  },
  scheduleAlert: async (alert) => {
    await createChannels();
    await notifee.createTriggerNotification(toNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(alert.fireAt),
      // The default is an exact alarm, which Android 14 denies.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduledAlert: (alertId) => notifee.cancelTriggerNotification(alertId),
  removeAllAlerts: () => notifee.cancelAllNotifications(),
  // iOS reports the launching tap as a PRESS event.
  getLaunchAlert: async () =>
    Platform.OS === 'android'
      ? toOpenedAlert((await notifee.getInitialNotification())?.notification)
      : null,
  onPress: (listener) => {
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
      const alert =
        type === EventType.PRESS && toOpenedAlert(detail.notification);
      if (alert) {
        listener(alert);
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },
  onDelivery: (listener) =>
    notifee.onForegroundEvent(({ type }) => {
      if (type === EventType.DELIVERED) {
        listener();
      }
    }),
};
