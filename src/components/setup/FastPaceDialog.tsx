import { addCalendarDays } from '../../domain/calendar';
import {
  getMinRecommendedDays,
  getWeeklyPaceKg,
  type WeightGoal,
} from '../../domain/challenge/pace';
import { formatDayCount, formatKg } from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';
import { formatDate } from '../../utils/dateText';
import { Dialog } from '../ui/Dialog';

interface FastPaceDialogProps {
  goal: WeightGoal;
  durationDays: number;
  onConfirm: (durationDays: number) => void;
  onClose: () => void;
}

export function FastPaceDialog({
  goal,
  durationDays,
  onConfirm,
  onClose,
}: FastPaceDialogProps) {
  const recommendedDays = getMinRecommendedDays(goal);
  const recommendedDeadline = addCalendarDays(useToday(), recommendedDays);
  return (
    <Dialog
      title="That’s a fast pace"
      message={`${formatKg(getWeeklyPaceKg(goal, durationDays))} a week is more than we recommend. Taking ${formatDayCount(recommendedDays)} is safer and easier to keep up.`}
      actions={[
        {
          label: `Move deadline to ${formatDate(recommendedDeadline)}`,
          onPress: () => onConfirm(recommendedDays),
        },
        {
          label: 'Keep my deadline',
          variant: 'plain',
          onPress: () => onConfirm(durationDays),
        },
      ]}
      onClose={onClose}
    />
  );
}
