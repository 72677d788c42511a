import type { LocalDate } from '../calendar';
import { getLatestChallengeDate } from '../challenge/timeline';
import type { ChallengeRecord } from '../challenge/types';
import { findSafetyConcern } from '../trend/safety';
import { getTrendDirection } from '../trend/trendDirection';
import { selectFromCycle } from './seededRandom';
import type { BuddyDay, BuddyId } from './types';
import { BUDDY_VOICES } from './voices';
import type { LinePool } from './voices/types';

function selectPool(
  record: ChallengeRecord,
  { date, mood }: BuddyDay
): LinePool {
  const voice = BUDDY_VOICES[record.challenge.buddyId];
  if (date === record.challenge.startDate) return voice.greetings;
  const trend = findSafetyConcern(record, date)
    ? 'notFalling'
    : getTrendDirection(record, date);
  return voice.dailyLines[mood][trend];
}

/** True when a reached day has no `lineKey`. */
export function hasDueLines(
  { challenge, buddyDays }: ChallengeRecord,
  today: LocalDate
): boolean {
  const currentDate = getLatestChallengeDate(challenge, today);
  return buddyDays.some(day => day.lineKey === null && day.date <= currentDate);
}

/** Returns the reached days that had no `lineKey`, each with its new key. */
export function assignLineKeys(
  record: ChallengeRecord,
  today: LocalDate
): BuddyDay[] {
  const { challenge, buddyDays } = record;
  const currentDate = getLatestChallengeDate(challenge, today);
  const usedKeys = buddyDays.flatMap(day => day.lineKey ?? []);
  const assignedDays: BuddyDay[] = [];

  for (const day of buddyDays) {
    if (day.lineKey !== null || day.date > currentDate) continue;
    const pool = selectPool(record, day);
    const useCount = usedKeys.filter(key => key in pool).length;
    const lineKey = selectFromCycle(
      Object.keys(pool),
      challenge.seed,
      day.mood,
      useCount
    );
    usedKeys.push(lineKey);
    assignedDays.push({ ...day, lineKey });
  }
  return assignedDays;
}

/** Returns null for a day whose line has not been assigned. */
export function getDailyLine(
  buddyId: BuddyId,
  { lineKey, mood }: BuddyDay
): string | null {
  if (lineKey === null) return null;
  const { greetings, dailyLines } = BUDDY_VOICES[buddyId];
  const { falling, notFalling } = dailyLines[mood];
  return greetings[lineKey] ?? falling[lineKey] ?? notFalling[lineKey] ?? null;
}
