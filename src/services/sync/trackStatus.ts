import { updateSyncMetadata } from '@/database/queries/syncMetadata';
import type { SessionContext } from '../SessionContext';

const STATUS_KEYS = {
  sync: { running: 'isSyncing', failingSince: 'syncFailingSince' },
  upload: { running: 'isUploading', failingSince: 'uploadFailingSince' },
} as const;

/** Runs `work` and reports it in the sync status. The time of the first failure survives a restart. */
export async function trackStatus(
  { database, syncStatus, clock }: SessionContext,
  activity: keyof typeof STATUS_KEYS,
  work: () => Promise<void>,
): Promise<void> {
  const keys = STATUS_KEYS[activity];
  const previousFailingSince = syncStatus.getState()[keys.failingSince];
  let failingSince: string | null = previousFailingSince ?? clock.getNow();
  syncStatus.setState({ [keys.running]: true });
  try {
    await work();
    failingSince = null;
  } finally {
    syncStatus.setState({ [keys.running]: false, [keys.failingSince]: failingSince });
    if (failingSince !== previousFailingSince) {
      await database.runWrite(db => updateSyncMetadata(db, { [keys.failingSince]: failingSince }));
    }
  }
}
