import { ActionIcon, Avatar, Group, NumberInput, Paper, Select, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ControlPlanStep } from '@rondel/api-client';
import { MAX_DUE_DAYS, MAX_NAME_LENGTH, ROLES } from '@rondel/domain';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveButtons } from '@console/components/MoveButtons';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';

export interface PlanValues {
  name: string;
  /** `key` identifies a row while it is edited and moved. */
  steps: (ControlPlanStep & { key: string })[];
}

export function PlanStepRow({
  form,
  index,
}: {
  form: UseFormReturnType<PlanValues>;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const { templates } = useOptions();
  const { steps } = form.values;
  const name = t('plans.stepNumber', { number: index + 1 });
  const offeredTemplates = templates.filter(
    ({ id, isNestedOnly, isRetired }) =>
      id === steps[index]?.templateId || (!isNestedOnly && !isRetired),
  );
  // The days stay where they are, so that they remain in order.
  const moveStep = (targetIndex: number): void => {
    form.reorderListItem('steps', { from: index, to: targetIndex });
    for (const stepIndex of [index, targetIndex]) {
      form.setFieldValue(`steps.${stepIndex}.dayOffset`, steps[stepIndex]?.dayOffset ?? 0);
    }
  };
  return (
    <Paper
      role="group"
      aria-label={name}
      withBorder
      radius="lg"
      p="sm"
      bg="var(--rondel-input-fill)"
    >
      <Group gap="sm" align="flex-start">
        <Avatar aria-hidden variant="filled" color="primary" size={28} mt={30}>
          {index + 1}
        </Avatar>
        <TextInput
          label={t('projects.steps.title')}
          flex="3 1 180px"
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps(`steps.${index}.title`)}
        />
        <Select
          label={t('projects.template')}
          flex="3 1 180px"
          searchable
          allowDeselect={false}
          nothingFoundMessage={t('projects.noPublishedTemplate')}
          data={buildSelectOptions(offeredTemplates)}
          {...form.getInputProps(`steps.${index}.templateId`)}
        />
        <Select
          label={t('plans.responsible')}
          w={160}
          allowDeselect={false}
          data={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
          {...form.getInputProps(`steps.${index}.role`)}
        />
        <NumberInput
          label={t('plans.day')}
          w={110}
          min={0}
          max={MAX_DUE_DAYS}
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps(`steps.${index}.dayOffset`)}
        />
        <Group gap={0} mt={30} wrap="nowrap">
          <MoveButtons name={name} index={index} itemCount={steps.length} onMove={moveStep} />
          <ActionIcon
            aria-label={t('plans.removeStep', { number: index + 1 })}
            disabled={steps.length === 1}
            onClick={() => form.removeListItem('steps', index)}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      </Group>
    </Paper>
  );
}
