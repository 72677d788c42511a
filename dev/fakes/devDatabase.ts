import { UnsupportedSchemaError } from '../../src/database/applyMigrations';
import { createDatabase } from '../../src/database/Database';
import { openDeviceConnection } from '../../src/database/deviceConnection';
import { MIGRATIONS } from '../../src/database/migrations';
import { devStore } from '../devState';
import { waitForDelay } from './waitForDelay';

const SLOW_STATEMENT_MS = 5000;

async function runStatement<Result>(
  execute: () => Promise<Result>
): Promise<Result> {
  // The benchmark counts these marks.
  performance.mark('sql-statement');
  const { storage } = devStore.getState();
  if (storage === 'error') throw new Error('storage mode is "error"');
  if (storage === 'newer-version') {
    throw new UnsupportedSchemaError(MIGRATIONS.length + 1);
  }
  if (storage === 'slow') await waitForDelay(SLOW_STATEMENT_MS);
  return execute();
}

/** Real expo-sqlite, behind the faults of the `storage` mode. */
export const devDatabase = createDatabase(async () => {
  const connection = await openDeviceConnection();
  return {
    execAsync: sql => connection.execAsync(sql),
    runAsync: (sql, parameters) =>
      runStatement(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      runStatement(() => connection.getAllAsync(sql, parameters)),
    withTransactionAsync: task => connection.withTransactionAsync(task),
    closeAsync: () => connection.closeAsync(),
  };
});
