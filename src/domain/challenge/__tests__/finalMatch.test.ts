import {
  buildActivityDay,
  buildMatchContext,
  buildMatchRecord,
  buildRecord,
} from '../../../../test/builders';
import { scoreWaistBout, scoreWeightBout } from '../finalMatch';
import { abandonRecord, finishRecord } from '../transitions';

function getFinalResult(record) {
  return finishRecord(record, buildMatchContext(60)).finalResult;
}

// The buddy finishes at 65 kg and 82 cm.
test.each([
  ['user', 'user', 'win', 64, 81],
  ['user', 'tie', 'win', 64, 82],
  ['user', 'buddy', 'draw', 64, 83],
  ['tie', 'user', 'win', 65, 81],
  ['tie', 'tie', 'draw', 65, 82],
  ['tie', 'buddy', 'lose', 65, 83],
  ['buddy', 'user', 'draw', 66, 81],
  ['buddy', 'tie', 'lose', 66, 82],
  ['buddy', 'buddy', 'lose', 66, 83],
])(
  'weight: %s and waist: %s has the verdict %s',
  (weightWinner, waistWinner, overall, weightKg, waistCm) => {
    const record = buildRecord({
      weights: { 60: weightKg },
      waists: { 60: waistCm },
    });

    expect(getFinalResult(record)).toMatchObject({
      weightWinner,
      waistWinner,
      overall,
    });
  }
);

describe('the weight bout', () => {
  test('compares the percentage lost by the last entry', () => {
    const record = buildRecord({
      goalWeightKg: 66.5,
      weights: { 40: 64, 55: 65.8 },
    });

    expect(scoreWeightBout(record)).toEqual({
      userValue: 6,
      buddyValue: 5,
      winner: 'user',
    });
  });

  // 0.1 kg is exactly 0.1 percentage points of 100 kg, and less of any more.
  test.each([
    [100, 95, 94.9, 'user'],
    [100, 95, 95.1, 'buddy'],
    [100.1, 95, 94.9, 'tie'],
    [100.1, 95, 95.1, 'tie'],
    [200, 190, 190.2, 'buddy'],
    [300, 280, 280.2, 'tie'],
  ])(
    'from %f kg, the buddy’s %f against the user’s %f has the winner %s',
    (startWeightKg, goalWeightKg, weightKg, expectedWinner) => {
      const record = buildRecord({
        startWeightKg,
        goalWeightKg,
        weights: { 60: weightKg },
      });

      expect(scoreWeightBout(record).winner).toBe(expectedWinner);
    }
  );
});

describe('the waist bout', () => {
  test.each([
    [83, 2, 'user'],
    [83.1, 1.9, 'tie'],
    [83.2, 1.8, 'buddy'],
  ])(
    '%f cm, a reduction of %f against 1.9, has the winner %s',
    (waistCm, userValue, winner) => {
      const record = buildRecord({
        buddyId: 'advanced',
        goalWeightKg: 68.1,
        waists: { 1: 70, 50: waistCm },
      });

      expect(scoreWaistBout(record)).toEqual({
        userValue,
        buddyValue: 1.9,
        winner,
      });
    }
  );

  test('is forfeited without an entry after the start date', () => {
    expect(scoreWaistBout(buildRecord({ waists: { 0: 70 } }))).toEqual({
      userValue: null,
      buddyValue: 3,
      winner: 'buddy',
    });
  });
});

test('the result holds the process figures', () => {
  const record = buildMatchRecord(
    [
      buildActivityDay(0, { steps: 9000, distanceKm: 6.14 }),
      buildActivityDay(1, { steps: 1000, distanceKm: 0.74 }),
      buildActivityDay(2, { steps: 9000 }),
    ],
    { weights: { 2: 70, 3: 70, 4: 70, 9: 69 } }
  );

  expect(getFinalResult(record)).toMatchObject({
    daysLogged: 5,
    longestStreak: 3,
    totalDistanceKm: 6.9,
    daysWon: 2,
  });
});

test('an unrecorded distance is null, not zero', () => {
  expect(getFinalResult(buildRecord()).totalDistanceKm).toBeNull();
});

test('a challenge cannot finish before its deadline', () => {
  expect(() => finishRecord(buildRecord(), buildMatchContext(59))).toThrow(
    'today (2027-03-08) precedes deadline (2027-03-09)'
  );
});

test('an abandoned challenge has an end date and no bouts', () => {
  expect(abandonRecord(buildRecord(), buildMatchContext(5))).toMatchObject({
    challenge: { status: 'abandoned', endDate: '2027-01-13' },
    finalResult: null,
  });
});

test.each([
  [-2, {}, '2027-01-08'],
  [90, {}, '2027-03-09'],
  [3, { 5: 69 }, '2027-01-13'],
])(
  'abandoning on day %i with the entries %j ends on %s',
  (dayIndex, weights, expectedDate) => {
    const record = abandonRecord(
      buildRecord({ weights }),
      buildMatchContext(dayIndex)
    );

    expect(record.challenge.endDate).toBe(expectedDate);
  }
);
