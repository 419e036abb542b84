import { MultiSelect, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { createGroup, type GroupInput, type GroupListItem, updateGroup } from '@rondel/api-client';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { useOptions } from '@console/hooks/useOptions';

/** Edits `group`, or creates a group without it. */
export function GroupDialog({
  group,
  onClose,
}: {
  group?: GroupListItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { users } = useOptions();
  const form = useForm<GroupInput>({
    initialValues: { name: group?.name ?? '', memberIds: group?.memberIds ?? [] },
    validate: { name: isNotEmpty(t('common.fieldErrors.required')) },
  });
  const save = useMutation({
    mutationFn: (body: GroupInput) =>
      group ? updateGroup({ path: { id: group.id }, body }) : createGroup({ body }),
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      onClose();
    },
    onError: error => showFormErrors(form, error),
  });
  const memberOptions = users
    .filter(user => !user.removedAt || group?.memberIds.includes(user.id))
    .map(({ id, displayName: name, removedAt }) => ({
      value: id,
      label: removedAt ? t('users.removedName', { name }) : name,
    }));
  return (
    <FormDialog
      title={t(group ? 'users.editGroup' : 'users.newGroup')}
      form={form}
      isSubmitting={save.isPending}
      onSubmit={save.mutate}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
      <MultiSelect
        label={t('users.members')}
        searchable
        hidePickedOptions
        data={memberOptions}
        {...form.getInputProps('memberIds')}
      />
    </FormDialog>
  );
}
