import {
  buildMatchContext,
  buildRecord,
  getDateOfDay,
} from '../../../../test/builders';
import {
  canEditSetup,
  countDaysLeft,
  getLatestChallengeDate,
  getDayIndex,
  isFinalMatchDue,
} from '../timeline';
import { abandonRecord } from '../transitions';

const record = buildRecord();
const { challenge } = record;

test.each([
  ['2027-01-07', 60],
  ['2027-01-08', 60],
  ['2027-03-08', 1],
  ['2027-03-09', 0],
  ['2028-01-01', 0],
])('on %s, %i days are left', (today, expectedDays) => {
  expect(countDaysLeft(challenge, today)).toBe(expectedDays);
});

test.each([
  ['2027-01-01', 0],
  ['2027-01-08', 0],
  ['2027-03-09', 60],
])('%s has day index %i', (date, expectedIndex) => {
  expect(getDayIndex(challenge, date)).toBe(expectedIndex);
});

test.each([
  ['2027-03-08', false],
  ['2027-03-09', true],
  ['2028-01-01', true],
])('on %s, the final match is due: %p', (today, expected) => {
  expect(isFinalMatchDue(challenge, today)).toBe(expected);
});

test.each([
  [-1, true],
  [0, true],
  [1, false],
])('on day %i, setup is editable: %p', (dayIndex, expected) => {
  expect(canEditSetup(record, getDateOfDay(dayIndex))).toBe(expected);
});

test('setup is not editable when the clock returns to day 0 after an entry', () => {
  const loggedRecord = buildRecord({ weights: { 1: 69.8 } });

  expect(canEditSetup(loggedRecord, '2027-01-08')).toBe(false);
});

describe('a challenge abandoned on day 0', () => {
  const abandonedRecord = abandonRecord(record, buildMatchContext(0));

  test('stays on its end date', () => {
    expect(
      getLatestChallengeDate(abandonedRecord.challenge, '2027-02-01')
    ).toBe('2027-01-08');
  });

  test('has no final match', () => {
    expect(isFinalMatchDue(abandonedRecord.challenge, '2027-03-09')).toBe(
      false
    );
  });

  test('has no editable setup', () => {
    expect(canEditSetup(abandonedRecord, '2027-01-08')).toBe(false);
  });
});
