import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';
import type { AccessLossReason } from '@/stores/authStore';

/** Replaces the app while the pending work of a user who lost access uploads. */
export function FinalUploadScreen({ reason }: { reason: AccessLossReason }): ReactNode {
  const { t } = useTranslation();
  const isSyncing = useSyncStatus(status => status.isSyncing);
  const sync = useSyncNow();
  return (
    <Screen header={null}>
      <ScrollBody>
        <EmptyState
          icon={CloudUpload}
          title={t('auth.finalUploadTitle')}
          message={t('auth.finalUploadMessage')}
        >
          <Banner tone="warning" icon={Info}>
            {t(`auth.failures.${reason}`)}
          </Banner>
          <Button
            label={t('common.tryAgain')}
            isLoading={isSyncing}
            onPress={() => sync.mutate()}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
