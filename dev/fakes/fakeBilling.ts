import type { Product } from '../../src/domain/premium/plans';
import type { Billing } from '../../src/services/billing/Billing';
import { type DevState, devStore, updateDevState } from '../devState';
import { createListenerSet } from './listenerSet';
import { openSystemSettings } from './SystemSettingsDialog';
import { waitForDelay } from './waitForDelay';

const PRODUCTS: Record<DevState['currency'], Product[]> = {
  USD: [
    { plan: 'yearly', displayPrice: '$19.99', priceMicros: 19.99e6 },
    { plan: 'monthly', displayPrice: '$2.99', priceMicros: 2.99e6 },
    { plan: 'lifetime', displayPrice: '$39.99', priceMicros: 39.99e6 },
  ],
  IDR: [
    {
      plan: 'yearly',
      displayPrice: 'Rp 1.349.000,00',
      priceMicros: 1_349_000e6,
    },
    { plan: 'monthly', displayPrice: 'Rp 199.000,00', priceMicros: 199_000e6 },
    {
      plan: 'lifetime',
      displayPrice: 'Rp 2.699.000,00',
      priceMicros: 2_699_000e6,
    },
  ],
};

const RESPONSE_DELAYS_MS: Partial<Record<DevState['billing'], number>> = {
  slow: 3000,
  timeout: 120_000,
};
const DEFAULT_RESPONSE_DELAY_MS = 300;

const transactionListeners = createListenerSet();

async function waitForStore(): Promise<DevState> {
  const { billing } = devStore.getState();
  await waitForDelay(RESPONSE_DELAYS_MS[billing] ?? DEFAULT_RESPONSE_DELAY_MS);
  return devStore.getState();
}

export async function approvePendingPurchase(): Promise<void> {
  await updateDevState({
    ownedPlan: devStore.getState().pendingPlan,
    pendingPlan: null,
  });
  transactionListeners.notifyListeners();
}

export const fakeBilling: Billing = {
  getProducts: async () => PRODUCTS[(await waitForStore()).currency],
  getCurrentEntitlement: async () => (await waitForStore()).ownedPlan,
  restorePurchases: async () => (await waitForStore()).ownedPlan,
  addTransactionListener: transactionListeners.addListener,
  openSubscriptionSettings: () => openSystemSettings('subscription'),

  async purchasePlan(plan) {
    const { billing } = await waitForStore();
    switch (billing) {
      case 'purchased':
      case 'slow':
        await updateDevState({ ownedPlan: plan });
        return 'purchased';
      case 'pending':
        await updateDevState({ pendingPlan: plan });
        return 'pending';
      case 'cancelled':
        return 'cancelled';
      case 'failed':
      case 'timeout':
        return 'failed';
    }
  },
};
