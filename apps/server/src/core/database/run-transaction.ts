import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { RequestError } from '../errors/request-error';
import { memoizeByInstance } from '../memoize-by-instance';
import type { Database } from './open-database';

/**
 * Returns a replacement for Drizzle's `transaction` on a pool. Drizzle's never
 * releases the connection after a failed `begin`.
 */
export function createTransactionRunner(
  pool: pg.Pool
): Database['transaction'] {
  const getClientDatabase = memoizeByInstance(
    (client: pg.PoolClient): Database =>
      drizzle({ client, casing: 'snake_case' })
  );

  return async (operation, config) => {
    const client = await pool.connect();
    try {
      const result = await getClientDatabase(client).transaction(
        operation,
        config
      );
      client.release();
      return result;
    } catch (error) {
      // A refusal arrives here only after a successful rollback.
      const shouldDestroy = !(error instanceof RequestError);
      client.release(shouldDestroy);
      throw error;
    }
  };
}
