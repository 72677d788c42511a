import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { MeasurementField } from '../../components/forms/MeasurementField';
import { WAIST_HINT } from '../../components/forms/fieldHints';
import { FurColorPicker } from '../../components/setup/FurColorPicker';
import { SetupStep } from '../../components/setup/SetupStep';
import { Card } from '../../components/ui/Card';
import { CardHeader } from '../../components/ui/CardHeader';
import { startMeasurementsSchema } from '../../domain/challenge/formSchemas';
import { type SetupStepProps, useDraftSync } from './setupStep';

export function MeasurementsScreen({
  navigation,
  draft,
  onDraftChange,
}: SetupStepProps<'Measurements'>) {
  const { heightCm, startWeightKg, startWaistCm } = draft;
  const { control, formState, handleSubmit, subscribe, trigger } = useForm({
    resolver: zodResolver(startMeasurementsSchema),
    defaultValues: { heightCm, startWeightKg, startWaistCm },
  });
  useDraftSync(subscribe, onDraftChange);

  // The start weight's no-valid-goal error also depends on the height.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) void trigger('startWeightKg');
  }, [heightCm, isSubmitted, trigger]);

  const handleContinue = handleSubmit(measurements =>
    navigation.navigate('Goal', measurements)
  );

  return (
    <SetupStep
      stepNumber={1}
      title="Where you start"
      subtitle="These numbers stay on your phone."
      action={{ label: 'Continue', onPress: handleContinue }}
    >
      <MeasurementField
        control={control}
        name="heightCm"
        label="Height"
        unit="cm"
      />
      <MeasurementField
        control={control}
        name="startWeightKg"
        label="Start weight"
        unit="kg"
      />
      <MeasurementField
        control={control}
        name="startWaistCm"
        label="Start waist"
        unit="cm"
        hint={WAIST_HINT}
      />
      <Card>
        <CardHeader title="Your character" />
        <FurColorPicker />
      </Card>
    </SetupStep>
  );
}
