import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describeError } from '@northing/server/core/errors/describe-error';
import pg from 'pg';

import { TEST_LOGINS } from '../demo/demo-group';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/northing_dev';

interface TemporaryDatabase {
  readonly url: string;
  readonly drop: () => Promise<void>;
}

interface QueryOptions {
  readonly values?: string[];
  readonly url?: string;
}

/**
 * Reads `DATABASE_URL` from the environment or the root `.env` file. That file's
 * other variables, such as `HOST` and `MAP_DIRECTORY`, are for production.
 */
function getDatabaseUrl(): string {
  const environmentFile = new URL('../../.env', import.meta.url);
  const fileVariables: { DATABASE_URL?: string } = existsSync(environmentFile)
    ? parseEnv(readFileSync(environmentFile, 'utf8'))
    : {};
  return (
    process.env.DATABASE_URL ||
    fileVariables.DATABASE_URL ||
    DEFAULT_DATABASE_URL
  );
}

function getSiblingUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Connects to `url`, which defaults to the maintenance database, for one query. */
async function runQuery(
  text: string,
  { values = [], url = getSiblingUrl('postgres') }: QueryOptions = {}
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      [
        `PostgreSQL at ${client.host}:${client.port} failed: ${describeError(error)}`,
        'Start PostgreSQL, or put its address and login in .env:',
        `DATABASE_URL=${DEFAULT_DATABASE_URL}`,
      ].join('\n')
    );
  } finally {
    await client.end();
  }
}

/** Creates the development database if it is missing, and returns its URL. */
export async function ensureDevDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const { rowCount } = await runQuery(
    'select from pg_database where datname = $1',
    { values: [name] }
  );
  if (rowCount === 0) {
    await runQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
  await requireDevelopmentData(url);
  return url;
}

/**
 * Refuses a database whose users the development server did not create. That
 * server adds test logins and reveals every user's sign-in code.
 */
async function requireDevelopmentData(url: string): Promise<void> {
  const tables = await runQuery(
    "select from pg_tables where schemaname = 'public' and tablename = 'users'",
    { url }
  );
  if (tables.rowCount === 0) return;

  const { rows: users } = await runQuery('select email from users', { url });
  const isSeeded = users.some(
    ({ email }) => email === TEST_LOGINS.leader.email
  );
  if (users.length > 0 && !isSeeded) {
    throw new Error(
      'DATABASE_URL names a database that has users but no test logins, so it may be in production. Name another database.'
    );
  }
}

/** Creates an empty database beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `northing_test_${randomBytes(6).toString('hex')}`;
  await runQuery(`create database ${name}`);
  return {
    url: getSiblingUrl(name),
    drop: async () => {
      await runQuery(`drop database ${name} with (force)`);
    },
  };
}
