import { PremiumOffer } from '../../components/paywall/PremiumOffer';
import { PremiumStatus } from '../../components/paywall/PremiumStatus';
import { useAppStore } from '../../hooks/useAppRuntime';

export function PaywallScreen() {
  const plan = useAppStore('premium', state => state.plan);
  return plan ? <PremiumStatus plan={plan} /> : <PremiumOffer />;
}
