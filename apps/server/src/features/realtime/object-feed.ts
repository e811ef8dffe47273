import type { ObjectEvent } from '@northing/protocol';

import type { Database } from '../../core/database/open-database';
import {
  listChangedObjects,
  type ObjectRevision,
} from '../objects/object-queries';
import { formatCursor, type SyncCursor } from '../objects/sync-cursor';
import { encodeFrames } from './encode-frames';
import type { MemberConnection } from './member-connection';

/** Encodes the `rows` that a client with `cursor` does not have. */
export function encodeObjectFrames(
  rows: readonly ObjectRevision[],
  cursor: SyncCursor
): Buffer {
  const events = rows
    .filter(({ revision }) => revision > cursor.revision)
    .map(({ object, updatedBy, revision }): ObjectEvent => ({
      type: 'object',
      object,
      updatedBy,
      cursor: formatCursor({ ...cursor, revision }),
    }));
  return encodeFrames(events);
}

/**
 * Sends a group's stored objects, in revision order, to the connections that
 * have caught up. It reads them from PostgreSQL, because a bus event holds at
 * most 8,000 bytes.
 */
export class ObjectFeed {
  private readonly cursors = new Map<MemberConnection, SyncCursor>();
  private isReading = false;
  private isOutdated = false;

  constructor(private readonly database: Database) {}

  /** Also sends whatever was stored since `cursor` was read. */
  async subscribe(
    connection: MemberConnection,
    cursor: SyncCursor
  ): Promise<void> {
    this.cursors.set(connection, cursor);
    await this.sendChanges();
  }

  unsubscribe(connection: MemberConnection): void {
    this.cursors.delete(connection);
  }

  /** A call during a read makes that read repeat. */
  async sendChanges(): Promise<void> {
    this.isOutdated = true;
    if (this.isReading) return;

    this.isReading = true;
    try {
      while (this.isOutdated) {
        this.isOutdated = false;
        if (await this.sendNextPage()) this.isOutdated = true;
      }
    } catch (error) {
      for (const connection of this.cursors.keys()) {
        connection.requestReconnect();
      }
      throw error;
    } finally {
      this.isReading = false;
    }
  }

  /** Returns `false` if there was nothing to send. */
  private async sendNextPage(): Promise<boolean> {
    // A connection that subscribes during the query may need an earlier page.
    const subscribers = [...this.cursors].sort(
      ([, a], [, b]) => a.revision - b.revision
    );
    const oldestCursor = subscribers[0]?.[1];
    if (oldestCursor === undefined) return false;

    const rows = await listChangedObjects(this.database, oldestCursor);
    const revision = rows.at(-1)?.revision;
    if (revision === undefined) return false;

    const pageFrames = encodeObjectFrames(rows, oldestCursor);
    for (const [connection, cursor] of subscribers) {
      if (!connection.isOpen || cursor.revision >= revision) continue;

      const needsWholePage = cursor.revision === oldestCursor.revision;
      connection.writeBroadcast(
        needsWholePage ? pageFrames : encodeObjectFrames(rows, cursor)
      );
      this.cursors.set(connection, { ...cursor, revision });
    }
    return true;
  }
}
