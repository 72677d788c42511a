/** In the Paywall's display order. */
export const PLANS = ['yearly', 'monthly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export interface Product {
  plan: Plan;
  /** The price as the store formats it, in the user's currency. */
  displayPrice: string;
  /** The price in millionths of a currency unit. */
  priceMicros: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

const MONTHS_PER_YEAR = 12;

/** Rounds down, so the saving is never overstated. Null when under 1%. */
export function getYearlySavingPercent(products: Product[]): number | null {
  const monthly = products.find(product => product.plan === 'monthly');
  const yearly = products.find(product => product.plan === 'yearly');
  if (!monthly || !yearly) return null;
  const fullPriceMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor(
    ((fullPriceMicros - yearly.priceMicros) * 100) / fullPriceMicros
  );
  return percent >= 1 ? percent : null;
}
