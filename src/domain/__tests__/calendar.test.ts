import { buildRecord } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone';
import {
  addCalendarDays,
  countDaysBetween,
  getDayPeriod,
  isWeekendDate,
  listDates,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../calendar';
import { getCurrentStreak, getLongestStreak } from '../challenge/streak';

const MILLISECONDS_PER_HOUR = 3_600_000;
const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, index + 1)).toISOString().slice(0, 10)
);

describe.each([
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'UTC',
  'Europe/Berlin',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s', timeZone => {
  beforeAll(() => setTimeZone(timeZone));

  test('a year lists each date once', () => {
    expect(listDates('2027-01-01', '2027-12-31')).toEqual(DATES_OF_2027);
  });

  test('consecutive dates are one day apart', () => {
    const dayCounts = DATES_OF_2027.slice(1).map((date, index) =>
      countDaysBetween(DATES_OF_2027[index], date)
    );

    expect(new Set(dayCounts)).toEqual(new Set([1]));
  });

  test.each(['00:00', '23:59'])('%s belongs to its own date', time => {
    const dates = DATES_OF_2027.map(date => toLocalDate(toInstant(date, time)));

    expect(dates).toEqual(DATES_OF_2027);
  });

  test('the weekend is Saturday and Sunday', () => {
    const week = listDates('2027-09-01', '2027-09-07');

    expect(week.filter(isWeekendDate)).toEqual(['2027-09-04', '2027-09-05']);
  });

  test('a streak continues across daylight saving changes', () => {
    const entries = DATES_OF_2027.map(date => ({ date }));

    expect(getCurrentStreak(entries, '2027-12-31')).toBe(365);
    expect(getLongestStreak(entries)).toBe(365);
  });

  test('a seed generates the same buddy as in UTC', () => {
    const setup = { buddyId: 'standard', durationDays: 90 };
    const { buddyDays } = buildRecord(setup);
    setTimeZone('UTC');

    expect(buddyDays).toEqual(buildRecord(setup).buddyDays);
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-14', 23],
  ['America/Los_Angeles', '2027-11-07', 25],
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2027-09-05', 23],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
])('in %s, %s lasts %f hours', (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);
  const durationMs = toInstant(addCalendarDays(date, 1)) - toInstant(date);

  expect(durationMs / MILLISECONDS_PER_HOUR).toBe(expectedHours);
});

test.each([
  ['America/Santiago', '2027-09-05'],
  ['Asia/Beirut', '2027-03-28'],
])('in %s, %s has no midnight and starts at 01:00', (timeZone, date) => {
  setTimeZone(timeZone);

  expect(toLocalTime(toInstant(date))).toBe('01:00');
});

test.each([
  ['Pacific/Pago_Pago', '2027-01-07'],
  ['UTC', '2027-01-08'],
  ['Pacific/Kiritimati', '2027-01-09'],
])('in %s, 10:30 UTC on January 8 is on %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date('2027-01-08T10:30Z'))).toBe(expectedDate);
});

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test('a reversed range has no dates', () => {
  expect(listDates('2027-01-08', '2027-01-01')).toEqual([]);
});

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['09:00', 'day'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('%s is in the %s period', (time, expectedPeriod) => {
  expect(getDayPeriod(toInstant('2027-01-08', time))).toBe(expectedPeriod);
});
