import { buildRecord, getDateOfDay } from '../../../../test/builders';
import {
  canDeleteEntry,
  findSaveConcerns,
  getWeightKgAsOf,
  isWaistDue,
} from '../entries';
import { getCurrentStreak, getLongestStreak } from '../streak';

describe('saving beside an entry of 69.1 kg and 84 cm on day 20', () => {
  const record = buildRecord({ weights: { 20: 69.1 }, waists: { 20: 84 } });
  const weightEntry = { date: '2027-01-28', weightKg: 69.1, createdAt: 0 };

  function findConcerns(dayIndex, weightKg, waistCm = null) {
    const date = getDateOfDay(dayIndex);
    return findSaveConcerns(record, { date, weightKg, waistCm });
  }

  test.each([
    [21, 66.1],
    [21, 72.1],
    [28, 60],
    [12, 60],
  ])('on day %i, %f kg needs no confirmation', (dayIndex, weightKg) => {
    expect(findConcerns(dayIndex, weightKg)).toBeNull();
  });

  test.each([
    [21, 66],
    [21, 72.2],
    [27, 66],
    [13, 66],
  ])('on day %i, %f kg is questioned', (dayIndex, weightKg) => {
    expect(findConcerns(dayIndex, weightKg)).toEqual({
      conflictingEntry: weightEntry,
    });
  });

  test('an empty waist field replaces only the weight', () => {
    expect(findConcerns(20, 69)).toEqual({ replacedWeight: weightEntry });
  });

  test('a replacement and a large change are reported together', () => {
    expect(findConcerns(20, 96, 83)).toEqual({
      replacedWeight: weightEntry,
      replacedWaist: { date: '2027-01-28', waistCm: 84 },
      conflictingEntry: weightEntry,
    });
  });
});

test.each([
  [-1, 70],
  [3, 69],
  [4, 69],
  [9, 68],
])('the weight as of day %i is %i kg', (dayIndex, expectedKg) => {
  const record = buildRecord({ weights: { 3: 69, 5: 68 } });

  expect(getWeightKgAsOf(record, getDateOfDay(dayIndex))).toBe(expectedKg);
});

test.each([
  [0, false],
  [1, true],
])('the entry of day %i can be deleted: %p', (dayIndex, expected) => {
  const { challenge } = buildRecord();

  expect(canDeleteEntry(challenge, getDateOfDay(dayIndex))).toBe(expected);
});

test.each([
  [6, false],
  [7, true],
  [8, true],
])('%i days after a waist entry, another is due: %p', (dayCount, expected) => {
  const record = buildRecord({ waists: { 10: 84 } });

  expect(isWaistDue(record, getDateOfDay(10 + dayCount))).toBe(expected);
});

describe('streaks', () => {
  const buildEntries = daysOfMonth =>
    daysOfMonth.map(day => ({ date: `2027-01-0${day}` }));

  test.each([
    [[5, 6, 7], '2027-01-07', 3],
    [[5, 6, 7], '2027-01-08', 3],
    [[5, 6, 7], '2027-01-09', 0],
    [[5, 6, 7, 8], '2027-01-08', 4],
    [[4, 5, 6, 8], '2027-01-08', 1],
    [[], '2027-01-08', 0],
  ])('January %j, opened on %s, is a streak of %i', (days, today, expected) => {
    expect(getCurrentStreak(buildEntries(days), today)).toBe(expected);
  });

  test.each([
    [[], 0],
    [[1, 3, 5], 1],
    [[1, 2, 3, 5, 6], 3],
    [[1, 2, 4, 5, 6, 7], 4],
  ])('the longest streak of January %j is %i', (days, expected) => {
    expect(getLongestStreak(buildEntries(days))).toBe(expected);
  });
});
