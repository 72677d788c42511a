import {
  addCalendarDays,
  listDates,
  type LocalDate,
  toInstant,
  toLocalTime,
} from '../../domain/calendar';
import type { ActivityReading } from '../../domain/match/types';

/** One metric's total per date. A date without recorded data is absent. */
export type DailyTotals = Map<LocalDate, number>;

interface ActivityTotals {
  steps: DailyTotals;
  activeKcal: DailyTotals;
  distanceKm: DailyTotals;
}

interface QueryRange {
  startDate: Date;
  /** Exclusive. */
  endDate: Date;
}

/**
 * Every bucket begins at the time of day of `startDate`, so the range starts a
 * day early when daylight saving time skips the midnight of `dateFrom`.
 */
export function getQueryRange(
  dateFrom: LocalDate,
  dateTo: LocalDate
): QueryRange {
  const hasMidnight = toLocalTime(toInstant(dateFrom)) === '00:00';
  return {
    startDate: toInstant(
      hasMidnight ? dateFrom : addCalendarDays(dateFrom, -1)
    ),
    endDate: toInstant(addCalendarDays(dateTo, 1)),
  };
}

/** Returns one reading per date; both bounds are inclusive. */
export function toActivityReadings(
  dateFrom: LocalDate,
  dateTo: LocalDate,
  totals: ActivityTotals
): ActivityReading[] {
  return listDates(dateFrom, dateTo).map(date => {
    const steps = totals.steps.get(date);
    return {
      date,
      // A sample that overlaps midnight or another source is split pro rata.
      steps: steps === undefined ? null : Math.round(steps),
      activeKcal: totals.activeKcal.get(date) ?? null,
      distanceKm: totals.distanceKm.get(date) ?? null,
    };
  });
}
