import type { Clock } from '@/core/clock/clock';
import type { ServerClock } from '@/core/clock/server-clock';

/** A smaller difference between two offsets is network jitter. */
const OFFSET_TOLERANCE_MS = 1000;

/**
 * Derives the clock offset from heartbeats. A heartbeat that waited in a
 * buffer, as while iOS suspends the app, would make old positions look fresh.
 * So after a socket's first heartbeat, a change needs two that agree.
 */
export class ClockSynchronizer {
  private previousSampleMs: number | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly serverClock: ServerClock
  ) {}

  handleOpen(): void {
    this.previousSampleMs = null;
  }

  async handleHeartbeat(serverTime: string): Promise<void> {
    const sampleMs = Date.parse(serverTime) - this.clock.now();
    const isConfirmed = isNear(sampleMs, this.previousSampleMs ?? sampleMs);
    this.previousSampleMs = sampleMs;

    if (isConfirmed && !isNear(sampleMs, this.serverClock.getOffsetMs())) {
      await this.serverClock.setOffsetMs(sampleMs);
    }
  }
}

function isNear(offsetMs: number, otherOffsetMs: number): boolean {
  return Math.abs(offsetMs - otherOffsetMs) < OFFSET_TOLERANCE_MS;
}
