import type { SafetyConcern } from '../../domain/trend/safety';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

interface SafetyWarningProps {
  concern: SafetyConcern;
}

const OBSERVATIONS: Record<SafetyConcern, string> = {
  underweight: 'Your weight is below the healthy range for your height.',
  rapidLoss: 'Your weight has dropped quickly over the past two weeks.',
};

export function SafetyWarning({ concern }: SafetyWarningProps) {
  return (
    <ListCard>
      <ListRow
        icon="medkit"
        tone="warning"
        title="Time to ease off"
        subtitle={`${OBSERVATIONS[concern]} Please take it gently and talk to a doctor.`}
      />
    </ListCard>
  );
}
