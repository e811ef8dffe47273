import type { Database } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type { OfflineMap, OfflineMapRepository } from '../domain/offline-map';

const COLUMNS = [
  'id',
  'name',
  'path',
  'minZoom',
  'maxZoom',
  'bounds',
  'sizeBytes',
  'active',
  'attribution',
  'tileExtension',
  'tileSize',
  'rowOrder',
  'isRowOrderStated',
] as const;

interface OfflineMapRow extends Omit<
  OfflineMap,
  'bounds' | 'active' | 'isRowOrderStated'
> {
  readonly bounds: string;
  readonly active: number;
  readonly isRowOrderStated: number;
}

export class SqliteOfflineMapRepository implements OfflineMapRepository {
  constructor(private readonly database: Database) {}

  async listMaps(): Promise<OfflineMap[]> {
    const rows = await this.database.getAllAsync<OfflineMapRow>(
      'SELECT * FROM offlineMaps ORDER BY rowid DESC',
      []
    );
    return rows.map((row) => ({
      ...row,
      bounds: JSON.parse(row.bounds),
      active: row.active === 1,
      isRowOrderStated: row.isRowOrderStated === 1,
    }));
  }

  saveMap(map: OfflineMap): Promise<void> {
    const row: OfflineMapRow = {
      ...map,
      bounds: JSON.stringify(map.bounds),
      active: Number(map.active),
      isRowOrderStated: Number(map.isRowOrderStated),
    };
    return this.database.runTransaction(async (transaction) => {
      if (map.active) {
        await transaction.runAsync('UPDATE offlineMaps SET active = 0', []);
      }
      await upsertRows(transaction, {
        table: 'offlineMaps',
        columns: COLUMNS,
        rows: [row],
      });
    });
  }

  async deleteMap(id: string): Promise<void> {
    await this.database.runAsync('DELETE FROM offlineMaps WHERE id = ?', [id]);
  }
}
