import { Group, Pagination } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableState } from '@console/hooks/useTableState';
import { Caption } from './Caption';
import { type Column, DataTable } from './DataTable';
import { NoMatchState } from './NoMatchState';
import { QueryView } from './QueryView';

interface PagedTableProps<Row, Sort extends string> {
  label: string;
  columns: Column<Row, Sort>[];
  state: TableState<Sort>;
  /** Give it `placeholderData: keepPreviousData`, so that paging does not flash the skeleton. */
  query: UseQueryResult<{ items: Row[]; totalCount: number }, unknown>;
  /** Shown when there are no rows and no filter. */
  emptyState: ReactNode;
}

function PageControls<Sort extends string>({
  state,
  totalCount,
}: {
  state: TableState<Sort>;
  totalCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { page, pageSize } = state.query;
  return (
    <Group justify="space-between">
      <Caption>
        {t('common.rowRange', {
          first: (page - 1) * pageSize + 1,
          last: Math.min(page * pageSize, totalCount),
          totalCount,
        })}
      </Caption>
      <Pagination
        size="sm"
        hideWithOnePage
        value={page}
        total={Math.ceil(totalCount / pageSize)}
        onChange={state.setPage}
        getControlProps={control => ({
          'aria-label': t(control === 'next' ? 'common.nextPage' : 'common.previousPage'),
        })}
      />
    </Group>
  );
}

/** A table that the server pages, sorts and filters. */
export function PagedTable<Row extends { id: string }, Sort extends string>({
  query,
  emptyState,
  ...tableProps
}: PagedTableProps<Row, Sort>): ReactNode {
  const { state } = tableProps;
  const noRowsState = state.isFiltered ? (
    <NoMatchState onClearFilters={state.clearFilters} />
  ) : (
    emptyState
  );
  return (
    <QueryView query={query}>
      {({ items, totalCount }) =>
        items.length === 0 ? (
          noRowsState
        ) : (
          <>
            <DataTable {...tableProps} rows={items} />
            <PageControls state={state} totalCount={totalCount} />
          </>
        )
      }
    </QueryView>
  );
}
