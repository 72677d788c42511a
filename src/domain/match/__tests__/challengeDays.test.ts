import {
  buildActivityDay,
  buildMatchContext,
  buildMatchRecord,
} from '../../../../test/builders';
import { abandonRecord } from '../../challenge/transitions';
import {
  freezeMatches,
  getChallengeDay,
  listChallengeDays,
  tallyMatches,
} from '../challengeDays';
import { summarizeWeeks } from '../weeklySummary';

const record = buildMatchRecord([
  buildActivityDay(0, { steps: 9000 }),
  buildActivityDay(1, { steps: 5000 }),
  buildActivityDay(2, { steps: 1000 }),
  buildActivityDay(4, { steps: 9000 }, 4),
]);

const listResults = days => days.map(day => day.match.result);

test.each([
  [-3, 1],
  [0, 1],
  [4, 5],
  [400, 61],
])('on day %i, %i days are listed', (dayIndex, expectedCount) => {
  const days = listChallengeDays(record, buildMatchContext(dayIndex));

  expect(days).toHaveLength(expectedCount);
});

test('only today is provisional', () => {
  const days = listChallengeDays(record, buildMatchContext(4));

  expect(days.filter(day => day.isProvisional)).toMatchObject([
    { date: '2027-01-12', match: { result: 'win' } },
  ]);
});

test('the tally omits today and days without data', () => {
  const days = listChallengeDays(record, buildMatchContext(4));

  expect(tallyMatches(days)).toEqual({ win: 1, draw: 1, lose: 1 });
});

test('without health access, only today loses its result', () => {
  const days = listChallengeDays(record, buildMatchContext(4, false));

  expect(listResults(days)).toEqual([
    'win',
    'draw',
    'lose',
    'no-data',
    'no-data',
  ]);
});

test('a past day that was not read after it ended is no-data, not a loss', () => {
  const partialRecord = buildMatchRecord([
    buildActivityDay(0, { steps: 500 }, 0),
  ]);
  const [day] = listChallengeDays(partialRecord, buildMatchContext(1));

  expect(day.match).toMatchObject({ userSteps: null, result: 'no-data' });
});

test.each([
  ['2027-01-01', '2027-01-08'],
  ['2027-01-10', '2027-01-10'],
  ['2027-02-01', '2027-01-12'],
])('on January 12, the day for %s is %s', (date, expectedDate) => {
  expect(getChallengeDay(record, buildMatchContext(4), date).date).toBe(
    expectedDate
  );
});

test.each([
  [9000, 'win'],
  [5000, 'no-data'],
  [500, 'no-data'],
])('an unfinished day with %i steps is frozen as %s', (steps, result) => {
  const partialRecord = buildMatchRecord([buildActivityDay(0, { steps }, 0)]);

  expect(freezeMatches(partialRecord, buildMatchContext(0))).toMatchObject([
    { result },
  ]);
});

test('frozen matches ignore later dates and revoked access', () => {
  const abandonedRecord = abandonRecord(record, buildMatchContext(4));
  const days = listChallengeDays(abandonedRecord, buildMatchContext(30, false));

  expect(listResults(days)).toEqual(['win', 'draw', 'lose', 'no-data', 'win']);
});

describe('weekly summaries on day 14', () => {
  const weeklyRecord = buildMatchRecord(
    [
      buildActivityDay(0, { steps: 9000, distanceKm: 6.1 }),
      buildActivityDay(6, { steps: 1000, distanceKm: 0.7 }),
      buildActivityDay(7, { steps: 5000 }),
      buildActivityDay(14, { steps: 9000, distanceKm: 6 }, 14),
    ],
    { weights: { 3: 69.6, 6: 69.2, 14: 68.5 } }
  );
  const weeks = summarizeWeeks(
    weeklyRecord,
    listChallengeDays(weeklyRecord, buildMatchContext(14))
  );

  test('weeks are counted from the start date', () => {
    expect(
      weeks.map(({ weekNumber, days }) => [
        weekNumber,
        days[0].date,
        days.length,
      ])
    ).toEqual([
      [1, '2027-01-08', 7],
      [2, '2027-01-15', 7],
      [3, '2027-01-22', 1],
    ]);
  });

  test('each week tallies its completed days', () => {
    expect(weeks.map(week => week.tally)).toEqual([
      { win: 1, draw: 0, lose: 1 },
      { win: 0, draw: 1, lose: 0 },
      { win: 0, draw: 0, lose: 0 },
    ]);
  });

  test('each week counts its logged days', () => {
    expect(weeks.map(week => week.daysLogged)).toEqual([3, 0, 1]);
  });

  test('each week sums its recorded distance', () => {
    expect(weeks.map(week => week.distanceKm)).toEqual([6.8, null, 6]);
  });

  test('the change in mean weight skips a week without entries', () => {
    expect(weeks.map(week => week.meanWeightChangeKg)).toEqual([
      -0.4,
      null,
      -1.1,
    ]);
  });
});
