import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../../paths';
import { describeError } from '../errors/describe-error';
import type { Logger } from '../logger';

export const CONNECTION_TIMEOUT_MS = 5000;

/** An arbitrary advisory lock key that every server process agrees on. */
const MIGRATION_LOCK_KEY = 66_784_464;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Migrates the database at `databaseUrl` and returns a pool for it. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<NodePgDatabase & { $client: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener would terminate the process.
  const logError = (error: Error): void =>
    logger.error({ error: describeError(error) }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  try {
    await migrateDatabase(pool);
  } catch (error) {
    await pool.end();
    throw new Error(
      `cannot use the database at DATABASE_URL: ${describeError(error)}`,
      { cause: error }
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
