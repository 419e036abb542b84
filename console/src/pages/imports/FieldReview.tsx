import { Group, Pagination, Paper, Stack } from '@mantine/core';
import type { ImportedTemplate } from '@rondel/api-client';
import { SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { BulkActions } from './BulkActions';
import { ReviewedTemplate } from './ReviewedTemplate';
import { applyBulkEdit, listReviewRows } from './reviewRows';
import { RowsCheckbox } from './RowsCheckbox';

const PAGE_SIZE = 100;

interface FieldReviewProps {
  templates: ImportedTemplate[];
  onChange: (templates: ImportedTemplate[]) => void;
}

export function FieldReview({ templates, onChange }: FieldReviewProps): ReactNode {
  const { t } = useTranslation();
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const [requestedPage, setRequestedPage] = useState(1);
  const selection = { selectedKeys, setSelectedKeys };
  const rows = listReviewRows(templates);
  const selectedRows = rows.filter(({ key }) => selectedKeys.has(key));
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);
  const pageRows = rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);

  if (rows.length === 0) {
    return (
      <Panel>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('imports.noFieldsTitle')}
          message={t('imports.noFieldsMessage')}
        />
      </Panel>
    );
  }
  return (
    <Stack>
      <Paper
        withBorder
        radius="lg"
        px="md"
        py="xs"
        pos={{ xs: 'sticky' }}
        top={8}
        style={{ zIndex: 2 }}
      >
        <Group justify="space-between" gap={8}>
          <RowsCheckbox
            rows={rows}
            selection={selection}
            label={
              selectedRows.length === 0
                ? t('imports.selectAll', { count: rows.length })
                : t('imports.selectedCount', { count: selectedRows.length })
            }
          />
          <BulkActions
            fields={selectedRows.map(row => row.field)}
            onEdit={editFields => onChange(applyBulkEdit(templates, selectedRows, editFields))}
          />
        </Group>
      </Paper>
      {[...new Set(pageRows.map(row => row.template))].map(template => (
        <ReviewedTemplate
          key={template.id}
          template={template}
          rows={rows.filter(row => row.template === template)}
          pageRows={pageRows.filter(row => row.template === template)}
          selection={selection}
          onRename={name =>
            onChange(templates.map(other => (other === template ? { ...template, name } : other)))
          }
        />
      ))}
      <Pagination
        size="sm"
        ml="auto"
        hideWithOnePage
        withControls={false}
        value={page}
        total={pageCount}
        onChange={setRequestedPage}
      />
    </Stack>
  );
}
