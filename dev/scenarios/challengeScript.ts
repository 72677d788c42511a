import {
  insertRecord,
  saveEndedRecord,
} from '../../src/database/challengeRepository';
import { activityRepository } from '../../src/database/dailyRepositories';
import type { SqlConnection } from '../../src/database/SqlConnection';
import { drawInteger } from '../../src/domain/buddy/seededRandom';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  findByDate,
  listDates,
  type LocalDate,
  toInstant,
} from '../../src/domain/calendar';
import {
  abandonRecord,
  createChallengeRecord,
  finishRecord,
} from '../../src/domain/challenge/transitions';
import type {
  ChallengeRecord,
  ChallengeSetup,
} from '../../src/domain/challenge/types';
import { mergeReadings } from '../../src/domain/match/activity';
import { fromTenths, roundToTenth } from '../../src/domain/numbers';
import { canReadActivity, getScriptedReading } from '../fakes/fakeHealthSource';

/** Entries run in a line from the start value to `value`, on `dayIndex`. */
interface LastEntry {
  dayIndex: number;
  value: number;
}

/** Describes a challenge as it stands on `dayIndex`. */
export interface ChallengeScript {
  setup: ChallengeSetup;
  dayIndex: number;
  lastWeight?: LastEntry;
  lastWaist?: LastEntry;
  /** Selects a seed that gives the buddy this step count on `dayIndex`. */
  buddySteps?: number;
  ending?: 'finished' | 'abandoned';
}

const DEFAULT_SEED = 7;
const MISSED_DAY_INDEXES = [4, 11, 29];

function findSeed(
  { setup, buddySteps }: ChallengeScript,
  startDate: LocalDate,
  date: LocalDate
): number {
  if (buddySteps === undefined) return DEFAULT_SEED;
  const hasSteps = (record: ChallengeRecord) =>
    findByDate(record.buddyDays, date)?.steps === buddySteps;
  for (let seed = 0; ; seed += 1) {
    // A one-day challenge rules out most seeds at a fraction of the cost.
    const probe = createChallengeRecord(
      { ...setup, durationDays: 1 },
      seed,
      toInstant(date)
    );
    if (
      hasSteps(probe) &&
      hasSteps(createChallengeRecord(setup, seed, toInstant(startDate)))
    ) {
      return seed;
    }
  }
}

function listLinePoints(
  startDate: LocalDate,
  startValue: number,
  lastEntry: LastEntry | undefined
) {
  if (!lastEntry) return [];
  const dailyChange = (lastEntry.value - startValue) / lastEntry.dayIndex;
  return Array.from(
    { length: lastEntry.dayIndex },
    (_, index) => index + 1
  ).map(dayIndex => ({
    dayIndex,
    date: addCalendarDays(startDate, dayIndex),
    value: startValue + dailyChange * dayIndex,
    daysBeforeLast: lastEntry.dayIndex - dayIndex,
  }));
}

function addEntries(
  record: ChallengeRecord,
  { lastWeight, lastWaist }: ChallengeScript
): ChallengeRecord {
  const { startDate, startWeightKg, startWaistCm, seed } = record.challenge;
  const weightEntries = listLinePoints(startDate, startWeightKg, lastWeight)
    .filter(({ dayIndex }) => !MISSED_DAY_INDEXES.includes(dayIndex))
    .map(({ dayIndex, date, value, daysBeforeLast }) => {
      const noiseKg =
        daysBeforeLast === 0
          ? 0
          : fromTenths(drawInteger(seed, `user:${dayIndex}`, 0, 3));
      return {
        date,
        weightKg: roundToTenth(value + noiseKg),
        createdAt: toInstant(date).getTime(),
      };
    });
  const waistEntries = listLinePoints(startDate, startWaistCm, lastWaist)
    .filter(({ daysBeforeLast }) => daysBeforeLast % DAYS_PER_WEEK === 0)
    .map(({ date, value }) => ({ date, waistCm: roundToTenth(value) }));
  return {
    ...record,
    weightEntries: [...record.weightEntries, ...weightEntries],
    waistEntries: [...record.waistEntries, ...waistEntries],
  };
}

/** Stores the challenge so that `script.dayIndex` falls on `date`. */
export async function storeScriptedChallenge(
  connection: SqlConnection,
  script: ChallengeScript,
  date: LocalDate
): Promise<void> {
  const startDate = addCalendarDays(date, -script.dayIndex);
  const newRecord = createChallengeRecord(
    script.setup,
    findSeed(script, startDate, date),
    toInstant(startDate)
  );
  const lastReadDate = canReadActivity() ? date : addCalendarDays(date, -1);
  const readings = listDates(startDate, lastReadDate).map(getScriptedReading);
  const record = {
    ...addEntries(newRecord, script),
    activityDays: mergeReadings([], readings, toInstant(date)),
  };

  await insertRecord(connection, record);
  await activityRepository.saveRows(
    connection,
    record.challenge.id,
    record.activityDays
  );
  if (script.ending) {
    const endRecord =
      script.ending === 'finished' ? finishRecord : abandonRecord;
    await saveEndedRecord(
      connection,
      endRecord(record, { today: date, hasHealthAccess: true })
    );
  }
}
