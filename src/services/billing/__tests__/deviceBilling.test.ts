import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import {
  StoreBilling,
  type StoreProduct,
} from '../../../../modules/store-billing';
import { createDeviceBilling } from '../deviceBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: {
    addListener: jest.fn(),
    getOwnedProductIds: jest.fn(),
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    restorePurchases: jest.fn(),
  },
}));

const MONTHLY: StoreProduct = {
  id: 'weighmate.premium.monthly',
  displayPrice: '3,99 €',
  priceMicros: 3_990_000,
};
const YEARLY: StoreProduct = {
  id: 'weighmate.premium.yearly',
  displayPrice: '24,99 €',
  priceMicros: 24_990_000,
};
const LIFETIME: StoreProduct = {
  id: 'weighmate.premium.lifetime',
  displayPrice: '59,99 €',
  priceMicros: 59_990_000,
};
const STORE_ERROR = new Error('The store is unreachable');

const store = jest.mocked(StoreBilling);
const billing = createDeviceBilling();

beforeEach(() => jest.resetAllMocks());

describe('getProducts', () => {
  it("returns the store's prices in display order", async () => {
    store.getProducts.mockImplementation(async productIds =>
      [LIFETIME, MONTHLY, YEARLY].filter(({ id }) => productIds.includes(id))
    );

    expect(await billing.getProducts()).toEqual([
      { plan: 'yearly', displayPrice: '24,99 €', priceMicros: 24_990_000 },
      { plan: 'monthly', displayPrice: '3,99 €', priceMicros: 3_990_000 },
      { plan: 'lifetime', displayPrice: '59,99 €', priceMicros: 59_990_000 },
    ]);
  });

  it('omits a plan that the store does not sell', async () => {
    store.getProducts.mockResolvedValue([MONTHLY]);

    expect(await billing.getProducts()).toMatchObject([{ plan: 'monthly' }]);
  });

  it('rejects when the store sells no plan', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('has no product');
  });

  it('rejects when the store is unreachable', async () => {
    store.getProducts.mockRejectedValue(STORE_ERROR);

    await expect(billing.getProducts()).rejects.toBe(STORE_ERROR);
  });
});

describe('purchasePlan', () => {
  it("buys the plan's product", async () => {
    store.purchaseProduct.mockResolvedValue('purchased');

    await billing.purchasePlan('lifetime');

    expect(store.purchaseProduct).toHaveBeenCalledWith(
      'weighmate.premium.lifetime'
    );
  });

  it.each(['purchased', 'pending', 'cancelled'] as const)(
    'returns %s when the store does',
    async result => {
      store.purchaseProduct.mockResolvedValue(result);

      expect(await billing.purchasePlan('yearly')).toBe(result);
    }
  );

  it('returns failed when the store rejects', async () => {
    store.purchaseProduct.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchasePlan('yearly')).toBe('failed');
  });

  it('returns purchased for a plan that is already owned', async () => {
    store.purchaseProduct.mockResolvedValue('already-owned');
    store.getOwnedProductIds.mockResolvedValue([YEARLY.id]);

    expect(await billing.purchasePlan('yearly')).toBe('purchased');
  });

  it('returns failed for a plan that is already owned but unpaid', async () => {
    store.purchaseProduct.mockResolvedValue('already-owned');
    store.getOwnedProductIds.mockResolvedValue([]);

    expect(await billing.purchasePlan('yearly')).toBe('failed');
  });
});

describe('getCurrentEntitlement', () => {
  it('returns the owned plan', async () => {
    store.getOwnedProductIds.mockResolvedValue([LIFETIME.id]);

    expect(await billing.getCurrentEntitlement()).toBe('lifetime');
  });

  it('returns null when no plan is owned', async () => {
    store.getOwnedProductIds.mockResolvedValue(['weighmate.unknown']);

    expect(await billing.getCurrentEntitlement()).toBeNull();
  });

  it('returns a subscription that is still active beside lifetime', async () => {
    store.getOwnedProductIds.mockResolvedValue([LIFETIME.id, MONTHLY.id]);

    expect(await billing.getCurrentEntitlement()).toBe('monthly');
  });

  it('rejects when the store is unreachable', async () => {
    store.getOwnedProductIds.mockRejectedValue(STORE_ERROR);

    await expect(billing.getCurrentEntitlement()).rejects.toBe(STORE_ERROR);
  });
});

describe('restorePurchases', () => {
  it('returns the restored plan', async () => {
    store.restorePurchases.mockResolvedValue([YEARLY.id]);

    expect(await billing.restorePurchases()).toBe('yearly');
  });

  it('returns null when there is nothing to restore', async () => {
    store.restorePurchases.mockResolvedValue([]);

    expect(await billing.restorePurchases()).toBeNull();
  });

  it('rejects when the restore did not complete', async () => {
    store.restorePurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.restorePurchases()).rejects.toBe(STORE_ERROR);
  });
});

describe('addTransactionListener', () => {
  it('subscribes to transaction updates', () => {
    const listener = jest.fn();

    billing.addTransactionListener(listener);

    expect(store.addListener).toHaveBeenCalledWith(
      'onTransactionUpdate',
      listener
    );
  });

  it('returns a function that unsubscribes', () => {
    const subscription = { remove: jest.fn() };
    store.addListener.mockReturnValue(subscription);
    const removeListener = billing.addTransactionListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('openSubscriptionSettings', () => {
  it("opens the subscriptions page of the platform's store", async () => {
    await billing.openSubscriptionSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      })
    );
  });
});
