import { Button } from '@mantine/core';
import type { Equipment } from '@rondel/api-client';
import { listEquipmentOptions, updateEquipmentMutation } from '@rondel/api-client/queries';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  Archive,
  ArchiveRestore,
  Check,
  ClipboardPaste,
  FileText,
  ListChecks,
  Pencil,
  Plus,
  Wrench,
} from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import type { Column } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { PagedTable } from '@console/components/PagedTable';
import { Panel } from '@console/components/Panel';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowButton } from '@console/components/RowButton';
import { SearchFilter, SelectFilter } from '@console/components/TableFilters';
import { Tag } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useTableState } from '@console/hooks/useTableState';
import { useProjectContext } from '../projects/useProjectContext';
import { buildActionsPath, buildFormsPath } from '../supervision/listPaths';
import { EquipmentDialog } from './EquipmentDialog';
import { PasteEquipmentDialog } from './PasteEquipmentDialog';

const SORTS = ['tag', 'name', 'location'] as const;
const STATUSES = ['in_service', 'retired'] as const;

function EquipmentMenu({
  equipment,
  onEdit,
}: {
  equipment: Equipment;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const update = useMutation(updateEquipmentMutation());
  const { id, projectId, isRetired } = equipment;
  const filter = { projectId, equipmentId: id };
  return (
    <RowActionsMenu
      name={equipment.tag}
      actions={[
        { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
        {
          label: t('equipment.showForms'),
          icon: FileText,
          onSelect: () => navigate(buildFormsPath(filter)),
        },
        {
          label: t('equipment.showActions'),
          icon: ListChecks,
          onSelect: () => navigate(buildActionsPath(filter)),
        },
        {
          label: t(isRetired ? 'equipment.restore' : 'equipment.retire'),
          icon: isRetired ? ArchiveRestore : Archive,
          onSelect: () =>
            update.mutate({
              path: { projectId, id },
              body: { ...equipment, isRetired: !isRetired },
            }),
        },
      ]}
    />
  );
}

export function EquipmentTab(): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectContext();
  const [editor, setEditor] = useState<{ equipment?: Equipment } | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const state = useTableState(SORTS);
  const query = useQuery({
    ...listEquipmentOptions({
      path: { projectId: project.id },
      query: { ...state.query, status: state.getEnumFilter('status', STATUSES) },
    }),
    placeholderData: keepPreviousData,
  });

  const columns: Column<Equipment, (typeof SORTS)[number]>[] = [
    {
      header: t('equipment.tag'),
      sort: 'tag',
      renderCell: equipment => (
        <RowButton label={equipment.tag} onClick={() => setEditor({ equipment })} />
      ),
    },
    { header: t('common.name'), sort: 'name', renderCell: equipment => equipment.name },
    {
      header: t('equipment.location'),
      sort: 'location',
      renderCell: equipment => equipment.location,
    },
    {
      header: t('common.status'),
      renderCell: ({ isRetired }) =>
        isRetired ? (
          <Tag icon={Archive}>{t('equipment.statuses.retired')}</Tag>
        ) : (
          <Tag tone="success" icon={Check}>
            {t('equipment.statuses.in_service')}
          </Tag>
        ),
    },
    buildMenuColumn(equipment => (
      <EquipmentMenu equipment={equipment} onEdit={() => setEditor({ equipment })} />
    )),
  ];

  return (
    <Panel>
      <Toolbar
        actions={
          <>
            <Button
              variant="default"
              leftSection={<ClipboardPaste size={16} />}
              onClick={() => setIsPasting(true)}
            >
              {t('equipment.paste')}
            </Button>
            <Button
              variant="default"
              leftSection={<Plus size={16} />}
              onClick={() => setEditor({})}
            >
              {t('equipment.add')}
            </Button>
          </>
        }
      >
        <SearchFilter state={state} label={t('equipment.search')} />
        <SelectFilter
          state={state}
          name="status"
          label={t('common.status')}
          options={STATUSES.map(value => ({ value, label: t(`equipment.statuses.${value}`) }))}
        />
      </Toolbar>
      <PagedTable
        label={t('projects.tabs.equipment')}
        columns={columns}
        state={state}
        query={query}
        emptyState={
          <EmptyState
            icon={Wrench}
            title={t('equipment.emptyTitle')}
            message={t('equipment.emptyMessage')}
          />
        }
      />
      {editor && <EquipmentDialog equipment={editor.equipment} onClose={() => setEditor(null)} />}
      {isPasting && <PasteEquipmentDialog onClose={() => setIsPasting(false)} />}
    </Panel>
  );
}
