import { NotificationsScreen } from '@/screens/alerts/NotificationsScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { SyncIssuesScreen } from '@/screens/profile/SyncIssuesScreen';
import { Stack } from '../Stack';

export type ProfileParamList = {
  Notifications: undefined;
  History: { entityType: 'submission' | 'action'; entityId: string };
  SyncIssues: undefined;
};

export const profileRoutes = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
  </>
);
