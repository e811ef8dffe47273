import type { MapObject } from '@northing/protocol';

import type { Database, Transaction } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type { ObjectRepository } from '../domain/object-repository';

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
] as const;

interface ObjectRow extends Omit<MapObject, 'coords' | 'deleted'> {
  readonly coords: string;
  readonly deleted: number;
}

export class SqliteObjectRepository implements ObjectRepository {
  constructor(private readonly database: Database) {}

  async listObjects(): Promise<MapObject[]> {
    const rows = await this.database.getAllAsync<ObjectRow>(
      'SELECT * FROM objects WHERE deleted = 0 ORDER BY rowid',
      []
    );
    return rows.map((row) => ({
      ...row,
      coords: JSON.parse(row.coords),
      deleted: false,
    }));
  }

  saveObjects(
    transaction: Transaction,
    objects: readonly MapObject[]
  ): Promise<void> {
    const rows = objects.map((object): ObjectRow => ({
      ...object,
      coords: JSON.stringify(object.coords),
      deleted: Number(object.deleted),
    }));
    return upsertRows(transaction, {
      table: 'objects',
      columns: COLUMNS,
      rows,
    });
  }
}
