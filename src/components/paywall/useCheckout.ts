import { useState } from 'react';

import type { Plan } from '../../domain/premium/plans';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import type { BannerProps } from '../ui/Banner';
import { showToast } from '../ui/Toast';

const NOTICES = {
  pending: {
    icon: 'time',
    tone: 'primary',
    message:
      'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
  },
  cancelled: {
    icon: 'information-circle',
    tone: 'neutral',
    message: 'Purchase cancelled. You weren’t charged.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'danger',
    message: 'The purchase didn’t go through. Please try again.',
  },
  nothingToRestore: {
    icon: 'information-circle',
    tone: 'neutral',
    message: 'This store account has no purchase to restore.',
  },
  restoreFailed: {
    icon: 'alert-circle',
    tone: 'danger',
    message: 'The restore didn’t finish. Check your connection and try again.',
  },
} satisfies Record<string, BannerProps>;

/** Purchasing and restoring. Success closes the Paywall; any other outcome sets `notice`. */
export function useCheckout() {
  const { haptics } = useServices();
  const purchasePlan = useAppStore('premium', state => state.purchasePlan);
  const restorePurchases = useAppStore(
    'premium',
    state => state.restorePurchases
  );
  const goBack = useGoBack();
  const [notice, setNotice] = useState<BannerProps | null>(null);

  function handleUnlocked(title: string) {
    haptics.playSuccess();
    showToast({ title });
    goBack();
  }

  const [startPurchase, isPurchasing] = useAsyncAction(async (plan: Plan) => {
    setNotice(null);
    const outcome = await purchasePlan(plan);
    if (outcome === 'purchased') handleUnlocked('Welcome to Premium');
    else setNotice(NOTICES[outcome]);
  }, 'Couldn’t start the purchase');

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    setNotice(null);
    try {
      if (await restorePurchases()) handleUnlocked('Premium restored');
      else setNotice(NOTICES.nothingToRestore);
    } catch {
      setNotice(NOTICES.restoreFailed);
    }
  }, 'Couldn’t restore your purchases');

  return { notice, startPurchase, isPurchasing, startRestore, isRestoring };
}
