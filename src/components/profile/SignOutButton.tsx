import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncSummary } from '@/database/queries/syncSummary';
import { useSignOut } from '@/hooks/useAuth';
import { Button } from '../common/Button';
import { usePrompts } from '../overlay/usePrompts';

export function SignOutButton({ summary }: { summary: SyncSummary }): ReactNode {
  const { t } = useTranslation();
  const { askConfirmation } = usePrompts();
  const signOut = useSignOut();
  const unsyncedCount =
    summary.pendingChangeCount + summary.pendingUploadCount + summary.rejectedCount;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation(
      unsyncedCount === 0
        ? {
            title: t('profile.signOutTitle'),
            message: t('profile.signOutMessage'),
            confirmLabel: t('profile.signOut'),
          }
        : {
            title: t('profile.unsyncedTitle'),
            message: t('profile.unsyncedMessage', { count: unsyncedCount }),
            confirmLabel: t('profile.signOutAnyway'),
            isDestructive: true,
          },
    );
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <Button
      label={t('profile.signOut')}
      icon={LogOut}
      variant="plain"
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
