import { format } from 'date-fns/format';

import {
  countDaysBetween,
  type LocalDate,
  toInstant,
} from '../domain/calendar';
import { formatDayCount } from '../domain/quantityText';

const DATE_PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  monthDay: 'MMM d',
  weekdayMonthDay: 'EEE, MMM d',
  monthDayYear: 'MMM d, yyyy',
  year: 'yyyy',
};

export function formatDate(
  date: LocalDate,
  style: keyof typeof DATE_PATTERNS = 'monthDay'
): string {
  return format(toInstant(date), DATE_PATTERNS[style]);
}

/** Returns "Today, Feb 1", "Yesterday, Jan 31" or "Sat, Jan 30". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return `Today, ${formatDate(date)}`;
  if (dayCount === 1) return `Yesterday, ${formatDate(date)}`;
  return formatDate(date, 'weekdayMonthDay');
}

/** Returns "today", "yesterday" or "8 days ago". */
export function formatAge(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatDayCount(dayCount)} ago`;
}

export function formatDateRange(
  dateFrom: LocalDate,
  dateTo: LocalDate
): string {
  const end = formatDate(dateTo, 'monthDayYear');
  if (dateFrom === dateTo) return end;
  const isSameYear =
    formatDate(dateFrom, 'year') === formatDate(dateTo, 'year');
  return `${formatDate(dateFrom, isSameYear ? 'monthDay' : 'monthDayYear')} – ${end}`;
}

/** Uses the 12-hour or 24-hour clock of the device's locale. */
export function formatTime(instant: Date): string {
  return instant.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
