import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';

export class UnsupportedSchemaError extends Error {
  constructor(storedVersion: number) {
    super(
      `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`
    );
  }
}

/** Applies each pending migration in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UnsupportedSchemaError(storedVersion);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
