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
import { configureSession } from './configure-session';
import { limitCheckoutTime } from './limit-checkout-time';
import { createTransactionRunner } from './run-transaction';

export const CONNECTION_TIMEOUT_MS = 5000;

/** An arbitrary advisory lock key that every server process agrees on. */
const MIGRATION_LOCK_KEY = 66_784_464;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabasePool = NodePgDatabase & { readonly $client: pg.Pool };

/** Migrates the database at `databaseUrl` and returns a pool for it. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<DatabasePool> {
  const options = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  // An `error` event without a listener would terminate the process.
  const logError = (error: Error): void =>
    logger.error({ error: describeError(error) }, 'database connection lost');

  await migrateDatabase(new pg.Client(options).on('error', logError));

  const pool = new pg.Pool({
    ...options,
    onConnect: (client) => configureSession(client, CONNECTION_TIMEOUT_MS),
  });
  limitCheckoutTime(pool, logger);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  const database = drizzle({ client: pool, casing: 'snake_case' });
  database.transaction = createTransactionRunner(pool);
  return database;
}

async function migrateDatabase(client: pg.Client): Promise<void> {
  try {
    await client.connect();
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } catch (error) {
    throw new Error(
      `cannot use the database at DATABASE_URL: ${describeError(error)}`,
      { cause: error }
    );
  } finally {
    // Ending the connection releases the advisory lock.
    await client.end();
  }
}
