import { addCalendarDays, DAYS_PER_WEEK, filterByDateRange } from '../calendar';
import { getMeanWeightKg } from '../challenge/entries';
import type { ChallengeRecord } from '../challenge/types';
import { subtractExactly } from '../numbers';
import { getTotalDistanceKm } from './activity';
import {
  type ChallengeDay,
  type MatchTally,
  tallyMatches,
} from './challengeDays';

export interface WeeklySummary {
  /** Week 1 holds day indexes 0 to 6. */
  weekNumber: number;
  days: ChallengeDay[];
  tally: MatchTally;
  daysLogged: number;
  distanceKm: number | null;
  /**
   * The week's mean weight minus that of the latest earlier week with an entry
   * (the start weight for week 1). Null for a week without entries.
   */
  meanWeightChangeKg: number | null;
}

/** `days` is the result of listChallengeDays(). Returns the oldest week first. */
export function summarizeWeeks(
  record: ChallengeRecord,
  days: ChallengeDay[]
): WeeklySummary[] {
  const { challenge, weightEntries, activityDays } = record;
  const weekCount = Math.ceil(days.length / DAYS_PER_WEEK);
  const summaries: WeeklySummary[] = [];
  let previousMeanKg = challenge.startWeightKg;

  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    const dateFrom = addCalendarDays(
      challenge.startDate,
      weekIndex * DAYS_PER_WEEK
    );
    const dateTo = addCalendarDays(dateFrom, DAYS_PER_WEEK - 1);
    const weekDays = filterByDateRange(days, dateFrom, dateTo);
    const meanKg = getMeanWeightKg(weightEntries, dateFrom, dateTo);
    summaries.push({
      weekNumber: weekIndex + 1,
      days: weekDays,
      tally: tallyMatches(weekDays),
      daysLogged: filterByDateRange(weightEntries, dateFrom, dateTo).length,
      distanceKm: getTotalDistanceKm(
        filterByDateRange(activityDays, dateFrom, dateTo)
      ),
      meanWeightChangeKg:
        meanKg === null ? null : subtractExactly(meanKg, previousMeanKg),
    });
    previousMeanKg = meanKg ?? previousMeanKg;
  }
  return summaries;
}
