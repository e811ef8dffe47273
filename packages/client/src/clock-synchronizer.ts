/** A smaller difference between two offsets is network jitter. */
const OFFSET_TOLERANCE_MS = 1000;

/** Holds the server's clock minus the local one. */
interface ClockOffset {
  readonly getOffsetMs: () => number;
  readonly setOffsetMs: (offsetMs: number) => Promise<void> | void;
}

/**
 * Derives the clock offset from heartbeats. A heartbeat that waited in a
 * buffer, as in a suspended app or tab, would make old positions look fresh.
 * So after a socket's first heartbeat, a change needs two that agree.
 */
export class ClockSynchronizer {
  private previousSampleMs: number | null = null;

  constructor(
    private readonly clock: { readonly now: () => number },
    private readonly offset: ClockOffset
  ) {}

  handleOpen(): void {
    this.previousSampleMs = null;
  }

  async handleHeartbeat(serverTime: string): Promise<void> {
    const sampleMs = Date.parse(serverTime) - this.clock.now();
    const isConfirmed = isNear(sampleMs, this.previousSampleMs ?? sampleMs);
    this.previousSampleMs = sampleMs;

    if (isConfirmed && !isNear(sampleMs, this.offset.getOffsetMs())) {
      await this.offset.setOffsetMs(sampleMs);
    }
  }
}

function isNear(offsetMs: number, otherOffsetMs: number): boolean {
  return Math.abs(offsetMs - otherOffsetMs) < OFFSET_TOLERANCE_MS;
}
