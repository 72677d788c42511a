import { Mutex } from 'async-mutex';

import { applyMigrations } from './applyMigrations';
import type { SqlConnection } from './SqlConnection';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection whose tasks run one at a time, because expo-sqlite adds any
 * concurrent statement to the open transaction. The first task opens and
 * migrates the database; after a failure, the next task tries again.
 */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Rolls back and rejects when `task` rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Removes the remains of deleted rows from the database file and its WAL. */
  purgeDeletedRows(): Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function prepareConnection(
  connection: SqlConnection
): Promise<SqlConnection> {
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export function createDatabase(
  openConnection: () => Promise<SqlConnection>
): Database {
  const mutex = new Mutex();
  let openedConnection: SqlConnection | undefined;

  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      openedConnection ??= await prepareConnection(await openConnection());
      return task(openedConnection);
    });
  }

  function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return runQuery(async connection => {
      let result: Result | undefined;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result as Result;
    });
  }

  function purgeDeletedRows(): Promise<void> {
    return runQuery(connection =>
      connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')
    );
  }

  return { runQuery, runTransaction, purgeDeletedRows };
}
