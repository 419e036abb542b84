import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { DEFAULT_PRIMARY_COLOR } from '@rondel/domain';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../keyValueStore';
import type { NotificationPermission, Notifier, SystemAlert } from '../notifier';
import { trackAlertPresses } from './alertPresses';

const CHANNEL_ID = 'alerts';
const HAS_PROMPTED_KEY = 'notification-prompt-shown';
/** Notifee throws for a trigger time that has passed by the time it validates it. */
const MIN_TRIGGER_DELAY_MS = 5000;

/** On Android, Notifee parses titles and bodies as HTML. */
function escapeAlertText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function prepareNotification(alert: SystemAlert): Promise<Notification> {
  // Creating an existing channel renames it, so its name follows the user's language. iOS ignores it.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeAlertText(alert.body);
  return {
    id: alert.id,
    title: escapeAlertText(alert.title),
    body,
    // iOS cannot store the link's null values in a notification.
    data: { link: JSON.stringify(alert.link) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: DEFAULT_PRIMARY_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNativeNotifier(store: KeyValueStore): Notifier {
  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first prompt too.
    const hasPrompted =
      Platform.OS === 'android'
        ? (await store.getItem(HAS_PROMPTED_KEY)) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
    return hasPrompted ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    subscribeToPresses: trackAlertPresses(),
    listScheduledAlertIds: () => notifee.getTriggerNotificationIds(),
    cancelAllAlerts: () => notifee.cancelAllNotifications(),

    async requestPermission() {
      await notifee.requestPermission();
      await store.setItem(HAS_PROMPTED_KEY, 'true');
      return getPermission();
    },

    async displayAlert(alert) {
      await notifee.displayNotification(await prepareNotification(alert));
    },

    async scheduleAlert(alert) {
      await notifee.createTriggerNotification(await prepareNotification(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(alert.timestamp, Date.now() + MIN_TRIGGER_DELAY_MS),
        // Fires in Doze mode without the permission that exact alarms need.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    async cancelScheduledAlerts(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
  };
}
