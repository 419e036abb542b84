import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { inviteUsersMutation } from '@rondel/api-client/queries';
import { type Locale, MAX_INVITATIONS_PER_REQUEST, type Role } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { FormDialog } from '@console/components/FormDialog';
import { PastePreview } from '@console/components/PastePreview';
import { useFormatters } from '@console/hooks/useFormatters';
import { AccessFields } from './AccessFields';
import { parseInvitees } from './parseInvitees';

interface InviteListValues {
  text: string;
  role: Role;
  locale: Locale;
  groupIds: string[];
}

function validateList(text: string, t: TFunction): string | null {
  const { invitees, invalidEntries } = parseInvitees(text);
  if (invalidEntries.length > 0) {
    return t('users.invalidEntries', { entries: invalidEntries.join(' · ') });
  }
  if (invitees.length > MAX_INVITATIONS_PER_REQUEST) {
    return t('users.tooManyInvitees', { limit: MAX_INVITATIONS_PER_REQUEST });
  }
  return invitees.length === 0 ? t('common.fieldErrors.required') : null;
}

export function InviteListDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const form = useForm<InviteListValues>({
    initialValues: { text: '', role: 'operator', locale, groupIds: [] },
    validate: { text: text => validateList(text, t) },
  });
  const invite = useMutation({
    ...inviteUsersMutation(),
    onSuccess: ({ invitedUsers, duplicateEmails }) => {
      if (invitedUsers.length > 0) {
        showSuccessToast(t('users.invitationsSent', { count: invitedUsers.length }));
      }
      if (duplicateEmails.length > 0) {
        form.setFieldError(
          'text',
          t('users.duplicateEmails', { emails: duplicateEmails.join(', ') }),
        );
      } else {
        onClose();
      }
    },
    onError: error => showFormErrors(form, error),
  });
  const { text, ...access } = form.values;
  const invitations = parseInvitees(text).invitees.map(invitee => ({
    ...access,
    ...invitee,
    role: invitee.role ?? access.role,
  }));
  return (
    <FormDialog
      title={t('users.inviteList')}
      form={form}
      width={620}
      submitLabel={t('users.sendInvitations', { count: invitations.length })}
      isSubmitting={invite.isPending}
      onSubmit={() => invite.mutate({ body: { invitations } })}
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        label={t('users.addresses')}
        description={t('users.addressesHint')}
        rows={5}
        {...form.getInputProps('text')}
      />
      <PastePreview
        headers={[t('common.name'), t('users.email'), t('users.role')]}
        rows={invitations.map(({ displayName, email, role }) => [
          displayName,
          email,
          t(`common.roles.${role}`),
        ])}
      />
      <AccessFields getInputProps={form.getInputProps} hasLocale />
    </FormDialog>
  );
}
