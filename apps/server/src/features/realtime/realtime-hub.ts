import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { BusEvent, EventBus } from '../../core/event-bus';
import type { Logger } from '../../core/logger';
import { findCaller } from '../auth/sessions';
import { isPlausibleFixTime } from '../positions/position-filter';
import type { GroupPosition } from '../positions/position-queries';
import type { PositionWriter } from '../positions/position-writer';
import { sendCatchUp } from './catch-up';
import { createHeartbeat } from './create-heartbeat';
import { GroupChannel } from './group-channel';
import type { MemberConnection } from './member-connection';
import { ObjectFeed } from './object-feed';

/** A third of the clients' stale timeout. */
const HEARTBEAT_INTERVAL_MS = 20_000;

/** A subscription that reaches its end date produces no bus event. */
const EXPIRY_CHECK_INTERVAL_MS = 1000;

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
  private readonly expiryTimer = setInterval(
    () => this.closeExpiredConnections(),
    EXPIRY_CHECK_INTERVAL_MS
  );

  constructor(private readonly dependencies: HubDependencies) {
    dependencies.eventBus.on('event', (event) => this.handleBusEvent(event));
    dependencies.eventBus.on('disconnect', () => this.reconnectAll());
  }

  /** Subscribes `connection` to its group, and sends it the catch-up. */
  async addConnection(
    connection: MemberConnection,
    cursorText: string
  ): Promise<void> {
    if (!this.dependencies.eventBus.isConnected) {
      connection.requestReconnect();
      return;
    }
    const channel =
      this.channels.get(connection.groupId) ??
      new GroupChannel(new ObjectFeed(this.dependencies.database));
    this.channels.set(connection.groupId, channel);
    channel.connections.add(connection);
    connection.sendEvents([createHeartbeat()]);

    await this.runOrReconnect(connection, async () => {
      // A revocation between authentication and subscription was not received.
      await this.refreshCaller(connection);
      await sendCatchUp(cursorText, {
        ...this.dependencies,
        channel,
        connection,
      });
    });
  }

  removeConnection(connection: MemberConnection): void {
    const channel = this.channels.get(connection.groupId);
    channel?.connections.delete(connection);
    channel?.objectFeed.unsubscribe(connection);
    if (channel?.connections.size === 0) {
      this.channels.delete(connection.groupId);
    }
  }

  /** Stores `position` and distributes it, unless its time is implausible. */
  publishPosition(position: GroupPosition): void {
    if (!isPlausibleFixTime(Date.parse(position.report.at), Date.now())) return;

    this.dependencies.positionWriter.enqueue(position);
    this.distributePosition(position);
  }

  /** Sends `position` to its group, unless a newer fix is known. */
  distributePosition(position: GroupPosition): void {
    this.channels.get(position.groupId)?.enqueuePosition(position.report);
  }

  /** After a failed `operation`, the client catches up and repeats its sends. */
  async runOrReconnect(
    connection: MemberConnection,
    operation: () => Promise<void>
  ): Promise<void> {
    try {
      await operation();
    } catch (error) {
      this.logFailure(error);
      connection.requestReconnect();
    }
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearInterval(this.expiryTimer);
  }

  private sendHeartbeats(): void {
    for (const channel of this.channels.values()) {
      channel.broadcastEvents([createHeartbeat()]);
    }
  }

  private closeExpiredConnections(): void {
    for (const connection of this.listConnections()) {
      connection.updateCaller(connection.caller);
    }
  }

  private reconnectAll(): void {
    for (const connection of this.listConnections()) {
      connection.requestReconnect();
    }
  }

  private handleBusEvent(event: BusEvent): void {
    const channel =
      'groupId' in event ? this.channels.get(event.groupId) : null;
    switch (event.type) {
      case 'user-changed':
        return this.refreshCallers(
          this.listConnections().filter(
            ({ caller }) => caller.userId === event.userId
          )
        );
      case 'subscription-changed':
        return this.refreshCallers(channel?.connections ?? []);
      case 'group-changed':
        return channel?.broadcastEvents([{ type: 'group-changed' }]);
      case 'entity-removed':
        return channel?.removeEntity(event);
      case 'objects-changed':
        return void channel?.objectFeed
          .sendChanges()
          .catch((error: unknown) => this.logFailure(error));
      case 'epoch-changed':
        return this.reconnectAll();
    }
  }

  private refreshCallers(connections: Iterable<MemberConnection>): void {
    for (const connection of connections) {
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

  private logFailure(error: unknown): void {
    this.dependencies.logger.error(
      { error: describeError(error) },
      'connection update failed'
    );
  }

  private listConnections(): MemberConnection[] {
    return [...this.channels.values()].flatMap(({ connections }) => [
      ...connections,
    ]);
  }
}
