import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DocumentCard } from '@/components/documents/DocumentCard';
import { useDocuments } from '@/hooks/useDocuments';
import { useProjectName } from '@/hooks/useProjects';
import type { ScreenProps } from '@/navigation/types';

export function DocumentsScreen({ route }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const projectName = useProjectName(projectId);
  const documentsQuery = useDocuments(projectId);
  return (
    <Screen header={<ScreenHeader title={t('documents.title')} subtitle={projectName} />}>
      <QueryView query={documentsQuery}>
        {entries => (
          <RecordList
            data={entries}
            keyExtractor={entry => entry.id}
            // The key keeps a recycled card from showing another document's download.
            renderItem={({ item }) => <DocumentCard key={item.id} entry={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={BookOpenText}
                title={t('documents.emptyTitle')}
                message={t('documents.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
