import type { Client } from '@rondel/api-client/client';
import type { User } from '@rondel/domain';
import { LocalDatabase } from '@/database/LocalDatabase';
import {
  deleteDeliveredChanges,
  findLastOutboxRow,
  PENDING_STATES,
} from '@/database/queries/outbox';
import { deleteAllRecords } from '@/database/queries/recordWrites';
import { listReferencedMediaIds } from '@/database/queries/retention';
import { initializeSyncMetadata, updateSyncMetadata } from '@/database/queries/syncMetadata';
import { readSyncSummary } from '@/database/queries/syncSummary';
import { deleteDeliveredUploads } from '@/database/queries/uploads';
import type { Adapters } from '@/platform/adapters';
import type { AccessLossReason } from '@/stores/authStore';
import { createSyncStatusStore, type SyncStatusStore } from '@/stores/syncStatusStore';
import { logError } from '@/utils/logError';
import { AlertService } from './alerts/AlertService';
import { type CachedAuthSession, loadDeviceId } from './auth/cachedAuthSession';
import { TokenManager } from './auth/TokenManager';
import { ChangeWriter } from './changes/ChangeWriter';
import { FavouriteService } from './FavouriteService';
import { MediaLibrary } from './media/MediaLibrary';
import { MediaPrefetcher } from './media/MediaPrefetcher';
import { MediaUploader } from './media/MediaUploader';
import type { SessionContext } from './SessionContext';
import { StoragePruner } from './sync/StoragePruner';
import { SyncClock } from './sync/SyncClock';
import { SyncEngine } from './sync/SyncEngine';
import { SyncScheduler } from './sync/SyncScheduler';

async function openContext(adapters: Adapters, user: User): Promise<SessionContext> {
  const deviceId = await loadDeviceId(adapters.keyValueStore);
  const database = await LocalDatabase.open(adapters.sqlite, `rondel-${user.id}`);
  const metadata = await database.runWrite(initializeSyncMetadata);
  const clock = new SyncClock(adapters.device, metadata.clockOffsetMs);
  if (metadata.lastSyncAt) {
    clock.resumeAfter(metadata.lastSyncAt);
  }
  const lastRow = await database.runRead(findLastOutboxRow);
  if (lastRow && PENDING_STATES.includes(lastRow.state)) {
    clock.resumeAfter(lastRow.change.updatedAt);
  }
  const tokens = new TokenManager(adapters, user.id);
  return {
    adapters,
    user,
    deviceId,
    database,
    databaseId: metadata.databaseId,
    tokens,
    client: tokens.createAuthenticatedClient(),
    clock,
    syncStatus: createSyncStatusStore(metadata),
  };
}

/** The services of one signed-in user, over that user's own database and media directory. */
export class UserSession {
  readonly user: User;
  readonly deviceId: string;
  readonly database: LocalDatabase;
  readonly tokens: TokenManager;
  readonly client: Client;
  readonly clock: SyncClock;
  readonly syncStatus: SyncStatusStore;
  readonly changes: ChangeWriter;
  readonly media: MediaLibrary;
  readonly prefetcher: MediaPrefetcher;
  readonly alerts: AlertService;
  readonly favourites: FavouriteService;
  readonly scheduler: SyncScheduler;
  private readonly engine: SyncEngine;
  private readonly unsubscribeFunctions: (() => void)[];

  private constructor(context: SessionContext, accessLossReason: AccessLossReason | null) {
    this.user = context.user;
    this.deviceId = context.deviceId;
    this.database = context.database;
    this.tokens = context.tokens;
    this.client = context.client;
    this.clock = context.clock;
    this.syncStatus = context.syncStatus;
    this.changes = new ChangeWriter(context);
    this.media = new MediaLibrary(context);
    this.favourites = new FavouriteService(context, this.changes);
    this.prefetcher = new MediaPrefetcher(context, this.media);
    this.engine = new SyncEngine(context, new StoragePruner(context, this.media));
    this.scheduler = new SyncScheduler(
      context,
      this.engine,
      new MediaUploader(context),
      accessLossReason,
    );
    this.alerts = new AlertService(context, {
      notifications: this.engine.notifications,
      localEdits: this.changes.localEdits,
      completedSyncs: this.scheduler.completedSyncs,
    });
    this.unsubscribeFunctions = [
      this.engine.pulledRecords.subscribe(records => this.prefetcher.handlePulledRecords(records)),
      this.scheduler.completedSyncs.subscribe(() => this.prefetcher.prefetchFiles()),
      this.changes.localEdits.subscribe(edit => this.scheduler.handleLocalEdit(edit)),
      this.scheduler.completedSyncs.subscribe(() =>
        this.favourites.refreshFromRecords().catch(logError),
      ),
      context.adapters.network.subscribeToConnectivity(isOnline =>
        this.scheduler.handleConnectivity(isOnline),
      ),
    ];
  }

  static async open(
    adapters: Adapters,
    { user, accessLossReason }: CachedAuthSession,
  ): Promise<UserSession> {
    const session = new UserSession(await openContext(adapters, user), accessLossReason);
    // The next sync rebuilds the favourites from their records.
    await session.favourites.loadFavourites().catch(logError);
    session.alerts.refreshReminders();
    return session;
  }

  async close(): Promise<void> {
    await this.stopServices();
    await this.database.closeDatabase();
  }

  /** Deletes the user's data, except work that was never delivered. */
  async wipeAndClose(): Promise<void> {
    await this.stopServices();
    await this.engine.deleteCursor();
    await this.favourites.deleteFavourites();
    const { syncStates } = await this.database.runWrite(async db => {
      await deleteAllRecords(db);
      await deleteDeliveredChanges(db);
      await deleteDeliveredUploads(db);
      await updateSyncMetadata(db, { lastSyncAt: null });
      return readSyncSummary(db);
    });
    await this.media.deleteUnreferencedFiles(() => this.database.runRead(listReferencedMediaIds));
    const hasUndeliveredWork = Object.keys(syncStates).length > 0;
    await (hasUndeliveredWork ? this.database.closeDatabase() : this.database.deleteDatabase());
  }

  private async stopServices(): Promise<void> {
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.scheduler.stop();
    this.prefetcher.stop();
    await this.alerts.stop();
  }
}
