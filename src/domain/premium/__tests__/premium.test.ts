import { getValidPlan } from '../entitlement';
import {
  canChooseBuddy,
  canViewGraphRange,
  selectVisibleHistory,
} from '../gates';
import { getYearlySavingPercent } from '../plans';

describe.each([
  {
    tier: 'free',
    buddyIds: ['beginner'],
    ranges: ['recent'],
    history: ['latest'],
  },
  {
    tier: 'premium',
    buddyIds: ['beginner', 'standard', 'advanced'],
    ranges: ['recent', 'whole'],
    history: ['latest', 'older'],
  },
])('a $tier user', ({ tier, buddyIds, ranges, history }) => {
  const isPremium = tier === 'premium';

  test(`can choose the buddies: ${buddyIds}`, () => {
    expect(
      ['beginner', 'standard', 'advanced'].filter(id =>
        canChooseBuddy(id, isPremium)
      )
    ).toEqual(buddyIds);
  });

  test(`can view the graph ranges: ${ranges}`, () => {
    expect(
      ['recent', 'whole'].filter(range => canViewGraphRange(range, isPremium))
    ).toEqual(ranges);
  });

  test(`sees the past challenges: ${history}`, () => {
    expect(selectVisibleHistory(['latest', 'older'], isPremium)).toEqual(
      history
    );
  });
});

test.each([
  ['2027-01-15T09:00:00Z', 'yearly'],
  ['2027-01-15T09:00:01Z', null],
  ['2027-01-07T09:00:00Z', 'yearly'],
  ['2026-01-08T09:00:00Z', null],
])('at %s, a plan cached on January 8 at 09:00 is %p', (now, expectedPlan) => {
  const entitlement = {
    plan: 'yearly',
    checkedAt: Date.parse('2027-01-08T09:00:00Z'),
  };

  expect(getValidPlan(entitlement, new Date(now))).toBe(expectedPlan);
});

test.each([
  [2_990_000, 19_990_000, 44],
  [1_000_000, 6_000_000, 50],
  [1_000_000, 6_010_000, 49],
  [1_000_000, 11_990_000, null],
  [1_000_000, 13_000_000, null],
  [0, 0, null],
])(
  '%i micros monthly against %i yearly saves %p percent',
  (monthlyMicros, yearlyMicros, expected) => {
    const products = [
      { plan: 'monthly', priceMicros: monthlyMicros },
      { plan: 'yearly', priceMicros: yearlyMicros },
    ];

    expect(getYearlySavingPercent(products)).toBe(expected);
  }
);

test('no saving is claimed without a monthly price', () => {
  expect(
    getYearlySavingPercent([{ plan: 'yearly', priceMicros: 1 }])
  ).toBeNull();
});
