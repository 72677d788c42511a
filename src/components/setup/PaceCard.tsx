import { addCalendarDays } from '../../domain/calendar';
import { GOAL_STAGE } from '../../domain/challenge/bodyStage';
import {
  getMinRecommendedDays,
  getWeeklyPaceKg,
  isPaceTooFast,
  type WeightGoal,
} from '../../domain/challenge/pace';
import { formatDayCount, formatKg } from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';
import { formatDate } from '../../utils/dateText';
import { StageComparison } from '../characters/StageComparison';
import { ListCard } from '../ui/ListCard';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PaceCardProps {
  startWeightKg: number;
  /** Null until a valid goal has been typed. */
  goal: WeightGoal | null;
  durationDays: number;
}

const MIN_DISPLAYED_PACE_KG = 0.1;
const MAX_GENTLE_PACE_KG = 0.35;

function describePace(
  goal: WeightGoal | null,
  durationDays: number
): ListRowProps {
  if (!goal) {
    return {
      icon: 'leaf',
      tone: 'neutral',
      title: 'Your weekly pace',
      subtitle: 'Enter a goal to see it.',
    };
  }
  const paceKg = getWeeklyPaceKg(goal, durationDays);
  const title = `${paceKg < MIN_DISPLAYED_PACE_KG ? `Under ${formatKg(MIN_DISPLAYED_PACE_KG)}` : formatKg(paceKg)} a week`;
  if (isPaceTooFast(goal, durationDays)) {
    const subtitle = `Faster than recommended. Allow ${formatDayCount(getMinRecommendedDays(goal))} or more.`;
    return { icon: 'speedometer', tone: 'warning', title, subtitle };
  }
  const subtitle =
    paceKg < MAX_GENTLE_PACE_KG ? 'A gentle pace.' : 'A steady pace.';
  return { icon: 'leaf', tone: 'success', title, subtitle };
}

export function PaceCard({ startWeightKg, goal, durationDays }: PaceCardProps) {
  const deadline = addCalendarDays(useToday(), durationDays);
  return (
    <ListCard>
      <StageComparison
        before={{ stage: 0, value: formatKg(startWeightKg), label: 'Today' }}
        after={{
          stage: GOAL_STAGE,
          value: goal ? formatKg(goal.goalWeightKg) : 'Your goal',
          label: formatDate(deadline),
        }}
      />
      <ListRow {...describePace(goal, durationDays)} />
    </ListCard>
  );
}
