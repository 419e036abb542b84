import { isNotEmpty, useForm } from '@mantine/form';
import {
  createSchedule,
  type Schedule,
  type ScheduleInput,
  updateSchedule,
} from '@rondel/api-client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { FormDialog } from '@console/components/FormDialog';
import { AssignmentFields } from '../projects/AssignmentFields';
import { useProjectContext } from '../projects/useProjectContext';
import { RecurrenceFields } from './RecurrenceFields';
import { buildScheduleInput, buildScheduleValues, type ScheduleValues } from './scheduleValues';

/** Edits `schedule`, or creates a schedule without it. */
export function ScheduleDialog({
  schedule,
  onClose,
}: {
  schedule?: Schedule;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectContext().project.id;
  const validateRequired = isNotEmpty(t('common.fieldErrors.required'));
  const form = useForm<ScheduleValues>({
    initialValues: buildScheduleValues(schedule),
    validate: ({ templateId, frequency, weekdays, times }) => ({
      templateId: validateRequired(templateId),
      weekdays: frequency === 'daily' && weekdays.length === 0 ? t('schedules.chooseDay') : null,
      ...Object.fromEntries(times.map((time, index) => [`times.${index}`, validateRequired(time)])),
    }),
  });
  const save = useMutation({
    mutationFn: (body: ScheduleInput) =>
      schedule
        ? updateSchedule({ path: { projectId, id: schedule.id }, body })
        : createSchedule({ path: { projectId }, body }),
    onSuccess: onClose,
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t(schedule ? 'schedules.edit' : 'schedules.add')}
      form={form}
      width={580}
      isSubmitting={save.isPending}
      onSubmit={values => save.mutate(buildScheduleInput(values))}
      onClose={onClose}
    >
      <AssignmentFields
        values={form.values}
        getInputProps={form.getInputProps}
        equipmentLabel={schedule?.equipmentTag}
      />
      <RecurrenceFields form={form} />
      {schedule && <Caption>{t('schedules.editHint')}</Caption>}
    </FormDialog>
  );
}
