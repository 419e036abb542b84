import type { Notification } from '@rondel/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, documents, notifications, submissions, templates } from '../recordTables';
import { inList } from './records';

export interface InboxItem {
  notification: Notification;
  /** False when the notification's target is not on the phone. */
  isAvailable: boolean;
}

const isUnread = eq(notifications.read, 0);

/** Returns the newest `limit` notifications. */
export async function listInboxItems(db: Executor, limit: number): Promise<InboxItem[]> {
  const rows = await db
    .select({ notification: notifications.data })
    .from(notifications)
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
  const targetIds = rows.map(row => row.notification.targetId);
  const storedTargets = await db.values<[string]>(sql`
    select id from ${actions} where ${inList(actions.id, targetIds)}
    union select id from ${submissions} where ${inList(submissions.id, targetIds)}
    union select id from ${documents} where ${inList(documents.id, targetIds)}
    union select template_id from ${templates} where ${inList(templates.templateId, targetIds)}`);
  const storedIds = new Set(storedTargets.flat());
  return rows.map(row => ({ ...row, isAvailable: storedIds.has(row.notification.targetId) }));
}

export async function countUnreadNotifications(db: Executor): Promise<number> {
  const [row] = await db.select({ unreadCount: count() }).from(notifications).where(isUnread);
  return row?.unreadCount ?? 0;
}

/** Returns every unread notification, or only the one with `id`. */
export function listUnreadNotifications(
  db: Executor,
  id: string | null,
): Promise<Pick<Notification, 'id' | 'projectId'>[]> {
  return db
    .select({ id: notifications.id, projectId: notifications.projectId })
    .from(notifications)
    .where(and(isUnread, id === null ? undefined : eq(notifications.id, id)));
}
