import { filterBySearchText, splitSearchTerms } from '@rondel/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { RowCard } from '@/components/common/RowCard';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { NewTag } from '@/components/projects/NewTag';
import { HighlightedText } from '@/components/search/HighlightedText';
import { NoMatch } from '@/components/search/NoMatch';
import type { TemplateOption } from '@/database/queries/publications';
import { useProjectName } from '@/hooks/useProjects';
import { useCreateDraft, useTemplateOptions } from '@/hooks/useTemplateOptions';
import type { ScreenProps } from '@/navigation/types';

export function TemplateChooserScreen({
  route,
  navigation,
}: ScreenProps<'TemplateChooser'>): ReactNode {
  const { t } = useTranslation();
  const { projectId, equipmentId = null } = route.params;
  const [searchText, setSearchText] = useState('');
  const projectName = useProjectName(projectId);
  const optionsQuery = useTemplateOptions(projectId);
  const createDraft = useCreateDraft(projectId, equipmentId);
  // A double tap can arrive before the mutation's state has rendered.
  const isCreatingDraft = useRef(false);

  const startForm = (option: TemplateOption): void => {
    if (isCreatingDraft.current) {
      return;
    }
    isCreatingDraft.current = true;
    createDraft.mutate(option, {
      onSuccess: submissionId => navigation.replace('Form', { submissionId }),
      onError: () => {
        isCreatingDraft.current = false;
      },
    });
  };

  const renderOption = (option: TemplateOption): ReactElement => {
    const fieldCountLabel = t('projects.chooser.fieldCount', { count: option.fieldCount });
    return (
      <RowCard
        testID="template-card"
        leading={<IconTile icon={ClipboardList} tone="info" />}
        title={<HighlightedText text={option.name} terms={splitSearchTerms(searchText)} />}
        subtitle={
          option.requiresCountersign
            ? `${fieldCountLabel} · ${t('projects.chooser.countersigned')}`
            : fieldCountLabel
        }
        tag={option.isNew && <NewTag />}
        onPress={() => startForm(option)}
      />
    );
  };

  return (
    <Screen
      header={
        <ScreenHeader title={t('projects.newForm')} subtitle={projectName}>
          <SearchField
            label={t('projects.chooser.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <QueryView query={optionsQuery}>
        {options => (
          <RecordList
            data={filterBySearchText(options, searchText, option => option.name)}
            keyExtractor={option => option.templateId}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={
              options.length > 0 ? (
                <NoMatch />
              ) : (
                <EmptyState
                  icon={ClipboardList}
                  title={t('projects.chooser.emptyTitle')}
                  message={t('projects.chooser.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
