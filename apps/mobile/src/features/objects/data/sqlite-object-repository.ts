import type { MapObject } from '@northing/protocol';

import type { Database, Transaction } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type {
  ObjectRecord,
  ObjectRepository,
} from '../domain/object-repository';

const COLUMNS = [
  'id',
  'kind',
  'name',
  'symbol',
  'colour',
  'note',
  'coords',
  'source',
  'groupId',
  'createdAt',
  'updatedAt',
  'deleted',
  'syncStatus',
  'updatedBy',
] as const;

interface ObjectRow extends Omit<MapObject, 'coords' | 'deleted'> {
  readonly coords: string;
  readonly deleted: number;
  readonly syncStatus: 'current' | 'pending' | 'unconfirmed';
  readonly updatedBy: string | null;
}

export class SqliteObjectRepository implements ObjectRepository {
  constructor(private readonly database: Database) {}

  async listRecords(): Promise<ObjectRecord[]> {
    const rows = await this.database.getAllAsync<ObjectRow>(
      `SELECT * FROM objects WHERE deleted = 0 OR syncStatus = 'pending'
       ORDER BY rowid`,
      []
    );
    return rows.map(convertToRecord);
  }

  saveRecords(
    transaction: Transaction,
    records: readonly ObjectRecord[]
  ): Promise<void> {
    return upsertRows(transaction, {
      table: 'objects',
      columns: COLUMNS,
      rows: records.map(convertToRow),
    });
  }

  async markUnconfirmed(
    transaction: Transaction,
    groupId: string
  ): Promise<void> {
    await transaction.runAsync(
      `UPDATE objects SET syncStatus = 'unconfirmed'
       WHERE groupId = ? AND syncStatus = 'current'`,
      [groupId]
    );
  }

  async listUnconfirmed(
    transaction: Transaction,
    groupId: string
  ): Promise<MapObject[]> {
    const rows = await transaction.getAllAsync<ObjectRow>(
      `SELECT * FROM objects WHERE groupId = ? AND syncStatus = 'unconfirmed'`,
      [groupId]
    );
    return rows.map((row) => convertToRecord(row).object);
  }

  async purgeGroup(transaction: Transaction, groupId: string): Promise<void> {
    await transaction.runAsync('DELETE FROM objects WHERE groupId = ?', [
      groupId,
    ]);
  }
}

function convertToRow({
  object,
  isPending,
  updatedBy,
}: ObjectRecord): ObjectRow {
  return {
    ...object,
    coords: JSON.stringify(object.coords),
    deleted: Number(object.deleted),
    syncStatus: isPending ? 'pending' : 'current',
    updatedBy,
  };
}

function convertToRecord({
  syncStatus,
  updatedBy,
  ...row
}: ObjectRow): ObjectRecord {
  return {
    object: {
      ...row,
      coords: JSON.parse(row.coords),
      deleted: row.deleted === 1,
    },
    isPending: syncStatus === 'pending',
    updatedBy,
  };
}
