import { addCalendarDays, countDaysBetween, type LocalDate } from '../calendar';
import { isUnderweight } from '../challenge/goal';
import { getDaysAtMaxPace } from '../challenge/pace';
import type { WeightEntry, WeightHistory } from '../challenge/types';

export type SafetyConcern = 'underweight' | 'rapidLoss';

const WINDOW_DAYS = 14;
const MAX_PACE_FACTOR = 2;

function isRapidLoss(
  from: WeightEntry,
  to: WeightEntry,
  startWeightKg: number
): boolean {
  // A shorter interval gets the full window's allowance, so that a few days of
  // water loss raise no warning.
  const dayCount = Math.max(WINDOW_DAYS, countDaysBetween(from.date, to.date));
  const lossKg = from.weightKg - to.weightKg;
  return getDaysAtMaxPace(lossKg, startWeightKg) > dayCount * MAX_PACE_FACTOR;
}

/** Considers the entries on or before `date`, and always that of day 0. */
export function findSafetyConcern(
  { challenge, weightEntries }: WeightHistory,
  date: LocalDate
): SafetyConcern | null {
  const latestEntry = weightEntries.findLast(
    entry => entry.date <= date || entry.date === challenge.startDate
  );
  if (!latestEntry) return null;
  if (isUnderweight(latestEntry.weightKg, challenge.heightCm)) {
    return 'underweight';
  }

  const windowStart = addCalendarDays(date, -WINDOW_DAYS);
  if (latestEntry.date <= windowStart) return null;
  // When the window's first day has no entry, its two neighbors stand in for it.
  const baselineEntries = [
    weightEntries.findLast(entry => entry.date <= windowStart),
    weightEntries.find(entry => entry.date >= windowStart),
  ];
  return baselineEntries.some(
    entry => entry && isRapidLoss(entry, latestEntry, challenge.startWeightKg)
  )
    ? 'rapidLoss'
    : null;
}
