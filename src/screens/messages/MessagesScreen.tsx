import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MessageThread } from '@/components/messages/MessageThread';
import { ThreadScreen } from '@/components/messages/ThreadScreen';
import { useThread } from '@/hooks/useMessages';
import type { ScreenProps } from '@/navigation/types';

export function MessagesScreen({ route }: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const { query, isReadOnly } = useThread(route.params);
  return (
    <ThreadScreen
      header={<ScreenHeader title={t('messages.title')} subtitle={query.data?.title} />}
    >
      <MessageThread
        target={route.params}
        emptyState={
          <EmptyState
            icon={MessageSquare}
            title={t('messages.emptyTitle')}
            message={isReadOnly ? undefined : t('messages.emptyMessage')}
          />
        }
      />
    </ThreadScreen>
  );
}
