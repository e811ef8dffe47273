import type { Route } from '@northing/protocol';

import type { Transaction } from '@/core/database/database';

export interface RouteRepository {
  /** Returns every route, oldest first. */
  listRoutes(): Promise<Route[]>;
  listRouteIds(transaction: Transaction): Promise<string[]>;
  saveRoutes(transaction: Transaction, routes: readonly Route[]): Promise<void>;
  deleteRoute(transaction: Transaction, id: string): Promise<void>;
}
