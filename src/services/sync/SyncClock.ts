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

  /** Continues after a stamp that an earlier run of the app created. */
  resumeAfter(stamp: Instant): void {
    this.lastStampMs = Date.parse(stamp);
  }

  /** Returns the new offset. A stamp from a clock that ran ahead stops holding later stamps back. */
  measureOffset(serverTime: Instant): number {
    const serverTimeMs = Date.parse(serverTime);
    this.offsetMs = serverTimeMs - this.device.getTime();
    this.lastStampMs = Math.min(this.lastStampMs, serverTimeMs);
    return this.offsetMs;
  }
}
