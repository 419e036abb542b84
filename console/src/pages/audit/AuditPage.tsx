import { Button, Group, Text } from '@mantine/core';
import { listAuditLogOptions } from '@rondel/api-client/queries';
import { AUDIT_ENTITY_TYPES } from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchState } from '@console/components/NoMatchState';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Toolbar } from '@console/components/Toolbar';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { AuditTable } from './AuditTable';
import { PeriodFilter } from './PeriodFilter';

const CATEGORIES = ['administrative', 'field'] as const;

export function AuditPage(): ReactNode {
  const { t } = useTranslation();
  const { projects, users } = useOptions();
  const state = useTableState(['receivedAt'], 'desc');
  const { page } = state.query;
  // A missing or malformed date is an invalid `DateTime`, which formats as null.
  const firstDay = DateTime.fromISO(state.getFilter('from') ?? '');
  const lastDay = DateTime.fromISO(state.getFilter('to') ?? '');
  const filters = {
    category: state.getEnumFilter('type', CATEGORIES),
    entityType: state.getEnumFilter('type', AUDIT_ENTITY_TYPES),
    projectId: state.getFilter('projectId'),
    userId: state.getFilter('userId'),
    receivedFrom: firstDay.toISO() ?? undefined,
    receivedUntil: lastDay.endOf('day').toISO() ?? undefined,
  };
  const query = useQuery({
    ...listAuditLogOptions({ query: { ...state.query, ...filters } }),
    placeholderData: keepPreviousData,
  });
  const typeOptions = [
    ...CATEGORIES.map(value => ({ value, label: t(`audit.categories.${value}`) })),
    ...AUDIT_ENTITY_TYPES.map(value => ({ value, label: t(`audit.entityTypes.${value}`) })),
  ];
  return (
    <Page
      title={t('common.navigation.audit')}
      description={t('audit.description')}
      actions={
        <PeriodFilter
          firstDay={firstDay.toISODate()}
          lastDay={lastDay.toISODate()}
          onChange={(from, to) => state.setFilters({ from, to })}
        />
      }
    >
      <Panel>
        <Toolbar>
          <SearchFilter state={state} label={t('audit.search')} />
          <SelectFilter state={state} name="type" label={t('audit.event')} options={typeOptions} />
          <SelectFilter
            state={state}
            name="projectId"
            label={t('projects.project')}
            options={buildSelectOptions(projects)}
          />
          <SelectFilter
            state={state}
            name="userId"
            label={t('audit.actor')}
            options={buildSelectOptions(users)}
          />
        </Toolbar>
        <QueryView query={query}>
          {data =>
            data.items.length === 0 ? (
              <NoMatchState onClearFilters={state.clearFilters} />
            ) : (
              <>
                <AuditTable page={data} state={state} />
                <Group gap={8}>
                  <Text fz={13} c="dimmed" flex={1}>
                    {t('audit.page', { page })}
                  </Text>
                  <Button
                    variant="default"
                    size="xs"
                    disabled={page === 1}
                    onClick={() => state.setPage(page - 1)}
                  >
                    {t('common.previousPage')}
                  </Button>
                  <Button
                    variant="default"
                    size="xs"
                    disabled={!data.hasMore}
                    onClick={() => state.setPage(page + 1)}
                  >
                    {t('common.nextPage')}
                  </Button>
                </Group>
              </>
            )
          }
        </QueryView>
      </Panel>
    </Page>
  );
}
