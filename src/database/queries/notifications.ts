import type { Notification } from '@rondel/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, documents, notifications, submissions, templates } from '../recordTables';

export interface InboxItem {
  notification: Notification;
  /** False when the notification's target is not on the phone. */
  isAvailable: boolean;
}

const isUnread = eq(notifications.read, 0);

/** Returns the newest `limit` notifications. */
export function listInboxItems(db: Executor, limit: number): Promise<InboxItem[]> {
  const isAvailable = sql`
    exists (select 1 from ${actions} as target where target.id = target_id)
    or exists (select 1 from ${submissions} as target where target.id = target_id)
    or exists (select 1 from ${documents} as target where target.id = target_id)
    or exists (select 1 from ${templates} as target where target.template_id = target_id)`;
  return db
    .select({ notification: notifications.data, isAvailable: isAvailable.mapWith(Boolean) })
    .from(notifications)
    .orderBy(desc(notifications.createdAt), notifications.id)
    .limit(limit);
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
