import type { Plan } from '../../domain/premium/plans';
import { useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PaywallLayout } from './PaywallLayout';
import { PLAN_LABELS } from './planLabels';

interface PremiumStatusProps {
  plan: Plan;
}

/** Has no buy buttons, because a second plan would be billed alongside the first. */
export function PremiumStatus({ plan }: PremiumStatusProps) {
  const { billing } = useServices();
  const goBack = useGoBack();
  const [handleManage] = useAsyncAction(
    () => billing.openSubscriptionSettings(),
    'Couldn’t open the store'
  );

  return (
    <PaywallLayout footer={<Button label="Done" onPress={goBack} />}>
      <ListCard>
        <ListRow
          icon="star"
          tone="warning"
          title="You have Premium"
          subtitle={`${PLAN_LABELS[plan].name} plan. Thank you!`}
        />
        {plan !== 'lifetime' && (
          <ListRow
            icon="card"
            tone="primary"
            title="Manage subscription"
            subtitle="Change or cancel it in the store."
            onPress={handleManage}
          />
        )}
      </ListCard>
    </PaywallLayout>
  );
}
