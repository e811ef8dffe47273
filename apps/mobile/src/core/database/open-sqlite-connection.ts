import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export const DATABASE_NAME = 'northing.db';

export function openSqliteConnection(): Promise<SQLiteDatabase> {
  // After a failed start, a retry would share the first connection. Android
  // closes that one as soon as its first handle is garbage-collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
