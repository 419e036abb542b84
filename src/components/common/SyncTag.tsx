import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '@/database/queries/syncSummary';
import { Tag } from './Tag';

/** Draws nothing for a synced record. */
export function SyncTag({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  if (syncState === 'conflict') {
    return <Tag label={t('common.needsAttention')} tone="danger" icon={TriangleAlert} />;
  }
  return (
    syncState === 'local' && <Tag label={t('common.unsynced')} tone="warning" icon={CloudOff} />
  );
}
