import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import {
  createEquipment,
  type Equipment,
  type EquipmentInput,
  updateEquipment,
} from '@rondel/api-client';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { useProjectContext } from '../projects/useProjectContext';

/** Edits `equipment`, or adds an item without it. */
export function EquipmentDialog({
  equipment,
  onClose,
}: {
  equipment?: Equipment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectContext().project.id;
  const validateRequired = isNotEmpty(t('common.fieldErrors.required'));
  const form = useForm<EquipmentInput>({
    initialValues: equipment ?? { tag: '', name: '', location: '' },
    validate: { tag: validateRequired, name: validateRequired },
  });
  const save = useMutation({
    mutationFn: (body: EquipmentInput) =>
      equipment
        ? updateEquipment({ path: { projectId, id: equipment.id }, body })
        : createEquipment({ path: { projectId }, body }),
    onSuccess: onClose,
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t(equipment ? 'equipment.edit' : 'equipment.add')}
      form={form}
      isSubmitting={save.isPending}
      onSubmit={save.mutate}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('equipment.tag')}
        description={t('equipment.tagHint')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('tag')}
      />
      <TextInput
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('equipment.location')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('location')}
      />
    </FormDialog>
  );
}
