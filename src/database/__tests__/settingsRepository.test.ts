import AsyncStorage from '@react-native-async-storage/async-storage';

import { readFixture } from '../../../test/fixtures/loadFixtures';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { readSettings } from '../settingsRepository';

test('settings stored by version 1 are read whole', async () => {
  await AsyncStorage.setItem('settings', readFixture('settings-v1.json'));

  expect(await readSettings()).toMatchObject({
    disclaimerAcceptedAt: 1799398800000,
    isOnboardingComplete: true,
    reminderTime: '07:30',
    furColor: 'ginger',
    lastOpenDate: '2027-02-27',
    lastRecapDate: '2027-02-26',
  });
});

test('a setting that was never stored has its default', async () => {
  await AsyncStorage.setItem('settings', '{"furColor":"cream"}');

  expect(await readSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    furColor: 'cream',
  });
});

test.each(['', '{"furColor":', 'null'])(
  'the malformed value %p gives the defaults',
  async json => {
    await AsyncStorage.setItem('settings', json);

    expect(await readSettings()).toEqual(DEFAULT_SETTINGS);
  }
);

test('a failed read rejects, so that stored settings are not overwritten', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'));

  await expect(readSettings()).rejects.toThrow('Read failed');
});
