import * as fc from 'fast-check';

import { createValueAxis } from '../valueAxis';

test.each([
  ['a single value is centered', 70, 70, null, [69.5, 70, 70.5]],
  ['a near goal is in scale', 68, 70, 65, [65, 66, 67, 68, 69, 70]],
  ['a far goal is below the axis', 69, 70, 56, [69, 69.5, 70]],
  ['a passed goal is in scale', 64, 64.5, 65, [64, 64.5, 65]],
  ['a missing value is not zero', null, 70, null, [69.5, 70, 70.5]],
])('%s', (_, userValue, buddyValue, goal, expectedTicks) => {
  const axis = createValueAxis('weight', [{ userValue, buddyValue }], goal);

  expect(axis.ticks).toEqual(expectedTicks);
});

test('the steps axis starts at zero', () => {
  const points = [{ userValue: 9000, buddyValue: 5000 }];

  expect(createValueAxis('steps', points, null).ticks).toEqual([
    0, 2000, 4000, 6000, 8000, 10_000,
  ]);
});

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);

describe.each([
  ['any weights', 'weight', createDecimalArbitrary(30, 300)],
  ['close weights', 'weight', createDecimalArbitrary(69, 71)],
  ['any waists', 'waist', createDecimalArbitrary(40, 200)],
  ['any step counts', 'steps', fc.integer({ min: 1500, max: 99_999 })],
])('the axis for %s', (_, metric, valueArbitrary) => {
  const graphArbitrary = fc.record({
    points: fc.array(
      fc.record({
        userValue: fc.option(valueArbitrary),
        buddyValue: valueArbitrary,
      }),
      { minLength: 1 }
    ),
    goal: metric === 'weight' ? valueArbitrary : fc.constant(null),
  });

  test('covers every value', () => {
    const property = fc.property(graphArbitrary, ({ points, goal }) => {
      const { min, max } = createValueAxis(metric, points, goal);
      const values = points
        .flatMap(Object.values)
        .filter(value => value !== null);

      expect(values.filter(value => value < min || value > max)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('has 2 to 7 evenly spaced ticks from min to max', () => {
    const property = fc.property(graphArbitrary, ({ points, goal }) => {
      const { min, max, ticks } = createValueAxis(metric, points, goal);
      const step = (max - min) / (ticks.length - 1);

      expect(step).toBeGreaterThan(0);
      expect(ticks.length).toBeLessThanOrEqual(7);
      expect(ticks).toEqual(ticks.map((_, index) => min + index * step));
    });
    fc.assert(property, { seed: 1 });
  });
});
