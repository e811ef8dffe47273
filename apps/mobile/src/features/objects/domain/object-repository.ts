import type { MapObject } from '@northing/protocol';

import type { Transaction } from '@/core/database/database';

/** An object with its state in the group's sync. */
export interface ObjectRecord {
  readonly object: MapObject;
  /** `true` until the server acknowledges this version. */
  readonly isPending: boolean;
  /** The name of whoever made this version, as the server states it. */
  readonly updatedBy: string | null;
}

export interface ObjectRepository {
  /** Returns all but the acknowledged and local deletions, oldest first. */
  listRecords(): Promise<ObjectRecord[]>;
  /** Inserts or updates `records`, which confirms them. */
  saveRecords(
    transaction: Transaction,
    records: readonly ObjectRecord[]
  ): Promise<void>;
  /** Marks the rows of `groupId` that are not pending. */
  markUnconfirmed(transaction: Transaction, groupId: string): Promise<void>;
  /** Includes deleted objects. */
  listUnconfirmed(
    transaction: Transaction,
    groupId: string
  ): Promise<MapObject[]>;
  purgeGroup(transaction: Transaction, groupId: string): Promise<void>;
}
