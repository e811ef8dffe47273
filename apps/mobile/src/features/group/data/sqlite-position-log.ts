import type { OwnPosition } from '@northing/protocol';

import type { Database } from '@/core/database/database';

import type { GroupScope } from '../domain/group-repository';
import type { LoggedPosition, PositionLog } from '../domain/position-log';

const SCOPE_ROWS = 'FROM positionLog WHERE groupId = ? AND userId = ?';

interface LogRow {
  readonly id: number;
  readonly position: string;
}

export class SqlitePositionLog implements PositionLog {
  private readonly scopeValues: readonly string[];

  constructor(
    private readonly database: Database,
    { groupId, userId }: GroupScope
  ) {
    this.scopeValues = [groupId, userId];
  }

  async appendPosition(position: OwnPosition): Promise<void> {
    await this.database.runAsync(
      'INSERT INTO positionLog (groupId, userId, timeMs, position) VALUES (?, ?, ?, ?)',
      [...this.scopeValues, Date.parse(position.at), JSON.stringify(position)]
    );
  }

  async findNewest(): Promise<OwnPosition | null> {
    const [row] = await this.database.getAllAsync<LogRow>(
      `SELECT id, position ${SCOPE_ROWS} ORDER BY id DESC LIMIT 1`,
      [...this.scopeValues]
    );
    return row ? JSON.parse(row.position) : null;
  }

  async listOldest(maxCount: number): Promise<LoggedPosition[]> {
    const rows = await this.database.getAllAsync<LogRow>(
      `SELECT id, position ${SCOPE_ROWS} ORDER BY id LIMIT ?`,
      [...this.scopeValues, maxCount]
    );
    return rows.map((row) => ({ ...row, position: JSON.parse(row.position) }));
  }

  async deleteAll(): Promise<void> {
    await this.database.runAsync(`DELETE ${SCOPE_ROWS}`, [...this.scopeValues]);
  }

  async deleteThroughId(id: number): Promise<void> {
    await this.database.runAsync(`DELETE ${SCOPE_ROWS} AND id <= ?`, [
      ...this.scopeValues,
      id,
    ]);
  }

  async deleteBeforeTime(timeMs: number): Promise<void> {
    await this.database.runAsync(`DELETE ${SCOPE_ROWS} AND timeMs < ?`, [
      ...this.scopeValues,
      timeMs,
    ]);
  }
}
