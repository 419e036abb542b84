import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BellButton } from '@/components/alerts/BellButton';
import { QueryView } from '@/components/common/QueryView';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { PreferencesCard } from '@/components/profile/PreferencesCard';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { SyncCard } from '@/components/profile/SyncCard';
import { useSyncSummary } from '@/hooks/useSync';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useSyncSummary();
  return (
    <Screen
      header={
        <ScreenHeader variant="tab" title={t('common.tabs.Profile')} actions={<BellButton />} />
      }
    >
      <QueryView query={summaryQuery}>
        {summary => (
          <ScrollBody>
            <IdentityCard />
            <SyncCard summary={summary} />
            <PreferencesCard />
            <SignOutButton summary={summary} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
