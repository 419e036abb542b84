import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useOverlays } from '@/components/overlay/OverlayContext';
import { usePrompts } from '@/components/overlay/usePrompts';
import { SyncIssueCard } from '@/components/syncIssues/SyncIssueCard';
import type { SyncIssue } from '@/database/queries/syncIssues';
import { useDismissSyncIssue, useRetrySyncIssue, useSyncIssues } from '@/hooks/useSyncIssues';

const RETRY_TONES = { synced: 'success', local: 'info', conflict: 'danger' } as const;

export function SyncIssuesScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { askConfirmation } = usePrompts();
  const query = useSyncIssues();
  const dismiss = useDismissSyncIssue();
  const retry = useRetrySyncIssue();

  async function confirmDismissal(issue: SyncIssue): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('syncIssues.dismissTitle'),
      message: t('syncIssues.dismissMessage'),
      confirmLabel: t('syncIssues.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dismiss.mutate(issue);
    }
  }

  function retryIssue(issue: SyncIssue): void {
    retry.mutate(issue, {
      onSuccess: syncState =>
        showToast({
          tone: RETRY_TONES[syncState],
          message: t(`syncIssues.retryResults.${syncState}`),
        }),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.needsAttention')} subtitle={t('syncIssues.subtitle')} />
      }
    >
      <QueryView query={query}>
        {issues => (
          <RecordList
            data={issues}
            keyExtractor={issue => issue.id}
            getItemType={issue => issue.kind}
            renderItem={({ item }) => (
              <SyncIssueCard
                issue={item}
                onRetry={() => retryIssue(item)}
                onDismiss={() => confirmDismissal(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={CloudCheck}
                tone="success"
                title={t('syncIssues.emptyTitle')}
                message={t('syncIssues.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
