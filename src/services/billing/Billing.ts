import type {
  Plan,
  Product,
  PurchaseOutcome,
} from '../../domain/premium/plans';

/** The app store's billing. The premium store adds timeouts and caching. */
export interface Billing {
  /** Returns at least one product, in `PLANS` order, or rejects. */
  getProducts(): Promise<Product[]>;
  /** Waits for the store's own sheet. Never rejects. */
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>;
  /** May prompt for credentials. Rejects when the restore did not complete. */
  restorePurchases(): Promise<Plan | null>;
  /** Returns the owned plan, or null. Rejects when the store is unreachable. */
  getCurrentEntitlement(): Promise<Plan | null>;
  /**
   * Calls `listener` when a transaction changes outside purchasePlan(), such as
   * an approved pending purchase. Returns a function that removes the listener.
   */
  addTransactionListener(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): Promise<void>;
}
