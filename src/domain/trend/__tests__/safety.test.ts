import { buildRecord, getDateOfDay } from '../../../../test/builders';
import { findSafetyConcern } from '../safety';

function findConcern(recordOptions, dayIndex) {
  return findSafetyConcern(buildRecord(recordOptions), getDateOfDay(dayIndex));
}

test.each([
  [{ 40: 53.5 }, null],
  [{ 40: 53.4 }, 'underweight'],
  [{ 10: 53.4 }, 'underweight'],
  [{ 39: 53.4, 40: 53.6 }, null],
])('at 170 cm, the concern on day 40 for %j is %p', (weights, expected) => {
  const setup = { startWeightKg: 56, goalWeightKg: 54 };

  expect(findConcern({ ...setup, weights }, 40)).toBe(expected);
});

test.each([
  [70, 66, null],
  [70, 65.9, 'rapidLoss'],
  [150, 144, null],
  [150, 143.9, 'rapidLoss'],
])(
  'the concern for %f to %f kg in 14 days is %p',
  (startWeightKg, weightKg, expected) => {
    expect(findConcern({ startWeightKg, weights: { 14: weightKg } }, 14)).toBe(
      expected
    );
  }
);

test.each([
  ['2 kg in the first 3 days', { 3: 68 }, 3],
  ['5 kg between entries 40 days apart', { 40: 65 }, 40],
  ['a rapid loss followed by 14 stable days', { 10: 65, 24: 65 }, 24],
  ['a rapid loss last logged 14 days ago', { 10: 65 }, 24],
])('%s raises no warning', (_, weights, dayIndex) => {
  expect(findConcern({ weights }, dayIndex)).toBeNull();
});

test.each([
  ['4.1 kg in the first 5 days', { 5: 65.9 }, 5],
  ['5 kg between entries 15 days apart', { 15: 65 }, 15],
  ['4.1 kg in 10 days after a stable month', { 30: 70, 40: 65.9 }, 40],
])('%s is a rapid loss', (_, weights, dayIndex) => {
  expect(findConcern({ weights }, dayIndex)).toBe('rapidLoss');
});
