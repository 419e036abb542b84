import type { NotificationKind, NotificationTarget } from '@rondel/domain';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What the app needs to open a notification's item. */
export interface AlertLink extends Omit<NotificationTarget, 'title'> {
  kind: NotificationKind;
}

export interface SystemAlert {
  /** Displaying or scheduling an existing id replaces that alert. */
  id: string;
  title: string;
  body: string;
  /** The name under which Android's settings list these alerts. */
  channelName: string;
  link: AlertLink;
}

export interface ScheduledAlert extends SystemAlert {
  timestamp: number;
}

/** The operating system's notifications. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  displayAlert: (alert: SystemAlert) => Promise<void>;
  scheduleAlert: (alert: ScheduledAlert) => Promise<void>;
  listScheduledAlertIds: () => Promise<string[]>;
  cancelScheduledAlerts: (ids: string[]) => Promise<void>;
  /** Removes every scheduled and displayed alert. */
  cancelAllAlerts: () => Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses: (listener: (link: AlertLink, alertId: string) => void) => () => void;
}
