import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { logError } from '@/utils/logError';
import type { AlertLink, Notifier } from '../notifier';

type SubscribeToPresses = Notifier['subscribeToPresses'];

/**
 * Starts listening for presses on alerts, and returns a function that subscribes to them. A press
 * that arrives before any subscriber, such as the one that launched the app, goes to the first one.
 */
export function trackAlertPresses(): SubscribeToPresses {
  const listeners = new Set<Parameters<SubscribeToPresses>[0]>();
  let pendingPress: { link: AlertLink; alertId: string } | null = null;
  // A launching press is reported both as an event and as the initial notification.
  let lastAlertId: string | null = null;

  function deliverPendingPress(): void {
    if (pendingPress && listeners.size > 0) {
      const { link, alertId } = pendingPress;
      pendingPress = null;
      listeners.forEach(listener => listener(link, alertId));
    }
  }

  function recordPress({ id, data }: Notification = {}): void {
    if (id && id !== lastAlertId && typeof data?.link === 'string') {
      lastAlertId = id;
      pendingPress = { link: JSON.parse(data.link), alertId: id };
      deliverPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    deliverPendingPress();
    notifee
      .getInitialNotification()
      .then(initial => recordPress(initial?.notification))
      .catch(logError);
    return () => {
      listeners.delete(listener);
    };
  };
}
