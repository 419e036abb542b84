import { pullRecords, type SyncPage, waitForChanges } from '@rondel/api-client';
import { calculatePercentage, type Notification, type RecordSet } from '@rondel/domain';
import {
  listChanges,
  PENDING_STATES,
  requeueAllChanges,
  requeueChangesToRecords,
  updateOutboxStates,
} from '@/database/queries/outbox';
import { markRecordsStale } from '@/database/queries/recordWrites';
import { deleteLostProjects, listLostProjectIds } from '@/database/queries/storedProjects';
import { updateSyncMetadata } from '@/database/queries/syncMetadata';
import { requeueAllUploads } from '@/database/queries/uploads';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';
import type { SessionContext } from '../SessionContext';
import { applyPage } from './applyPage';
import { ChangePusher } from './ChangePusher';
import type { StoragePruner } from './StoragePruner';

/** `has_requeued_changes`: the pull brought a record that a rejected change was missing. */
type PullResult = 'complete' | 'has_requeued_changes' | 'requires_full_sync';

type FetchedPage = SyncPage & { clockOffsetMs: number };

function listOwnerIds({ submissions = [], actions = [] }: RecordSet): string[] {
  return [...submissions.map(form => form.rootSubmissionId), ...actions.map(action => action.id)];
}

/** Exchanges changes and records with the server. `SyncScheduler` makes sure that calls do not overlap. */
export class SyncEngine {
  /** Emits each unread notification that a pull brings, except during the first sync. */
  readonly notifications = new Emitter<Notification>();
  /** Emits the records of each page once it is saved. */
  readonly pulledRecords = new Emitter<RecordSet>();
  /** Emits when a full sync has queued stored media again. */
  readonly requeuedUploads = new Emitter<void>();
  private readonly pusher: ChangePusher;
  private readonly cursorKey: string;

  constructor(
    private readonly context: SessionContext,
    private readonly pruner: StoragePruner,
  ) {
    this.pusher = new ChangePusher(context);
    this.cursorKey = `sync-cursor:${context.databaseId}`;
  }

  /** Pushes, then pulls. `defersUnsent` leaves out the changes that the user is still adding to. */
  async runSync({ defersUnsent }: { defersUnsent: boolean }): Promise<void> {
    await this.requeueUnconfirmedChanges();
    await this.pusher.pushOutbox(defersUnsent ? ['sent'] : PENDING_STATES);
    let result = await this.pullPages();
    if (result === 'requires_full_sync') {
      await this.startFullSync();
      await this.pushPendingChanges();
      result = await this.pullPages();
    }
    while (result === 'has_requeued_changes') {
      await this.pusher.pushOutbox(['sent']);
      result = await this.pullPages();
    }
    if (result === 'complete') {
      // The records have synced even if old data cannot be deleted.
      await this.pruner.pruneIfDue().catch(logError);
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

  private async fetchPage(since: string | undefined): Promise<FetchedPage> {
    const { data } = await pullRecords({ client: this.context.client, query: { since } });
    return { ...data, clockOffsetMs: this.context.clock.measureOffset(data.serverTime) };
  }

  /** Downloads each page while it saves the one before. */
  private async pullPages(): Promise<PullResult> {
    const { syncStatus } = this.context;
    let result: PullResult = 'complete';
    let pulledCount = 0;
    let nextPage = this.fetchPage(await this.readCursor());
    let page: FetchedPage;
    do {
      page = await nextPage;
      if (page.cursor === null) {
        return 'requires_full_sync';
      }
      if (page.hasMore) {
        nextPage = this.fetchPage(page.cursor);
        // The next iteration throws a failure. Until then it must not count as unhandled.
        nextPage.catch(() => undefined);
      }
      const { hasRequeuedChanges } = await this.savePage(page, page.cursor);
      result = hasRequeuedChanges ? 'has_requeued_changes' : result;
      pulledCount += Object.values(page.records).flat().length;
      syncStatus.setState({
        pullProgress: calculatePercentage(pulledCount, pulledCount + page.remainingVersionCount),
      });
    } while (page.hasMore);
    return result;
  }

  private async savePage(
    page: FetchedPage,
    cursor: string,
  ): Promise<{ hasRequeuedChanges: boolean }> {
    const { adapters, database, syncStatus, user } = this.context;
    const { clockOffsetMs } = page;
    const { hasRequeuedChanges, newNotifications } = await database.runWrite(async db => {
      await updateSyncMetadata(db, { clockOffsetMs });
      return {
        hasRequeuedChanges: await requeueChangesToRecords(db, listOwnerIds(page.records)),
        newNotifications: await applyPage(db, user, page),
      };
    });
    this.pruner.handlePulledRecords(page.records);
    this.pulledRecords.emit(page.records);
    if (syncStatus.getState().lastSyncAt !== null) {
      newNotifications.forEach(notification => this.notifications.emit(notification));
    }
    await adapters.keyValueStore.setItem(this.cursorKey, cursor);
    if (!page.hasMoreRecords) {
      await this.removeLostProjects(page.projectIds);
      syncStatus.setState({ lastSyncAt: page.serverTime });
    }
    return { hasRequeuedChanges };
  }

  /** Call once the cursor is saved. With the previous cursor, joining again would skip the deleted records. */
  private async removeLostProjects(currentProjectIds: string[]): Promise<void> {
    const { database } = this.context;
    if ((await database.runRead(db => listLostProjectIds(db, currentProjectIds))).length > 0) {
      await database.runWrite(db => deleteLostProjects(db, currentProjectIds));
      this.pruner.requestPruning();
    }
  }

  /** The server may have been restored from a backup, so everything that the outbox holds is sent again. */
  private async startFullSync(): Promise<void> {
    await this.context.database.runWrite(async db => {
      await requeueAllChanges(db);
      await requeueAllUploads(db);
      await markRecordsStale(db);
      await updateSyncMetadata(db, { isFullSyncRunning: true });
    });
    await this.deleteCursor();
    this.requeuedUploads.emit();
  }
}
