import { MultiSelect, Radio, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ApiKeyInput } from '@rondel/api-client';
import { issueApiKeyMutation } from '@rondel/api-client/queries';
import { API_KEY_PERMISSIONS, MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import { CodeBlock } from './CodeBlock';
import { SecretDialog } from './SecretDialog';

export function ApiKeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { projects } = useOptions();
  const form = useForm<ApiKeyInput & { projectIds: string[] }>({
    initialValues: { name: '', permission: 'read', projectIds: [] },
    validate: { name: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const creation = useMutation({
    ...issueApiKeyMutation(),
    onError: error => showFormErrors(form, error),
  });
  const isLimited = form.values.projectIds.length > 0;

  if (creation.data) {
    const { secret } = creation.data;
    return (
      <SecretDialog kind="keys" secret={secret} onClose={onClose}>
        <CodeBlock title={t('integrations.keys.tryIt')}>
          {`curl ${window.location.origin}/v1/projects \\\n  -H "Authorization: Bearer ${secret}"`}
        </CodeBlock>
      </SecretDialog>
    );
  }
  return (
    <FormDialog
      title={t('integrations.keys.create')}
      form={form}
      submitLabel={t('integrations.keys.submit')}
      isSubmitting={creation.isPending}
      onSubmit={values =>
        creation.mutate({ body: { ...values, projectIds: isLimited ? values.projectIds : null } })
      }
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        description={t('integrations.keys.nameHint')}
        placeholder={t('integrations.keys.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
      <Radio.Group label={t('integrations.keys.access')} {...form.getInputProps('permission')}>
        <Stack gap="xs" mt={6}>
          {API_KEY_PERMISSIONS.map(permission => (
            <Radio
              key={permission}
              value={permission}
              label={t(`integrations.keys.permissions.${permission}`)}
              description={t(`integrations.keys.permissionHints.${permission}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <MultiSelect
        label={t('common.navigation.projects')}
        description={t('integrations.keys.projectsHint')}
        placeholder={isLimited ? undefined : t('integrations.keys.allProjects')}
        searchable
        hidePickedOptions
        data={buildSelectOptions(projects)}
        {...form.getInputProps('projectIds')}
      />
    </FormDialog>
  );
}
