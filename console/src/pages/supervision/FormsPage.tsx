import { Text } from '@mantine/core';
import { exportForms, type FormRow } from '@rondel/api-client';
import { listFormRowsOptions } from '@rondel/api-client/queries';
import {
  calculateComplianceScore,
  countFailedChecks,
  FORM_VIEWS,
  formatReference,
  getFormState,
  NO_VALUE,
  SUBMISSION_STATUSES,
} from '@rondel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { FileText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowLink } from '@console/components/RowLink';
import { FormStatusTag } from '@console/components/StatusTags';
import { SelectFilter } from '@console/components/TableFilters';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { useTableState } from '@console/hooks/useTableState';
import { joinParts } from '@console/utils/joinParts';
import { ExportMenu } from './ExportMenu';
import { DateCell, EquipmentCell } from './RecordCells';
import { RecordFilters } from './RecordFilters';

const SORTS = ['updatedAt', 'name', 'status', 'dueAt', 'signedAt', 'score'] as const;

function ResultCell({ form }: { form: FormRow }): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  if (!form.signedAt) {
    return (
      <Caption>{t('records.filledIn', { percentage: formatPercentage(form.progress) })}</Caption>
    );
  }
  const score = calculateComplianceScore(form);
  const failedCount = countFailedChecks(form);
  return score === null ? (
    <Caption>{NO_VALUE}</Caption>
  ) : (
    <>
      <Text size="sm" fw={600} c={failedCount > 0 ? 'danger.8' : 'success.8'}>
        {formatPercentage(score)}
      </Text>
      {failedCount > 0 && <Caption>{t('records.failedCount', { count: failedCount })}</Caption>}
    </>
  );
}

function buildColumns(t: TFunction): Column<FormRow, (typeof SORTS)[number]>[] {
  return [
    {
      header: t('records.form'),
      sort: 'name',
      renderCell: ({ id, name, parentName, projectName }) => (
        <>
          <RowLink to={`/forms/${id}`}>{name}</RowLink>
          <Caption>
            {joinParts(
              formatReference(id),
              parentName && t('records.nestedIn', { name: parentName }),
              projectName,
            )}
          </Caption>
        </>
      ),
    },
    {
      header: t('records.equipment'),
      renderCell: form => <EquipmentCell equipment={form.equipment} />,
    },
    {
      header: t('records.assignee'),
      renderCell: form => form.assigneeName ?? <Caption>{t('common.unassigned')}</Caption>,
    },
    {
      header: t('common.status'),
      sort: 'status',
      renderCell: form => <FormStatusTag status={getFormState(form)} />,
    },
    {
      header: t('records.result'),
      sort: 'score',
      isSingleLine: true,
      renderCell: form => <ResultCell form={form} />,
    },
    {
      header: t('records.due'),
      sort: 'dueAt',
      renderCell: form => (
        <DateCell instant={form.dueAt} timeZone={form.timeZone} isOverdue={form.isOverdue} />
      ),
    },
    {
      header: t('records.signed'),
      sort: 'signedAt',
      renderCell: form => <DateCell instant={form.signedAt} timeZone={form.timeZone} />,
    },
    {
      header: t('records.updated'),
      sort: 'updatedAt',
      visibleFrom: 'xl',
      renderCell: form => <DateCell instant={form.updatedAt} timeZone={form.timeZone} />,
    },
  ];
}

export function FormsPage(): ReactNode {
  const { t } = useTranslation();
  const { templates } = useOptions();
  const state = useTableState(SORTS, 'desc');
  const filter = {
    view: state.getEnumFilter('view', FORM_VIEWS),
    status: state.getEnumFilter('status', SUBMISSION_STATUSES),
    projectId: state.getFilter('projectId'),
    templateId: state.getFilter('templateId'),
    assigneeId: state.getFilter('assigneeId'),
    equipmentId: state.getFilter('equipmentId'),
    failedFieldId: state.getFilter('failedFieldId'),
    signedFrom: state.getFilter('signedFrom'),
    signedBefore: state.getFilter('signedBefore'),
    scheduledFrom: state.getFilter('scheduledFrom'),
  };
  const query = useQuery({
    ...listFormRowsOptions({ query: { ...state.query, ...filter } }),
    placeholderData: keepPreviousData,
  });
  const title = t('common.navigation.forms');
  return (
    <Page
      title={title}
      actions={
        <ExportMenu
          name={title}
          formats={['xlsx', 'csv', 'zip']}
          rowCount={query.data?.totalCount ?? 0}
          fetchExport={options =>
            exportForms({ query: { ...options, ...filter, search: state.query.search } })
          }
        />
      }
    >
      <Panel>
        <RecordFilters
          state={state}
          searchLabel={t('records.searchForms')}
          equipmentTag={query.data?.items[0]?.equipment?.tag}
          views={FORM_VIEWS.map(value => ({ value, label: t(`records.formViews.${value}`) }))}
          statuses={SUBMISSION_STATUSES.map(value => ({
            value,
            label: t(`common.formStatuses.${value}`),
          }))}
        >
          <SelectFilter
            state={state}
            name="templateId"
            label={t('records.template')}
            options={buildSelectOptions(templates)}
          />
        </RecordFilters>
        <PagedTable
          label={title}
          columns={buildColumns(t)}
          state={state}
          query={query}
          emptyState={
            <EmptyState
              icon={FileText}
              title={t('records.noFormsTitle')}
              message={t('records.noFormsMessage')}
            />
          }
        />
      </Panel>
    </Page>
  );
}
