import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import { describeError } from '@northing/server/core/errors/describe-error';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/northing_dev';

interface TemporaryDatabase {
  readonly url: string;
  readonly drop: () => Promise<void>;
}

/** Reads `DATABASE_URL` from the environment or the root `.env` file. */
function getDatabaseUrl(): string {
  const environmentFile = new URL('../../.env', import.meta.url);
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getSiblingUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(
  text: string,
  values: string[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getSiblingUrl('postgres'),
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
  const { rowCount } = await runMaintenanceQuery(
    'select from pg_database where datname = $1',
    [name]
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
  return url;
}

/** Creates an empty database beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `northing_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    url: getSiblingUrl(name),
    drop: async () => {
      await runMaintenanceQuery(`drop database ${name} with (force)`);
    },
  };
}
