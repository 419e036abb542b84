import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { useProjectName } from '@/hooks/useProjects';
import type { ScreenProps } from '@/navigation/types';

export function ProjectSearchScreen({ route }: ScreenProps<'ProjectSearch'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const projectName = useProjectName(projectId);
  const [text, setText] = useState('');
  return (
    <Screen
      header={
        <ScreenHeader title={t('common.search')} subtitle={projectName}>
          <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
        </ScreenHeader>
      }
    >
      <SearchResults text={text} projectId={projectId} />
    </Screen>
  );
}
