import type { SqlConnection } from './SqlConnection';

/** Reads the table names from the schema, so a new table cannot be missed. */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    []
  );
  for (const { name } of tables) {
    await connection.runAsync(`DELETE FROM "${name}"`, []);
  }
}
