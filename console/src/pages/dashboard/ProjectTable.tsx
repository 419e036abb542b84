import { Anchor, Group } from '@mantine/core';
import type { ProjectFigures } from '@rondel/api-client';
import { calculateActionPlanProgress, calculateProjectProgress } from '@rondel/domain';
import { Check, Clock, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Caption } from '@console/components/Caption';
import { type Column, DataTable } from '@console/components/DataTable';
import { Panel } from '@console/components/Panel';
import { ProgressMeter } from '@console/components/ProgressMeter';
import { RowLink } from '@console/components/RowLink';
import { Tag } from '@console/components/Tag';
import { buildActionsPath, buildFormsPath } from '@console/pages/supervision/listPaths';

function ProjectStatus({ project }: { project: ProjectFigures }): ReactNode {
  const { t } = useTranslation();
  const { id: projectId, overdueActionCount, overdueFormCount, lateStepCount } = project;
  if (overdueActionCount + overdueFormCount + lateStepCount === 0) {
    return (
      <Tag tone="success" icon={Check}>
        {t('dashboard.onTrack')}
      </Tag>
    );
  }
  return (
    <Group gap={6}>
      {overdueActionCount > 0 && (
        <Anchor
          component={Link}
          display="flex"
          to={buildActionsPath({ projectId, view: 'overdue' })}
        >
          <Tag tone="danger" icon={TriangleAlert}>
            {t('dashboard.overdueActionCount', { count: overdueActionCount })}
          </Tag>
        </Anchor>
      )}
      {overdueFormCount > 0 && (
        <Anchor component={Link} display="flex" to={buildFormsPath({ projectId, view: 'overdue' })}>
          <Tag tone="warning" icon={Clock}>
            {t('dashboard.overdueFormCount', { count: overdueFormCount })}
          </Tag>
        </Anchor>
      )}
      {lateStepCount > 0 && (
        <Anchor component={Link} display="flex" to={`/projects/${projectId}/execution`}>
          <Tag tone="warning" icon={Clock}>
            {t('dashboard.lateStepCount', { count: lateStepCount })}
          </Tag>
        </Anchor>
      )}
    </Group>
  );
}

export function ProjectTable({ projects }: { projects: ProjectFigures[] }): ReactNode {
  const { t } = useTranslation();
  const columns: Column<ProjectFigures>[] = [
    {
      header: t('records.project'),
      renderCell: ({ id, name }) => <RowLink to={`/projects/${id}`}>{name}</RowLink>,
    },
    { header: t('dashboard.site'), width: '17%', renderCell: project => project.site },
    {
      header: t('common.navigation.forms'),
      width: '18%',
      renderCell: project => (
        <Anchor component={Link} to={buildFormsPath({ projectId: project.id, view: 'active' })}>
          <ProgressMeter
            label={t('dashboard.completion')}
            percentage={calculateProjectProgress(project)}
          />
        </Anchor>
      ),
    },
    {
      header: t('dashboard.actionPlan'),
      width: '18%',
      renderCell: project =>
        project.actionCount === 0 ? (
          <Caption>{t('dashboard.noActions')}</Caption>
        ) : (
          <Anchor component={Link} to={buildActionsPath({ projectId: project.id })}>
            <ProgressMeter
              label={t('dashboard.actionPlan')}
              percentage={calculateActionPlanProgress(project)}
            />
          </Anchor>
        ),
    },
    {
      header: t('common.status'),
      width: '25%',
      renderCell: project => <ProjectStatus project={project} />,
    },
  ];
  const title = t('common.navigation.projects');
  return (
    <Panel title={title} pb={4}>
      <DataTable label={title} columns={columns} rows={projects} />
    </Panel>
  );
}
