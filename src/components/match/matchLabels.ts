import type { ChallengeDay } from '../../domain/match/challengeDays';
import type { DailyMatch, MatchResult } from '../../domain/match/types';
import type { BadgeProps } from '../ui/Badge';

export const NO_DATA_NOTE = 'Days without data never count as a loss.';

export const RESULT_BADGES: Record<MatchResult, BadgeProps> = {
  win: { label: 'Win', tone: 'success' },
  draw: { label: 'Draw', tone: 'neutral' },
  lose: { label: 'Loss', tone: 'warning' },
  'no-data': { label: 'No data', tone: 'neutral' },
};

export function formatScore({ userPoints, buddyPoints }: DailyMatch): string {
  return `${userPoints}–${buddyPoints}`;
}

/** Returns a badge such as "2–0 · Win so far". */
export function getScoreBadge({
  match,
  isProvisional,
}: ChallengeDay): BadgeProps {
  const { label, tone } = RESULT_BADGES[match.result];
  if (match.result === 'no-data') return { label, tone };
  const provisionalLabel = `${match.result === 'lose' ? 'Behind' : label} so far`;
  return {
    label: `${formatScore(match)} · ${isProvisional ? provisionalLabel : label}`,
    tone,
  };
}
