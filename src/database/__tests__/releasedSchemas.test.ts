import { createFixtureConnection } from '../../../test/fixtures/loadFixtures';
import {
  createMemoryConnection,
  dumpTables,
  listPopulatedTables,
} from '../../../test/memoryConnection';
import { getCheerReply } from '../../domain/buddy/cheers';
import { getDailyLine } from '../../domain/buddy/dailyLine';
import {
  findLatestRecord,
  findRecord,
  listPastChallenges,
} from '../challengeRepository';
import { createDatabase } from '../Database';
import { findEntitlement } from '../entitlementRepository';
import { MIGRATIONS } from '../migrations';

const FINISHED_ID = '1799398800000-101';
const ABANDONED_ID = '1801990800000-102';
const ACTIVE_ID = '1802854800000-103';

function migrateConnection(connection) {
  return createDatabase(async () => connection).runQuery(
    async () => connection
  );
}

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'the fixture of schema version %i',
  version => {
    let connection;

    beforeEach(async () => {
      connection = await createFixtureConnection(version);
    });

    test('declares that version', () => {
      expect(connection.selectRows('PRAGMA user_version')).toEqual([
        { user_version: version },
      ]);
    });

    test('populates every table', () => {
      expect(listPopulatedTables(connection)).toEqual(
        Object.keys(dumpTables(connection))
      );
    });

    test('keeps every value when migrated', async () => {
      const expectedTables = dumpTables(connection);
      await migrateConnection(connection);

      expect(dumpTables(connection)).toMatchObject(expectedTables);
    });

    test('migrates to the schema of a new installation', async () => {
      const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
      const newConnection = await migrateConnection(
        await createMemoryConnection()
      );
      await migrateConnection(connection);

      expect(connection.selectRows(sql)).toEqual(newConnection.selectRows(sql));
    });
  }
);

describe('a database of schema version 1', () => {
  let connection;

  beforeAll(async () => {
    connection = await migrateConnection(await createFixtureConnection(1));
  });

  test('has its History', async () => {
    expect(await listPastChallenges(connection)).toMatchObject([
      {
        id: ABANDONED_ID,
        status: 'abandoned',
        endDate: '2027-02-15',
        verdict: null,
        lastWeightKg: 66.1,
        lastWaistCm: 82.5,
        daysLogged: 8,
      },
      {
        id: FINISHED_ID,
        status: 'finished',
        endDate: '2027-02-05',
        verdict: 'win',
        lastWeightKg: 66.9,
        lastWaistCm: 83,
        daysLogged: 26,
      },
    ]);
  });

  test('has its final result', async () => {
    const { finalResult } = await findRecord(connection, FINISHED_ID);

    expect(finalResult).toEqual({
      weightWinner: 'user',
      waistWinner: 'user',
      overall: 'win',
      daysLogged: 26,
      longestStreak: 9,
      totalDistanceKm: 108.7,
      daysWon: 19,
    });
  });

  test('has its active challenge', async () => {
    const { challenge } = await findLatestRecord(connection);

    expect(challenge).toMatchObject({
      id: ACTIVE_ID,
      status: 'active',
      buddyId: 'standard',
      deadline: '2027-03-17',
    });
  });

  test('has its entitlement', async () => {
    expect(await findEntitlement(connection)).toEqual({
      plan: 'yearly',
      checkedAt: 1803718800000,
    });
  });

  test.each([
    [FINISHED_ID, 29, 4],
    [ABANDONED_ID, 9, 1],
    [ACTIVE_ID, 11, 2],
  ])(
    'challenge %s has texts for its %i lines and %i replies',
    async (id, lineCount, replyCount) => {
      const { challenge, buddyDays, cheers } = await findRecord(connection, id);

      expect(
        buddyDays.filter(day => getDailyLine(challenge.buddyId, day))
      ).toHaveLength(lineCount);
      expect(
        cheers.filter(cheer => getCheerReply(challenge.buddyId, cheer))
      ).toHaveLength(replyCount);
    }
  );
});
