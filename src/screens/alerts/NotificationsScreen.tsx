import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertPermissionBanner } from '@/components/alerts/AlertPermissionBanner';
import { NotificationCard } from '@/components/alerts/NotificationCard';
import { Button } from '@/components/common/Button';
import { DayHeader } from '@/components/common/DayHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacing } from '@/constants/layout';
import type { InboxItem } from '@/database/queries/notifications';
import { useInbox, useMarkRead, useUnreadCount } from '@/hooks/useNotifications';
import { buildAlertNavigation } from '@/navigation/alertLinks';
import type { ScreenProps } from '@/navigation/types';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const { query, loadNextPage } = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();

  function openItem({ notification }: InboxItem): void {
    markRead.mutate(notification.id);
    navigation.dispatch(buildAlertNavigation(notification));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('alerts.title')}
          subtitle={unreadCount > 0 ? t('alerts.unreadCount', { count: unreadCount }) : undefined}
        />
      }
      footer={
        unreadCount > 0 && (
          <Button
            label={t('alerts.markAllRead')}
            icon={CheckCheck}
            variant="secondary"
            onPress={() => markRead.mutate(null)}
          />
        )
      }
    >
      <QueryView query={query}>
        {items => (
          <RecordList
            data={items}
            keyExtractor={item => item.notification.id}
            renderItem={({ item, index }) => (
              <>
                <DayHeader
                  instant={item.notification.createdAt}
                  previousInstant={items[index - 1]?.notification.createdAt}
                />
                <NotificationCard item={item} onPress={() => openItem(item)} />
              </>
            )}
            onEndReached={loadNextPage}
            ListHeaderComponent={<AlertPermissionBanner style={styles.banner} />}
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                title={t('alerts.emptyTitle')}
                message={t('alerts.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: Spacing.md } });
