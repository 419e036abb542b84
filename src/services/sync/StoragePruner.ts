import {
  addDays,
  type Instant,
  OFFLINE_GRACE_DAYS,
  type RecordSet,
  RETENTION_DAYS,
} from '@rondel/domain';
import {
  deleteExpiredDeliveries,
  deleteExpiredRecords,
  listReferencedMediaIds,
} from '@/database/queries/retention';
import { readSyncMetadata, updateSyncMetadata } from '@/database/queries/syncMetadata';
import type { MediaLibrary } from '../media/MediaLibrary';
import type { SessionContext } from '../SessionContext';

const PRUNE_INTERVAL_DAYS = 1;

/** Deletes old closed records, delivered changes, and the files that nothing refers to. */
export class StoragePruner {
  private isRequested = false;

  constructor(
    private readonly context: SessionContext,
    private readonly media: MediaLibrary,
  ) {}

  /** Makes the next `pruneIfDue` run, however recent the last one was. */
  requestPruning(): void {
    this.isRequested = true;
  }

  /** An old form that a pull sends back is incomplete, and must not wait a day to be removed. */
  handlePulledRecords({ submissions = [] }: RecordSet): void {
    const retentionStart = this.getRetentionStart();
    if (submissions.some(({ signedAt }) => signedAt !== null && signedAt < retentionStart)) {
      this.requestPruning();
    }
  }

  /** Call straight after a complete pull, when the clock is measured and no record is still to come. */
  async pruneIfDue(): Promise<void> {
    const { clock, database } = this.context;
    const now = clock.getNow();
    const { prunedAt } = await database.runRead(readSyncMetadata);
    if (!this.isRequested && prunedAt !== null && addDays(prunedAt, PRUNE_INTERVAL_DAYS) > now) {
      return;
    }
    await database.runWrite(async db => {
      await deleteExpiredRecords(db, this.getRetentionStart());
      await deleteExpiredDeliveries(db, addDays(now, -OFFLINE_GRACE_DAYS));
      await updateSyncMetadata(db, { prunedAt: now });
    });
    await this.media.deleteUnreferencedFiles(() => database.runRead(listReferencedMediaIds));
    this.isRequested = false;
  }

  private getRetentionStart(): Instant {
    return addDays(this.context.clock.getNow(), -RETENTION_DAYS);
  }
}
