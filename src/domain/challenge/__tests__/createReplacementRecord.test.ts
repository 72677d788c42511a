import { buildRecord, DEFAULT_SETUP } from '../../../../test/builders';
import { createCheer } from '../../buddy/cheers';
import { toInstant } from '../../calendar';
import { createReplacementRecord } from '../transitions';

function editSetup(changes) {
  const record = buildRecord({ weights: { 0: 69.5 }, waists: { 0: 84 } });
  const cheers = [createCheer(record, '2027-01-08', 'raceYou')];
  const replacement = createReplacementRecord(
    { ...record, cheers },
    { ...DEFAULT_SETUP, ...changes },
    toInstant('2027-01-08', '10:00')
  );
  return {
    weightKg: replacement.weightEntries[0].weightKg,
    waistCm: replacement.waistEntries[0].waistCm,
    cheerCount: replacement.cheers.length,
  };
}

test.each([
  [{ durationDays: 90 }, { weightKg: 69.5, waistCm: 84, cheerCount: 1 }],
  [{ startWeightKg: 71 }, { weightKg: 71, waistCm: 84, cheerCount: 1 }],
  [{ startWaistCm: 86 }, { weightKg: 69.5, waistCm: 86, cheerCount: 1 }],
  [{ buddyId: 'advanced' }, { weightKg: 69.5, waistCm: 84, cheerCount: 0 }],
])('editing %j leaves day 0 with %j', (changes, expectedDay) => {
  expect(editSetup(changes)).toEqual(expectedDay);
});
