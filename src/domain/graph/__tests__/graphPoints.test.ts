import {
  buildActivityDay,
  buildMatchContext,
  buildMatchRecord,
} from '../../../../test/builders';
import { listChallengeDays } from '../../match/challengeDays';
import { listGraphPoints } from '../graphPoints';

const record = buildMatchRecord(
  [buildActivityDay(0, { steps: 0 }), buildActivityDay(3, { steps: 700 }, 3)],
  { weights: { 2: 69.5 }, waists: { 3: 84 } }
);

function listPoints(dayIndex, metric, range) {
  const days = listChallengeDays(record, buildMatchContext(dayIndex));
  return listGraphPoints(record, days, metric, range);
}

test.each([
  ['weight', [70, null, 69.5, null]],
  ['waist', [85, null, null, 84]],
  ['steps', [0, null, null, 700]],
])('a missing %s value is null, not zero', (metric, expectedValues) => {
  const points = listPoints(3, metric, 'whole');

  expect(points.map(point => point.userValue)).toEqual(expectedValues);
});

test.each([
  ['weight', 65],
  ['waist', 82],
  ['steps', 5000],
])('the buddy’s %s series ends at %i', (metric, expectedValue) => {
  expect(listPoints(60, metric, 'whole').at(-1).buddyValue).toBe(expectedValue);
});

test.each([
  ['recent', 0, 1, '2027-01-08', '2027-01-08'],
  ['recent', 5, 6, '2027-01-08', '2027-01-13'],
  ['recent', 20, 14, '2027-01-15', '2027-01-28'],
  ['recent', 400, 14, '2027-02-24', '2027-03-09'],
  ['whole', 20, 21, '2027-01-08', '2027-01-28'],
  ['whole', 400, 61, '2027-01-08', '2027-03-09'],
])(
  'the %s range on day %i has %i points, from %s to %s',
  (range, dayIndex, pointCount, dateFrom, dateTo) => {
    const dates = listPoints(dayIndex, 'weight', range).map(
      point => point.date
    );

    expect(dates).toHaveLength(pointCount);
    expect([dates.at(0), dates.at(-1)]).toEqual([dateFrom, dateTo]);
  }
);
