import { millisecondsInWeek } from 'date-fns/constants';

import type { Plan } from './plans';

/** The store's latest answer. The user is premium when `plan` is not null. */
export interface Entitlement {
  plan: Plan | null;
  checkedAt: number;
}

/** The cache holds for 7 days. Moving the clock backward cannot extend it indefinitely. */
export function getValidPlan(
  entitlement: Entitlement | null,
  now: Date
): Plan | null {
  if (!entitlement) return null;
  const ageMs = Math.abs(now.getTime() - entitlement.checkedAt);
  return ageMs <= millisecondsInWeek ? entitlement.plan : null;
}
