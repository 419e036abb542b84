import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/QueryView';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { FirstSync } from '@/components/projects/FirstSync';
import { HomeHeader } from '@/components/projects/HomeHeader';
import { ProjectList } from '@/components/projects/ProjectList';
import { useProjectOverviews } from '@/hooks/useProjects';
import { useSyncStatus } from '@/hooks/useSync';

export function ProjectsScreen(): ReactNode {
  const hasSynced = useSyncStatus(status => status.lastSyncAt !== null);
  return (
    <Screen header={<HomeHeader />}>
      {hasSynced ? (
        <ProjectOverviews />
      ) : (
        <ScrollBody>
          <FirstSync />
        </ScrollBody>
      )}
    </Screen>
  );
}

/** Mounted after the first sync, so that an earlier empty read never shows as "no project". */
function ProjectOverviews(): ReactNode {
  return (
    <QueryView query={useProjectOverviews()}>
      {overviews => <ProjectList overviews={overviews} />}
    </QueryView>
  );
}
