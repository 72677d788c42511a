import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import {
  findEntitlement,
  saveEntitlement,
} from '../database/entitlementRepository';
import { getValidPlan } from '../domain/premium/entitlement';
import type { Plan, Product, PurchaseOutcome } from '../domain/premium/plans';
import type { AppServices } from '../services/AppServices';

const QUERY_TIMEOUT = { milliseconds: 10_000 };
/** Longer, because restoring can ask for the store account's password. */
const RESTORE_TIMEOUT = { milliseconds: 60_000 };

interface PremiumState {
  /** Null for a free user. */
  plan: Plan | null;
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
  let discardCount = 0;
  let answerCount = 0;

  return createStore<PremiumState>((set, get) => {
    /** Call before a store request. The result applies that request's answer. */
    function beginRequest() {
      const initialDiscardCount = discardCount;
      return async (plan: Plan | null) => {
        if (discardCount !== initialDiscardCount) return;
        answerCount += 1;
        set({ plan });
        const entitlement = { plan, checkedAt: clock.getNow().getTime() };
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

      loadCachedPlan: async () => {
        const entitlement = await database.runQuery(findEntitlement);
        set({ plan: getValidPlan(entitlement, clock.getNow()) });
      },

      refreshPlan: async () => {
        const applyAnswer = beginRequest();
        // A purchase or restore that completes meanwhile is the newer answer.
        const initialAnswerCount = answerCount;
        const isOutdated = () => answerCount !== initialAnswerCount;
        try {
          const plan = await pTimeout(
            billing.getCurrentEntitlement(),
            QUERY_TIMEOUT
          );
          if (!isOutdated()) await applyAnswer(plan);
        } catch {
          if (!isOutdated()) await get().loadCachedPlan();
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

      discardPendingRequests: () => {
        discardCount += 1;
      },
    };
  });
}
