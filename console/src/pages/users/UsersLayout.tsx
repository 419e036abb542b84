import { Button } from '@mantine/core';
import { ClipboardPaste, UserPlus, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { Page } from '@console/components/Page';
import { PageTabs } from '@console/components/PageTabs';
import { GroupDialog } from './GroupDialog';
import { InviteListDialog } from './InviteListDialog';
import { InviteUserDialog } from './InviteUserDialog';

export function UsersLayout(): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'group' | 'list' | 'person' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <Page
      title={t('common.navigation.users')}
      actions={
        <>
          <Button
            variant="default"
            leftSection={<Users size={16} />}
            onClick={() => setDialog('group')}
          >
            {t('users.newGroup')}
          </Button>
          <Button
            variant="default"
            leftSection={<ClipboardPaste size={16} />}
            onClick={() => setDialog('list')}
          >
            {t('users.inviteList')}
          </Button>
          <Button leftSection={<UserPlus size={16} />} onClick={() => setDialog('person')}>
            {t('users.invitePerson')}
          </Button>
        </>
      }
    >
      <PageTabs
        label={t('common.navigation.users')}
        tabs={[
          { to: '/users', label: t('users.people') },
          { to: '/users/groups', label: t('users.groups') },
        ]}
      />
      <Outlet />
      {dialog === 'group' && <GroupDialog onClose={closeDialog} />}
      {dialog === 'list' && <InviteListDialog onClose={closeDialog} />}
      {dialog === 'person' && <InviteUserDialog onClose={closeDialog} />}
    </Page>
  );
}
