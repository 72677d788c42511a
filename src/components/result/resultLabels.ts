import { BUDDY_PROFILES } from '../../domain/buddy/profiles';
import { getDayIndex, getDurationDays } from '../../domain/challenge/timeline';
import type { Challenge, ChallengeRecord } from '../../domain/challenge/types';
import { formatDayCount } from '../../domain/quantityText';

/** Returns a title such as "60 days with Mochi", for the days that were played. */
export function formatChallengeTitle(challenge: Challenge): string {
  const { status, endDate } = challenge;
  const dayCount =
    status === 'abandoned' && endDate
      ? getDayIndex(challenge, endDate) + 1
      : getDurationDays(challenge);
  return `${formatDayCount(dayCount)} with ${BUDDY_PROFILES[challenge.buddyId].name}`;
}

export function formatVerdict({
  challenge,
  finalResult,
}: ChallengeRecord): string {
  if (!finalResult) return 'Ended early';
  return {
    win: 'You win!',
    draw: 'It’s a draw!',
    lose: `${BUDDY_PROFILES[challenge.buddyId].name} wins`,
  }[finalResult.overall];
}
