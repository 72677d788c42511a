import { getBodyStage } from '../bodyStage';

const GOAL = { startWeightKg: 70, goalWeightKg: 65 };

test.each([
  [70, 0],
  [68.8, 0],
  [68.7, 1],
  [67.6, 1],
  [67.5, 2],
  [66.2, 3],
  [65.1, 3],
  [65, 4],
])('%f kg between 70 and 65 kg is stage %i', (weightKg, expectedStage) => {
  expect(getBodyStage(GOAL, weightKg)).toBe(expectedStage);
});

test('a weight above the start stays at stage 0', () => {
  expect(getBodyStage(GOAL, 73)).toBe(0);
});

test('a weight below the goal stays at stage 4', () => {
  expect(getBodyStage(GOAL, 60)).toBe(4);
});

test('floating-point error does not move a stage boundary', () => {
  expect(getBodyStage({ startWeightKg: 70, goalWeightKg: 64.8 }, 67.4)).toBe(2);
});
