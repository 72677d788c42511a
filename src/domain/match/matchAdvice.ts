import { formatCount, formatInteger } from '../quantityText';
import type { ChallengeDay } from './challengeDays';

/** States the user's lead, or what it takes to lead. Null without step data. */
export function describeStanding({
  match,
  buddyDay,
}: ChallengeDay): string | null {
  if (match.userSteps === null) return null;
  const stepLead = match.userSteps - buddyDay.steps;
  const kcalLead =
    match.userKcal === null ? null : match.userKcal - buddyDay.activeKcal;

  if (match.result === 'win') {
    return stepLead > 0
      ? `${formatCount(stepLead, 'step')} ahead.`
      : 'Ahead on calories.';
  }
  const requirements = [];
  if (stepLead <= 0) requirements.push(formatCount(1 - stepLead, 'more step'));
  if (kcalLead !== null && kcalLead < 0) {
    requirements.push(`${formatInteger(1 - kcalLead)} more kcal`);
  }
  return `${requirements.join(' and ')} to lead.`;
}
