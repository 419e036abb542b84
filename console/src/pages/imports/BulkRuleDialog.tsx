import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DEFAULT_RULE_ASSIGNMENT, type FailureRuleSettings, type Field } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@console/components/FormDialog';
import { AssignmentInputs } from '@console/pages/builder/inspector/AssignmentInputs';

const MAX_PREFIX_LENGTH = 60;

interface BulkRuleDialogProps {
  fields: Field[];
  onSubmit: (settings: FailureRuleSettings) => void;
  onClose: () => void;
}

export function BulkRuleDialog({ fields, onSubmit, onClose }: BulkRuleDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<FailureRuleSettings>({
    initialValues: { ...DEFAULT_RULE_ASSIGNMENT, titlePrefix: t('imports.rule.defaultPrefix') },
  });
  return (
    <FormDialog
      title={t('imports.rule.title', { count: fields.length })}
      submitLabel={t('imports.rule.submit')}
      isSubmitting={false}
      onSubmit={onSubmit}
      form={form}
      onClose={onClose}
    >
      <Text size="sm">{t('imports.rule.message')}</Text>
      <TextInput
        data-autofocus
        label={t('imports.rule.prefix')}
        description={t('imports.rule.example', {
          title: `${form.values.titlePrefix} ${fields[0]?.label}`.trim(),
        })}
        inputWrapperOrder={['label', 'input', 'description']}
        maxLength={MAX_PREFIX_LENGTH}
        {...form.getInputProps('titlePrefix')}
      />
      <AssignmentInputs assignment={form.values} onChange={form.setValues} />
    </FormDialog>
  );
}
