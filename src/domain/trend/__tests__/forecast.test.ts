import {
  buildDailyWeights,
  buildRecord,
  getDateOfDay,
} from '../../../../test/builders';
import { forecastWeight } from '../forecast';
import { fitTrendLine } from '../regression';

function getForecast(weights, dayIndex) {
  return forecastWeight(buildRecord({ weights }), getDateOfDay(dayIndex));
}

function buildLinearWeights(lastDayIndex, dailyChangeKg) {
  return buildDailyWeights(
    lastDayIndex,
    dayIndex => 70 + dayIndex * dailyChangeKg
  );
}

test.each([
  [12, 69],
  [30, 67.5],
  [60, 65],
])(
  'a steady loss of 5 kg in 60 days is estimated on day %i as %f kg',
  (dayIndex, trendWeightKg) => {
    expect(
      getForecast(buildLinearWeights(dayIndex, -5 / 60), dayIndex)
    ).toMatchObject({
      trendWeightKg,
      weeklyChangeKg: -0.6,
    });
  }
);

test('14 days at 70.0 kg give no date', () => {
  expect(getForecast(buildLinearWeights(13, 0), 13)).toEqual({
    kind: 'flat',
    trendWeightKg: 70,
    weeklyChangeKg: expect.closeTo(0),
  });
});

test('one small gain after weeks of loss keeps the forecast', () => {
  const weights = { ...buildLinearWeights(28, -0.1), 29: 67.5 };

  expect(getForecast(weights, 29)).toMatchObject({
    kind: 'onTrack',
    weeklyChangeKg: -0.7,
  });
});

test('a rising trend gives no date', () => {
  expect(getForecast(buildLinearWeights(10, 0.1), 10)).toEqual({
    kind: 'rising',
    trendWeightKg: 71,
    weeklyChangeKg: 0.7,
  });
});

test('a loss of 0.1 kg a day reaches the goal on day 50', () => {
  expect(getForecast(buildLinearWeights(6, -0.1), 6)).toMatchObject({
    kind: 'onTrack',
    goalDate: '2027-02-27',
  });
});

test('a loss of 0.05 kg a day gives the weight at the deadline', () => {
  const weights = { 2: 69.9, 4: 69.8, 6: 69.7, 8: 69.6, 10: 69.5, 12: 69.4 };

  expect(getForecast(weights, 12)).toMatchObject({
    kind: 'behind',
    deadlineWeightKg: 67,
  });
});

test('a weight at the goal needs no date', () => {
  expect(getForecast(buildLinearWeights(50, -0.1), 50).kind).toBe(
    'goalReached'
  );
});

test.each([
  [1, 6],
  [6, 1],
])('%i logged days need %i more', (dayCount, missingDayCount) => {
  expect(getForecast(buildLinearWeights(dayCount - 1, -0.1), 6)).toEqual({
    kind: 'needsMoreDays',
    missingDayCount,
  });
});

test('entries older than 14 days are not extrapolated', () => {
  expect(getForecast(buildLinearWeights(10, -0.1), 25)).toEqual({
    kind: 'needsRecentEntry',
  });
});

test('an entry’s influence halves every 14 days', () => {
  const { weightEntries } = buildRecord({ weights: { 14: 70, 28: 68.7 } });

  // The least-squares solution for influences of 1, 2 and 4.
  expect(fitTrendLine(weightEntries, getDateOfDay(28))).toEqual({
    weightKg: expect.closeTo(68.8, 6),
    slopeKgPerDay: expect.closeTo(-0.8 / 14, 6),
  });
});
