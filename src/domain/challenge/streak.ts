import {
  addCalendarDays,
  type DatedRow,
  indexByDate,
  type LocalDate,
} from '../calendar';

/** The streak ends today when today is logged, otherwise yesterday. */
export function getCurrentStreak(
  entries: DatedRow[],
  today: LocalDate
): number {
  const entriesByDate = indexByDate(entries);
  let date = entriesByDate.has(today) ? today : addCalendarDays(today, -1);
  let streak = 0;
  while (entriesByDate.has(date)) {
    streak += 1;
    date = addCalendarDays(date, -1);
  }
  return streak;
}

/** `entries` must be sorted by date. */
export function getLongestStreak(entries: DatedRow[]): number {
  let longestStreak = 0;
  let streak = 0;
  let expectedDate: LocalDate | null = null;
  for (const { date } of entries) {
    streak = date === expectedDate ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    expectedDate = addCalendarDays(date, 1);
  }
  return longestStreak;
}
