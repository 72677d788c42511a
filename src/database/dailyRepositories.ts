// Repositories of the tables that hold one row per challenge and date.
import type { Cheer } from '../domain/buddy/cheers';
import type { BuddyDay } from '../domain/buddy/types';
import type { LocalDate } from '../domain/calendar';
import type { WaistEntry, WeightEntry } from '../domain/challenge/types';
import type { ActivityDay, DailyMatch } from '../domain/match/types';
import { insertRows } from './insertRows';
import type { SqlConnection, SqlValue } from './SqlConnection';

interface DailyRepository<Row> {
  /** Returns the challenge's rows sorted by date. */
  listRows(connection: SqlConnection, challengeId: string): Promise<Row[]>;
  /** Inserts each row, replacing the existing row of its date. */
  saveRows(
    connection: SqlConnection,
    challengeId: string,
    rows: Row[]
  ): Promise<void>;
  deleteRow(
    connection: SqlConnection,
    challengeId: string,
    date: LocalDate
  ): Promise<void>;
}

function createDailyRepository<Row extends Record<keyof Row, SqlValue>>(
  name: string,
  columns: (keyof Row & string)[]
): DailyRepository<Row> {
  return {
    listRows: (connection, challengeId) =>
      connection.getAllAsync<Row>(
        `SELECT ${columns.join(', ')} FROM ${name}
         WHERE challengeId = ? ORDER BY date`,
        [challengeId]
      ),
    saveRows: (connection, challengeId, rows) =>
      insertRows<string>(
        connection,
        { name, columns: ['challengeId', ...columns] },
        rows.map(row => ({ ...row, challengeId })),
        'REPLACE'
      ),
    deleteRow: async (connection, challengeId, date) => {
      await connection.runAsync(
        `DELETE FROM ${name} WHERE challengeId = ? AND date = ?`,
        [challengeId, date]
      );
    },
  };
}

export const weightRepository = createDailyRepository<WeightEntry>(
  'WeightEntry',
  ['date', 'weightKg', 'createdAt']
);

export const waistRepository = createDailyRepository<WaistEntry>('WaistEntry', [
  'date',
  'waistCm',
]);

export const activityRepository = createDailyRepository<ActivityDay>(
  'ActivityDay',
  [
    'date',
    'steps',
    'activeKcal',
    'distanceKm',
    'syncedAt',
    'stepsReadDate',
    'kcalReadDate',
  ]
);

export const buddyDayRepository = createDailyRepository<BuddyDay>('BuddyDay', [
  'date',
  'weightKg',
  'waistCm',
  'steps',
  'activeKcal',
  'mood',
  'lineKey',
]);

export const matchRepository = createDailyRepository<DailyMatch>('DailyMatch', [
  'date',
  'userSteps',
  'userKcal',
  'userPoints',
  'buddyPoints',
  'result',
]);

export const cheerRepository = createDailyRepository<Cheer>('Cheer', [
  'date',
  'cheerKey',
  'replyKey',
]);
