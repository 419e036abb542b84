import { Button } from '@mantine/core';
import type { TrackedStep } from '@rondel/api-client';
import { deleteExecutionStepMutation, listExecutionStepsOptions } from '@rondel/api-client/queries';
import { NO_VALUE } from '@rondel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Pencil, Plus, Route, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import { Caption } from '@console/components/Caption';
import { type Column, DataTable } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowButton } from '@console/components/RowButton';
import { RowLink } from '@console/components/RowLink';
import { StepStateTag } from '@console/components/StatusTags';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { ApplyPlanDialog } from '../plans/ApplyPlanDialog';
import { useProjectContext } from '../projects/useProjectContext';
import { StepDialog } from './StepDialog';
import { StepTimeline } from './StepTimeline';

export function ExecutionTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const { id: projectId, timeZone } = useProjectContext().project;
  const [editor, setEditor] = useState<{ step?: TrackedStep } | null>(null);
  const [isApplyingPlan, setIsApplyingPlan] = useState(false);
  const query = useQuery(listExecutionStepsOptions({ path: { projectId } }));
  const deletion = useMutation(deleteExecutionStepMutation());
  const steps = query.data?.items ?? [];

  const confirmDeletion = ({ id, title }: TrackedStep): void =>
    askConfirmation({
      title: t('common.deleteTitle', { name: title }),
      message: t('projects.steps.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate({ path: { projectId, id } }),
    });

  const columns: Column<TrackedStep>[] = [
    {
      header: t('projects.steps.title'),
      renderCell: step => <RowButton label={step.title} onClick={() => setEditor({ step })} />,
    },
    {
      header: t('projects.steps.linkedForm'),
      renderCell: ({ linkedForm }) =>
        linkedForm ? (
          <>
            <RowLink to={`/forms/${linkedForm.id}`}>{getName(linkedForm.templateId)}</RowLink>
            <Caption>{getName(linkedForm.assigneeId) ?? t('common.unassigned')}</Caption>
          </>
        ) : (
          NO_VALUE
        ),
    },
    {
      header: t('projects.steps.planned'),
      isSingleLine: true,
      renderCell: step => formatDateTime(step.plannedAt, timeZone),
    },
    {
      header: t('projects.steps.actual'),
      isSingleLine: true,
      renderCell: step => formatDateTime(step.finishedAt, timeZone),
    },
    { header: t('common.status'), renderCell: step => <StepStateTag state={step.state} /> },
    buildMenuColumn(step => (
      <RowActionsMenu
        name={step.title}
        actions={[
          { label: t('common.edit'), icon: Pencil, onSelect: () => setEditor({ step }) },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onSelect: () => confirmDeletion(step),
          },
        ]}
      />
    )),
  ];

  return (
    <>
      {steps.length > 0 && (
        <StepTimeline steps={steps} timeZone={timeZone} nowMs={query.dataUpdatedAt} />
      )}
      <Panel
        title={t('projects.steps.list')}
        actions={
          <>
            <Button
              variant="default"
              leftSection={<Route size={16} />}
              onClick={() => setIsApplyingPlan(true)}
            >
              {t('plans.applyPlan')}
            </Button>
            <Button
              variant="default"
              leftSection={<Plus size={16} />}
              onClick={() => setEditor({})}
            >
              {t('projects.steps.add')}
            </Button>
          </>
        }
      >
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={Route}
                title={t('projects.steps.emptyTitle')}
                message={t('projects.steps.emptyMessage')}
              />
            ) : (
              <DataTable label={t('projects.steps.list')} columns={columns} rows={items} />
            )
          }
        </QueryView>
      </Panel>
      {editor && <StepDialog step={editor.step} onClose={() => setEditor(null)} />}
      {isApplyingPlan && (
        <ApplyPlanDialog projectId={projectId} onClose={() => setIsApplyingPlan(false)} />
      )}
    </>
  );
}
