// The status changes of a challenge: created as active, then finished or abandoned.
import { generateBuddyDays } from '../buddy/buddyPlan';
import { assignLineKeys } from '../buddy/dailyLine';
import {
  addCalendarDays,
  type DatedRow,
  findByDate,
  type LocalDate,
  toLocalDate,
} from '../calendar';
import { freezeMatches, type MatchContext } from '../match/challengeDays';
import { decideVerdict } from '../match/scoring';
import { scoreWaistBout, scoreWeightBout } from './finalMatch';
import { getProcessFigures } from './processFigures';
import { getLatestChallengeDate } from './timeline';
import type { Challenge, ChallengeRecord, ChallengeSetup } from './types';

/** Returns an active challenge that starts on the local date of `now`. */
export function createChallengeRecord(
  { durationDays, ...setup }: ChallengeSetup,
  seed: number,
  now: Date
): ChallengeRecord {
  const startDate = toLocalDate(now);
  const challenge: Challenge = {
    ...setup,
    id: `${now.getTime()}-${seed}`,
    startDate,
    deadline: addCalendarDays(startDate, durationDays),
    endDate: null,
    status: 'active',
    seed,
  };
  const record: ChallengeRecord = {
    challenge,
    weightEntries: [
      {
        date: startDate,
        weightKg: setup.startWeightKg,
        createdAt: now.getTime(),
      },
    ],
    waistEntries: [{ date: startDate, waistCm: setup.startWaistCm }],
    activityDays: [],
    buddyDays: generateBuddyDays(challenge),
    cheers: [],
    frozenMatches: [],
    finalResult: null,
  };
  return addDueLines(record, startDate);
}

/**
 * Returns the challenge that replaces `previous` on day 0. A logged value is kept
 * unless `setup` changes its start value, and the cheer unless it changes the buddy.
 */
export function createReplacementRecord(
  previous: ChallengeRecord,
  setup: ChallengeSetup,
  now: Date
): ChallengeRecord {
  const record = createChallengeRecord(setup, previous.challenge.seed, now);
  const selectSource = (key: 'startWeightKg' | 'startWaistCm' | 'buddyId') =>
    setup[key] === previous.challenge[key] ? previous : record;
  const moveToStartDate = <Row extends DatedRow>(row: Row) => ({
    ...row,
    date: record.challenge.startDate,
  });
  return {
    ...record,
    weightEntries:
      selectSource('startWeightKg').weightEntries.map(moveToStartDate),
    waistEntries:
      selectSource('startWaistCm').waistEntries.map(moveToStartDate),
    cheers: selectSource('buddyId').cheers.map(moveToStartDate),
  };
}

/** Returns `record` with a line on every day that `today` has reached. */
export function addDueLines(
  record: ChallengeRecord,
  today: LocalDate
): ChallengeRecord {
  const assignedDays = assignLineKeys(record, today);
  return {
    ...record,
    buddyDays: record.buddyDays.map(
      day => findByDate(assignedDays, day.date) ?? day
    ),
  };
}

function endRecord(
  record: ChallengeRecord,
  status: 'finished' | 'abandoned',
  context: MatchContext
): ChallengeRecord {
  // After the clock has moved backward, the last entry can be later than today.
  const lastEntryDate = record.weightEntries.at(-1)?.date ?? context.today;
  const today = lastEntryDate > context.today ? lastEntryDate : context.today;
  const endDate = getLatestChallengeDate(record.challenge, today);
  return {
    ...addDueLines(record, today),
    challenge: { ...record.challenge, status, endDate },
    frozenMatches: freezeMatches(record, { ...context, today }),
  };
}

export function abandonRecord(
  record: ChallengeRecord,
  context: MatchContext
): ChallengeRecord {
  return endRecord(record, 'abandoned', context);
}

export function finishRecord(
  record: ChallengeRecord,
  context: MatchContext
): ChallengeRecord {
  const { deadline } = record.challenge;
  if (context.today < deadline) {
    throw new RangeError(
      `today (${context.today}) precedes deadline (${deadline})`
    );
  }
  const endedRecord = endRecord(record, 'finished', context);
  const weightWinner = scoreWeightBout(endedRecord).winner;
  const waistWinner = scoreWaistBout(endedRecord).winner;
  return {
    ...endedRecord,
    finalResult: {
      weightWinner,
      waistWinner,
      overall: decideVerdict([weightWinner, waistWinner]),
      ...getProcessFigures(endedRecord),
    },
  };
}
