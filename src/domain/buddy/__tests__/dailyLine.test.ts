import * as fc from 'fast-check';

import {
  buildDailyWeights,
  buildRecord,
  getDateOfDay,
} from '../../../../test/builders';
import { addDueLines } from '../../challenge/transitions';
import { assignLineKeys, getDailyLine } from '../dailyLine';
import { BUDDY_IDS } from '../types';
import { BUDDY_VOICES } from '../voices';

const { dailyLines, greetings } = BUDDY_VOICES.beginner;

function listReachedDays(recordOptions, dayIndex) {
  const record = addDueLines(
    buildRecord(recordOptions),
    getDateOfDay(dayIndex)
  );
  return record.buddyDays.slice(0, dayIndex + 1);
}

test('day 0 has a greeting', () => {
  const [day] = buildRecord().buddyDays;

  expect(Object.values(greetings)).toContain(getDailyLine('beginner', day));
});

test('a future day has no line', () => {
  expect(getDailyLine('beginner', buildRecord().buddyDays[1])).toBeNull();
});

test('only reached days without a line get one', () => {
  const days = assignLineKeys(buildRecord(), '2027-01-10');

  expect(days.map(day => day.date)).toEqual(['2027-01-09', '2027-01-10']);
});

test.each([
  ['a loss', 'falling', { weights: { 4: 69 } }],
  ['a gain', 'notFalling', { weights: { 4: 71 } }],
  ['a rapid loss', 'notFalling', { weights: { 4: 65 } }],
  [
    'a weight below BMI 18.5',
    'notFalling',
    { startWeightKg: 55, goalWeightKg: 54, weights: { 4: 53.4 } },
  ],
])('after %s, the line is from the %s pool', (_, trend, recordOptions) => {
  const day = listReachedDays(recordOptions, 5).at(-1);

  expect(Object.values(dailyLines[day.mood][trend])).toContain(
    getDailyLine('beginner', day)
  );
});

test('a pool is exhausted before one of its lines repeats', () => {
  const poolKeys = Object.keys(dailyLines.steady.notFalling);
  const usedKeys = listReachedDays({ durationDays: 180 }, 60)
    .slice(1)
    .filter(day => day.mood === 'steady')
    .map(day => day.lineKey);

  expect(usedKeys.slice(0, poolKeys.length).sort()).toEqual(poolKeys.sort());
});

test('days assigned after an absence get the same lines as with daily opens', () => {
  const weights = { 2: 69, 9: 71, 15: 68 };
  let record = buildRecord({ weights });
  for (let dayIndex = 1; dayIndex <= 60; dayIndex += 1) {
    record = addDueLines(record, getDateOfDay(dayIndex));
  }

  expect(listReachedDays({ weights }, 60)).toEqual(record.buddyDays);
});

describe.each(BUDDY_IDS)('the %s buddy', buddyId => {
  const slackingPools = Object.values(
    BUDDY_VOICES[buddyId].dailyLines.slacking
  );
  // A drift without noise holds one trend; noise switches it at arbitrary days.
  const weightsArbitrary = fc
    .tuple(
      fc.constantFrom(-0.05, 0, 0.05),
      fc.constantFrom(0, 0.1, 0.5),
      fc.array(fc.integer({ min: -5, max: 5 }), {
        minLength: 181,
        maxLength: 181,
      })
    )
    .map(([driftKg, noiseKg, noiseFactors]) =>
      buildDailyWeights(
        180,
        index => 70 + driftKg * index + noiseKg * noiseFactors[index]
      )
    );
  const optionsArbitrary = fc.record({
    buddyId: fc.constant(buddyId),
    seed: fc.nat(),
    durationDays: fc.integer({ min: 28, max: 180 }),
    weights: weightsArbitrary,
  });

  function isRepeatedEarly(line, index, lines) {
    const recentLines = lines.slice(Math.max(0, index - 13), index);
    const isSlackingPoolExhausted = slackingPools
      .map(Object.values)
      .find(pool => pool.includes(line))
      ?.every(poolLine => recentLines.includes(poolLine));
    return recentLines.includes(line) && !isSlackingPoolExhausted;
  }

  test('repeats no line within 14 days, short of exhausting a slacking pool', () => {
    const property = fc.property(optionsArbitrary, options => {
      const lines = listReachedDays(options, 180).map(day =>
        getDailyLine(buddyId, day)
      );

      expect(lines).not.toContain(null);
      expect(lines.filter(isRepeatedEarly)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
