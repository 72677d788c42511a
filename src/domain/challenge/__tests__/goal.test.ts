import * as fc from 'fast-check';

import { getGoalRange } from '../goal';
import {
  getMinRecommendedDays,
  getPreselectedDuration,
  getWeeklyPaceKg,
  isPaceTooFast,
} from '../pace';

describe('the goal range', () => {
  test.each([
    [70, 170, { minKg: 56, maxKg: 69.3 }],
    [60, 170, { minKg: 53.5, maxKg: 59.4 }],
    [54.1, 170, { minKg: 53.5, maxKg: 53.5 }],
    [54, 170, null],
    [80, 200, { minKg: 74, maxKg: 79.2 }],
    [32, 100, { minKg: 30, maxKg: 31.6 }],
  ])('for %f kg at %i cm is %j', (startWeightKg, heightCm, expectedRange) => {
    expect(getGoalRange({ startWeightKg, heightCm })).toEqual(expectedRange);
  });

  function listValidGoals(heightMm, startTenths) {
    return Array.from({ length: startTenths }, (_, tenths) => tenths)
      .filter(tenths => tenths >= 300)
      .filter(tenths => tenths * 100 >= startTenths * 80)
      .filter(tenths => tenths * 100 <= startTenths * 99)
      .filter(tenths => tenths * 1_000_000 >= 185 * heightMm ** 2)
      .map(tenths => tenths / 10);
  }

  test('holds exactly the weights that satisfy every rule', () => {
    const property = fc.property(
      fc.integer({ min: 1000, max: 2500 }),
      fc.integer({ min: 300, max: 3000 }),
      (heightMm, startTenths) => {
        const validGoals = listValidGoals(heightMm, startTenths);
        const range = getGoalRange({
          heightCm: heightMm / 10,
          startWeightKg: startTenths / 10,
        });

        expect(range?.minKg).toBe(validGoals.at(0));
        expect(range?.maxKg).toBe(validGoals.at(-1));
      }
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the pace toward a goal', () => {
  test('5 kg in 70 days is 0.5 kg a week', () => {
    expect(getWeeklyPaceKg({ startWeightKg: 70, goalWeightKg: 65 }, 70)).toBe(
      0.5
    );
  });

  test.each([
    [70, 66, 28, false],
    [70, 65.9, 28, true],
    [150, 144, 28, false],
    [150, 143.9, 28, true],
    [110, 104.5, 35, false],
    [110, 104.5, 34, true],
  ])(
    '%f to %f kg in %i days is too fast: %p',
    (startWeightKg, goalWeightKg, durationDays, expected) => {
      const goal = { startWeightKg, goalWeightKg };

      expect(isPaceTooFast(goal, durationDays)).toBe(expected);
    }
  );

  test.each([
    [69.3, 60],
    [61.5, 60],
    [61.4, 90],
    [57.2, 90],
    [57.1, 180],
  ])('70 to %f kg preselects %i days', (goalWeightKg, expectedDays) => {
    const goal = { startWeightKg: 70, goalWeightKg };

    expect(getPreselectedDuration(goal)).toBe(expectedDays);
  });

  test.each([
    [70, 69, 28],
    [70, 65, 35],
    [70, 64.9, 36],
    [300, 240, 140],
  ])(
    '%f to %f kg has its earliest recommended deadline in %i days',
    (startWeightKg, goalWeightKg, expectedDays) => {
      const goal = { startWeightKg, goalWeightKg };

      expect(getMinRecommendedDays(goal)).toBe(expectedDays);
    }
  );
});
