import { Button, Text } from '@mantine/core';
import type { Schedule } from '@rondel/api-client';
import {
  deleteScheduleMutation,
  listSchedulesOptions,
  updateScheduleMutation,
} from '@rondel/api-client/queries';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  CalendarOff,
  CalendarSync,
  Check,
  Pause,
  Pencil,
  Play,
  Plus,
  Trash2,
  TriangleAlert,
} from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildMenuColumn } from '@console/components/buildMenuColumn';
import { type Column, DataTable } from '@console/components/DataTable';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
import { RowButton } from '@console/components/RowButton';
import { Tag, type TagProps } from '@console/components/Tag';
import { Toolbar } from '@console/components/Toolbar';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { AssigneeName } from '../projects/AssigneeName';
import { useProjectContext } from '../projects/useProjectContext';
import { formatRecurrence } from './formatRecurrence';
import { ScheduleDialog } from './ScheduleDialog';

const STATE_STYLES: Record<Schedule['state'], Omit<TagProps, 'children'>> = {
  active: { tone: 'success', icon: Check },
  paused: { tone: 'neutral', icon: Pause },
  ended: { tone: 'neutral', icon: CalendarOff },
  template_unavailable: { tone: 'warning', icon: TriangleAlert },
  equipment_retired: { tone: 'warning', icon: TriangleAlert },
};

function ScheduleMenu({ schedule, onEdit }: { schedule: Schedule; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const name = useOptions().getName(schedule.templateId) ?? '';
  const path = { projectId: useProjectContext().project.id, id: schedule.id };
  const update = useMutation(updateScheduleMutation());
  const deletion = useMutation(deleteScheduleMutation());
  const { isPaused } = schedule;
  const confirmDeletion = (): void =>
    askConfirmation({
      title: t('schedules.deleteTitle', { name }),
      message: t('schedules.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate({ path }),
    });
  return (
    <RowActionsMenu
      name={name}
      actions={[
        { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
        {
          label: t(isPaused ? 'schedules.resume' : 'schedules.pause'),
          icon: isPaused ? Play : Pause,
          onSelect: () => update.mutate({ path, body: { ...schedule, isPaused: !isPaused } }),
        },
        { label: t('common.delete'), icon: Trash2, isDestructive: true, onSelect: confirmDeletion },
      ]}
    />
  );
}

export function SchedulesTab(): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const { project } = useProjectContext();
  const [editor, setEditor] = useState<{ schedule?: Schedule } | null>(null);
  const query = useQuery(listSchedulesOptions({ path: { projectId: project.id } }));

  const columns: Column<Schedule>[] = [
    {
      header: t('projects.template'),
      renderCell: schedule => (
        <RowButton
          label={getName(schedule.templateId) ?? ''}
          detail={schedule.equipmentTag}
          onClick={() => setEditor({ schedule })}
        />
      ),
    },
    {
      header: t('schedules.repeats'),
      renderCell: schedule => formatRecurrence(schedule.recurrence, locale),
    },
    {
      header: t('projects.assignee'),
      renderCell: schedule => <AssigneeName assigneeId={schedule.assigneeId} />,
    },
    {
      header: t('schedules.nextDue'),
      isSingleLine: true,
      renderCell: schedule => formatDateTime(schedule.nextDueAt, project.timeZone),
    },
    {
      header: t('common.status'),
      renderCell: ({ state }) => (
        <Tag {...STATE_STYLES[state]}>{t(`schedules.states.${state}`)}</Tag>
      ),
    },
    buildMenuColumn(schedule => (
      <ScheduleMenu schedule={schedule} onEdit={() => setEditor({ schedule })} />
    )),
  ];

  return (
    <Panel>
      <Toolbar
        actions={
          <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setEditor({})}>
            {t('schedules.add')}
          </Button>
        }
      >
        <Text size="sm" c="dimmed">
          {t('schedules.description')}
        </Text>
      </Toolbar>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CalendarSync}
              title={t('schedules.emptyTitle')}
              message={t('schedules.emptyMessage')}
            />
          ) : (
            <DataTable label={t('projects.tabs.schedules')} columns={columns} rows={items} />
          )
        }
      </QueryView>
      {editor && <ScheduleDialog schedule={editor.schedule} onClose={() => setEditor(null)} />}
    </Panel>
  );
}
