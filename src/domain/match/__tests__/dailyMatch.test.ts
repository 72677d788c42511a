import { scoreDailyMatch } from '../dailyMatch';
import { describeStanding } from '../matchAdvice';

const buddyDay = { date: '2027-01-08', steps: 5000, activeKcal: 200 };

describe('against 5,000 steps and 200 kcal', () => {
  test.each([
    [9000, 400, 2, 0, 'win'],
    [5001, 200, 1, 0, 'win'],
    [5000, 201, 1, 0, 'win'],
    [9000, null, 1, 0, 'win'],
    [9000, 100, 1, 1, 'draw'],
    [4000, 400, 1, 1, 'draw'],
    [5000, 200, 0, 0, 'draw'],
    [5000, 200.4, 0, 0, 'draw'],
    [5000, null, 0, 0, 'draw'],
    [4999, 200, 0, 1, 'lose'],
    [5000, 199, 0, 1, 'lose'],
    [4000, null, 0, 1, 'lose'],
    [0, 0, 0, 2, 'lose'],
    [null, 400, 0, 0, 'no-data'],
    [null, null, 0, 0, 'no-data'],
  ])(
    '%p steps and %p kcal score %i–%i: %s',
    (steps, kcal, userPoints, buddyPoints, result) => {
      expect(scoreDailyMatch(buddyDay, steps, kcal)).toMatchObject({
        userPoints,
        buddyPoints,
        result,
      });
    }
  );

  test('unrecorded kcal stay null', () => {
    expect(scoreDailyMatch(buddyDay, 9000, null).userKcal).toBeNull();
  });

  test.each([
    [9000, 400, '4,000 steps ahead.'],
    [5000, 201, 'Ahead on calories.'],
    [5000, 200, '1 more step to lead.'],
    [4000, null, '1,001 more steps to lead.'],
    [9000, 150, '51 more kcal to lead.'],
    [4000, 150, '1,001 more steps and 51 more kcal to lead.'],
    [null, null, null],
  ])('%p steps and %p kcal are described as %p', (steps, kcal, expected) => {
    const match = scoreDailyMatch(buddyDay, steps, kcal);

    expect(describeStanding({ buddyDay, match })).toBe(expected);
  });
});
