import { clampNumber, toTenths } from '../numbers';
import type { WeightGoal } from './pace';

export const BODY_STAGES = [0, 1, 2, 3, 4] as const;
export type BodyStage = (typeof BODY_STAGES)[number];

export const GOAL_STAGE = 4;

/** Returns progress in stages, from 0 to 4, including the fractional part. */
export function getStageProgress(goal: WeightGoal, weightKg: number): number {
  const startTenths = toTenths(goal.startWeightKg);
  const lostTenths = startTenths - toTenths(weightKg);
  const totalTenths = startTenths - toTenths(goal.goalWeightKg);
  return clampNumber((lostTenths * GOAL_STAGE) / totalTenths, 0, GOAL_STAGE);
}

export function getBodyStage(goal: WeightGoal, weightKg: number): BodyStage {
  return Math.floor(getStageProgress(goal, weightKg)) as BodyStage;
}
