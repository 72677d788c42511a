import { buildMatchContext, buildRecord } from '../../../test/builders';
import {
  createMemoryConnection,
  listPopulatedTables,
} from '../../../test/memoryConnection';
import { abandonRecord } from '../../domain/challenge/transitions';
import {
  deleteChallenge,
  findLatestRecord,
  findRecord,
  insertRecord,
  listPastChallenges,
  saveEndedRecord,
} from '../challengeRepository';
import { waistRepository, weightRepository } from '../dailyRepositories';
import { createDatabase } from '../Database';

const record = buildRecord({ durationDays: 180 });
const { id } = record.challenge;
let connection;

beforeEach(async () => {
  connection = await createMemoryConnection();
  await createDatabase(async () => connection).runTransaction(() =>
    insertRecord(connection, record)
  );
});

test('the longest challenge is read back as it was stored', async () => {
  expect(await findRecord(connection, id)).toEqual(record);
});

test('an unknown challenge is not found', async () => {
  expect(await findRecord(connection, 'unknown')).toBeNull();
});

describe.each([
  ['WeightEntry', weightRepository, 'weightKg', [29.9, 300.1]],
  ['WaistEntry', waistRepository, 'waistCm', [39.9, 200.1]],
])('%s', (_, repository, column, invalidValues) => {
  function saveValue(date, value, challengeId = id) {
    return repository.saveRows(connection, challengeId, [
      { date, [column]: value, createdAt: 0 },
    ]);
  }

  test('keeps one entry per date', async () => {
    await saveValue('2027-01-08', 77.7);

    expect(await repository.listRows(connection, id)).toMatchObject([
      { date: '2027-01-08', [column]: 77.7 },
    ]);
  });

  test('lists entries by date, not by the order of saving', async () => {
    await saveValue('2027-01-10', 77);
    await saveValue('2027-01-09', 78);
    const rows = await repository.listRows(connection, id);

    expect(rows.map(row => row.date)).toEqual([
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
    ]);
  });

  test.each(invalidValues)(
    'refuses %f, naming only the column and its bounds',
    async value => {
      await expect(saveValue('2027-01-09', value)).rejects.toThrow(
        /^CHECK constraint failed: \w+ BETWEEN \d+ AND \d+$/
      );
    }
  );

  test('refuses an entry without a challenge', async () => {
    await expect(saveValue('2027-01-09', 77, 'unknown')).rejects.toThrow(
      'FOREIGN KEY constraint failed'
    );
  });
});

test('a second active challenge is refused', async () => {
  await expect(
    insertRecord(connection, buildRecord({ seed: 8 }))
  ).rejects.toThrow('UNIQUE constraint failed: Challenge.status');
});

test('the latest challenge is the last created, even with the same start date', async () => {
  await saveEndedRecord(
    connection,
    abandonRecord(record, buildMatchContext(0))
  );
  const nextRecord = buildRecord({ seed: 1 });
  await insertRecord(connection, nextRecord);

  expect(await findLatestRecord(connection)).toEqual(nextRecord);
});

test('an ended challenge must have an end date', async () => {
  await expect(
    connection.execAsync("UPDATE Challenge SET status = 'abandoned'")
  ).rejects.toThrow('CHECK constraint failed');
});

test('deleting a challenge deletes its rows', async () => {
  await deleteChallenge(connection, id);

  expect(listPopulatedTables(connection)).toEqual([]);
});

// Challenge is scanned in primary key order, so LIMIT 1 reads a single row.
test.each([
  ['one challenge', findRecord, []],
  ['the latest challenge', findLatestRecord, ['SCAN Challenge']],
  ['History', listPastChallenges, ['SCAN Challenge']],
])(
  'reading %s finds child rows by index and sorts nothing',
  async (_, runQuery, expectedSteps) => {
    connection.statements = [];
    await runQuery(connection, id);
    const unindexedSteps = connection.statements
      .flatMap(sql => connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`))
      .map(step => step.detail)
      .filter(detail => /SCAN|TEMP B-TREE|AUTOMATIC/.test(detail));

    expect(unindexedSteps).toEqual(expectedSteps);
  }
);
