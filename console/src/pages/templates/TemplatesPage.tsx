import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { TemplateSummary } from '@rondel/api-client';
import { listTemplatesOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { FileUp, Layers, LayoutTemplate, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowLink } from '@console/components/RowLink';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { useTableState } from '@console/hooks/useTableState';
import { NewTemplateDialog } from './NewTemplateDialog';
import { TemplateMenu } from './TemplateMenu';
import { TemplateStatusTag } from './TemplateStatusTag';

const SORTS = ['name', 'updatedAt'] as const;
const STATUSES = ['published', 'draft', 'retired'] as const;

function useColumns(): Column<TemplateSummary, (typeof SORTS)[number]>[] {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  return [
    {
      header: t('common.name'),
      sort: 'name',
      renderCell: ({ id, name, isNestedOnly }) => (
        <Group gap={8}>
          <RowLink to={`/templates/${id}`}>{name}</RowLink>
          {isNestedOnly && <Tag icon={Layers}>{t('builder.settings.isNestedOnly.label')}</Tag>}
        </Group>
      ),
    },
    {
      header: t('common.status'),
      renderCell: template => (
        <Group gap={6}>
          {template.latestVersion !== null &&
            template.hasUnpublishedChanges &&
            !template.retiredAt && (
              <TemplateStatusTag template={{ ...template, hasUnpublishedChanges: false }} />
            )}
          <TemplateStatusTag template={template} />
        </Group>
      ),
    },
    {
      header: t('templates.columns.fields'),
      width: 90,
      renderCell: row => formatCount(row.fieldCount),
    },
    {
      header: t('common.navigation.projects'),
      width: 90,
      renderCell: row => formatCount(row.projectCount),
    },
    {
      header: t('templates.columns.updatedAt'),
      sort: 'updatedAt',
      isSingleLine: true,
      renderCell: ({ updatedAt, updatedByName }) => (
        <>
          {formatDate(updatedAt)}
          <Text fz={12} c="dimmed">
            {updatedByName}
          </Text>
        </>
      ),
    },
    buildMenuColumn(template => <TemplateMenu template={template} />),
  ];
}

export function TemplatesPage(): ReactNode {
  const { t } = useTranslation();
  const columns = useColumns();
  const state = useTableState(SORTS);
  const [isCreateOpen, createDialog] = useDisclosure();
  const query = useQuery({
    ...listTemplatesOptions({
      query: { ...state.query, status: state.getEnumFilter('status', STATUSES) },
    }),
    placeholderData: keepPreviousData,
  });
  const title = t('common.navigation.templates');
  return (
    <Page
      title={title}
      actions={
        <>
          <Button
            component={Link}
            to="/templates/import"
            variant="default"
            leftSection={<FileUp size={16} />}
          >
            {t('templates.import')}
          </Button>
          <Button leftSection={<Plus size={16} />} onClick={createDialog.open}>
            {t('templates.new')}
          </Button>
        </>
      }
    >
      <Panel>
        <Toolbar>
          <SearchFilter state={state} label={t('templates.search')} />
          <SelectFilter
            state={state}
            name="status"
            label={t('common.status')}
            options={STATUSES.map(value => ({ value, label: t(`templates.statuses.${value}`) }))}
          />
        </Toolbar>
        <PagedTable
          label={title}
          columns={columns}
          state={state}
          query={query}
          emptyState={
            <EmptyState
              icon={LayoutTemplate}
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
            >
              <Button component={Link} to="/templates/import">
                {t('templates.emptyImport')}
              </Button>
              <Button variant="default" onClick={createDialog.open}>
                {t('templates.emptyCreate')}
              </Button>
            </EmptyState>
          }
        />
      </Panel>
      {isCreateOpen && <NewTemplateDialog onClose={createDialog.close} />}
    </Page>
  );
}
