import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButtons } from '@/components/actions/ActionButtons';
import { ActionSummary } from '@/components/actions/ActionSummary';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MessageThread } from '@/components/messages/MessageThread';
import { ThreadScreen } from '@/components/messages/ThreadScreen';
import { useProjectName } from '@/hooks/useProjects';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/types';

export function ActionScreen({ route, navigation }: ScreenProps<'Action'>): ReactNode {
  const { t } = useTranslation();
  const { actionId } = route.params;
  const query = useRecord('actions', actionId);
  const projectName = useProjectName(query.data?.projectId ?? null);
  return (
    <ThreadScreen
      header={
        <ScreenHeader
          title={t('actions.title')}
          subtitle={projectName}
          actions={
            query.data && (
              <IconButton
                icon={History}
                accessibilityLabel={t('history.title')}
                onPress={() =>
                  navigation.push('History', { entityType: 'action', entityId: actionId })
                }
              />
            )
          }
        />
      }
      footer={
        query.data && query.data.status !== 'verified' && <ActionButtons action={query.data} />
      }
    >
      <QueryView query={query}>
        {action => (
          <MessageThread
            target={{ targetType: 'action', targetId: actionId, fieldId: null }}
            header={<ActionSummary action={action} />}
            emptyState={
              <AppText variant="detail" color="mutedText">
                {t('messages.emptyMessage')}
              </AppText>
            }
          />
        )}
      </QueryView>
    </ThreadScreen>
  );
}
