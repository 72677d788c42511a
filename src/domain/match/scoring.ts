import type { Side, Verdict, Winner } from '../challenge/types';

/** The higher value wins. A null `userValue` gives neither side the point. */
export function compareSides(
  userValue: number | null,
  buddyValue: number
): Winner {
  if (userValue === null || userValue === buddyValue) return 'tie';
  return userValue > buddyValue ? 'user' : 'buddy';
}

export function countPoints(winners: Winner[], side: Side): number {
  return winners.filter(winner => winner === side).length;
}

/** Decides a daily match or the final match from the winner of each count. */
export function decideVerdict(winners: Winner[]): Verdict {
  const lead = countPoints(winners, 'user') - countPoints(winners, 'buddy');
  if (lead === 0) return 'draw';
  return lead > 0 ? 'win' : 'lose';
}
