import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecutionTimeline } from '@/hooks/useProjects';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { ExecutionStepRow } from './ExecutionStepRow';

export function ExecutionTimeline({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useExecutionTimeline(projectId)}>
      {entries => (
        <RecordList
          data={entries}
          keyExtractor={entry => entry.step.id}
          renderItem={({ item }) => <ExecutionStepRow entry={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={Route}
              title={t('projects.steps.emptyTitle')}
              message={t('projects.steps.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
