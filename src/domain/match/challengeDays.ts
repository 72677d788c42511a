import type { BuddyDay } from '../buddy/types';
import { indexByDate, type LocalDate } from '../calendar';
import { getLatestChallengeDate } from '../challenge/timeline';
import type { ChallengeRecord, Verdict } from '../challenge/types';
import { getFinalKcal, getFinalSteps } from './activity';
import { scoreDailyMatch } from './dailyMatch';
import type { ActivityDay, DailyMatch } from './types';

export interface MatchContext {
  today: LocalDate;
  hasHealthAccess: boolean;
}

export interface ChallengeDay {
  date: LocalDate;
  buddyDay: BuddyDay;
  match: DailyMatch;
  /** True until the day ends. */
  isProvisional: boolean;
}

export type MatchTally = Record<Verdict, number>;

function deriveMatch(
  buddyDay: BuddyDay,
  activity: ActivityDay | undefined,
  { today, hasHealthAccess }: MatchContext
): DailyMatch {
  if (buddyDay.date < today) {
    return scoreDailyMatch(
      buddyDay,
      getFinalSteps(activity),
      getFinalKcal(activity)
    );
  }
  return activity && hasHealthAccess
    ? scoreDailyMatch(buddyDay, activity.steps, activity.activeKcal)
    : scoreDailyMatch(buddyDay, null, null);
}

/** Returns the days that have been reached, oldest first; never a future day. */
export function listChallengeDays(
  record: ChallengeRecord,
  context: MatchContext
): ChallengeDay[] {
  const currentDate = getLatestChallengeDate(record.challenge, context.today);
  const isActive = record.challenge.status === 'active';
  const activityDays = indexByDate(record.activityDays);
  const frozenMatches = indexByDate(record.frozenMatches);
  return record.buddyDays
    .filter(buddyDay => buddyDay.date <= currentDate)
    .map(buddyDay => ({
      date: buddyDay.date,
      buddyDay,
      match:
        frozenMatches.get(buddyDay.date) ??
        deriveMatch(buddyDay, activityDays.get(buddyDay.date), context),
      isProvisional: isActive && buddyDay.date >= context.today,
    }));
}

/** Returns the day for `date`, clamped to the days that have been reached. */
export function getChallengeDay(
  record: ChallengeRecord,
  context: MatchContext,
  date: LocalDate
): ChallengeDay {
  const days = listChallengeDays(record, context);
  const day = days.find(candidate => candidate.date >= date) ?? days.at(-1);
  if (!day) throw new RangeError('record.buddyDays must not be empty');
  return day;
}

/** Provisional and no-data days are not counted. */
export function tallyMatches(days: ChallengeDay[]): MatchTally {
  const tally = { win: 0, draw: 0, lose: 0 };
  for (const { match, isProvisional } of days) {
    if (!isProvisional && match.result !== 'no-data') tally[match.result] += 1;
  }
  return tally;
}

/** An unfinished day counts if it is already a win, and is no-data otherwise. */
export function freezeMatches(
  record: ChallengeRecord,
  context: MatchContext
): DailyMatch[] {
  return listChallengeDays(record, context).map(
    ({ buddyDay, match, isProvisional }) =>
      isProvisional && match.result !== 'win'
        ? scoreDailyMatch(buddyDay, null, null)
        : match
  );
}
