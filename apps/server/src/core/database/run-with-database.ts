import { databaseConfigSchema, parseConfig } from '../../config';
import { type Database, openDatabase } from './open-database';

/** Runs an admin command's `operation` on the database at `DATABASE_URL`. */
export async function runWithDatabase<T>(
  operation: (database: Database) => Promise<T>
): Promise<T> {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const database = await openDatabase(DATABASE_URL, console);
  try {
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}
