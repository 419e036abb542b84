import { pullRecords, type SyncPage, waitForChanges } from '@rondel/api-client';
import { calculatePercentage, type Notification } from '@rondel/domain';
import { listChanges, PENDING_STATES, updateOutboxStates } from '@/database/queries/outbox';
import { markRecordsStale } from '@/database/queries/recordWrites';
import { updateSyncMetadata } from '@/database/queries/syncMetadata';
import { requeueAllUploads } from '@/database/queries/uploads';
import { Emitter } from '@/utils/Emitter';
import type { SessionContext } from '../SessionContext';
import { applyPage } from './applyPage';
import { ChangePusher } from './ChangePusher';

/** Exchanges changes and records with the server. `SyncScheduler` makes sure that calls do not overlap. */
export class SyncEngine {
  /** Emits each unread notification that a pull brings, except during the first sync. */
  readonly notifications = new Emitter<Notification>();
  /** Emits when a full sync has queued stored media again. */
  readonly requeuedUploads = new Emitter<void>();
  private readonly pusher: ChangePusher;
  private readonly cursorKey: string;

  constructor(private readonly context: SessionContext) {
    this.pusher = new ChangePusher(context);
    this.cursorKey = `sync-cursor:${context.databaseId}`;
  }

  /** Pushes, then pulls. `defersUnsent` leaves out the changes that the user is still adding to. */
  async runSync({ defersUnsent }: { defersUnsent: boolean }): Promise<void> {
    await this.requeueUnconfirmedChanges();
    await this.pusher.pushOutbox(defersUnsent ? ['sent'] : PENDING_STATES);
    if ((await this.pullPages()) === 'requires_full_sync') {
      await this.startFullSync();
      await this.pushPendingChanges();
      await this.pullPages();
    }
  }

  pushPendingChanges(): Promise<void> {
    return this.pusher.pushOutbox(PENDING_STATES);
  }

  /** Long-polls, and returns whether there is something to pull. */
  async waitForServerChanges(signal: AbortSignal): Promise<boolean> {
    const { data } = await waitForChanges({
      client: this.context.client,
      query: { since: await this.readCursor() },
      signal,
    });
    return data.hasChanges;
  }

  deleteCursor(): Promise<void> {
    return this.context.adapters.keyValueStore.removeItem(this.cursorKey);
  }

  private async readCursor(): Promise<string | undefined> {
    return (await this.context.adapters.keyValueStore.getItem(this.cursorKey)) ?? undefined;
  }

  /** A server restored between a push and its pull still knows the cursor, but not those changes. */
  private async requeueUnconfirmedChanges(): Promise<void> {
    const { database } = this.context;
    if ((await database.runRead(db => listChanges(db, ['acknowledged'], 1))).length > 0) {
      await database.runWrite(db => updateOutboxStates(db, ['acknowledged'], 'sent'));
    }
  }

  private async pullPages(): Promise<'complete' | 'requires_full_sync'> {
    const { client, syncStatus } = this.context;
    let pulledCount = 0;
    let page: SyncPage;
    do {
      page = (await pullRecords({ client, query: { since: await this.readCursor() } })).data;
      if (page.cursor === null) {
        return 'requires_full_sync';
      }
      await this.savePage(page, page.cursor);
      pulledCount += Object.values(page.records).flat().length;
      syncStatus.setState({
        pullProgress: calculatePercentage(pulledCount, pulledCount + page.remainingVersionCount),
      });
    } while (page.hasMore);
    return 'complete';
  }

  private async savePage(page: SyncPage, cursor: string): Promise<void> {
    const { adapters, database, clock, syncStatus, user } = this.context;
    const clockOffsetMs = clock.measureOffset(page.serverTime);
    const newNotifications = await database.runWrite(async db => {
      await updateSyncMetadata(db, { clockOffsetMs });
      return applyPage(db, user, page);
    });
    await adapters.keyValueStore.setItem(this.cursorKey, cursor);
    if (syncStatus.getState().lastSyncAt !== null) {
      newNotifications.forEach(notification => this.notifications.emit(notification));
    }
    if (!page.hasMoreRecords) {
      syncStatus.setState({ lastSyncAt: page.serverTime });
    }
  }

  /** The server may have been restored from a backup, so everything that the outbox holds is sent again. */
  private async startFullSync(): Promise<void> {
    await this.context.database.runWrite(async db => {
      await updateOutboxStates(db, ['acknowledged', 'confirmed', 'rejected'], 'sent');
      await requeueAllUploads(db);
      await markRecordsStale(db);
      await updateSyncMetadata(db, { isFullSyncRunning: true });
    });
    await this.deleteCursor();
    this.requeuedUploads.emit();
  }
}
