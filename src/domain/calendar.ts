import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** A local time of day as `HH:mm`. */
export type LocalTime = string;

export type DayPeriod = 'morning' | 'day' | 'evening' | 'night';

export interface DatedRow {
  date: LocalDate;
}

export const DAYS_PER_WEEK = 7;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date` in the current time zone. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

/** Negative when `dateTo` precedes `dateFrom`. */
export function countDaysBetween(
  dateFrom: LocalDate,
  dateTo: LocalDate
): number {
  return differenceInCalendarDays(toInstant(dateTo), toInstant(dateFrom));
}

/** Both bounds are inclusive. Empty when `dateTo` precedes `dateFrom`. */
export function listDates(dateFrom: LocalDate, dateTo: LocalDate): LocalDate[] {
  return Array.from(
    { length: countDaysBetween(dateFrom, dateTo) + 1 },
    (_, dayIndex) => addCalendarDays(dateFrom, dayIndex)
  );
}

export function clampDate(
  date: LocalDate,
  minDate: LocalDate,
  maxDate: LocalDate
): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function isWeekendDate(date: LocalDate): boolean {
  return isWeekend(toInstant(date));
}

export function getDayPeriod(instant: Date): DayPeriod {
  const hour = instant.getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 9) return 'morning';
  return hour < 17 ? 'day' : 'evening';
}

export function findByDate<Row extends DatedRow>(
  rows: Row[],
  date: LocalDate
): Row | undefined {
  return rows.find(row => row.date === date);
}

/** Both bounds are inclusive. */
export function filterByDateRange<Row extends DatedRow>(
  rows: Row[],
  dateFrom: LocalDate,
  dateTo: LocalDate
): Row[] {
  return rows.filter(row => row.date >= dateFrom && row.date <= dateTo);
}

export function indexByDate<Row extends DatedRow>(
  rows: Row[]
): Map<LocalDate, Row> {
  return new Map(rows.map(row => [row.date, row]));
}
