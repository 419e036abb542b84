import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectActionList } from '@/components/actions/ProjectActionList';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { ExecutionTimeline } from '@/components/projects/ExecutionTimeline';
import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { WorkSectionList } from '@/components/projects/WorkSectionList';
import { useProjectForms, useProjectOverview, useReassignmentCount } from '@/hooks/useProjects';
import { useStackNavigation } from '@/navigation/Stack';
import type { ScreenProps } from '@/navigation/types';

const TABS = ['forms', 'actions', 'execution'] as const;

function ProjectFormList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const reassignmentCount = useReassignmentCount(projectId);
  const reassignmentNotice = (
    <Banner
      tone="warning"
      icon={UserRoundX}
      onPress={() => navigation.navigate('Reassignment', { projectId })}
    >
      {t('projects.reassign.notice', { count: reassignmentCount })}
    </Banner>
  );
  return (
    <WorkSectionList
      header={reassignmentCount > 0 ? reassignmentNotice : undefined}
      work={useProjectForms(projectId)}
      emptyState={
        <EmptyState
          icon={FileText}
          title={t('projects.noFormsTitle')}
          message={t('projects.noFormsMessage')}
        />
      }
    />
  );
}

const TAB_CONTENTS = {
  forms: ProjectFormList,
  actions: ProjectActionList,
  execution: ExecutionTimeline,
};

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation();
  const { projectId, tab = 'forms' } = route.params;
  const overviewQuery = useProjectOverview(projectId);
  const overview = overviewQuery.data;
  const TabContent = TAB_CONTENTS[tab];

  const header = overview ? (
    <ProjectHeader overview={overview}>
      <SegmentedTabs
        tabs={TABS.map(value => ({ value, label: t(`projects.${value}`) }))}
        selectedValue={tab}
        onSelect={value => navigation.setParams({ tab: value })}
      />
    </ProjectHeader>
  ) : (
    <ScreenHeader title={t('projects.project')} />
  );
  const footer = overview && tab !== 'execution' && (
    <Button
      label={t(tab === 'forms' ? 'projects.newForm' : 'actions.newAction')}
      icon={Plus}
      onPress={() =>
        navigation.navigate(tab === 'forms' ? 'TemplateChooser' : 'NewAction', { projectId })
      }
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={overviewQuery}>{() => <TabContent projectId={projectId} />}</QueryView>
    </Screen>
  );
}
