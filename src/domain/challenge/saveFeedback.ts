import type { Occasion } from '../buddy/voices/types';
import type { LocalDate } from '../calendar';
import { findSafetyConcern } from '../trend/safety';
import { type BodyStage, getBodyStage } from './bodyStage';
import { findPreviousEntry, getCurrentWeightKg } from './entries';
import type { WeightHistory } from './types';

export interface StageChange {
  fromStage: BodyStage;
  toStage: BodyStage;
}

/** `history` includes the entry that was saved for `savedDate`. */
export function getSaveOccasion(
  history: WeightHistory,
  savedDate: LocalDate,
  today: LocalDate
): Occasion {
  const latestEntry = history.weightEntries.at(-1);
  const previousEntry = findPreviousEntry(history.weightEntries, savedDate);
  if (
    latestEntry?.date !== savedDate ||
    !previousEntry ||
    findSafetyConcern(history, today)
  ) {
    return 'savedNeutral';
  }
  if (latestEntry.weightKg === previousEntry.weightKg) return 'savedSame';
  return latestEntry.weightKg < previousEntry.weightKg
    ? 'savedLower'
    : 'savedHigher';
}

/**
 * Returns the change to celebrate when a save reaches a stage that no earlier
 * entry had reached. Nothing is celebrated under the safety warning.
 */
export function findNewStage(
  historyBefore: WeightHistory,
  historyAfter: WeightHistory,
  today: LocalDate
): StageChange | null {
  const { challenge } = historyAfter;
  const toStage = getBodyStage(challenge, getCurrentWeightKg(historyAfter));
  const isFirstTime = historyBefore.weightEntries.every(
    entry => getBodyStage(challenge, entry.weightKg) < toStage
  );
  if (!isFirstTime || findSafetyConcern(historyAfter, today)) return null;
  return {
    fromStage: getBodyStage(challenge, getCurrentWeightKg(historyBefore)),
    toStage,
  };
}
