import type { PositionReport } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import { describeError } from '../../core/errors/describe-error';
import type { BusEvent, EventBus } from '../../core/event-bus';
import type { Logger } from '../../core/logger';
import { findCaller } from '../auth/sessions';
import { isPlausibleFixTime } from '../positions/position-filter';
import type { PositionWriter } from '../positions/position-writer';
import { sendCatchUp } from './catch-up';
import { createHeartbeat } from './create-heartbeat';
import { GroupChannel } from './group-channel';
import type { MemberConnection } from './member-connection';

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
  private readonly expiryTimer = setInterval(
    () => this.closeExpiredConnections(),
    EXPIRY_CHECK_INTERVAL_MS
  );

  constructor(private readonly dependencies: HubDependencies) {
    dependencies.eventBus.on('event', (event) => this.handleBusEvent(event));
    dependencies.eventBus.on('disconnect', () => this.closeChannels());
  }

  /** Subscribes `connection` to its group, and sends it the catch-up. */
  async addConnection(
    connection: MemberConnection,
    cursorText: string
  ): Promise<void> {
    const { database, eventBus } = this.dependencies;
    if (!eventBus.isConnected) {
      connection.requestReconnect();
      return;
    }
    const channel =
      this.channels.get(connection.groupId) ??
      new GroupChannel(connection.groupId, this.dependencies);
    this.channels.set(connection.groupId, channel);
    channel.addConnection(connection);
    connection.sendEvents([createHeartbeat()]);

    await this.runOrReconnect(connection, async () => {
      // A revocation between authentication and subscription was not received.
      await connection.runSuspended(() => this.refreshCaller(connection));
      await sendCatchUp(cursorText, { database, channel, connection });
    });
  }

  removeConnection(connection: MemberConnection): void {
    const channel = this.channels.get(connection.groupId);
    channel?.connections.delete(connection);
    channel?.objectFeed.unsubscribe(connection);
    if (channel?.connections.size === 0) {
      channel.close();
      this.channels.delete(connection.groupId);
    }
  }

  /**
   * Stores `report`, unless its time is implausible. This process distributes
   * it without waiting for the commit, which tells the other processes.
   */
  publishPosition(connection: MemberConnection, report: PositionReport): void {
    if (!isPlausibleFixTime(Date.parse(report.at), Date.now())) return;

    const { groupId } = connection;
    this.channels.get(groupId)?.enqueuePosition(report);
    if (!this.dependencies.positionWriter.enqueue({ groupId, report })) {
      // After a reconnect the phone uploads its recent reports again.
      connection.requestReconnect();
    }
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
    clearInterval(this.expiryTimer);
    this.closeChannels();
  }

  private closeExpiredConnections(): void {
    for (const { connections } of this.channels.values()) {
      for (const connection of connections) {
        connection.updateCaller(connection.caller);
      }
    }
  }

  /** Discards all cached state, and makes every client catch up. */
  private closeChannels(): void {
    for (const channel of this.channels.values()) channel.close();
    this.channels.clear();
  }

  private handleBusEvent(event: BusEvent): void {
    const channel =
      'groupId' in event ? this.channels.get(event.groupId) : null;
    switch (event.type) {
      case 'position-stored':
        return channel?.enqueuePosition(event.report);
      case 'user-changed':
        return this.refreshCallers(this.listUserConnections(event.userId));
      case 'subscription-changed':
        return this.refreshCallers(channel?.connections ?? []);
      case 'group-changed':
        return channel?.enqueueGroupChange();
      case 'entity-removed':
        return channel?.removeEntity(event);
      case 'objects-changed':
        return void channel?.objectFeed
          .sendChanges()
          .catch((error: unknown) => this.logFailure(error));
      case 'epoch-changed':
        return this.closeChannels();
    }
  }

  private listUserConnections(userId: string): MemberConnection[] {
    return [...this.channels.values()].flatMap((channel) =>
      channel.listUserConnections(userId)
    );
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
}
