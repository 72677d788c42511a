import type { ChallengeSetup } from '../../src/domain/challenge/types';
import type { Plan } from '../../src/domain/premium/plans';
import type { FurColor } from '../../src/domain/settings';
import type { DayActivity } from '../devState';
import type { ChallengeScript } from './challengeScript';

export interface Scenario {
  /** Oldest first. The last one ends or stands on today's date. */
  challenges: ChallengeScript[];
  ownedPlan?: Plan;
  furColor?: FurColor;
  todayActivity?: DayActivity;
}

const WITH_MOCHI: ChallengeSetup = {
  buddyId: 'beginner',
  heightCm: 170,
  startWeightKg: 70,
  goalWeightKg: 65,
  startWaistCm: 85,
  durationDays: 60,
};
const WITH_BISCUIT: ChallengeSetup = { ...WITH_MOCHI, buddyId: 'standard' };
const WITH_DASH: ChallengeSetup = { ...WITH_MOCHI, buddyId: 'advanced' };
const LONGEST: ChallengeSetup = { ...WITH_BISCUIT, durationDays: 180 };

/** A challenge on `dayIndex`, with entries through the day before. */
function scriptRunning(
  setup: ChallengeSetup,
  dayIndex: number,
  weightKg: number,
  waistCm: number
): ChallengeScript {
  return {
    setup,
    dayIndex,
    lastWeight: { dayIndex: dayIndex - 1, value: weightKg },
    lastWaist: { dayIndex: dayIndex - 1, value: waistCm },
  };
}

function scriptFinished(
  setup: ChallengeSetup,
  weightKg: number,
  waistCm: number
): ChallengeScript {
  return {
    ...scriptRunning(setup, setup.durationDays, weightKg, waistCm),
    ending: 'finished',
  };
}

function scriptLongHistory(challengeCount: number): Scenario {
  const pastChallenges = Array.from({ length: challengeCount - 1 }, () =>
    scriptFinished(LONGEST, 64.8, 80.5)
  );
  return {
    challenges: [...pastChallenges, scriptRunning(LONGEST, 179, 65.4, 81)],
    ownedPlan: 'lifetime',
  };
}

const WIN = scriptFinished(WITH_MOCHI, 64.6, 80.5);
const DRAW = scriptFinished(WITH_BISCUIT, 65.7, 80.4);
const LOSS = scriptFinished(WITH_DASH, 66.9, 82.2);
const ABANDONED: ChallengeScript = {
  ...scriptRunning(WITH_MOCHI, 17, 69.1, 84.5),
  ending: 'abandoned',
};

export const SCENARIOS = {
  'fresh-install': { challenges: [] },
  'challenge-start': { challenges: [{ setup: WITH_MOCHI, dayIndex: 0 }] },
  'daily-match-win': {
    challenges: [
      { ...scriptRunning(WITH_MOCHI, 20, 68.4, 84), buddySteps: 5000 },
    ],
    todayActivity: { steps: 9000, activeKcal: 400 },
  },
  'mid-challenge': {
    challenges: [
      {
        ...scriptRunning(WITH_MOCHI, 24, 67.4, 83),
        lastWaist: { dayIndex: 16, value: 83 },
      },
    ],
  },
  'final-push': {
    challenges: [scriptRunning(WITH_DASH, 54, 65.9, 81)],
    ownedPlan: 'yearly',
    furColor: 'ginger',
  },
  'deadline-day': {
    challenges: [
      scriptRunning({ ...WITH_MOCHI, goalWeightKg: 66.5 }, 60, 65.8, 82.9),
    ],
  },
  'finished-win': { challenges: [WIN] },
  'finished-draw': {
    challenges: [DRAW],
    ownedPlan: 'monthly',
    furColor: 'cream',
  },
  'finished-loss': {
    challenges: [LOSS],
    ownedPlan: 'yearly',
    furColor: 'brown',
  },
  'free-history': { challenges: [WIN, WIN, ABANDONED] },
  'premium-history': {
    challenges: [
      WIN,
      ABANDONED,
      LOSS,
      DRAW,
      scriptRunning(WITH_BISCUIT, 24, 67.4, 83),
    ],
    ownedPlan: 'yearly',
  },
  // In the next two, logging 0.1 kg less starts a celebration.
  'near-new-stage': { challenges: [scriptRunning(WITH_MOCHI, 22, 67.6, 83)] },
  'near-goal': { challenges: [scriptRunning(WITH_MOCHI, 51, 65.1, 81)] },
  'rapid-loss': { challenges: [scriptRunning(WITH_MOCHI, 14, 65.4, 81)] },
  'extreme-values': {
    challenges: [
      scriptRunning(
        {
          ...LONGEST,
          heightCm: 250,
          startWeightKg: 300,
          goalWeightKg: 240,
          startWaistCm: 200,
        },
        140,
        255.5,
        168.8
      ),
    ],
    ownedPlan: 'lifetime',
    todayActivity: { steps: 99_999, activeKcal: 9999 },
  },
  'small-history': {
    challenges: [
      scriptRunning(
        { ...WITH_BISCUIT, goalWeightKg: 67, durationDays: 28 },
        27,
        67.4,
        83
      ),
    ],
    ownedPlan: 'lifetime',
  },
  'usual-history': scriptLongHistory(5),
  'large-history': scriptLongHistory(50),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
