import { buildRecord, getDateOfDay } from '../../../../test/builders';
import { getTrendDirection } from '../trendDirection';

// On day 20, the recent window is days 13–19 and the earlier one is days 6–12.
test.each([
  ['falling', 'a lower recent mean', { 12: 69, 13: 68.9 }],
  ['falling', 'entries on the outer bounds', { 6: 72, 19: 71 }],
  ['falling', 'a loss from the start weight', { 5: 60, 19: 69.9 }],
  ['notFalling', 'no loss from the start weight', { 5: 72, 19: 70 }],
  ['notFalling', 'equal means', { 6: 69.1, 7: 69.3, 15: 69.2 }],
  ['notFalling', 'a higher recent mean', { 12: 69, 13: 70, 19: 68.1 }],
  ['notFalling', 'no recent entry', { 12: 65 }],
  ['notFalling', 'a loss on the day itself', { 19: 70, 20: 68 }],
])('the trend is %s with %s', (expectedTrend, _, weights) => {
  const record = buildRecord({ weights });

  expect(getTrendDirection(record, getDateOfDay(20))).toBe(expectedTrend);
});
