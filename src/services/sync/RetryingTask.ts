import { MINUTE_MS } from '@rondel/domain';
import { logError } from '@/utils/logError';
import { SerialQueue } from '@/utils/SerialQueue';

const INITIAL_RETRY_DELAYS_MS = [5000, 30_000, 2 * MINUTE_MS];
const STEADY_RETRY_DELAY_MS = 10 * MINUTE_MS;

export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? STEADY_RETRY_DELAY_MS;
}

/** Runs `task` one call at a time, and runs it again with backoff after it throws. */
export class RetryingTask {
  private readonly queue = new SerialQueue();
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  requestRun(): Promise<boolean> {
    this.queuedRun ??= this.queue.enqueueTask(() => {
      this.queuedRun = null;
      return this.runOnce();
    });
    return this.queuedRun;
  }

  /** Makes the next failure wait for the shortest delay again. */
  resetBackoff(): void {
    this.failureCount = 0;
  }

  /** Prevents further runs. A run in progress is not interrupted. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runOnce(): Promise<boolean> {
    if (this.isStopped) {
      return false;
    }
    clearTimeout(this.retryTimer);
    try {
      await this.task();
      this.failureCount = 0;
      return true;
    } catch (error) {
      this.scheduleRetry(error);
      return false;
    }
  }

  private scheduleRetry(error: unknown): void {
    if (!this.isStopped) {
      logError(error);
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => this.requestRun(), getRetryDelayMs(this.failureCount));
    }
  }
}
