import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useOverlays } from '@/components/overlay/OverlayContext';
import { usePrompts } from '@/components/overlay/usePrompts';
import { ChangeIssueDetails, UploadIssueDetails } from '@/components/syncIssues/SyncIssueDetails';
import type { SyncIssue } from '@/database/queries/syncIssues';
import { useDismissSyncIssue, useRetrySyncIssue, useSyncIssues } from '@/hooks/useSyncIssues';
import type { ScreenProps } from '@/navigation/types';

const RETRY_TONES = { synced: 'success', local: 'info', conflict: 'danger' } as const;

export function SyncIssuesScreen({ navigation }: ScreenProps<'SyncIssues'>): ReactNode {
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

  function renderIssue({ item: issue }: { item: SyncIssue }): ReactElement {
    const { target } = issue;
    return (
      <Card>
        {issue.kind === 'change' ? (
          <ChangeIssueDetails issue={issue} />
        ) : (
          <UploadIssueDetails issue={issue} />
        )}
        {issue.canRetry && (
          <Button label={t('common.tryAgain')} icon={RotateCw} onPress={() => retryIssue(issue)} />
        )}
        <Row canWrap>
          {target?.targetType === 'action' && (
            <Button
              label={t('syncIssues.openAction')}
              variant="secondary"
              onPress={() => navigation.push('Action', { actionId: target.targetId })}
              style={styles.button}
            />
          )}
          {target?.targetType === 'submission' && (
            <Button
              label={t('actions.openForm')}
              variant="secondary"
              onPress={() => navigation.push('Form', { submissionId: target.targetId })}
              style={styles.button}
            />
          )}
          <Button
            label={t('syncIssues.dismiss')}
            variant="secondary"
            onPress={() => confirmDismissal(issue)}
            style={styles.button}
          />
        </Row>
      </Card>
    );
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
            renderItem={renderIssue}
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

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
