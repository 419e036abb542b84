import { hasLeadRights } from '@rondel/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { WorkSectionList } from '@/components/projects/WorkSectionList';
import { useTileWork } from '@/hooks/useHomeTiles';
import { useCurrentUser } from '@/hooks/usePeople';
import type { ScreenProps } from '@/navigation/types';

export function WorkListScreen({ route }: ScreenProps<'WorkList'>): ReactNode {
  const { t } = useTranslation();
  const { tile } = route.params;
  const work = useTileWork(tile);
  const deadlineScope = hasLeadRights(useCurrentUser().role) ? 'team' : 'own';
  const scope = tile === 'due_today' || tile === 'overdue' ? deadlineScope : 'allProjects';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`projects.tiles.${tile}`)}
          subtitle={t(`projects.tileScopes.${scope}`)}
        />
      }
    >
      <WorkSectionList
        work={work}
        showsProject
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('projects.allClear')}
            message={t(`projects.emptyTiles.${tile}`)}
          />
        }
      />
    </Screen>
  );
}
