import { countUnreadNotifications } from '@/database/queries/notifications';
import { useLocalQuery } from './useLocalQuery';

export function useUnreadCount(): number {
  return useLocalQuery({ key: ['unreadCount'], read: countUnreadNotifications }).data ?? 0;
}
