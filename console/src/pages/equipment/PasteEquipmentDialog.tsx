import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { importEquipmentMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { PastePreview } from '@console/components/PastePreview';
import { useProjectContext } from '../projects/useProjectContext';
import { parseEquipmentRows } from './parseEquipmentRows';

const MAX_SHOWN_PROBLEM_COUNT = 3;

function validateRows(text: string, t: TFunction): string | null {
  const { rows, problems } = parseEquipmentRows(text);
  if (rows.length === 0) {
    return t('common.fieldErrors.required');
  }
  const messages = problems
    .slice(0, MAX_SHOWN_PROBLEM_COUNT)
    .map(({ code, rowNumber }) => t(`equipment.problems.${code}`, { rowNumber }));
  return messages.join(' ') || null;
}

export function PasteEquipmentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectContext();
  const form = useForm({
    initialValues: { text: '' },
    validate: { text: text => validateRows(text, t) },
  });
  const save = useMutation({
    ...importEquipmentMutation(),
    onSuccess: ({ created, updated }) => {
      showSuccessToast(
        t('equipment.imported', { createdCount: created.length, updatedCount: updated.length }),
      );
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  const { rows } = parseEquipmentRows(form.values.text);
  return (
    <FormDialog
      title={t('equipment.paste')}
      form={form}
      width={640}
      submitLabel={t('equipment.importRows', { count: rows.length })}
      isSubmitting={save.isPending}
      onSubmit={() => save.mutate({ path: { projectId: project.id }, body: { rows } })}
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        label={t('equipment.rows')}
        description={t('equipment.rowsHint')}
        rows={6}
        {...form.getInputProps('text')}
      />
      <PastePreview
        headers={[t('equipment.tag'), t('common.name'), t('equipment.location')]}
        rows={rows.map(({ tag, name, location }) => [tag, name, location])}
      />
    </FormDialog>
  );
}
