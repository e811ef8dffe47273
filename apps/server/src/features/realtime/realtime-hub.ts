import type { ServerEvent } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { BusEvent, EventBus } from '../../core/event-bus';
import type { Logger } from '../../core/logger';
import { findCaller } from '../auth/sessions';
import { isPlausibleFixTime } from '../positions/position-filter';
import {
  type GroupPosition,
  listLatestPositions,
} from '../positions/position-queries';
import type { PositionWriter } from '../positions/position-writer';
import { GroupChannel } from './group-channel';
import type { MemberConnection } from './member-connection';

/** A third of the clients' stale timeout. */
const HEARTBEAT_INTERVAL_MS = 20_000;

interface HubDependencies {
  readonly database: Database;
  readonly eventBus: EventBus;
  readonly positionWriter: PositionWriter;
  readonly logger: Logger;
}

/** Owns the open connections of this process, by group. */
export class RealtimeHub {
  private readonly channels = new Map<string, GroupChannel>();
  private readonly heartbeatTimer = setInterval(
    () => this.sendHeartbeats(),
    HEARTBEAT_INTERVAL_MS
  );

  constructor(private readonly dependencies: HubDependencies) {
    dependencies.eventBus.on('event', (event) => this.handleBusEvent(event));
    dependencies.eventBus.on('disconnect', () => {
      for (const connection of this.listConnections()) {
        connection.requestReconnect();
      }
    });
  }

  /** Subscribes `connection` to its group, and sends it the catch-up. */
  async addConnection(connection: MemberConnection): Promise<void> {
    if (!this.dependencies.eventBus.isConnected) {
      connection.requestReconnect();
      return;
    }
    const channel = this.channels.get(connection.groupId) ?? new GroupChannel();
    this.channels.set(connection.groupId, channel);
    channel.connections.add(connection);
    connection.sendEvents([createHeartbeat()]);

    await this.runOrReconnect(connection, async () => {
      // A revocation between authentication and subscription was not received.
      await this.refreshCaller(connection);
      await this.sendCatchUp(connection, channel);
    });
  }

  removeConnection(connection: MemberConnection): void {
    const channel = this.channels.get(connection.groupId);
    channel?.connections.delete(connection);
    if (channel?.connections.size === 0) {
      this.channels.delete(connection.groupId);
    }
  }

  /** Stores `position` and distributes it, unless its time is implausible. */
  publishPosition(position: GroupPosition): void {
    if (!isPlausibleFixTime(Date.parse(position.report.at), Date.now())) return;

    this.dependencies.positionWriter.enqueue(position);
    this.channels.get(position.groupId)?.enqueuePosition(position.report);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
  }

  private async sendCatchUp(
    connection: MemberConnection,
    channel: GroupChannel
  ): Promise<void> {
    const { database, positionWriter } = this.dependencies;
    await positionWriter.flush();
    const reports = await listLatestPositions(database, connection.groupId);

    for (const report of reports) channel.advanceFixTime(report);
    connection.sendEvents([
      ...reports.map((report) => ({ type: 'position', ...report }) as const),
      { type: 'synced', cursor: connection.groupId },
    ]);
  }

  private sendHeartbeats(): void {
    // A subscription that reaches its end date produces no bus event.
    for (const connection of this.listConnections()) {
      connection.updateCaller(connection.caller);
    }
    for (const channel of this.channels.values()) {
      channel.broadcastEvents([createHeartbeat()]);
    }
  }

  private handleBusEvent(event: BusEvent): void {
    const affectedConnections = this.listConnections().filter((connection) =>
      event.type === 'user-changed'
        ? connection.caller.userId === event.userId
        : connection.groupId === event.groupId
    );
    for (const connection of affectedConnections) {
      void this.runOrReconnect(connection, () =>
        this.refreshCaller(connection)
      );
    }
  }

  private async refreshCaller(connection: MemberConnection): Promise<void> {
    const { database } = this.dependencies;
    const caller = await findCaller(database, connection.caller.tokenHash);
    connection.updateCaller(caller);
  }

  private async runOrReconnect(
    connection: MemberConnection,
    operation: () => Promise<void>
  ): Promise<void> {
    try {
      await operation();
    } catch (error) {
      this.dependencies.logger.error(
        { error: describeError(error) },
        'connection update failed'
      );
      connection.requestReconnect();
    }
  }

  private listConnections(): MemberConnection[] {
    return [...this.channels.values()].flatMap(({ connections }) => [
      ...connections,
    ]);
  }
}

function createHeartbeat(): ServerEvent {
  return { type: 'heartbeat', serverTime: new Date().toISOString() };
}
