import type { Instant } from '@rondel/domain';
import type { Device } from '@/platform/device';

/** The device's clock, corrected by the last measured offset from the server. */
export class SyncClock {
  private lastStampMs = 0;

  constructor(
    private readonly device: Pick<Device, 'getTime'>,
    private offsetMs: number,
  ) {}

  getNow(): Instant {
    return new Date(this.device.getTime() + this.offsetMs).toISOString();
  }

  /** Returns the time for an edit, later than every earlier stamp even if the clock was set back. */
  createStamp(): Instant {
    this.lastStampMs = Math.max(this.device.getTime() + this.offsetMs, this.lastStampMs + 1);
    return new Date(this.lastStampMs).toISOString();
  }

  /** Continues after a time that an earlier run of the app stamped or measured. */
  resumeAfter(time: Instant): void {
    this.lastStampMs = Math.max(this.lastStampMs, Date.parse(time));
  }

  /** Returns the new offset. Later stamps follow `serverTime`, whatever the clock stamped before. */
  measureOffset(serverTime: Instant): number {
    const serverTimeMs = Date.parse(serverTime);
    this.offsetMs = serverTimeMs - this.device.getTime();
    this.lastStampMs = serverTimeMs;
    return this.offsetMs;
  }
}
