import type { BuddyDay } from '../buddy/types';
import {
  clampDate,
  countDaysBetween,
  findByDate,
  type LocalDate,
} from '../calendar';
import type { Challenge, ChallengeRecord } from './types';

export function getDurationDays({ startDate, deadline }: Challenge): number {
  return countDaysBetween(startDate, deadline);
}

/**
 * Returns the latest date that a screen may show: the end date of an ended
 * challenge, otherwise `today` clamped to the challenge's period.
 */
export function getLatestChallengeDate(
  challenge: Challenge,
  today: LocalDate
): LocalDate {
  return (
    challenge.endDate ??
    clampDate(today, challenge.startDate, challenge.deadline)
  );
}

/** The start date and all earlier dates have index 0. */
export function getDayIndex({ startDate }: Challenge, date: LocalDate): number {
  return Math.max(0, countDaysBetween(startDate, date));
}

export function countDaysLeft(challenge: Challenge, today: LocalDate): number {
  return countDaysBetween(
    getLatestChallengeDate(challenge, today),
    challenge.deadline
  );
}

export function isFinalMatchDue(
  challenge: Challenge,
  today: LocalDate
): boolean {
  return challenge.status === 'active' && today >= challenge.deadline;
}

/**
 * True on day 0. Editing replaces the challenge, so it is refused when a clock
 * change has returned to day 0 after later entries were logged.
 */
export function canEditSetup(
  { challenge, weightEntries }: ChallengeRecord,
  today: LocalDate
): boolean {
  return (
    challenge.status === 'active' &&
    today <= challenge.startDate &&
    weightEntries.every(entry => entry.date === challenge.startDate)
  );
}

export function getBuddyDay(
  { buddyDays }: ChallengeRecord,
  date: LocalDate
): BuddyDay {
  const buddyDay = findByDate(buddyDays, date);
  if (!buddyDay) {
    throw new RangeError(`date ${date} is outside the challenge period`);
  }
  return buddyDay;
}
