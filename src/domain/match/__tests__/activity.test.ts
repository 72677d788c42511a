import {
  buildActivityDay,
  buildMatchRecord,
  getDateOfDay,
} from '../../../../test/builders';
import { toInstant } from '../../calendar';
import {
  getFinalKcal,
  getFinalSteps,
  listDatesToSync,
  mergeReadings,
} from '../activity';

describe('a sync of a 60-day challenge', () => {
  function buildFinalDays(dayCount) {
    return Array.from({ length: dayCount }, (_, dayIndex) =>
      buildActivityDay(dayIndex, { steps: 6000 })
    );
  }

  test.each([
    [-5, 0, [0]],
    [0, 0, [0]],
    [2, 2, [0, 1, 2]],
    [20, 20, [17, 18, 19, 20]],
    [15, 5, [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]],
    [62, 61, [59, 60]],
    [400, 58, [58, 59, 60]],
    [400, 61, []],
  ])(
    'on day %i with %i final days reads days %j',
    (dayIndex, finalDayCount, expectedIndexes) => {
      const record = buildMatchRecord(buildFinalDays(finalDayCount));

      expect(listDatesToSync(record, getDateOfDay(dayIndex))).toEqual(
        expectedIndexes.map(getDateOfDay)
      );
    }
  );

  test('reads an old day that was last read before it ended', () => {
    const days = buildFinalDays(20).with(
      4,
      buildActivityDay(4, { steps: 500 }, 4)
    );

    expect(listDatesToSync(buildMatchRecord(days), getDateOfDay(20))).toEqual(
      [4, 17, 18, 19, 20].map(getDateOfDay)
    );
  });
});

describe('merging a reading on the next day', () => {
  const storedDay = buildActivityDay(
    0,
    { steps: 500, activeKcal: 20, distanceKm: 0.4 },
    0
  );

  function mergeValues(storedDays, values) {
    const reading = {
      date: '2027-01-08',
      steps: null,
      activeKcal: null,
      distanceKm: null,
      ...values,
    };
    return mergeReadings(storedDays, [reading], toInstant('2027-01-09'));
  }

  test('an empty reading stores nothing', () => {
    expect(mergeValues([storedDay], {})).toEqual([]);
  });

  test('a missing value is stored as null', () => {
    expect(mergeValues([], { steps: 9000 })).toMatchObject([
      { steps: 9000, activeKcal: null, distanceKm: null },
    ]);
  });

  test('a missing value keeps the stored value', () => {
    expect(mergeValues([storedDay], { steps: 9000 })).toMatchObject([
      { steps: 9000, activeKcal: 20, distanceKm: 0.4 },
    ]);
  });

  test('a recorded zero replaces the stored value', () => {
    expect(mergeValues([storedDay], { steps: 0 })).toMatchObject([
      { steps: 0 },
    ]);
  });

  test.each([
    [{ steps: 9000 }, [9000, null]],
    [{ activeKcal: 400 }, [null, 400]],
  ])('only the value in %j becomes final', (values, expectedValues) => {
    const [day] = mergeValues([storedDay], values);

    expect([getFinalSteps(day), getFinalKcal(day)]).toEqual(expectedValues);
  });
});
