import { loadDeviceId } from '@/services/auth/cachedAuthSession';
import type { KeyValueStore } from '../keyValueStore';
import type { Notifier } from '../notifier';
import type { NotificationSource, PushGateway } from '../pushGateway';

/** Push without a vendor: the token is the installation's id, and the messages come from sync. */
export function createSyncPushGateway(
  notifier: Notifier,
  store: KeyValueStore,
  source: NotificationSource,
): PushGateway {
  return {
    async registerDevice() {
      // Requesting needs an activity on Android, and a headless background sync has none.
      const isGranted =
        (await notifier.getPermission()) === 'granted' ||
        (await notifier.requestPermission()) === 'granted';
      return isGranted ? loadDeviceId(store) : null;
    },
    onMessage: listener => source.subscribeToNotifications(listener),
  };
}
