import {
  addCalendarDays,
  indexByDate,
  type LocalDate,
  toLocalDate,
} from '../calendar';
import { getLatestChallengeDate } from '../challenge/timeline';
import type { ChallengeRecord } from '../challenge/types';
import { roundToTenth, sumValues } from '../numbers';
import type { ActivityDay, ActivityReading } from './types';

const RESYNC_DAY_COUNT = 3;

/** Returns the step count only if it was read after the day ended. */
export function getFinalSteps(day: ActivityDay | undefined): number | null {
  return day?.stepsReadDate && day.stepsReadDate > day.date ? day.steps : null;
}

/** Returns the active kcal only if they were read after the day ended. */
export function getFinalKcal(day: ActivityDay | undefined): number | null {
  return day?.kcalReadDate && day.kcalReadDate > day.date
    ? day.activeKcal
    : null;
}

/**
 * Returns the challenge dates that a sync must read, in order: today, the
 * previous 3 days, and every earlier day without a final step count.
 */
export function listDatesToSync(
  record: ChallengeRecord,
  today: LocalDate
): LocalDate[] {
  const currentDate = getLatestChallengeDate(record.challenge, today);
  const firstResyncDate = addCalendarDays(today, -RESYNC_DAY_COUNT);
  const storedDays = indexByDate(record.activityDays);
  return record.buddyDays
    .map(day => day.date)
    .filter(date => date <= currentDate)
    .filter(
      date =>
        date >= firstResyncDate || getFinalSteps(storedDays.get(date)) === null
    );
}

function hasAnyValue({
  steps,
  activeKcal,
  distanceKm,
}: ActivityReading): boolean {
  return steps !== null || activeKcal !== null || distanceKm !== null;
}

/**
 * Returns the rows to store for `readings`. A null never replaces a stored
 * value. `readAt` is when the read began, so one that spans midnight is not final.
 */
export function mergeReadings(
  storedDays: ActivityDay[],
  readings: ActivityReading[],
  readAt: Date
): ActivityDay[] {
  const storedByDate = indexByDate(storedDays);
  const readDate = toLocalDate(readAt);
  return readings
    .filter(hasAnyValue)
    .map(({ date, steps, activeKcal, distanceKm }) => {
      const stored = storedByDate.get(date);
      return {
        date,
        steps: steps ?? stored?.steps ?? null,
        activeKcal: activeKcal ?? stored?.activeKcal ?? null,
        distanceKm: distanceKm ?? stored?.distanceKm ?? null,
        syncedAt: readAt.getTime(),
        stepsReadDate:
          steps === null ? (stored?.stepsReadDate ?? null) : readDate,
        kcalReadDate:
          activeKcal === null ? (stored?.kcalReadDate ?? null) : readDate,
      };
    });
}

/** Returns null when no day has a distance. */
export function getTotalDistanceKm(days: ActivityReading[]): number | null {
  const distances = days.flatMap(day => day.distanceKm ?? []);
  return distances.length === 0 ? null : roundToTenth(sumValues(distances));
}
