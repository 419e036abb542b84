import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPermission } from '@/platform/notifier';
import { logError } from '@/utils/logError';
import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

interface AlertPermission {
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again whenever the app returns to the foreground, as it does from Settings. */
export function useAlertPermission(): AlertPermission {
  const { notifier } = useAdapters();
  const { alerts } = useSession();
  const query = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
  });
  useEffect(() => alerts.refreshReminders(), [alerts, query.data]);
  return {
    permission: query.data,
    requestPermission: () =>
      alerts
        .requestPermission()
        .then(() => query.refetch())
        .catch(logError),
  };
}
