import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { MeasurementField } from '../../components/forms/MeasurementField';
import { DeadlineField } from '../../components/setup/DeadlineField';
import { FastPaceDialog } from '../../components/setup/FastPaceDialog';
import { PaceCard } from '../../components/setup/PaceCard';
import { SetupStep } from '../../components/setup/SetupStep';
import { createGoalSchema } from '../../domain/challenge/formSchemas';
import { getGoalRange } from '../../domain/challenge/goal';
import {
  DEFAULT_DURATION_DAYS,
  getPreselectedDuration,
  isPaceTooFast,
} from '../../domain/challenge/pace';
import { formatDecimal, formatKg } from '../../domain/quantityText';
import { type SetupStepProps, useDraftSync } from './setupStep';

export function GoalScreen({
  navigation,
  route,
  draft,
  onDraftChange,
}: SetupStepProps<'Goal'>) {
  const measurements = route.params;
  const schema = useMemo(() => createGoalSchema(measurements), [measurements]);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { goalWeightKg: draft.goalWeightKg },
  });
  useDraftSync(subscribe, onDraftChange);
  const [isPaceDialogOpen, setIsPaceDialogOpen] = useState(false);

  const range = getGoalRange(measurements);
  const parsedGoal = schema.safeParse(draft).data;
  const goal = parsedGoal ? { ...measurements, ...parsedGoal } : null;
  const durationDays =
    draft.durationDays ??
    (goal ? getPreselectedDuration(goal) : DEFAULT_DURATION_DAYS);

  const handleContinue = handleSubmit(({ goalWeightKg }) => {
    const plan = { ...measurements, goalWeightKg, durationDays };
    if (isPaceTooFast(plan, durationDays)) setIsPaceDialogOpen(true);
    else navigation.navigate('Buddy', plan);
  });

  return (
    <SetupStep
      stepNumber={2}
      title="Set your goal"
      subtitle="Your buddy takes on the very same one."
      action={{ label: 'Choose a buddy', onPress: handleContinue }}
    >
      <MeasurementField
        control={control}
        name="goalWeightKg"
        label="Goal weight"
        unit="kg"
        hint={
          range
            ? `From ${formatDecimal(range.minKg)} to ${formatKg(range.maxKg)} for your height and weight.`
            : undefined
        }
      />
      <DeadlineField
        durationDays={durationDays}
        onChange={dayCount => onDraftChange({ durationDays: dayCount })}
      />
      <PaceCard
        startWeightKg={measurements.startWeightKg}
        goal={goal}
        durationDays={durationDays}
      />
      {isPaceDialogOpen && goal && (
        <FastPaceDialog
          goal={goal}
          durationDays={durationDays}
          onConfirm={dayCount => {
            onDraftChange({ durationDays: dayCount });
            navigation.navigate('Buddy', { ...goal, durationDays: dayCount });
          }}
          onClose={() => setIsPaceDialogOpen(false)}
        />
      )}
    </SetupStep>
  );
}
