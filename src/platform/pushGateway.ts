import type { Notification } from '@rondel/domain';

export type NotificationListener = (notification: Notification) => void;

export interface PushGateway {
  /** Asks for permission, and returns the installation's token or null when it is denied. */
  registerDevice: () => Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onMessage: (listener: NotificationListener) => () => void;
}

/** With no push vendor, a gateway's messages are the notifications that sync brings. */
export interface NotificationSource {
  subscribeToNotifications: (listener: NotificationListener) => () => void;
}
