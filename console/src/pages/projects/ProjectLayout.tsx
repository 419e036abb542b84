import { Alert, Anchor, Button } from '@mantine/core';
import type { ProjectDetail } from '@rondel/api-client';
import { getProjectOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Plus, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, useParams } from 'react-router';
import { Page } from '@console/components/Page';
import { PageTabs } from '@console/components/PageTabs';
import { QueryView } from '@console/components/QueryView';
import { AssignFormDialog } from './AssignFormDialog';
import { ProjectContext } from './useProjectContext';
import { useProjectPeriod } from './useProjectPeriod';

/** Each tab's name is also its path. */
const TABS = ['work', 'execution', 'schedules', 'equipment', 'documents', 'settings'] as const;

function ProjectWarning({
  message,
  linkLabel,
  to,
}: {
  message: string;
  linkLabel: string;
  to: string;
}): ReactNode {
  return (
    <Alert role="status" color="warning" radius="lg" py="sm" icon={<TriangleAlert size={18} />}>
      {message}{' '}
      <Anchor component={Link} to={to} size="sm" fw={600} underline="always">
        {linkLabel}
      </Anchor>
    </Alert>
  );
}

function ProjectPage({ project, members, orphanedWorkCount }: ProjectDetail): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = useProjectPeriod();
  const [isAssigning, setIsAssigning] = useState(false);
  const basePath = `/projects/${project.id}`;
  const tabs = [
    { to: basePath, label: t('projects.tabs.overview') },
    ...TABS.map(tab => ({ to: `${basePath}/${tab}`, label: t(`projects.tabs.${tab}`) })),
  ];
  return (
    <Page
      title={project.name}
      parent={{ label: t('common.navigation.projects'), to: '/projects' }}
      description={[project.site, formatPeriod(project), project.timeZone]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={() => setIsAssigning(true)}>
          {t('projects.assignForm')}
        </Button>
      }
    >
      <PageTabs label={project.name} tabs={tabs} />
      {members.length === 0 && (
        <ProjectWarning
          message={t('projects.noMembers')}
          linkLabel={t('projects.chooseGroups')}
          to={`${basePath}/settings`}
        />
      )}
      {orphanedWorkCount > 0 && (
        <ProjectWarning
          message={t('projects.orphanedWork', { count: orphanedWorkCount })}
          linkLabel={t('projects.reviewWork')}
          to={`${basePath}/work?assignee=former_member`}
        />
      )}
      <Outlet />
      {isAssigning && <AssignFormDialog onClose={() => setIsAssigning(false)} />}
    </Page>
  );
}

export function ProjectLayout(): ReactNode {
  const { projectId = '' } = useParams();
  const query = useQuery(getProjectOptions({ path: { id: projectId } }));
  return (
    <QueryView query={query}>
      {detail => (
        <ProjectContext key={projectId} value={detail}>
          <ProjectPage {...detail} />
        </ProjectContext>
      )}
    </QueryView>
  );
}
