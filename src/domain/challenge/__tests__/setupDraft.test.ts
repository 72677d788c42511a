import { buildRecord } from '../../../../test/builders';
import { createSetupDraft } from '../setupDraft';

test('the first setup is empty, with the free buddy', () => {
  expect(createSetupDraft('new', null)).toEqual({
    heightCm: '',
    startWeightKg: '',
    startWaistCm: '',
    goalWeightKg: '',
    durationDays: null,
    buddyId: 'beginner',
  });
});

test('a later setup is prefilled with the height and the last entries', () => {
  const record = buildRecord({
    weights: { 10: 68, 50: 66.4 },
    waists: { 40: 82 },
  });

  expect(createSetupDraft('new', record)).toEqual({
    heightCm: '170',
    startWeightKg: '66.4',
    startWaistCm: '82.0',
    goalWeightKg: '',
    durationDays: null,
    buddyId: 'beginner',
  });
});

test('an edit is prefilled with the setup, not with replaced day-0 entries', () => {
  const record = buildRecord({
    buddyId: 'advanced',
    durationDays: 45,
    weights: { 0: 71 },
    waists: { 0: 86 },
  });

  expect(createSetupDraft('edit', record)).toEqual({
    heightCm: '170',
    startWeightKg: '70.0',
    startWaistCm: '85.0',
    goalWeightKg: '65.0',
    durationDays: 45,
    buddyId: 'advanced',
  });
});
