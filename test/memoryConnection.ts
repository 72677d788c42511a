import initSqlJs from 'sql.js';

/**
 * An SqlConnection on in-memory SQLite. `statements` records every statement.
 * Assign `shouldFail(sql)` to make matching statements reject.
 */
export async function createMemoryConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();

  function recordStatement(sql) {
    connection.statements.push(sql);
    if (connection.shouldFail(sql)) throw new Error('Injected SQL failure');
  }

  const connection = {
    statements: [],
    shouldFail: () => false,

    /** For assertions: synchronous, unrecorded and never failing. */
    selectRows(sql, parameters = []) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },

    /** Returns the database file. sql.js resets the connection's PRAGMAs. */
    exportFile: () => Buffer.from(sqlite.export()),

    async execAsync(sql) {
      recordStatement(sql);
      sqlite.exec(sql);
    },

    async runAsync(sql, parameters) {
      recordStatement(sql);
      sqlite.run(sql, parameters);
    },

    async getAllAsync(sql, parameters) {
      recordStatement(sql);
      return connection.selectRows(sql, parameters);
    },

    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN');
      try {
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },

    // Like a file, the data outlives the connection.
    closeAsync: async () => {},
  };
  return connection;
}

/** Returns every table's rows, keyed by table name. */
export function dumpTables(connection) {
  const tables = connection.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      connection.selectRows(`SELECT * FROM ${name}`),
    ])
  );
}

export function listPopulatedTables(connection) {
  return Object.entries(dumpTables(connection))
    .filter(([, rows]) => rows.length > 0)
    .map(([name]) => name);
}
