import { getTotalDistanceKm } from '../match/activity';
import { getLongestStreak } from './streak';
import type { ChallengeRecord, ProcessFigures } from './types';

/** `record` must be finished or abandoned, so that its matches are frozen. */
export function getProcessFigures(record: ChallengeRecord): ProcessFigures {
  return {
    daysLogged: record.weightEntries.length,
    longestStreak: getLongestStreak(record.weightEntries),
    totalDistanceKm: getTotalDistanceKm(record.activityDays),
    daysWon: record.frozenMatches.filter(match => match.result === 'win')
      .length,
  };
}
