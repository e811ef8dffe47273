import type { PositionReport, ServerEvent } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import { listLatestPositions } from '../positions/position-queries';
import type { PositionWriter } from '../positions/position-writer';
import { createHeartbeat } from './create-heartbeat';
import { encodeFrames } from './encode-frames';
import { LatestReportCache } from './latest-report-cache';
import type { MemberConnection } from './member-connection';
import { ObjectFeed } from './object-feed';

const FLUSH_DELAY_MS = 250;

/** A third of the clients' stale timeout. */
const HEARTBEAT_INTERVAL_MS = 20_000;

/** Each client answers `group-changed` with `GET /group`: 25 a second at most. */
const GROUP_CHANGE_DELAY_MS_PER_CONNECTION = 40;

/** A phone that changes networks leaves sockets behind that still look open. */
const MAX_CONNECTIONS_PER_USER = 20;

interface ChannelDependencies {
  readonly database: Database;
  readonly positionWriter: PositionWriter;
}

interface EntityRemoval {
  readonly entityId: string;
  readonly isAccountDeleted?: boolean;
}

/** Distributes events to the connections of one group in this process. */
export class GroupChannel {
  readonly connections = new Set<MemberConnection>();
  readonly objectFeed: ObjectFeed;
  readonly latestReports: LatestReportCache;
  private readonly heartbeatTimer: NodeJS.Timeout;
  private pendingReports: PositionReport[] = [];
  private groupChangeTimer?: NodeJS.Timeout;

  constructor(
    groupId: string,
    { database, positionWriter }: ChannelDependencies
  ) {
    this.objectFeed = new ObjectFeed(database);
    this.latestReports = new LatestReportCache(async () => {
      await positionWriter.flush();
      return listLatestPositions(database, groupId);
    });
    this.heartbeatTimer = setInterval(() => {
      // On a heartbeat, a phone discards its copy of reports older than a minute.
      if (!positionWriter.isStalled) this.broadcastEvents([createHeartbeat()]);
    }, HEARTBEAT_INTERVAL_MS);
  }

  /** Beyond the limit per user, `connection` replaces that user's oldest one. */
  addConnection(connection: MemberConnection): void {
    const ownConnections = this.listUserConnections(connection.caller.userId);
    if (ownConnections.length >= MAX_CONNECTIONS_PER_USER) {
      ownConnections[0]?.requestReconnect();
    }
    this.connections.add(connection);
  }

  listUserConnections(userId: string): MemberConnection[] {
    return [...this.connections].filter(
      (connection) => connection.caller.userId === userId && connection.isOpen
    );
  }

  /** Sends `report` with the next batch, unless a newer fix is known. */
  enqueuePosition(report: PositionReport): void {
    if (!this.latestReports.updateReport(report)) return;

    if (this.pendingReports.length === 0) {
      setTimeout(() => this.flushPositions(), FLUSH_DELAY_MS);
    }
    this.pendingReports.push(report);
  }

  /** Merges the changes of a period that grows with the group into one event. */
  enqueueGroupChange(): void {
    this.latestReports.invalidate();
    this.groupChangeTimer ??= setTimeout(() => {
      this.groupChangeTimer = undefined;
      this.broadcastEvents([{ type: 'group-changed' }]);
    }, this.connections.size * GROUP_CHANGE_DELAY_MS_PER_CONNECTION);
  }

  /** Closes the entity's sockets. No position of it follows the removal. */
  removeEntity({ entityId, isAccountDeleted }: EntityRemoval): void {
    for (const connection of this.listUserConnections(entityId)) {
      connection.updateCaller(
        isAccountDeleted ? null : { ...connection.caller, group: null }
      );
    }
    this.latestReports.removeEntity(entityId);
    this.pendingReports = this.pendingReports.filter(
      (report) => report.entityId !== entityId
    );
    this.broadcastEvents([{ type: 'member-removed', entityId }]);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.groupChangeTimer);
    for (const connection of this.connections) connection.requestReconnect();
  }

  private broadcastEvents(events: readonly ServerEvent[]): void {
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
