import { fromTenths, toTenths } from '../numbers';
import { MEASUREMENT_LIMITS } from './measurements';

export const MIN_HEALTHY_BMI = 18.5;
const MIN_LOSS_PERCENT = 1;
const MAX_LOSS_PERCENT = 20;
const SQUARE_MM_PER_SQUARE_METER = 1_000_000;

export interface BodySize {
  heightCm: number;
  startWeightKg: number;
}

/** Both bounds are inclusive. */
interface GoalRange {
  minKg: number;
  maxKg: number;
}

function getMinHealthyTenths(heightCm: number): number {
  const heightMm = toTenths(heightCm);
  return Math.ceil(
    (toTenths(MIN_HEALTHY_BMI) * heightMm ** 2) / SQUARE_MM_PER_SQUARE_METER
  );
}

export function isUnderweight(weightKg: number, heightCm: number): boolean {
  return toTenths(weightKg) < getMinHealthyTenths(heightCm);
}

/** Returns null when no goal weight satisfies every rule. */
export function getGoalRange({
  heightCm,
  startWeightKg,
}: BodySize): GoalRange | null {
  const startTenths = toTenths(startWeightKg);
  const maxTenths = Math.floor((startTenths * (100 - MIN_LOSS_PERCENT)) / 100);
  const minTenths = Math.max(
    Math.ceil((startTenths * (100 - MAX_LOSS_PERCENT)) / 100),
    getMinHealthyTenths(heightCm),
    toTenths(MEASUREMENT_LIMITS.weight.min)
  );
  return minTenths > maxTenths
    ? null
    : { minKg: fromTenths(minTenths), maxKg: fromTenths(maxTenths) };
}
