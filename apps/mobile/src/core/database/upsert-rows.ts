import type { SqlExecutor } from './database';

/** SQLite's default `SQLITE_MAX_VARIABLE_NUMBER`. */
const MAX_PARAMETER_COUNT = 32_766;

interface Upsert<Column extends string> {
  /** A table whose primary key is `id`. */
  readonly table: string;
  readonly columns: readonly Column[];
  readonly rows: readonly Record<NoInfer<Column>, string | number | null>[];
}

/** Inserts or updates `rows` in as few statements as possible. */
export async function upsertRows<Column extends string>(
  executor: SqlExecutor,
  { table, columns, rows }: Upsert<Column>
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  // Assigning `id` would make SQLite scan each row that references it.
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await executor.runAsync(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((row) => columns.map((column) => row[column]))
    );
  }
}
