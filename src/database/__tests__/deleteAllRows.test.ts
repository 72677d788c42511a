import { createFixtureConnection } from '../../../test/fixtures/loadFixtures';
import {
  dumpTables,
  listPopulatedTables,
} from '../../../test/memoryConnection';
import { createDatabase } from '../Database';
import { deleteAllRows } from '../deleteAllRows';
import { MIGRATIONS } from '../migrations';

let connection;
let database;

beforeEach(async () => {
  connection = await createFixtureConnection(MIGRATIONS.length);
  database = createDatabase(async () => connection);
});

/** Returns the dates, IDs and decimals, whose bytes cannot occur in the schema. */
function listDistinctiveValues() {
  const values = Object.values(dumpTables(connection))
    .flat()
    .flatMap(Object.values);
  return [...new Set(values)].filter(value => /^\d+[-.]\d/.test(value));
}

/** SQLite stores text as UTF-8 and a decimal as a big-endian double. */
function encodeValue(value) {
  if (typeof value === 'string') return Buffer.from(value);
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

function findValuesInFile(values) {
  const file = connection.exportFile();
  return values.filter(value => file.includes(encodeValue(value)));
}

test('every table is emptied', async () => {
  await database.runTransaction(deleteAllRows);

  expect(listPopulatedTables(connection)).toEqual([]);
});

test('no deleted value remains in the database file', async () => {
  const values = listDistinctiveValues();
  expect(findValuesInFile(values)).toEqual(
    expect.arrayContaining([66.9, 82.5, '2027-01-08'])
  );

  await database.runTransaction(deleteAllRows);
  await database.purgeDeletedRows();

  expect(findValuesInFile(values)).toEqual([]);
});
