import { Button, Checkbox, Group } from '@mantine/core';
import type { OpenWorkItem } from '@rondel/api-client';
import { listOpenWorkOptions } from '@rondel/api-client/queries';
import { formatReference, NO_VALUE } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ArrowRightLeft, CheckCheck, FileText, ListChecks } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowLink } from '@console/components/RowLink';
import { OverdueTag } from '@console/components/StatusTags';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildSelectOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { AssigneeName } from './AssigneeName';
import { ReassignDialog } from './ReassignDialog';
import { useProjectContext } from './useProjectContext';

const SORTS = ['dueAt', 'title'] as const;
const WORK_TYPES = ['submission', 'action'] as const;
const LIST_PAGES = { submission: 'forms', action: 'actions' } as const;

function DueCell({ dueAt, now }: { dueAt: string; now: number }): ReactNode {
  const { formatDateTime } = useFormatters();
  const { project } = useProjectContext();
  return (
    <Group gap={8}>
      {formatDateTime(dueAt, project.timeZone)}
      {Date.parse(dueAt) <= now && <OverdueTag />}
    </Group>
  );
}

export function OpenWorkTab(): ReactNode {
  const { t } = useTranslation();
  const { project, members } = useProjectContext();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [isReassigning, setIsReassigning] = useState(false);
  const state = useTableState(SORTS);
  const filters = {
    type: state.getEnumFilter('type', WORK_TYPES),
    assignee: state.getFilter('assignee'),
  };
  const query = useQuery({
    ...listOpenWorkOptions({
      path: { projectId: project.id },
      query: { ...state.query, ...filters },
    }),
    placeholderData: keepPreviousData,
  });
  const visibleIds = query.data?.items.map(item => item.id) ?? [];
  // Rows that a filter or another page hides are never reassigned.
  const selectedIds = checkedIds.filter(id => visibleIds.includes(id));
  const isPageSelected = selectedIds.length > 0 && selectedIds.length === visibleIds.length;
  const assigneeOptions = [
    { value: 'former_member', label: t('projects.leftProject') },
    { value: 'none', label: t('common.unassigned') },
    ...buildSelectOptions(members),
  ];

  const columns: Column<OpenWorkItem, (typeof SORTS)[number]>[] = [
    {
      header: t('projects.work.selection'),
      isHeaderHidden: true,
      width: 32,
      renderCell: ({ id, title }) => (
        <Checkbox
          aria-label={title}
          radius="sm"
          checked={selectedIds.includes(id)}
          onChange={({ target }) =>
            setCheckedIds(
              target.checked ? [...selectedIds, id] : selectedIds.filter(otherId => otherId !== id),
            )
          }
        />
      ),
    },
    {
      header: t('common.name'),
      sort: 'title',
      renderCell: ({ id, type, title }) => (
        <RowLink to={`/${LIST_PAGES[type]}/${id}`}>{title}</RowLink>
      ),
    },
    {
      header: t('projects.work.type'),
      renderCell: ({ id, type }) =>
        type === 'submission' ? (
          <Tag icon={FileText}>{t('projects.work.form', { reference: formatReference(id) })}</Tag>
        ) : (
          <Tag icon={ListChecks}>{t('projects.work.action')}</Tag>
        ),
    },
    {
      header: t('projects.assignee'),
      renderCell: item => <AssigneeName assigneeId={item.assigneeId} />,
    },
    {
      header: t('projects.due'),
      sort: 'dueAt',
      isSingleLine: true,
      renderCell: ({ dueAt }) =>
        dueAt ? <DueCell dueAt={dueAt} now={query.dataUpdatedAt} /> : NO_VALUE,
    },
  ];

  return (
    <Panel>
      <Toolbar
        actions={
          <>
            <Button
              variant="default"
              disabled={visibleIds.length === 0}
              onClick={() => setCheckedIds(isPageSelected ? [] : visibleIds)}
            >
              {t(isPageSelected ? 'projects.work.clearSelection' : 'projects.work.selectPage')}
            </Button>
            <Button
              leftSection={<ArrowRightLeft size={16} />}
              disabled={selectedIds.length === 0}
              onClick={() => setIsReassigning(true)}
            >
              {t('projects.work.reassignCount', { count: selectedIds.length })}
            </Button>
          </>
        }
      >
        <SearchFilter state={state} label={t('projects.work.search')} />
        <SelectFilter
          state={state}
          name="assignee"
          label={t('projects.assignee')}
          options={assigneeOptions}
        />
        <SelectFilter
          state={state}
          name="type"
          label={t('projects.work.type')}
          options={WORK_TYPES.map(type => ({
            value: type,
            label: t(`common.navigation.${LIST_PAGES[type]}`),
          }))}
        />
      </Toolbar>
      <PagedTable
        label={t('projects.tabs.work')}
        columns={columns}
        state={state}
        query={query}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('projects.work.emptyTitle')}
            message={t('projects.work.emptyMessage')}
          />
        }
      />
      {isReassigning && (
        <ReassignDialog
          ids={selectedIds}
          onReassigned={() => setCheckedIds([])}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </Panel>
  );
}
