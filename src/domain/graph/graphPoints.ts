import { indexByDate, type LocalDate } from '../calendar';
import type { ChallengeRecord } from '../challenge/types';
import type { ChallengeDay } from '../match/challengeDays';
import type { GraphRange } from '../premium/gates';

export type GraphMetric = 'weight' | 'waist' | 'steps';

export const RECENT_DAY_COUNT = 14;

export interface GraphPoint {
  date: LocalDate;
  userValue: number | null;
  buddyValue: number;
}

/** Returns one point per consecutive date, so that the index is a time axis. */
export function listGraphPoints(
  record: ChallengeRecord,
  days: ChallengeDay[],
  metric: GraphMetric,
  range: GraphRange
): GraphPoint[] {
  const weights = indexByDate(record.weightEntries);
  const waists = indexByDate(record.waistEntries);
  const visibleDays = range === 'whole' ? days : days.slice(-RECENT_DAY_COUNT);

  return visibleDays.map(({ date, buddyDay, match }) => {
    switch (metric) {
      case 'weight':
        return {
          date,
          userValue: weights.get(date)?.weightKg ?? null,
          buddyValue: buddyDay.weightKg,
        };
      case 'waist':
        return {
          date,
          userValue: waists.get(date)?.waistCm ?? null,
          buddyValue: buddyDay.waistCm,
        };
      case 'steps':
        return { date, userValue: match.userSteps, buddyValue: buddyDay.steps };
    }
  });
}
