import { Select, SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { EquipmentSelect } from '../equipment/EquipmentSelect';
import { useProjectContext } from './useProjectContext';

export interface AssignmentValues {
  templateId: string;
  assigneeId: string | null;
  equipmentId: string | null;
}

interface AssignmentFieldsProps {
  values: AssignmentValues;
  getInputProps: (field: keyof AssignmentValues) => GetInputPropsReturnType;
  equipmentLabel?: string | null;
}

/** A template or assignee that has left the project stays listed while it is selected. */
export function AssignmentFields({
  values,
  getInputProps,
  equipmentLabel,
}: AssignmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { project, members } = useProjectContext();
  const { templates, users } = useOptions();
  const offeredTemplates = templates.filter(
    ({ id, isNestedOnly }) =>
      id === values.templateId || (project.templateIds.includes(id) && !isNestedOnly),
  );
  const assigneeIds = new Set([values.assigneeId, ...members.map(member => member.id)]);
  return (
    <>
      <Select
        label={t('projects.template')}
        searchable
        allowDeselect={false}
        nothingFoundMessage={t('projects.noProjectTemplate')}
        data={buildSelectOptions(offeredTemplates)}
        {...getInputProps('templateId')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <Select
          label={t('projects.assignee')}
          placeholder={t('common.unassigned')}
          searchable
          clearable
          nothingFoundMessage={t('common.noMatchTitle')}
          data={buildSelectOptions(users.filter(user => assigneeIds.has(user.id)))}
          {...getInputProps('assigneeId')}
        />
        <EquipmentSelect initialLabel={equipmentLabel} {...getInputProps('equipmentId')} />
      </SimpleGrid>
    </>
  );
}
