import type { DeriveId } from './ids.ts';
import type { Notification, NotificationTarget } from './records/notification.ts';
import { addDays, type Instant } from './time.ts';

/** How long before its due time an item is due soon. */
export const DUE_SOON_DAYS = 1;

/** An assigned draft or open action with a due time. */
export interface Deadline {
  target: NotificationTarget;
  assigneeId: string;
  dueAt: Instant;
}

/**
 * Returns the due-soon and overdue notifications of `deadline`, each with its firing time as
 * `createdAt`. The server and the phone derive the same ids, so nobody is alerted twice.
 */
export function buildReminders(
  { target, assigneeId, dueAt }: Deadline,
  deriveId: DeriveId,
): Notification[] {
  const buildReminder = (kind: 'due_soon' | 'overdue', createdAt: Instant): Notification => ({
    ...target,
    id: deriveId(`reminder:${kind}:${target.targetId}:${assigneeId}:${dueAt}`),
    userId: assigneeId,
    kind,
    actorName: null,
    read: false,
    createdAt,
  });
  return [
    buildReminder('due_soon', addDays(dueAt, -DUE_SOON_DAYS)),
    buildReminder('overdue', dueAt),
  ];
}
