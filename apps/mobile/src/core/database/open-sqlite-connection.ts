import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export const DATABASE_NAME = 'northing.db';

export function openSqliteConnection(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(DATABASE_NAME);
}
