import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, matches, useForm } from '@mantine/form';
import type { Webhook, WebhookInput } from '@rondel/api-client';
import { createWebhookMutation, updateWebhookMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH, WEBHOOK_EVENT_TYPES } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblem, showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { SecretDialog } from './SecretDialog';

interface WebhookDialogProps {
  /** Without it, the dialog creates a webhook and then shows its secret. */
  webhook?: Webhook;
  onClose: () => void;
}

export function WebhookDialog({ webhook, onClose }: WebhookDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<WebhookInput>({
    initialValues: webhook ?? {
      name: '',
      url: '',
      eventTypes: [...WEBHOOK_EVENT_TYPES],
      isEnabled: true,
    },
    validate: {
      name: isNotEmpty(t('common.fieldErrors.required')),
      url: matches(/^https?:\/\/./i, t('integrations.webhooks.invalidUrl')),
      eventTypes: isNotEmpty(t('integrations.webhooks.noEventChosen')),
    },
  });

  function showErrors(error: unknown): void {
    if (getProblem(error)?.errors?.[0]?.code === 'too_many_webhooks') {
      form.setFieldError('url', t('integrations.webhooks.tooMany'));
    } else {
      showFormErrors(form, error);
    }
  }

  const creation = useMutation({ ...createWebhookMutation(), onError: showErrors });
  const update = useMutation({
    ...updateWebhookMutation(),
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      onClose();
    },
    onError: showErrors,
  });

  if (creation.data) {
    return <SecretDialog kind="webhooks" secret={creation.data.secret} onClose={onClose} />;
  }
  return (
    <FormDialog
      title={t(webhook ? 'integrations.webhooks.edit' : 'integrations.webhooks.create')}
      form={form}
      isSubmitting={creation.isPending || update.isPending}
      onSubmit={body =>
        webhook ? update.mutate({ path: { id: webhook.id }, body }) : creation.mutate({ body })
      }
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        placeholder={t('integrations.keys.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('integrations.webhooks.url')}
        description={t('integrations.webhooks.urlHint')}
        placeholder="https://"
        inputMode="url"
        spellCheck={false}
        {...form.getInputProps('url')}
      />
      <Checkbox.Group
        label={t('integrations.webhooks.events')}
        {...form.getInputProps('eventTypes')}
      >
        <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="xs" my={6}>
          {WEBHOOK_EVENT_TYPES.map(type => (
            <Checkbox key={type} value={type} label={t(`integrations.eventTypes.${type}`)} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
    </FormDialog>
  );
}
