import { Button, Group, Text } from '@mantine/core';
import type { ControlPlan } from '@rondel/api-client';
import { deleteControlPlanMutation, listControlPlansOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Pencil, Plus, Route, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { askConfirmation } from '@console/components/askConfirmation';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowLink } from '@console/components/RowLink';
import { SearchFilter } from '@console/components/TableFilters';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { useTableState } from '@console/hooks/useTableState';
import { ApplyPlanDialog } from './ApplyPlanDialog';

const SORTS = ['name', 'updatedAt'] as const;

export function PlansPage(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigate = useNavigate();
  const [appliedPlan, setAppliedPlan] = useState<ControlPlan | null>(null);
  const state = useTableState(SORTS);
  const query = useQuery({
    ...listControlPlansOptions({ query: state.query }),
    placeholderData: keepPreviousData,
  });
  const deletion = useMutation(deleteControlPlanMutation());

  const confirmDeletion = ({ id, name }: ControlPlan): void =>
    askConfirmation({
      title: t('common.deleteTitle', { name }),
      message: t('plans.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate({ path: { id } }),
    });

  const columns: Column<ControlPlan, (typeof SORTS)[number]>[] = [
    {
      header: t('common.name'),
      sort: 'name',
      width: '48%',
      renderCell: ({ id, name, steps }) => (
        <>
          <RowLink to={`/plans/${id}`}>{name}</RowLink>
          <Text fz={13} c="dimmed" lineClamp={1}>
            {steps.map(step => step.title).join(' · ')}
          </Text>
        </>
      ),
    },
    { header: t('plans.steps'), renderCell: plan => plan.steps.length },
    {
      header: t('plans.lastStep'),
      renderCell: plan => t('plans.dayNumber', { day: plan.steps.at(-1)?.dayOffset }),
    },
    {
      header: t('plans.updated'),
      sort: 'updatedAt',
      isSingleLine: true,
      renderCell: plan => formatDate(plan.updatedAt),
    },
    {
      header: t('common.options'),
      isHeaderHidden: true,
      renderCell: plan => (
        <Group gap={8} justify="flex-end" wrap="nowrap">
          <Button variant="default" size="xs" onClick={() => setAppliedPlan(plan)}>
            {t('plans.applyToProject')}
          </Button>
          <RowActionsMenu
            name={plan.name}
            actions={[
              {
                label: t('common.edit'),
                icon: Pencil,
                onSelect: () => navigate(`/plans/${plan.id}`),
              },
              {
                label: t('common.delete'),
                icon: Trash2,
                isDestructive: true,
                onSelect: () => confirmDeletion(plan),
              },
            ]}
          />
        </Group>
      ),
    },
  ];

  return (
    <Page
      title={t('common.navigation.plans')}
      description={t('plans.description')}
      actions={
        <Button component={Link} to="/plans/new" leftSection={<Plus size={16} />}>
          {t('plans.newPlan')}
        </Button>
      }
    >
      <Panel>
        <Toolbar>
          <SearchFilter state={state} label={t('plans.search')} />
        </Toolbar>
        <PagedTable
          label={t('common.navigation.plans')}
          columns={columns}
          state={state}
          query={query}
          emptyState={
            <EmptyState
              icon={Route}
              title={t('plans.emptyTitle')}
              message={t('plans.emptyMessage')}
            />
          }
        />
      </Panel>
      {appliedPlan && <ApplyPlanDialog plan={appliedPlan} onClose={() => setAppliedPlan(null)} />}
    </Page>
  );
}
