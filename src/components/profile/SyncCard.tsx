import { addDays, type Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { SyncSummary } from '@/database/queries/syncSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import type { SyncStatus } from '@/stores/syncStatusStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { useOverlays } from '../overlay/OverlayContext';

const WARNING_AFTER_DAYS = 1;

const HEADLINE_STYLES = {
  offline: { icon: CloudOff, tone: 'neutral' },
  syncing: { icon: RefreshCw, tone: 'info' },
  failing: { icon: CloudAlert, tone: 'warning' },
  pending: { icon: CloudUpload, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'danger' },
  synced: { icon: CloudCheck, tone: 'success' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

function selectHeadline(status: SyncStatus, summary: SyncSummary): keyof typeof HEADLINE_STYLES {
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.isSyncing || status.isUploading) {
    return 'syncing';
  }
  if (status.syncFailingSince || status.uploadFailingSince) {
    return 'failing';
  }
  if (summary.pendingChangeCount + summary.pendingUploadCount > 0) {
    return 'pending';
  }
  return summary.rejectedCount > 0 ? 'rejected' : 'synced';
}

export function SyncCard({ summary }: { summary: SyncSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { formatDayTime } = useFormatters();
  const now = useNow();
  const status = useSyncStatus(current => current);
  const sync = useSyncNow();
  const headline = selectHeadline(status, summary);
  const hasLongFailure = [status.syncFailingSince, status.uploadFailingSince].some(
    failingSince => failingSince !== null && addDays(failingSince, WARNING_AFTER_DAYS) <= now,
  );

  function showSyncResult(isComplete: boolean): void {
    showToast(
      isComplete
        ? { tone: 'success', message: t('profile.syncComplete') }
        : { tone: 'info', message: t('profile.syncIncomplete') },
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile {...HEADLINE_STYLES[headline]} />}
        title={t(`profile.syncHeadlines.${headline}`)}
        subtitle={
          status.lastSyncAt
            ? t('profile.lastSync', { time: formatDayTime(status.lastSyncAt, now) })
            : t('profile.neverSynced')
        }
      />
      {hasLongFailure && (
        <Banner tone="danger" icon={CloudAlert} title={t('profile.longFailureTitle')}>
          {t('profile.longFailureMessage')}
        </Banner>
      )}
      {summary.rejectedCount > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          onPress={() => navigation.navigate('SyncIssues')}
        >
          {t('profile.rejectedCount', { count: summary.rejectedCount })}
        </Banner>
      )}
      <FigureStrip
        figures={[
          { label: t('profile.pendingChanges'), value: summary.pendingChangeCount },
          { label: t('profile.pendingUploads'), value: summary.pendingUploadCount },
        ]}
      />
      <Button
        label={t('profile.syncNow')}
        icon={RefreshCw}
        isLoading={sync.isPending}
        onPress={() => sync.mutate(undefined, { onSuccess: showSyncResult })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: Spacing.md, paddingTop: Spacing.md } });
