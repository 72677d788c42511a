import type { BuddyId } from './types';

type StepRange = readonly [min: number, max: number];

/** Both coordinates run from 0 to 1. */
export type CurvePoint = readonly [elapsedShare: number, lossShare: number];

export interface BuddyProfile {
  name: string;
  level: string;
  description: string;
  stepRange: { weekday: StepRange; weekend: StepRange };
  kcalPerStep: number;
  /** Vertices of a piecewise linear curve that starts at (0, 0). */
  lossCurve: CurvePoint[];
  weekendGainKg: number;
  waistCmPerKg: number;
}

export const BUDDY_PROFILES: Record<BuddyId, BuddyProfile> = {
  beginner: {
    name: 'Mochi',
    level: 'Beginner',
    description: 'No exercise habit yet. Starts slowly and never judges.',
    stepRange: { weekday: [3000, 6000], weekend: [3000, 6000] },
    kcalPerStep: 0.04,
    lossCurve: [
      [0.2, 0.1],
      [0.4, 0.35],
      [0.55, 0.35],
      [0.8, 0.68],
      [1, 1],
    ],
    weekendGainKg: 0,
    waistCmPerKg: 0.6,
  },
  standard: {
    name: 'Biscuit',
    level: 'Standard',
    description: 'All business on weekdays. All brunch at weekends.',
    stepRange: { weekday: [8000, 11000], weekend: [4000, 7000] },
    kcalPerStep: 0.04,
    lossCurve: [
      [0.4, 0.45],
      [0.55, 0.45],
      [0.8, 0.74],
      [1, 1],
    ],
    weekendGainKg: 0.3,
    waistCmPerKg: 0.8,
  },
  advanced: {
    name: 'Dash',
    level: 'Advanced',
    description: 'Former athlete. Runs every morning and plays to win.',
    stepRange: { weekday: [10000, 15000], weekend: [10000, 15000] },
    kcalPerStep: 0.04,
    lossCurve: [
      [0.4, 0.42],
      [0.55, 0.42],
      [0.8, 0.68],
      [1, 1],
    ],
    weekendGainKg: 0,
    waistCmPerKg: 1,
  },
};
