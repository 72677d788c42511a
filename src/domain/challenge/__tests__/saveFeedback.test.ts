import { buildRecord, getDateOfDay } from '../../../../test/builders';
import { findNewStage, getSaveOccasion } from '../saveFeedback';

const TODAY = getDateOfDay(40);

test.each([
  ['a loss', { 39: 69, 40: 68.9 }, 40, 'savedLower'],
  ['no change', { 39: 69, 40: 69 }, 40, 'savedSame'],
  ['a gain', { 39: 69, 40: 69.1 }, 40, 'savedHigher'],
  ['a backfilled entry', { 39: 69, 40: 68 }, 39, 'savedNeutral'],
  ['a replaced day-0 entry', { 0: 69 }, 0, 'savedNeutral'],
  ['a rapid loss', { 30: 69, 40: 64 }, 40, 'savedNeutral'],
])(
  'the reaction to %s (%j, saving day %i) is %s',
  (_, weights, dayIndex, expected) => {
    const record = buildRecord({ weights });

    expect(getSaveOccasion(record, getDateOfDay(dayIndex), TODAY)).toBe(
      expected
    );
  }
);

describe('the stage celebration', () => {
  function findStageChange(weights, savedWeights, today = TODAY) {
    return findNewStage(
      buildRecord({ weights }),
      buildRecord({ weights: { ...weights, ...savedWeights } }),
      today
    );
  }

  test.each([
    [68.8, 68.7, { fromStage: 0, toStage: 1 }],
    [69, 67.5, { fromStage: 0, toStage: 2 }],
    [65.1, 65, { fromStage: 3, toStage: 4 }],
  ])('for %f then %f kg is %j', (previousKg, savedKg, expectedChange) => {
    expect(findStageChange({ 39: previousKg }, { 40: savedKg })).toEqual(
      expectedChange
    );
  });

  test.each([
    ['the same stage', { 39: 68.7 }, { 40: 68 }],
    ['a lower stage', { 39: 68.7 }, { 40: 69 }],
    ['a stage reached before', { 38: 68.7, 39: 69 }, { 40: 68.5 }],
    ['a backfilled entry', { 40: 69 }, { 39: 68 }],
    ['a rapid loss', { 30: 70 }, { 40: 65 }],
    ['a weight below BMI 18.5', {}, { 40: 53 }],
  ])('is omitted for %s', (_, weights, savedWeights) => {
    expect(findStageChange(weights, savedWeights)).toBeNull();
  });

  test('is omitted below BMI 18.5 when today precedes the start date', () => {
    expect(findStageChange({}, { 0: 53 }, getDateOfDay(-1))).toBeNull();
  });
});
