import type {
  Challenge,
  ChallengeRecord,
  FinalResult,
  PastChallenge,
} from '../domain/challenge/types';
import {
  activityRepository,
  buddyDayRepository,
  cheerRepository,
  matchRepository,
  waistRepository,
  weightRepository,
} from './dailyRepositories';
import { insertRows, type Table } from './insertRows';
import type { SqlConnection } from './SqlConnection';

const CHALLENGE_TABLE: Table<keyof Challenge> = {
  name: 'Challenge',
  columns: [
    'id',
    'buddyId',
    'heightCm',
    'startWeightKg',
    'goalWeightKg',
    'startWaistCm',
    'startDate',
    'deadline',
    'endDate',
    'status',
    'seed',
  ],
};

const FINAL_RESULT_TABLE: Table<keyof FinalResult> = {
  name: 'FinalResult',
  columns: [
    'weightWinner',
    'waistWinner',
    'overall',
    'daysLogged',
    'longestStreak',
    'totalDistanceKm',
    'daysWon',
  ],
};

const CHALLENGE_COLUMNS = CHALLENGE_TABLE.columns.join(', ');

async function loadRecord(
  connection: SqlConnection,
  challenge: Challenge
): Promise<ChallengeRecord> {
  const { id } = challenge;
  const [finalResult] = await connection.getAllAsync<FinalResult>(
    `SELECT ${FINAL_RESULT_TABLE.columns.join(', ')} FROM FinalResult
     WHERE challengeId = ?`,
    [id]
  );
  return {
    challenge,
    weightEntries: await weightRepository.listRows(connection, id),
    waistEntries: await waistRepository.listRows(connection, id),
    activityDays: await activityRepository.listRows(connection, id),
    buddyDays: await buddyDayRepository.listRows(connection, id),
    cheers: await cheerRepository.listRows(connection, id),
    frozenMatches: await matchRepository.listRows(connection, id),
    finalResult: finalResult ?? null,
  };
}

export async function findRecord(
  connection: SqlConnection,
  challengeId: string
): Promise<ChallengeRecord | null> {
  const [challenge] = await connection.getAllAsync<Challenge>(
    `SELECT ${CHALLENGE_COLUMNS} FROM Challenge WHERE id = ?`,
    [challengeId]
  );
  return challenge ? loadRecord(connection, challenge) : null;
}

/** Returns the most recently created challenge. An active one is always that. */
export async function findLatestRecord(
  connection: SqlConnection
): Promise<ChallengeRecord | null> {
  const [challenge] = await connection.getAllAsync<Challenge>(
    `SELECT ${CHALLENGE_COLUMNS} FROM Challenge ORDER BY sequence DESC LIMIT 1`,
    []
  );
  return challenge ? loadRecord(connection, challenge) : null;
}

/** Returns the finished and abandoned challenges, newest first. */
export function listPastChallenges(
  connection: SqlConnection
): Promise<PastChallenge[]> {
  return connection.getAllAsync<PastChallenge>(
    `SELECT ${CHALLENGE_COLUMNS},
       (SELECT overall FROM FinalResult
        WHERE challengeId = Challenge.id) AS verdict,
       (SELECT weightKg FROM WeightEntry
        WHERE challengeId = Challenge.id
        ORDER BY date DESC LIMIT 1) AS lastWeightKg,
       (SELECT waistCm FROM WaistEntry
        WHERE challengeId = Challenge.id AND date > startDate
        ORDER BY date DESC LIMIT 1) AS lastWaistCm,
       (SELECT count(*) FROM WeightEntry
        WHERE challengeId = Challenge.id) AS daysLogged
     FROM Challenge WHERE status != 'active' ORDER BY sequence DESC`,
    []
  );
}

/** Stores an active challenge with its entries, cheers and buddy days. */
export async function insertRecord(
  connection: SqlConnection,
  record: ChallengeRecord
): Promise<void> {
  const { id } = record.challenge;
  await insertRows(connection, CHALLENGE_TABLE, [record.challenge]);
  await weightRepository.saveRows(connection, id, record.weightEntries);
  await waistRepository.saveRows(connection, id, record.waistEntries);
  await cheerRepository.saveRows(connection, id, record.cheers);
  await buddyDayRepository.saveRows(connection, id, record.buddyDays);
}

/** Stores what finishRecord() or abandonRecord() changed. */
export async function saveEndedRecord(
  connection: SqlConnection,
  record: ChallengeRecord
): Promise<void> {
  const { id, status, endDate } = record.challenge;
  await connection.runAsync(
    'UPDATE Challenge SET status = ?, endDate = ? WHERE id = ?',
    [status, endDate, id]
  );
  await buddyDayRepository.saveRows(connection, id, record.buddyDays);
  await matchRepository.saveRows(connection, id, record.frozenMatches);
  if (record.finalResult) {
    await insertRows(
      connection,
      {
        ...FINAL_RESULT_TABLE,
        columns: ['challengeId', ...FINAL_RESULT_TABLE.columns],
      },
      [{ ...record.finalResult, challengeId: id }]
    );
  }
}

/** The challenge's rows in other tables are deleted by cascade. */
export async function deleteChallenge(
  connection: SqlConnection,
  challengeId: string
): Promise<void> {
  await connection.runAsync('DELETE FROM Challenge WHERE id = ?', [
    challengeId,
  ]);
}
