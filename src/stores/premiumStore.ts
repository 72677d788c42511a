import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import {
  findEntitlement,
  saveEntitlement,
} from '../database/entitlementRepository';
import { type Entitlement, getValidPlan } from '../domain/premium/entitlement';
import type { Plan, Product, PurchaseOutcome } from '../domain/premium/plans';
import type { AppServices } from '../services/AppServices';
import { createRequestTracker } from './requestTracker';

const QUERY_TIMEOUT = { milliseconds: 10_000 };
/** Longer, because restoring can ask for the store account's password. */
const RESTORE_TIMEOUT = { milliseconds: 60_000 };

interface PremiumState {
  /** Null for a free user. */
  plan: Plan | null;
  /** The store's latest answer, from which `plan` is derived. */
  entitlement: Entitlement | null;
  loadCachedPlan: () => Promise<void>;
  /** Asks the store, and falls back to the cache when it is unreachable. */
  refreshPlan: () => Promise<void>;
  fetchProducts: () => Promise<Product[]>;
  purchasePlan: (plan: Plan) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<Plan | null>;
  /** Ignores the answers to all store requests that are in flight. */
  discardPendingRequests: () => void;
}

export type PremiumStore = StoreApi<PremiumState>;

export function createPremiumStore({
  billing,
  clock,
  database,
}: AppServices): PremiumStore {
  const allRequests = createRequestTracker();
  /** A later query, purchase or restore outdates a query that is in flight. */
  const queries = createRequestTracker();

  return createStore<PremiumState>((set, get) => {
    function setEntitlement(entitlement: Entitlement | null) {
      set({ entitlement, plan: getValidPlan(entitlement, clock.getNow()) });
    }

    /** Call before a store request. The result applies that request's answer. */
    function beginRequest() {
      const isDiscarded = allRequests.beginRequest();
      return async (plan: Plan | null) => {
        if (isDiscarded()) return;
        queries.discardRequests();
        const entitlement = { plan, checkedAt: clock.getNow().getTime() };
        setEntitlement(entitlement);
        // A failed cache write must not fail a purchase. The next refresh retries it.
        await database
          .runTransaction(connection =>
            saveEntitlement(connection, entitlement)
          )
          .catch(() => undefined);
      };
    }

    return {
      plan: null,
      entitlement: null,

      loadCachedPlan: async () =>
        setEntitlement(await database.runQuery(findEntitlement)),

      refreshPlan: async () => {
        const applyAnswer = beginRequest();
        queries.discardRequests();
        const isOutdated = queries.beginRequest();
        try {
          const plan = await pTimeout(
            billing.getCurrentEntitlement(),
            QUERY_TIMEOUT
          );
          if (!isOutdated()) await applyAnswer(plan);
        } catch {
          // The cache may have expired since it was loaded.
          setEntitlement(get().entitlement);
        }
      },

      fetchProducts: () => pTimeout(billing.getProducts(), QUERY_TIMEOUT),

      purchasePlan: async plan => {
        const applyAnswer = beginRequest();
        const outcome = await billing.purchasePlan(plan);
        if (outcome === 'purchased') await applyAnswer(plan);
        return outcome;
      },

      restorePurchases: async () => {
        const applyAnswer = beginRequest();
        const plan = await pTimeout(
          billing.restorePurchases(),
          RESTORE_TIMEOUT
        );
        await applyAnswer(plan);
        return plan;
      },

      discardPendingRequests: allRequests.discardRequests,
    };
  });
}
