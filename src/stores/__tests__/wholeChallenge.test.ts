import { DEFAULT_SETUP } from '../../../test/builders';
import {
  createDevice,
  launchRuntime,
  setHealthReadings,
} from '../../../test/device';
import { buildEntry, getRecord, listMatchResults } from './storeHelpers';

// Mochi walks 1,500 to 6,000 steps, so these results hold for any seed.
const WINNING_DAY = { steps: 9000, activeKcal: 400, distanceKm: 6 };
const LOSING_DAY = { steps: 1000, activeKcal: 30, distanceKm: 0.5 };
const MORNING = { steps: 100, activeKcal: 4, distanceKm: 0.1 };

const LOSING_DAY_INDEXES = [2, 9, 16];
const UNLOGGED_DAY_INDEXES = [3, 6];
const AWAY_DAY_INDEXES = [10, 11, 12, 13, 14, 15, 16];
const REVOCATION_DAY_INDEX = 24;
const WAISTS = { 7: 84.5, 21: 83.5, 28: 83 };

async function playMorning(device, dayIndex) {
  device.setClock(dayIndex);
  setHealthReadings(device, {
    [dayIndex - 1]: LOSING_DAY_INDEXES.includes(dayIndex - 1)
      ? LOSING_DAY
      : WINNING_DAY,
    [dayIndex]: MORNING,
  });
  if (dayIndex === REVOCATION_DAY_INDEX) {
    device.healthSource.permission = 'denied';
  }
  if (AWAY_DAY_INDEXES.includes(dayIndex)) return;

  const { actions } = await launchRuntime(device);
  if (UNLOGGED_DAY_INDEXES.includes(dayIndex)) return;
  await actions.saveEntry(
    buildEntry(dayIndex, (700 - dayIndex) / 10, WAISTS[dayIndex])
  );
}

test('28 days with missed entries, a week away and revoked access end in the right figures', async () => {
  const device = await createDevice();
  const firstRuntime = await launchRuntime(device);
  await firstRuntime.actions.completeOnboarding();
  await firstRuntime.actions.startChallenge({
    ...DEFAULT_SETUP,
    goalWeightKg: 67,
    durationDays: 28,
  });

  for (let dayIndex = 1; dayIndex <= 28; dayIndex += 1) {
    await playMorning(device, dayIndex);
  }
  const deadlineRuntime = await launchRuntime(device);
  await deadlineRuntime.actions.finishChallenge();
  device.setClock(40);
  const { stores } = await launchRuntime(device);

  // The user lost 2.8 kg and 2.0 cm; the buddy lost 3.0 kg and 1.8 cm.
  expect(getRecord(stores).finalResult).toEqual({
    weightWinner: 'buddy',
    waistWinner: 'user',
    overall: 'draw',
    daysLogged: 20,
    longestStreak: 12,
    totalDistanceKm: 121.6,
    daysWon: 20,
  });
  expect(listMatchResults(stores)).toEqual([
    ...['win', 'win', 'lose', 'win', 'win', 'win', 'win'],
    ...['win', 'win', 'lose', 'win', 'win', 'win', 'win'],
    ...['win', 'win', 'lose', 'win', 'win', 'win', 'win'],
    ...['win', 'win', 'no-data', 'no-data', 'no-data', 'no-data', 'no-data'],
    'no-data',
  ]);
});
