import type { SqlConnection, SqlValue } from './SqlConnection';

/** Names come from the source code. Only values are user data, and they are bound. */
export interface Table<Column extends string> {
  name: string;
  columns: readonly Column[];
}

/** Inserts all `rows` with one statement. */
export async function insertRows<Column extends string>(
  connection: SqlConnection,
  { name, columns }: Table<Column>,
  rows: Record<NoInfer<Column>, SqlValue>[],
  onConflict: 'ABORT' | 'REPLACE' = 'ABORT'
): Promise<void> {
  if (rows.length === 0) return;
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  await connection.runAsync(
    `INSERT OR ${onConflict} INTO ${name} (${columns.join(', ')})
     VALUES ${rows.map(() => rowPlaceholder).join(', ')}`,
    rows.flatMap(row => columns.map(column => row[column]))
  );
}
