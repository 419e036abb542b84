import { Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DEFAULT_RULE_ASSIGNMENT, type FailureRuleSettings } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormActions } from '@console/components/FormActions';
import { AssignmentInputs } from '@console/pages/builder/inspector/AssignmentInputs';

const MAX_PREFIX_LENGTH = 60;

interface BulkRuleFormProps {
  sampleLabel: string;
  onSubmit: (settings: FailureRuleSettings) => void;
  onCancel: () => void;
}

export function BulkRuleForm({ sampleLabel, onSubmit, onCancel }: BulkRuleFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<FailureRuleSettings>({
    initialValues: { ...DEFAULT_RULE_ASSIGNMENT, titlePrefix: t('imports.rule.defaultPrefix') },
  });
  return (
    <form onSubmit={form.onSubmit(onSubmit)}>
      <Stack>
        <Text size="sm">{t('imports.rule.message')}</Text>
        <TextInput
          data-autofocus
          label={t('imports.rule.prefix')}
          description={t('imports.rule.example', {
            title: `${form.values.titlePrefix} ${sampleLabel}`.trim(),
          })}
          inputWrapperOrder={['label', 'input', 'description']}
          maxLength={MAX_PREFIX_LENGTH}
          {...form.getInputProps('titlePrefix')}
        />
        <AssignmentInputs assignment={form.values} onChange={form.setValues} />
        <FormActions
          submitLabel={t('imports.rule.submit')}
          isSubmitting={false}
          onCancel={onCancel}
        />
      </Stack>
    </form>
  );
}
