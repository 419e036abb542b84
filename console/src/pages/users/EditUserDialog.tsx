import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { User } from '@rondel/api-client';
import { updateUserMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem, showFormErrors } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { AccessFields } from './AccessFields';

export function EditUserDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, displayName, role, groupIds } = user;
  const form = useForm({
    initialValues: { displayName, role, groupIds },
    validate: { displayName: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const update = useMutation({
    ...updateUserMutation(),
    onSuccess: onClose,
    onError: error =>
      getProblem(error)?.code === 'last_administrator'
        ? form.setFieldError('role', describeError(error))
        : showFormErrors(form, error),
  });
  return (
    <FormDialog
      title={user.email}
      form={form}
      isSubmitting={update.isPending}
      onSubmit={body => update.mutate({ path: { id }, body })}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('displayName')}
      />
      <AccessFields getInputProps={form.getInputProps} />
    </FormDialog>
  );
}
