// One function per premium feature. No other code decides what is locked.
import type { BuddyId } from '../buddy/types';

export type GraphRange = 'recent' | 'whole';

const FREE_HISTORY_COUNT = 1;

export function canChooseBuddy(buddyId: BuddyId, isPremium: boolean): boolean {
  return isPremium || buddyId === 'beginner';
}

export function canViewGraphRange(
  range: GraphRange,
  isPremium: boolean
): boolean {
  return isPremium || range === 'recent';
}

/** `history` must be sorted newest first. */
export function selectVisibleHistory<Item>(
  history: Item[],
  isPremium: boolean
): Item[] {
  return isPremium ? history : history.slice(0, FREE_HISTORY_COUNT);
}
