import { registerDevice } from '@rondel/api-client';
import type { Locale, Notification } from '@rondel/domain';
import { findRecord } from '@/database/queries/records';
import type { NotificationPermission } from '@/platform/notifier';
import type { PushGateway } from '@/platform/pushGateway';
import type { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';
import { SerialQueue } from '@/utils/SerialQueue';
import type { LocalEdit } from '../changes/ChangeWriter';
import type { SessionContext } from '../SessionContext';
import { buildSystemAlert } from './buildSystemAlert';
import { ReminderScheduler } from './ReminderScheduler';

interface SessionEvents {
  notifications: Emitter<Notification>;
  localEdits: Emitter<LocalEdit>;
  completedSyncs: Emitter<void>;
}

/** Turns the user's notifications and deadlines into the operating system's alerts. */
export class AlertService {
  private readonly gateway: PushGateway;
  private readonly reminders: ReminderScheduler;
  private readonly queue = new SerialQueue();
  /** Separate from `queue`, so that a slow request delays no alert. */
  private readonly registrationQueue = new SerialQueue();
  private readonly unsubscribeFunctions: (() => void)[];
  /** The permission that the server last heard about. */
  private registeredPermission: NotificationPermission = 'undetermined';
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    { notifications, localEdits, completedSyncs }: SessionEvents,
  ) {
    this.reminders = new ReminderScheduler(context);
    this.gateway = context.adapters.createPushGateway({
      subscribeToNotifications: listener => notifications.subscribe(listener),
    });
    this.unsubscribeFunctions = [
      this.gateway.onMessage(notification =>
        this.enqueueTask(() => this.displayNotification(notification)),
      ),
      localEdits.subscribe(({ isTyping }) => {
        if (!isTyping) {
          this.refreshReminders();
        }
      }),
      completedSyncs.subscribe(() => {
        this.refreshReminders();
        this.refreshRegistration();
      }),
    ];
  }

  /** Shows the system's permission prompt. Offline, the token reaches the server after the next sync. */
  async requestPermission(): Promise<void> {
    await this.gateway.registerDevice();
    this.refreshReminders();
    this.refreshRegistration();
  }

  refreshReminders(): void {
    this.enqueueTask(async () => this.reminders.updateReminders(await this.readPreferences()));
  }

  /** Resolves when the alerts and the registration that have started are complete. A background task must wait for it. */
  async waitForAlerts(): Promise<void> {
    await this.queue.waitForTasks();
    await this.registrationQueue.waitForTasks();
  }

  /** Resolves when the service no longer uses the database or the notifier. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    return this.queue.waitForTasks();
  }

  private refreshRegistration(): void {
    this.registrationQueue.enqueueTask(() => this.sendRegistration()).catch(logError);
  }

  private enqueueTask(task: () => Promise<void>): void {
    if (!this.isStopped) {
      this.queue.enqueueTask(task).catch(logError);
    }
  }

  private async readPreferences(): Promise<{ locale: Locale; isEnabled: boolean }> {
    const { adapters, database, user } = this.context;
    const { locale, pushEnabled } =
      (await database.runRead(db => findRecord(db, 'users', user.id))) ?? user;
    return {
      locale,
      isEnabled: pushEnabled && (await adapters.notifier.getPermission()) === 'granted',
    };
  }

  private async displayNotification(notification: Notification): Promise<void> {
    const { notifier } = this.context.adapters;
    const { locale, isEnabled } = await this.readPreferences();
    if (isEnabled && !(await this.reminders.hasFired(notification.id))) {
      // The server's reminder may arrive before the local one with the same id fires.
      await notifier.cancelScheduledAlerts([notification.id]);
      await notifier.displayAlert(buildSystemAlert(notification, locale));
    }
  }

  /** Never prompts: the gateway is called only once the user has granted permission. */
  private async sendRegistration(): Promise<void> {
    const permission = await this.context.adapters.notifier.getPermission();
    if (permission !== this.registeredPermission) {
      const token = permission === 'granted' ? await this.gateway.registerDevice() : null;
      await registerDevice({ client: this.context.client, body: { token } });
      this.registeredPermission = permission;
    }
  }
}
