import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { StoreBilling } from '../../../modules/store-billing';
import {
  type Plan,
  PLANS,
  type Product,
  type PurchaseOutcome,
} from '../../domain/premium/plans';
import type { Billing } from './Billing';

/** The same in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'weighmate.premium.monthly',
  yearly: 'weighmate.premium.yearly',
  lifetime: 'weighmate.premium.lifetime',
};

/**
 * A subscription keeps billing after a lifetime purchase. It takes priority so
 * that a user who owns both still gets the link to cancel it.
 */
const PLANS_BY_PRIORITY: Plan[] = ['yearly', 'monthly', 'lifetime'];

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function findOwnedPlan(ownedProductIds: string[]): Plan | null {
  return (
    PLANS_BY_PRIORITY.find(plan =>
      ownedProductIds.includes(PRODUCT_IDS[plan])
    ) ?? null
  );
}

async function getProducts(): Promise<Product[]> {
  const productIds = PLANS.map(plan => PRODUCT_IDS[plan]);
  const storeProducts = await StoreBilling.getProducts(productIds);
  const products = PLANS.flatMap(plan =>
    storeProducts
      .filter(({ id }) => id === PRODUCT_IDS[plan])
      .map(({ displayPrice, priceMicros }) => ({
        plan,
        displayPrice,
        priceMicros,
      }))
  );
  if (products.length === 0) {
    throw new Error(`The store has no product for ${productIds.join(', ')}`);
  }
  return products;
}

async function purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
  const productId = PRODUCT_IDS[plan];
  try {
    const result = await StoreBilling.purchaseProduct(productId);
    if (result !== 'already-owned') return result;
    const ownedProductIds = await StoreBilling.getOwnedProductIds();
    return ownedProductIds.includes(productId) ? 'purchased' : 'failed';
  } catch {
    return 'failed';
  }
}

export function createDeviceBilling(): Billing {
  return {
    getProducts,
    purchasePlan,
    restorePurchases: async () =>
      findOwnedPlan(await StoreBilling.restorePurchases()),
    getCurrentEntitlement: async () =>
      findOwnedPlan(await StoreBilling.getOwnedProductIds()),
    addTransactionListener: listener => {
      const subscription = StoreBilling.addListener(
        'onTransactionUpdate',
        listener
      );
      return () => subscription.remove();
    },
    openSubscriptionSettings: async () => {
      await Linking.openURL(SUBSCRIPTIONS_URL);
    },
  };
}
