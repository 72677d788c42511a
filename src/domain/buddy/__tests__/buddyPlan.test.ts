import * as fc from 'fast-check';

import { buildRecord } from '../../../../test/builders';
import { generateBuddyDays } from '../buddyPlan';

const EXPECTED_PROFILES = [
  {
    buddyId: 'beginner',
    elapsedShares: [0, 0.2, 0.4, 0.55, 0.8, 1],
    lossShares: [0, 0.1, 0.35, 0.35, 0.68, 1],
    weekendGainKg: 0,
    waistCmPerKg: 0.6,
    weekdaySteps: [3000, 6000],
    weekendSteps: [3000, 6000],
  },
  {
    buddyId: 'standard',
    elapsedShares: [0, 0.4, 0.55, 0.8, 1],
    lossShares: [0, 0.45, 0.45, 0.74, 1],
    weekendGainKg: 0.3,
    waistCmPerKg: 0.8,
    weekdaySteps: [8000, 11_000],
    weekendSteps: [4000, 7000],
  },
  {
    buddyId: 'advanced',
    elapsedShares: [0, 0.4, 0.55, 0.8, 1],
    lossShares: [0, 0.42, 0.42, 0.68, 1],
    weekendGainKg: 0,
    waistCmPerKg: 1,
    weekdaySteps: [10_000, 15_000],
    weekendSteps: [10_000, 15_000],
  },
];

const DURATIONS = Array.from({ length: 153 }, (_, index) => 28 + index);
/** Starts on a Monday and includes a leap day. */
const DATES = Array.from({ length: 550 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 4 + index)).toISOString().slice(0, 10)
);
const WEEKEND_DATES = new Set(DATES.filter((_, index) => index % 7 >= 5));
const MAX_ROUNDING_ERROR = 0.050001;

const setupArbitrary = fc.record({
  seed: fc.nat(),
  startIndex: fc.nat(365),
  startTenths: fc.integer({ min: 400, max: 3000 }),
  lossPercent: fc.integer({ min: 1, max: 20 }),
  startWaistCm: fc.integer({ min: 40, max: 200 }),
});

/** Returns one arbitrary challenge of each length from 28 to 180 days. */
function sampleChallenges(buddyId) {
  return fc
    .sample(setupArbitrary, { seed: 1, numRuns: DURATIONS.length })
    .map(({ startIndex, startTenths, lossPercent, ...setup }, index) => ({
      ...setup,
      buddyId,
      startWeightKg: startTenths / 10,
      goalWeightKg: Math.floor(startTenths * (1 - lossPercent / 100)) / 10,
      startDate: DATES[startIndex],
      deadline: DATES[startIndex + DURATIONS[index]],
    }));
}

function getLossShare({ elapsedShares, lossShares }, elapsedShare) {
  const index = elapsedShares.slice(1).findIndex(end => elapsedShare <= end);
  const [startX, endX] = elapsedShares.slice(index);
  const [startY, endY] = lossShares.slice(index);
  return startY + ((endY - startY) * (elapsedShare - startX)) / (endX - startX);
}

/** Returns the generated days, each with the values that the rules plan for it. */
function generateAnnotatedDays(profile, challenge) {
  const { startWeightKg, goalWeightKg, startWaistCm } = challenge;
  return generateBuddyDays(challenge).map((day, dayIndex, { length }) => {
    const elapsedShare = dayIndex / (length - 1);
    const lossKg =
      (startWeightKg - goalWeightKg) * getLossShare(profile, elapsedShare);
    const isWeekend = WEEKEND_DATES.has(day.date);
    return {
      ...day,
      elapsedShare,
      plannedKg:
        startWeightKg - lossKg + (isWeekend ? profile.weekendGainKg : 0),
      plannedCm: Math.max(40, startWaistCm - lossKg * profile.waistCmPerKg),
      stepRange: isWeekend ? profile.weekendSteps : profile.weekdaySteps,
    };
  });
}

function listAllowedMoods(elapsedShare) {
  if (elapsedShare > 0.8) return ['push'];
  if (elapsedShare >= 0.4 && elapsedShare <= 0.55) return ['plateau'];
  return elapsedShare === 0 ? ['steady'] : ['steady', 'slacking'];
}

describe.each(EXPECTED_PROFILES)(
  'the $buddyId buddy at every length',
  profile => {
    const challenges = sampleChallenges(profile.buddyId);
    let plans;
    let days;

    beforeAll(() => {
      plans = challenges.map(challenge =>
        generateAnnotatedDays(profile, challenge)
      );
      days = plans.flat();
    });

    test('has one row per date from the start through the deadline', () => {
      expect(plans.map(plan => plan.map(day => day.date).join())).toEqual(
        challenges.map(({ startDate, deadline }) =>
          DATES.filter(date => date >= startDate && date <= deadline).join()
        )
      );
    });

    test('starts level with the user', () => {
      expect(plans.map(([day]) => [day.weightKg, day.waistCm])).toEqual(
        challenges.map(challenge => [
          challenge.startWeightKg,
          challenge.startWaistCm,
        ])
      );
    });

    test('finishes exactly on the goal', () => {
      expect(plans.map(plan => plan.at(-1).weightKg)).toEqual(
        challenges.map(challenge => challenge.goalWeightKg)
      );
    });

    test('stays within 0.2 kg of its curve between the first and last day', () => {
      const invalidDay = days
        .filter(day => day.elapsedShare > 0 && day.elapsedShare < 1)
        .find(
          day =>
            Math.abs(day.weightKg - day.plannedKg) > 0.2 + MAX_ROUNDING_ERROR
        );

      expect(invalidDay).toBeUndefined();
    });

    test('loses waist with its planned loss, down to 40 cm', () => {
      const invalidDay = days.find(
        day => Math.abs(day.waistCm - day.plannedCm) > MAX_ROUNDING_ERROR
      );

      expect(invalidDay).toBeUndefined();
    });

    test('has the mood of each phase', () => {
      const invalidDay = days.find(
        day => !listAllowedMoods(day.elapsedShare).includes(day.mood)
      );

      expect(invalidDay).toBeUndefined();
    });

    test('slacks on about 1 in 7 eligible days', () => {
      const eligibleDays = days.filter(day =>
        listAllowedMoods(day.elapsedShare).includes('slacking')
      );
      const slackingDays = days.filter(day => day.mood === 'slacking');
      const frequency = slackingDays.length / eligibleDays.length;

      expect(Math.abs(frequency - 1 / 7)).toBeLessThan(0.012);
    });

    test('walks within its range, which is halved when slacking', () => {
      const invalidDay = days.find(({ steps, mood, stepRange: [min, max] }) => {
        const fullSteps = mood === 'slacking' ? steps * 2 : steps;
        return !Number.isInteger(steps) || fullSteps < min || fullSteps > max;
      });

      expect(invalidDay).toBeUndefined();
    });

    test('burns 0.04 kcal per step', () => {
      const invalidDay = days.find(
        day => day.activeKcal !== Math.round(day.steps / 25)
      );

      expect(invalidDay).toBeUndefined();
    });
  }
);

test('plateau weights vary from 0.2 kg below to 0.2 kg above the curve', () => {
  const weights = [1, 2, 3]
    .flatMap(
      seed =>
        buildRecord({ seed, goalWeightKg: 60, durationDays: 180 }).buddyDays
    )
    .filter(day => day.mood === 'plateau')
    .map(day => day.weightKg);

  expect(new Set(weights)).toEqual(new Set([66.3, 66.4, 66.5, 66.6, 66.7]));
});

test('the same seed replays identically', () => {
  const property = fc.property(fc.nat(), seed => {
    expect(buildRecord({ seed }).buddyDays).toEqual(
      buildRecord({ seed }).buddyDays
    );
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test('another seed gives another plan', () => {
  expect(buildRecord({ seed: 1 }).buddyDays).not.toEqual(
    buildRecord({ seed: 2 }).buddyDays
  );
});
