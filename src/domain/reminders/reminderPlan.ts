import { getOccasionLine } from '../buddy/occasionLine';
import { BUDDY_PROFILES } from '../buddy/profiles';
import {
  addCalendarDays,
  listDates,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
} from '../calendar';
import { getLatestChallengeDate } from '../challenge/timeline';
import type { Challenge } from '../challenge/types';

export const DEFAULT_REMINDER_TIME: LocalTime = '07:30';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** The system drops or rejects a trigger that has passed by the time it is set. */
const MIN_LEAD_TIME_MS = 5000;

export interface ReminderRequest {
  time: LocalTime;
  hasEntryToday: boolean;
  /** Supplies the deadline and the buddy's voice. */
  challenge: Challenge;
}

export interface PlannedReminder {
  date: LocalDate;
  triggerAt: Date;
  title: string;
  body: string;
}

/**
 * JavaScript cannot run before a notification fires, so each date gets its own
 * notification and today's is left out once today is logged.
 */
export function planReminders(
  { time, hasEntryToday, challenge }: ReminderRequest,
  now: Date
): PlannedReminder[] {
  const currentDate = getLatestChallengeDate(challenge, toLocalDate(now));
  const firstDate = hasEntryToday
    ? addCalendarDays(currentDate, 1)
    : currentDate;
  return listDates(firstDate, challenge.deadline)
    .map(date => ({ date, triggerAt: toInstant(date, time) }))
    .filter(
      ({ triggerAt }) => triggerAt.getTime() - now.getTime() >= MIN_LEAD_TIME_MS
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ date, triggerAt }) => ({
      date,
      triggerAt,
      title: BUDDY_PROFILES[challenge.buddyId].name,
      body: getOccasionLine(challenge, 'reminder', date),
    }));
}
