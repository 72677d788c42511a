import AsyncStorage from '@react-native-async-storage/async-storage';

import { getFirstReadableDate } from '../healthConnectHistory';

beforeEach(() => AsyncStorage.clear());

describe('getFirstReadableDate', () => {
  it('stays 29 days before the first read as time passes', async () => {
    await getFirstReadableDate('2026-04-10');

    expect(await getFirstReadableDate('2026-08-01')).toBe('2026-03-12');
  });

  it('restarts after all data has been deleted', async () => {
    await getFirstReadableDate('2026-04-10');
    await AsyncStorage.clear();

    expect(await getFirstReadableDate('2026-08-01')).toBe('2026-07-03');
  });

  it('recovers from a first read with the clock set ahead', async () => {
    await getFirstReadableDate('2030-01-01');

    expect(await getFirstReadableDate('2026-04-10')).toBe('2026-03-12');
  });
});
