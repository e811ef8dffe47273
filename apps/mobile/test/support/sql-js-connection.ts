import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/core/database/database';

/** Opens an in-memory SQLite database with the interface of expo-sqlite. */
export async function openSqlJsConnection(): Promise<
  SqlConnection & { closeSync(): void }
> {
  const database = new (await initSqlJs()).Database();

  return {
    closeSync: () => database.close(),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
