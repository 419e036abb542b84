import { Button, Group } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildSelectOptions, type SelectOption, useOptions } from '@console/hooks/useOptions';
import type { FilterState } from '@console/hooks/useTableState';
import classes from './Records.module.css';

const DATE_FILTERS = ['signedFrom', 'signedBefore', 'scheduledFrom', 'verifiedFrom'] as const;

interface FilterChipsProps {
  state: FilterState;
  /** Names the `equipmentId` filter. */
  equipmentTag?: string;
}

/** Shows the filters that only links set, so that none narrows the list unseen. */
function FilterChips({ state, equipmentTag }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const project = useOptions().projects.find(({ id }) => id === state.getFilter('projectId'));
  const checkLabel = state.getFilter('failedFieldLabel') ?? state.getFilter('failedFieldId');
  const chips = [
    { names: ['equipmentId'], label: equipmentTag ?? t('records.equipment') },
    {
      names: ['failedFieldId', 'failedFieldLabel'],
      label: t('records.failedCheckFilter', { label: checkLabel }),
    },
    ...DATE_FILTERS.map(name => ({
      names: [name],
      label: t(`records.dateFilters.${name}`, {
        date: formatDate(state.getFilter(name) ?? '', project?.timeZone),
      }),
    })),
  ];
  return chips
    .filter(({ names }) => names.some(state.getFilter))
    .map(({ names, label }) => (
      <Button
        key={label}
        size="xs"
        variant="light"
        color="info"
        maw="100%"
        aria-label={t('records.removeFilter', { label })}
        rightSection={<X size={14} />}
        onClick={() => state.setFilters(Object.fromEntries(names.map(name => [name, null])))}
      >
        {label}
      </Button>
    ));
}

interface RecordFiltersProps extends FilterChipsProps {
  searchLabel: string;
  views: SelectOption[];
  statuses: SelectOption[];
  children?: ReactNode;
}

export function RecordFilters({
  state,
  equipmentTag,
  searchLabel,
  views,
  statuses,
  children,
}: RecordFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { projects, users } = useOptions();
  return (
    <>
      <Toolbar>
        <SearchFilter state={state} label={searchLabel} />
        <SelectFilter state={state} name="view" label={t('records.view')} options={views} />
        <SelectFilter
          state={state}
          name="projectId"
          label={t('records.project')}
          options={buildSelectOptions(projects)}
        />
        {children}
        <SelectFilter state={state} name="status" label={t('common.status')} options={statuses} />
        <SelectFilter
          state={state}
          name="assigneeId"
          label={t('records.assignee')}
          options={buildSelectOptions(users)}
        />
      </Toolbar>
      <Group gap={8} className={classes.chips}>
        <FilterChips state={state} equipmentTag={equipmentTag} />
      </Group>
    </>
  );
}
