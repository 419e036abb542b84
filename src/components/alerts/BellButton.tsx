import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '@/hooks/useNotifications';
import { useStackNavigation } from '@/navigation/Stack';
import { IconButton } from '../common/IconButton';

/** Opens the inbox, and shows how many notifications are unread. */
export function BellButton({ variant }: { variant?: 'filled' | 'outlined' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      variant={variant}
      accessibilityLabel={
        unreadCount === 0
          ? t('alerts.title')
          : `${t('alerts.title')}, ${t('alerts.unreadCount', { count: unreadCount })}`
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
