import { findOrganisation } from '@/database/queries/people';
import type { EntitlementService } from '@/platform/entitlementService';
import type { AccessLossReason, SignOutReason } from '@/stores/authStore';
import { Emitter } from '@/utils/Emitter';
import { AuthSessionEndedError, getProblem } from '../api/apiErrors';
import type { LocalEdit } from '../changes/ChangeWriter';
import type { MediaUploader } from '../media/MediaUploader';
import type { SessionContext } from '../SessionContext';
import { LiveUpdates } from './LiveUpdates';
import { RetryingTask } from './RetryingTask';
import type { SyncEngine } from './SyncEngine';
import { trackStatus } from './trackStatus';

const EDIT_DEBOUNCE_MS = 150;
const TYPING_DEBOUNCE_MS = 700;

/** After `lost`, pending work still uploads. After `ended`, the user must be signed out. */
export type AccessEvent =
  { type: 'lost'; reason: AccessLossReason } | { type: 'ended'; reason: SignOutReason };

function isUserRemoved(error: unknown): boolean {
  return getProblem(error)?.code === 'user_removed';
}

/** Decides when records sync and when media uploads. The two queues never delay each other. */
export class SyncScheduler {
  readonly accessEvents = new Emitter<AccessEvent>();
  /** Emits after each successful sync of records. */
  readonly completedSyncs = new Emitter<void>();
  private readonly syncTask: RetryingTask;
  private readonly uploadTask: RetryingTask;
  private readonly liveUpdates: LiveUpdates;
  private readonly entitlements: EntitlementService;
  private editTimer: ReturnType<typeof setTimeout> | undefined;
  private isForeground = false;

  constructor(
    private readonly context: SessionContext,
    private readonly engine: SyncEngine,
    private readonly uploader: MediaUploader,
    public accessLossReason: AccessLossReason | null,
  ) {
    this.syncTask = new RetryingTask(() => this.runSyncTask());
    this.uploadTask = new RetryingTask(() =>
      trackStatus(context, 'upload', () => uploader.uploadPendingMedia()),
    );
    this.liveUpdates = new LiveUpdates(engine, () => this.syncRecords());
    this.entitlements = context.adapters.createEntitlementService(() =>
      context.database.runRead(findOrganisation),
    );
    engine.requeuedUploads.subscribe(() => this.uploadTask.requestRun());
  }

  /** Resolves to whether records and media both synced. Never rejects. */
  async syncNow(): Promise<boolean> {
    this.cancelEditTimer();
    const results = await Promise.all([this.syncRecords(), this.uploadTask.requestRun()]);
    return !results.includes(false);
  }

  syncRecords(): Promise<boolean> {
    return this.syncTask.requestRun();
  }

  handleLocalEdit({ isTyping }: LocalEdit): void {
    this.cancelEditTimer();
    if (this.isForeground) {
      this.editTimer = setTimeout(
        () => this.syncNow(),
        isTyping ? TYPING_DEBOUNCE_MS : EDIT_DEBOUNCE_MS,
      );
    }
  }

  handleConnectivity(isOnline: boolean): void {
    const wasOnline = this.context.syncStatus.getState().isOnline;
    this.context.syncStatus.setState({ isOnline });
    if (isOnline && !wasOnline) {
      // A poll from before the disconnection may hang on a dead socket.
      this.liveUpdates.setEnabled(false);
      // The first request on a new link often fails, and must not then wait ten minutes.
      this.syncTask.resetBackoff();
      this.uploadTask.resetBackoff();
      void this.syncNow();
    }
  }

  /** Syncs on leaving the foreground too, before the system suspends the app. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.liveUpdates.setEnabled(false);
    void this.syncNow();
  }

  stop(): void {
    this.isForeground = false;
    this.cancelEditTimer();
    this.liveUpdates.setEnabled(false);
    this.syncTask.stop();
    this.uploadTask.stop();
  }

  private cancelEditTimer(): void {
    clearTimeout(this.editTimer);
    this.editTimer = undefined;
  }

  private async runSyncTask(): Promise<void> {
    try {
      await trackStatus(this.context, 'sync', () => this.exchangeRecords());
    } catch (error) {
      this.liveUpdates.setEnabled(false);
      if (error instanceof AuthSessionEndedError) {
        this.accessEvents.emit({
          type: 'ended',
          reason: this.accessLossReason ?? 'auth_session_ended',
        });
      }
      throw error;
    }
    if (this.accessLossReason) {
      this.accessEvents.emit({ type: 'ended', reason: this.accessLossReason });
      return;
    }
    this.liveUpdates.setEnabled(this.isForeground);
    this.completedSyncs.emit();
  }

  private async exchangeRecords(): Promise<void> {
    this.accessLossReason ??= await this.syncAndCheckAccess();
    if (this.accessLossReason) {
      this.accessEvents.emit({ type: 'lost', reason: this.accessLossReason });
      await this.deliverPendingWork();
    }
  }

  private async syncAndCheckAccess(): Promise<AccessLossReason | null> {
    try {
      await this.engine.runSync({ defersUnsent: this.editTimer !== undefined });
    } catch (error) {
      if (isUserRemoved(error)) {
        return 'user_removed';
      }
      throw error;
    }
    return (await this.entitlements.getStatus()) === 'lapsed' ? 'plan_lapsed' : null;
  }

  private async deliverPendingWork(): Promise<void> {
    try {
      await this.engine.pushPendingChanges();
      await this.uploader.uploadPendingMedia();
    } catch (error) {
      // Past the grace period the server refuses uploads too, and the work stays on the phone.
      if (!isUserRemoved(error)) {
        throw error;
      }
    }
  }
}
