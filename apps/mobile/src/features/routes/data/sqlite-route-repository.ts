import type { Route } from '@northing/protocol';

import type { Database, Transaction } from '@/core/database/database';
import { upsertRows } from '@/core/database/upsert-rows';

import type { RouteRepository } from '../domain/route-repository';

const COLUMNS = ['id', 'name', 'waypoints', 'createdAt'] as const;

interface RouteRow extends Omit<Route, 'waypoints'> {
  readonly waypoints: string;
}

export class SqliteRouteRepository implements RouteRepository {
  constructor(private readonly database: Database) {}

  async listRoutes(): Promise<Route[]> {
    const rows = await this.database.getAllAsync<RouteRow>(
      'SELECT * FROM routes ORDER BY createdAt, rowid',
      []
    );
    return rows.map((row) => ({
      ...row,
      waypoints: JSON.parse(row.waypoints),
    }));
  }

  async listRouteIds(transaction: Transaction): Promise<string[]> {
    const rows = await transaction.getAllAsync<{ id: string }>(
      'SELECT id FROM routes',
      []
    );
    return rows.map(({ id }) => id);
  }

  saveRoutes(
    transaction: Transaction,
    routes: readonly Route[]
  ): Promise<void> {
    const rows = routes.map((route): RouteRow => ({
      ...route,
      waypoints: JSON.stringify(route.waypoints),
    }));
    return upsertRows(transaction, { table: 'routes', columns: COLUMNS, rows });
  }

  async deleteRoute(transaction: Transaction, id: string): Promise<void> {
    await transaction.runAsync('DELETE FROM routes WHERE id = ?', [id]);
  }
}
