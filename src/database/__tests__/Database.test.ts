import { createFixtureConnection } from '../../../test/fixtures/loadFixtures';
import {
  createMemoryConnection,
  dumpTables,
} from '../../../test/memoryConnection';
import { UnsupportedSchemaError } from '../applyMigrations';
import { createDatabase } from '../Database';
import { findEntitlement, saveEntitlement } from '../entitlementRepository';
import { MIGRATIONS } from '../migrations';

const ENTITLEMENT = { plan: 'monthly', checkedAt: 1 };

describe('a new database', () => {
  let connection;
  let openConnection;
  let database;

  beforeEach(async () => {
    connection = await createMemoryConnection();
    openConnection = jest.fn(async () => connection);
    database = createDatabase(openConnection);
  });

  const getSchemaVersion = () =>
    connection.selectRows('PRAGMA user_version')[0].user_version;

  function runFailingTransaction() {
    return database.runTransaction(async () => {
      await saveEntitlement(connection, { plan: 'lifetime', checkedAt: 2 });
      throw new Error('Task failed');
    });
  }

  test('is migrated to the latest version', async () => {
    await database.runQuery(findEntitlement);

    expect(getSchemaVersion()).toBe(MIGRATIONS.length);
  });

  test('is opened once for overlapping tasks', async () => {
    await Promise.all([
      database.runQuery(findEntitlement),
      database.runQuery(findEntitlement),
    ]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test.each(['PRAGMA user_version = 1', 'COMMIT'])(
    'rolls back a migration that fails at %s',
    async failingSql => {
      connection.shouldFail = sql => sql === failingSql;

      await expect(database.runQuery(findEntitlement)).rejects.toThrow(
        'Injected SQL failure'
      );
      expect(dumpTables(connection)).toEqual({});
      expect(getSchemaVersion()).toBe(0);
    }
  );

  test('retries a failed migration with the next task', async () => {
    connection.shouldFail = sql => sql === 'COMMIT';
    await expect(database.runQuery(findEntitlement)).rejects.toThrow();
    connection.shouldFail = () => false;
    await database.runQuery(findEntitlement);

    expect(getSchemaVersion()).toBe(MIGRATIONS.length);
  });

  test('runs overlapping transactions one at a time', async () => {
    async function incrementCheckedAt() {
      const stored = await findEntitlement(connection);
      await saveEntitlement(connection, {
        plan: null,
        checkedAt: (stored?.checkedAt ?? 0) + 1,
      });
    }
    await Promise.all(
      [1, 2, 3].map(() => database.runTransaction(incrementCheckedAt))
    );

    expect(await database.runQuery(findEntitlement)).toMatchObject({
      checkedAt: 3,
    });
  });

  test('keeps a transaction that overlaps a failing one', async () => {
    await Promise.allSettled([
      database.runTransaction(() => saveEntitlement(connection, ENTITLEMENT)),
      runFailingTransaction(),
    ]);

    expect(await database.runQuery(findEntitlement)).toEqual(ENTITLEMENT);
  });

  test('hides uncommitted rows from an overlapping query', async () => {
    const [, query] = await Promise.allSettled([
      runFailingTransaction(),
      database.runQuery(findEntitlement),
    ]);

    expect(query).toEqual({ status: 'fulfilled', value: null });
  });
});

describe('a populated database', () => {
  let connection;

  beforeEach(async () => {
    connection = await createFixtureConnection(MIGRATIONS.length);
  });

  test('from a newer version is refused and left untouched', async () => {
    await connection.execAsync(
      `PRAGMA user_version = ${MIGRATIONS.length + 1}`
    );
    const expectedFile = connection.exportFile();
    const database = createDatabase(async () => connection);

    await expect(database.runQuery(findEntitlement)).rejects.toThrow(
      UnsupportedSchemaError
    );
    expect(connection.exportFile().equals(expectedFile)).toBe(true);
  });

  test('that fails to open is whole on the next attempt', async () => {
    const expectedTables = dumpTables(connection);
    const database = createDatabase(
      jest
        .fn(async () => connection)
        .mockRejectedValueOnce(new Error('database is locked'))
    );
    await expect(database.runQuery(findEntitlement)).rejects.toThrow(
      'database is locked'
    );

    expect(await database.runQuery(async () => dumpTables(connection))).toEqual(
      expectedTables
    );
  });

  test('that cannot be read is closed without another statement', async () => {
    jest.spyOn(connection, 'closeAsync');
    connection.statements = [];
    connection.shouldFail = () => true;
    const database = createDatabase(async () => connection);

    await expect(database.runQuery(findEntitlement)).rejects.toThrow(
      'Injected SQL failure'
    );
    expect(connection.statements).toHaveLength(1);
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });
});
