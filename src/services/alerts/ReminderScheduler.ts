import {
  addDays,
  buildReminders,
  type Deadline,
  type Locale,
  type Notification,
} from '@rondel/domain';
import { listRecordsById } from '@/database/queries/records';
import {
  listAssigneeDeadlines,
  listLocalReminders,
  updateLocalReminders,
} from '@/database/queries/reminders';
import { deriveId } from '@/utils/deriveId';
import type { SessionContext } from '../SessionContext';
import { buildSystemAlert } from './buildSystemAlert';

/** Android's limit on pending notifications. iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;
/** A reminder that is still pending this long after its deadline is cancelled. */
const MAX_DELAY_DAYS = 1;

/** Keeps the operating system's due-soon and overdue reminders equal to the user's deadlines. */
export class ReminderScheduler {
  /** The inputs of the last complete run. Equal inputs skip deriving every reminder's id again. */
  private lastInputs: string | null = null;

  constructor(private readonly context: SessionContext) {}

  /** Schedules the nearest reminders and cancels the others. Unchanged ones are left alone. */
  async updateReminders({
    locale,
    isEnabled,
  }: {
    locale: Locale;
    isEnabled: boolean;
  }): Promise<void> {
    const { adapters, clock, database, user } = this.context;
    const dueAfter = addDays(clock.getNow(), -MAX_DELAY_DAYS);
    const deadlines = isEnabled
      ? await database.runRead(db => listAssigneeDeadlines(db, user.id, dueAfter))
      : [];
    const scheduledIds = await adapters.notifier.listScheduledAlertIds();
    const inputs = JSON.stringify([locale, deadlines, scheduledIds]);
    if (inputs !== this.lastInputs) {
      await this.replaceReminders(
        scheduledIds,
        await this.selectReminders(deadlines, scheduledIds),
        locale,
      );
      this.lastInputs = JSON.stringify([
        locale,
        deadlines,
        await adapters.notifier.listScheduledAlertIds(),
      ]);
    }
  }

  /** True when the operating system has already shown the reminder with `id`. */
  async hasFired(id: string): Promise<boolean> {
    const { adapters, database } = this.context;
    const [reminder] = await database.runRead(db => listLocalReminders(db, [id]));
    return (
      reminder !== undefined && !(await adapters.notifier.listScheduledAlertIds()).includes(id)
    );
  }

  private async selectReminders(
    deadlines: Deadline[],
    scheduledIds: string[],
  ): Promise<Notification[]> {
    const now = this.context.clock.getNow();
    const reminders = deadlines
      .flatMap(deadline => buildReminders(deadline, deriveId))
      // Android may fire an alarm late, so a past reminder that is still pending is kept.
      .filter(({ id, createdAt }) => createdAt > now || scheduledIds.includes(id));
    const ids = reminders.map(({ id }) => id);
    const delivered = await this.context.database.runRead(db =>
      listRecordsById(db, 'notifications', ids),
    );
    return reminders
      .filter(({ id }) => !delivered.some(notification => notification.id === id))
      .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1))
      .slice(0, MAX_SCHEDULED_COUNT);
  }

  private async replaceReminders(
    scheduledIds: string[],
    reminders: Notification[],
    locale: Locale,
  ): Promise<void> {
    const { adapters, clock, database } = this.context;
    const scheduled = await database.runRead(db => listLocalReminders(db, scheduledIds));
    const cancelledIds = scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id));
    const changedAlerts = reminders
      .map(reminder => ({ ...buildSystemAlert(reminder, locale), firesAt: reminder.createdAt }))
      .filter(
        alert =>
          !scheduled.some(
            ({ id, title, body }) =>
              id === alert.id && title === alert.title && body === alert.body,
          ),
      );
    if (cancelledIds.length + changedAlerts.length === 0) {
      return;
    }

    const now = clock.getNow();
    const clockOffsetMs = Date.parse(now) - adapters.device.getTime();
    if (cancelledIds.length > 0) {
      await adapters.notifier.cancelScheduledAlerts(cancelledIds);
    }
    for (const { firesAt, ...alert } of changedAlerts) {
      await adapters.notifier.scheduleAlert({
        ...alert,
        timestamp: Date.parse(firesAt) - clockOffsetMs,
      });
    }
    await database.runWrite(db => updateLocalReminders(db, changedAlerts, cancelledIds, now));
  }
}
