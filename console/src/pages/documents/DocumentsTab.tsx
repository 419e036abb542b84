import { Button, Group, ThemeIcon } from '@mantine/core';
import type { DocumentListItem } from '@rondel/api-client';
import { deleteDocumentMutation, listDocumentsOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Eye, FileImage, FileText, Pencil, Plus, Trash2, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowButton } from '@console/components/RowButton';
import { SearchFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { useTableState } from '@console/hooks/useTableState';
import { useProjectContext } from '../projects/useProjectContext';
import { DocumentDetailDialog } from './DocumentDetailDialog';
import { RenameDocumentDialog } from './RenameDocumentDialog';
import { UploadDocumentDialog } from './UploadDocumentDialog';

const SORTS = ['title', 'publishedAt'] as const;

type OpenDialog =
  | { name: 'upload'; document?: DocumentListItem }
  | { name: 'detail' | 'rename'; document: DocumentListItem };

export function DocumentsTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { project, members } = useProjectContext();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const state = useTableState(SORTS);
  const query = useQuery({
    ...listDocumentsOptions({ path: { projectId: project.id }, query: state.query }),
    placeholderData: keepPreviousData,
  });
  const deletion = useMutation(deleteDocumentMutation());
  const closeDialog = (): void => setDialog(null);

  const confirmDeletion = ({ id, projectId, title }: DocumentListItem): void =>
    askConfirmation({
      title: t('common.deleteTitle', { name: title }),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate({ path: { projectId, id } }),
    });

  const columns: Column<DocumentListItem, (typeof SORTS)[number]>[] = [
    {
      header: t('documents.title'),
      sort: 'title',
      renderCell: document => (
        <Group gap="sm" wrap="nowrap">
          <ThemeIcon variant="light" color="info" size={36} radius={10}>
            {document.contentType.startsWith('image/') ? (
              <FileImage size={18} />
            ) : (
              <FileText size={18} />
            )}
          </ThemeIcon>
          <RowButton
            label={document.title}
            detail={t('documents.revisionNumber', { revision: document.revision })}
            onClick={() => setDialog({ name: 'detail', document })}
          />
        </Group>
      ),
    },
    {
      header: t('documents.published'),
      sort: 'publishedAt',
      isSingleLine: true,
      renderCell: document => formatDateTime(document.publishedAt, project.timeZone),
    },
    {
      header: t('documents.openedBy'),
      renderCell: ({ readerCount }) => (
        <Tag
          icon={Eye}
          tone={readerCount > 0 && readerCount === members.length ? 'success' : 'neutral'}
        >
          {t('documents.readerCount', { readerCount, memberCount: members.length })}
        </Tag>
      ),
    },
    buildMenuColumn(document => (
      <RowActionsMenu
        name={document.title}
        actions={[
          {
            label: t('documents.showDetail'),
            icon: Eye,
            onSelect: () => setDialog({ name: 'detail', document }),
          },
          {
            label: t('documents.uploadRevision'),
            icon: Upload,
            onSelect: () => setDialog({ name: 'upload', document }),
          },
          {
            label: t('documents.rename'),
            icon: Pencil,
            onSelect: () => setDialog({ name: 'rename', document }),
          },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onSelect: () => confirmDeletion(document),
          },
        ]}
      />
    )),
  ];

  return (
    <Panel>
      <Toolbar
        actions={
          <Button
            variant="default"
            leftSection={<Plus size={16} />}
            onClick={() => setDialog({ name: 'upload' })}
          >
            {t('documents.add')}
          </Button>
        }
      >
        <SearchFilter state={state} label={t('documents.search')} />
      </Toolbar>
      <PagedTable
        label={t('projects.tabs.documents')}
        columns={columns}
        state={state}
        query={query}
        emptyState={
          <EmptyState
            icon={FileText}
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
          />
        }
      />
      {dialog?.name === 'upload' && (
        <UploadDocumentDialog document={dialog.document} onClose={closeDialog} />
      )}
      {dialog?.name === 'rename' && (
        <RenameDocumentDialog document={dialog.document} onClose={closeDialog} />
      )}
      {dialog?.name === 'detail' && (
        <DocumentDetailDialog document={dialog.document} onClose={closeDialog} />
      )}
    </Panel>
  );
}
