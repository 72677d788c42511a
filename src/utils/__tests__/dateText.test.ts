import { setTimeZone } from '../../../test/timeZone';
import { formatAge, formatDateRange, formatRelativeDate } from '../dateText';

describe.each(['America/Santiago', 'Pacific/Kiritimati'])('in %s', timeZone => {
  beforeAll(() => setTimeZone(timeZone));

  test.each([
    ['2027-09-06', 'Today, Sep 6'],
    ['2027-09-05', 'Yesterday, Sep 5'],
    ['2027-09-04', 'Sat, Sep 4'],
    ['2027-09-07', 'Tue, Sep 7'],
  ])('on September 6, %s is named "%s"', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-09-06')).toBe(expectedText);
  });

  test.each([
    ['2027-09-07', 'today'],
    ['2027-09-06', 'today'],
    ['2027-09-05', 'yesterday'],
    ['2027-08-29', '8 days ago'],
  ])('on September 6, the age of %s is "%s"', (date, expectedText) => {
    expect(formatAge(date, '2027-09-06')).toBe(expectedText);
  });

  test.each([
    ['2027-01-08', '2027-01-08', 'Jan 8, 2027'],
    ['2027-01-01', '2027-03-09', 'Jan 1 – Mar 9, 2027'],
    ['2026-12-31', '2027-03-09', 'Dec 31, 2026 – Mar 9, 2027'],
  ])('the range %s to %s is "%s"', (dateFrom, dateTo, expectedText) => {
    expect(formatDateRange(dateFrom, dateTo)).toBe(expectedText);
  });
});
