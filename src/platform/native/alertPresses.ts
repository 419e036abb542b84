import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { logError } from '@/utils/logError';
import type { AlertLink, Notifier } from '../notifier';
import { BufferedEmitter } from './BufferedEmitter';

/**
 * Starts listening for presses on alerts, and returns a function that subscribes to them. A press
 * that arrives before any subscriber, such as the one that launched the app, goes to the first one.
 */
export function trackAlertPresses(): Notifier['subscribeToPresses'] {
  const presses = new BufferedEmitter<{ link: AlertLink; alertId: string }>();
  // A launching press is reported both as an event and as the initial notification.
  let lastAlertId: string | null = null;

  function recordPress({ id, data }: Notification = {}): void {
    if (id && id !== lastAlertId && typeof data?.link === 'string') {
      lastAlertId = id;
      presses.emit({ link: JSON.parse(data.link), alertId: id });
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
    notifee
      .getInitialNotification()
      .then(initial => recordPress(initial?.notification))
      .catch(logError);
    return presses.subscribe(({ link, alertId }) => listener(link, alertId));
  };
}
