import type { Plan, Product } from '../../domain/premium/plans';

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'a year' },
  monthly: { name: 'Monthly', period: 'a month' },
  lifetime: { name: 'Lifetime', period: 'pay once' },
};

export function describeRenewal({ plan, displayPrice }: Product): string {
  return plan === 'lifetime'
    ? `One payment of ${displayPrice}. Nothing renews.`
    : `Renews at ${displayPrice} ${PLAN_LABELS[plan].period} until you cancel.`;
}
