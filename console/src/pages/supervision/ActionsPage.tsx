import { exportActions, type ActionRow } from '@rondel/api-client';
import { listActionRowsOptions } from '@rondel/api-client/queries';
import { ACTION_STATUSES, ACTION_VIEWS } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowLink } from '@console/components/RowLink';
import { ActionStatusTag } from '@console/components/StatusTags';
import { useTableState } from '@console/hooks/useTableState';
import { ExportMenu } from './ExportMenu';
import { DateCell, EquipmentCell } from './RecordCells';
import { RecordFilters } from './RecordFilters';

const SORTS = ['createdAt', 'title', 'status', 'dueAt'] as const;

function buildColumns(t: TFunction): Column<ActionRow, (typeof SORTS)[number]>[] {
  return [
    {
      header: t('records.action'),
      sort: 'title',
      renderCell: ({ id, title, projectName }) => (
        <>
          <RowLink to={`/actions/${id}`}>{title}</RowLink>
          <Caption>{projectName}</Caption>
        </>
      ),
    },
    {
      header: t('records.equipment'),
      renderCell: action => <EquipmentCell equipment={action.equipment} />,
    },
    {
      header: t('records.assignee'),
      renderCell: action => action.assigneeName ?? <Caption>{t('common.unassigned')}</Caption>,
    },
    {
      header: t('common.status'),
      sort: 'status',
      renderCell: action => <ActionStatusTag status={action.status} />,
    },
    {
      header: t('records.created'),
      sort: 'createdAt',
      renderCell: action => <DateCell instant={action.createdAt} timeZone={action.timeZone} />,
    },
    {
      header: t('records.due'),
      sort: 'dueAt',
      renderCell: action => (
        <DateCell instant={action.dueAt} timeZone={action.timeZone} isOverdue={action.isOverdue} />
      ),
    },
    {
      header: t('common.actionStatuses.verified'),
      renderCell: action => <DateCell instant={action.verifiedAt} timeZone={action.timeZone} />,
    },
  ];
}

export function ActionsPage(): ReactNode {
  const { t } = useTranslation();
  const state = useTableState(SORTS, 'desc');
  const filter = {
    view: state.getEnumFilter('view', ACTION_VIEWS),
    status: state.getEnumFilter('status', ACTION_STATUSES),
    projectId: state.getFilter('projectId'),
    assigneeId: state.getFilter('assigneeId'),
    equipmentId: state.getFilter('equipmentId'),
    verifiedFrom: state.getFilter('verifiedFrom'),
  };
  const query = useQuery({
    ...listActionRowsOptions({ query: { ...state.query, ...filter } }),
    placeholderData: keepPreviousData,
  });
  const title = t('common.navigation.actions');
  return (
    <Page
      title={title}
      actions={
        <ExportMenu
          name={title}
          formats={['xlsx', 'csv']}
          rowCount={query.data?.totalCount ?? 0}
          fetchExport={options =>
            exportActions({ query: { ...options, ...filter, search: state.query.search } })
          }
        />
      }
    >
      <Panel>
        <RecordFilters
          state={state}
          searchLabel={t('records.searchActions')}
          equipmentTag={query.data?.items[0]?.equipment?.tag}
          views={ACTION_VIEWS.map(value => ({ value, label: t(`records.actionViews.${value}`) }))}
          statuses={ACTION_STATUSES.map(value => ({
            value,
            label: t(`common.actionStatuses.${value}`),
          }))}
        />
        <PagedTable
          label={title}
          columns={buildColumns(t)}
          state={state}
          query={query}
          emptyState={
            <EmptyState
              icon={ListChecks}
              title={t('records.noActionsTitle')}
              message={t('records.noActionsMessage')}
            />
          }
        />
      </Panel>
    </Page>
  );
}
