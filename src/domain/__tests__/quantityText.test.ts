import {
  formatChange,
  formatDayCount,
  formatInteger,
  formatKg,
  formatKm,
  formatOptional,
} from '../quantityText';

test.each([
  [0.3, '+0.3'],
  [-2.5, '−2.5'],
  [0.04, '0.0'],
  [-0.04, '0.0'],
])('a change of %f is formatted as %s', (change, expectedText) => {
  expect(formatChange(change)).toBe(expectedText);
});

test('a whole weight keeps its decimal', () => {
  expect(formatKg(70)).toBe('70.0 kg');
});

test.each([
  [3.24, '3.2 km'],
  [1234.5, '1,235 km'],
])('a distance of %f is formatted as %s', (distanceKm, expectedText) => {
  expect(formatKm(distanceKm)).toBe(expectedText);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('a day count of %i is formatted as %s', (dayCount, expectedText) => {
  expect(formatDayCount(dayCount)).toBe(expectedText);
});

test.each([
  [null, '–'],
  [0, '0'],
  [99_999, '99,999'],
])('an optional count of %p is formatted as %s', (value, expectedText) => {
  expect(formatOptional(value, formatInteger)).toBe(expectedText);
});
