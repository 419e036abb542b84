import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';

export function FirstSync(): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const sync = useSyncNow();
  const progress = useSyncStatus(status => status.pullProgress);
  const isStalled = useSyncStatus(
    status => !status.isSyncing && (!status.isOnline || status.syncFailingSince !== null),
  );

  if (isStalled) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('projects.firstSync.stalledTitle')}
        message={t('projects.firstSync.stalledMessage')}
      >
        <Button label={t('common.tryAgain')} icon={RotateCw} onPress={() => sync.mutate()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('projects.firstSync.title')}
      message={t('projects.firstSync.message')}
    >
      <ProgressBar
        percentage={progress}
        valueLabel={formatPercentage(progress)}
        accessibilityLabel={t('projects.firstSync.title')}
      />
    </EmptyState>
  );
}
