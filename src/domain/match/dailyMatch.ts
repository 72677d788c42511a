import type { BuddyDay } from '../buddy/types';
import { compareSides, countPoints, decideVerdict } from './scoring';
import type { DailyMatch } from './types';

export function scoreDailyMatch(
  buddyDay: BuddyDay,
  userSteps: number | null,
  activeKcal: number | null
): DailyMatch {
  // Whole kcal are compared, so two values that display as equal are a tie.
  const userKcal =
    userSteps === null || activeKcal === null ? null : Math.round(activeKcal);
  const winners = [
    compareSides(userSteps, buddyDay.steps),
    compareSides(userKcal, buddyDay.activeKcal),
  ];
  return {
    date: buddyDay.date,
    userSteps,
    userKcal,
    userPoints: countPoints(winners, 'user'),
    buddyPoints: countPoints(winners, 'buddy'),
    result: userSteps === null ? 'no-data' : decideVerdict(winners),
  };
}
