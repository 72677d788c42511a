import { addCalendarDays, type LocalDate } from '../calendar';
import { getMeanWeightKg } from '../challenge/entries';
import type { WeightHistory } from '../challenge/types';

export type TrendDirection = 'falling' | 'notFalling';

/**
 * Compares the mean of the 7 days before `date` with the 7 days before those.
 * `date` itself is excluded, so logging today cannot change today's trend.
 */
export function getTrendDirection(
  { challenge, weightEntries }: WeightHistory,
  date: LocalDate
): TrendDirection {
  const recentMeanKg = getMeanWeightKg(
    weightEntries,
    addCalendarDays(date, -7),
    addCalendarDays(date, -1)
  );
  const earlierMeanKg =
    getMeanWeightKg(
      weightEntries,
      addCalendarDays(date, -14),
      addCalendarDays(date, -8)
    ) ?? challenge.startWeightKg;
  return recentMeanKg !== null && recentMeanKg < earlierMeanKg
    ? 'falling'
    : 'notFalling';
}
