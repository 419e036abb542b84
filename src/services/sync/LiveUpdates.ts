import { logError } from '@/utils/logError';
import { getRetryDelayMs } from './RetryingTask';
import type { SyncEngine } from './SyncEngine';

/** Long-polls the server while enabled, and calls `syncRecords` when there is something to pull. */
export class LiveUpdates {
  private abortController: AbortController | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly engine: SyncEngine,
    private readonly syncRecords: () => Promise<boolean>,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled && !this.abortController) {
      this.abortController = new AbortController();
      this.schedulePoll(this.abortController.signal, 0);
    } else if (!isEnabled) {
      this.abortController?.abort();
      this.abortController = null;
      clearTimeout(this.pollTimer);
    }
  }

  private schedulePoll(signal: AbortSignal, delayMs: number): void {
    if (!signal.aborted) {
      this.pollTimer = setTimeout(() => this.pollServer(signal), delayMs);
    }
  }

  private async pollServer(signal: AbortSignal): Promise<void> {
    let needsSync = true;
    try {
      needsSync = await this.engine.waitForServerChanges(signal);
      this.failureCount = 0;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      // The sync that follows handles the cause, such as a removed user or an unreachable server.
      logError(error);
      this.failureCount += 1;
    }
    if (needsSync) {
      await this.syncRecords();
    }
    this.schedulePoll(signal, this.failureCount === 0 ? 0 : getRetryDelayMs(this.failureCount));
  }
}
