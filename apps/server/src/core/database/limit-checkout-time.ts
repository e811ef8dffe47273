import type pg from 'pg';

import type { Logger } from '../logger';

const CHECKOUT_TIMEOUT_MS = 60_000;

/**
 * Ends a connection that a query or a transaction holds for too long, because
 * TCP takes minutes to report lost packets. `query_timeout` would do the same,
 * but keeps every result in memory until a major garbage collection.
 */
export function limitCheckoutTime(pool: pg.Pool, logger: Logger): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();

  function endClient(client: pg.PoolClient): void {
    logger.error(
      { timeoutMs: CHECKOUT_TIMEOUT_MS },
      'database query timed out'
    );
    void client.end();
  }

  pool.on('acquire', (client) => {
    timers.set(client, setTimeout(endClient, CHECKOUT_TIMEOUT_MS, client));
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
