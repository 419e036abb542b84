import { Button, Text } from '@mantine/core';
import type { ProjectListItem } from '@rondel/api-client';
import { listProjectsOptions } from '@rondel/api-client/queries';
import { calculateActionPlanProgress, calculateProjectProgress } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Factory, Plus, TriangleAlert, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { ProgressMeter } from '@console/components/ProgressMeter';
import { RowLink } from '@console/components/RowLink';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { NewProjectDialog } from './NewProjectDialog';
import { useProjectPeriod } from './useProjectPeriod';

const SORTS = ['name', 'site', 'startDate'] as const;

export function ProjectsPage(): ReactNode {
  const { t } = useTranslation();
  const { groups } = useOptions();
  const formatPeriod = useProjectPeriod();
  const [isCreating, setIsCreating] = useState(false);
  const state = useTableState(SORTS);
  const query = useQuery({
    ...listProjectsOptions({ query: { ...state.query, groupId: state.getFilter('groupId') } }),
    placeholderData: keepPreviousData,
  });

  const columns: Column<ProjectListItem, (typeof SORTS)[number]>[] = [
    {
      header: t('projects.project'),
      sort: 'name',
      renderCell: ({ id, name }) => <RowLink to={`/projects/${id}`}>{name}</RowLink>,
    },
    { header: t('projects.site'), sort: 'site', renderCell: project => project.site },
    {
      header: t('projects.dates'),
      sort: 'startDate',
      isSingleLine: true,
      renderCell: formatPeriod,
    },
    {
      header: t('common.navigation.forms'),
      width: '16%',
      renderCell: project => (
        <ProgressMeter
          label={t('common.navigation.forms')}
          percentage={calculateProjectProgress(project)}
        />
      ),
    },
    {
      header: t('projects.actionPlan'),
      width: '16%',
      renderCell: project =>
        project.actionCount === 0 ? (
          <Text size="sm" c="dimmed">
            {t('projects.noAction')}
          </Text>
        ) : (
          <ProgressMeter
            label={t('projects.actionPlan')}
            percentage={calculateActionPlanProgress(project)}
          />
        ),
    },
    {
      header: t('users.members'),
      renderCell: ({ memberCount }) =>
        memberCount === 0 ? (
          <Tag tone="warning" icon={TriangleAlert}>
            {t('users.noMember')}
          </Tag>
        ) : (
          <Tag icon={Users}>{memberCount}</Tag>
        ),
    },
  ];

  return (
    <Page
      title={t('common.navigation.projects')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={() => setIsCreating(true)}>
          {t('projects.newProject')}
        </Button>
      }
    >
      <Panel>
        <Toolbar>
          <SearchFilter state={state} label={t('projects.search')} />
          <SelectFilter
            state={state}
            name="groupId"
            label={t('users.group')}
            options={buildSelectOptions(groups)}
          />
        </Toolbar>
        <PagedTable
          label={t('common.navigation.projects')}
          columns={columns}
          state={state}
          query={query}
          emptyState={
            <EmptyState
              icon={Factory}
              title={t('projects.emptyTitle')}
              message={t('projects.emptyMessage')}
            />
          }
        />
      </Panel>
      {isCreating && <NewProjectDialog onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
