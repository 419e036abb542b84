import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { Invitation } from '@rondel/api-client';
import { inviteUserMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { useFormatters } from '@console/hooks/useFormatters';
import { AccessFields } from './AccessFields';

export function InviteUserDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const form = useForm<Invitation>({
    initialValues: { displayName: '', email: '', role: 'operator', locale, groupIds: [] },
    validate: {
      displayName: isNotEmpty(t('common.fieldErrors.required')),
      email: isNotEmpty(t('common.fieldErrors.required')),
    },
  });
  const invite = useMutation({
    ...inviteUserMutation(),
    onSuccess: ({ email }) => {
      showSuccessToast(t('users.invitationSent', { email }));
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={t('users.invitePerson')}
      form={form}
      submitLabel={t('users.sendInvitation')}
      isSubmitting={invite.isPending}
      onSubmit={body => invite.mutate({ body })}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('displayName')}
      />
      <TextInput label={t('users.email')} inputMode="email" {...form.getInputProps('email')} />
      <AccessFields getInputProps={form.getInputProps} hasLocale />
    </FormDialog>
  );
}
