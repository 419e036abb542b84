import type { UserListItem } from '@rondel/api-client';
import {
  removeUserMutation,
  resendInvitationMutation,
  restoreUserMutation,
} from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { Mail, Pencil, Smartphone, UserCheck, UserMinus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '@console/api/apiErrors';
import { askConfirmation } from '@console/components/askConfirmation';
import { RowActionsMenu } from '@console/components/RowActionsMenu';

interface UserMenuProps {
  user: UserListItem;
  onEdit: () => void;
  onShowDevices: () => void;
}

export function UserMenu({ user, onEdit, onShowDevices }: UserMenuProps): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, email, status } = user;
  const path = { id: user.id };
  const remove = useMutation(removeUserMutation());
  const restore = useMutation(restoreUserMutation());
  const resend = useMutation({
    ...resendInvitationMutation(),
    onSuccess: () => showSuccessToast(t('users.invitationSent', { email })),
  });
  const confirmRemoval = (): void =>
    askConfirmation({
      title: t('users.removeTitle', { name }),
      message: t('users.removeMessage'),
      confirmLabel: t('users.remove'),
      onConfirm: () => remove.mutate({ path }),
    });
  return (
    <RowActionsMenu
      name={name}
      actions={[
        { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
        { label: t('users.devices'), icon: Smartphone, onSelect: onShowDevices },
        {
          label: t('users.resendInvitation'),
          icon: Mail,
          isHidden: status !== 'invited',
          onSelect: () => resend.mutate({ path }),
        },
        {
          label: t('users.restore'),
          icon: UserCheck,
          isHidden: status !== 'removed',
          onSelect: () => restore.mutate({ path }),
        },
        {
          label: t('users.remove'),
          icon: UserMinus,
          isDestructive: true,
          isHidden: status === 'removed',
          onSelect: confirmRemoval,
        },
      ]}
    />
  );
}
