import type { PositionReport, ServerEvent } from '@northing/protocol';

import { encodeFrames } from './encode-frames';
import type { MemberConnection } from './member-connection';
import type { ObjectFeed } from './object-feed';

const FLUSH_DELAY_MS = 250;

interface EntityRemoval {
  readonly entityId: string;
  readonly isAccountDeleted?: boolean;
}

/** Distributes events to the connections of one group in this process. */
export class GroupChannel {
  readonly connections = new Set<MemberConnection>();
  private readonly latestFixTimesMs = new Map<string, number>();
  private pendingReports: PositionReport[] = [];

  constructor(readonly objectFeed: ObjectFeed) {}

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

    if (this.pendingReports.length === 0) {
      setTimeout(() => this.flushPositions(), FLUSH_DELAY_MS);
    }
    this.pendingReports.push(report);
  }

  /** Closes the entity's sockets. No position of it follows the removal. */
  removeEntity({ entityId, isAccountDeleted }: EntityRemoval): void {
    for (const connection of this.connections) {
      if (connection.caller.userId !== entityId) continue;
      connection.updateCaller(
        isAccountDeleted ? null : { ...connection.caller, group: null }
      );
    }
    this.latestFixTimesMs.delete(entityId);
    this.pendingReports = this.pendingReports.filter(
      (report) => report.entityId !== entityId
    );
    this.broadcastEvents([{ type: 'member-removed', entityId }]);
  }

  broadcastEvents(events: readonly ServerEvent[]): void {
    const frames = encodeFrames(events);
    for (const connection of this.connections) {
      connection.writeBroadcast(frames);
    }
  }

  private flushPositions(): void {
    this.broadcastEvents(
      this.pendingReports.map((report) => ({ type: 'position', ...report }))
    );
    this.pendingReports = [];
  }
}
