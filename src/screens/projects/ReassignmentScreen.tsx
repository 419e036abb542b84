import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { WorkSectionList } from '@/components/projects/WorkSectionList';
import { useProjectName, useReassignmentWork } from '@/hooks/useProjects';
import type { ScreenProps } from '@/navigation/types';

export function ReassignmentScreen({ route }: ScreenProps<'Reassignment'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const projectName = useProjectName(projectId);
  const work = useReassignmentWork(projectId);
  const hint = (
    <Banner tone="warning" icon={UserRoundX}>
      {t('projects.reassign.hint')}
    </Banner>
  );
  return (
    <Screen header={<ScreenHeader title={t('projects.reassign.title')} subtitle={projectName} />}>
      <WorkSectionList
        work={work}
        header={work.query.data?.length ? hint : undefined}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('projects.allClear')}
            message={t('projects.reassign.empty')}
          />
        }
      />
    </Screen>
  );
}
