import type { ChangeInput, Notification } from '@rondel/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  countUnreadNotifications,
  type InboxItem,
  listInboxItems,
  listUnreadNotifications,
} from '@/database/queries/notifications';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

const PAGE_SIZE = 50;
/** Below the server's limit on the length of an id list. */
const MAX_IDS_PER_CHANGE = 500;

function buildReadInputs(notifications: Pick<Notification, 'id' | 'projectId'>[]): ChangeInput[] {
  const inputs: ChangeInput[] = [];
  for (const projectId of new Set(notifications.map(notification => notification.projectId))) {
    const ids = notifications
      .filter(notification => notification.projectId === projectId)
      .map(({ id }) => id);
    for (let index = 0; index < ids.length; index += MAX_IDS_PER_CHANGE) {
      const payload = { notificationIds: ids.slice(index, index + MAX_IDS_PER_CHANGE) };
      inputs.push({ type: 'notification.read', projectId, entityId: projectId, payload });
    }
  }
  return inputs;
}

export function useUnreadCount(): number {
  return useLocalQuery({ key: ['unreadCount'], read: countUnreadNotifications }).data ?? 0;
}

export function useInbox(): { query: UseQueryResult<InboxItem[]>; loadNextPage: () => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery({
    key: ['inbox', limit],
    read: db => listInboxItems(db, limit),
    keepsPreviousData: true,
  });
  return {
    query,
    loadNextPage: () => setLimit(query.data?.length === limit ? limit + PAGE_SIZE : limit),
  };
}

/** The mutation takes a notification's id, or null for all of them. */
export function useMarkRead(): UseMutationResult<void, Error, string | null> {
  const { database, changes } = useSession();
  return useLocalMutation(async id => {
    const unread = await database.runRead(db => listUnreadNotifications(db, id));
    if (unread.length > 0) {
      await changes.submitChanges(buildReadInputs(unread));
    }
  });
}
