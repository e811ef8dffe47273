import type { PositionReport, ServerEvent } from '@northing/protocol';

import { encodeFrames } from './encode-frames';
import type { MemberConnection } from './member-connection';

const FLUSH_DELAY_MS = 250;

/** Distributes events to the connections of one group in this process. */
export class GroupChannel {
  readonly connections = new Set<MemberConnection>();
  private readonly latestFixTimesMs = new Map<string, number>();
  private pendingEvents: ServerEvent[] = [];

  /** Records the fix time, and returns `false` if it is not the newest. */
  advanceFixTime({ entityId, at }: PositionReport): boolean {
    const fixTimeMs = Date.parse(at);
    if (fixTimeMs <= (this.latestFixTimesMs.get(entityId) ?? 0)) return false;

    this.latestFixTimesMs.set(entityId, fixTimeMs);
    return true;
  }

  /** Sends `report` with the next batch, unless a newer fix is known. */
  enqueuePosition(report: PositionReport): void {
    if (!this.advanceFixTime(report)) return;

    if (this.pendingEvents.length === 0) {
      setTimeout(() => this.flushPositions(), FLUSH_DELAY_MS);
    }
    this.pendingEvents.push({ type: 'position', ...report });
  }

  broadcastEvents(events: readonly ServerEvent[]): void {
    const frames = encodeFrames(events);
    for (const connection of this.connections) connection.writeFrames(frames);
  }

  private flushPositions(): void {
    this.broadcastEvents(this.pendingEvents);
    this.pendingEvents = [];
  }
}
