import { DAYS_PER_WEEK } from '../calendar';
import { subtractExactly } from '../numbers';

export const MIN_DURATION_DAYS = 28;
export const MAX_DURATION_DAYS = 180;
export const DEFAULT_DURATION_DAYS = 60;
export const DURATION_PRESETS = [
  MIN_DURATION_DAYS,
  DEFAULT_DURATION_DAYS,
  90,
  MAX_DURATION_DAYS,
];

export interface WeightGoal {
  startWeightKg: number;
  goalWeightKg: number;
}

function toGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

/**
 * Returns the fractional number of days that `lossKg` takes at the recommended
 * maximum pace: the larger of 1 kg and 1% of `startWeightKg` per week.
 */
export function getDaysAtMaxPace(
  lossKg: number,
  startWeightKg: number
): number {
  const maxWeeklyLossKg = Math.max(1, startWeightKg / 100);
  return (toGrams(lossKg) * DAYS_PER_WEEK) / toGrams(maxWeeklyLossKg);
}

export function getTotalLossKg({
  startWeightKg,
  goalWeightKg,
}: WeightGoal): number {
  return subtractExactly(startWeightKg, goalWeightKg);
}

export function getWeeklyPaceKg(
  goal: WeightGoal,
  durationDays: number
): number {
  return (getTotalLossKg(goal) * DAYS_PER_WEEK) / durationDays;
}

export function getMinRecommendedDays(goal: WeightGoal): number {
  const dayCount = getDaysAtMaxPace(getTotalLossKg(goal), goal.startWeightKg);
  return Math.max(MIN_DURATION_DAYS, Math.ceil(dayCount));
}

export function isPaceTooFast(goal: WeightGoal, durationDays: number): boolean {
  return durationDays < getMinRecommendedDays(goal);
}

/** Returns the shortest of 60, 90 and 180 days within the recommended pace. */
export function getPreselectedDuration(goal: WeightGoal): number {
  return (
    DURATION_PRESETS.find(
      dayCount =>
        dayCount >= DEFAULT_DURATION_DAYS && !isPaceTooFast(goal, dayCount)
    ) ?? MAX_DURATION_DAYS
  );
}
