import { AuthorizationRequestStatus } from '@kingstinct/react-native-healthkit';
import * as Linking from 'expo-linking';

import { setTimeZone } from '../../../../test/timeZone';
import { createDeviceHealthSource } from '../deviceHealthSource';
import {
  createBucket,
  DISTANCE,
  ENERGY,
  healthKit,
  mockBuckets,
  resetHealthKit,
  STEPS,
} from './healthKitMock';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const queryStatistics = healthKit.queryStatisticsCollectionForQuantity;
const source = createDeviceHealthSource({
  getNow: () => new Date('2026-06-10T12:00+02:00'),
});

async function readSteps(dateFrom: string, dateTo: string) {
  const readings = await source.readActivityDays(dateFrom, dateTo);
  return readings.map(reading => reading.steps);
}

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  resetHealthKit();
});

describe('readActivityDays', () => {
  it('combines the three metrics of a day', async () => {
    mockBuckets({
      [STEPS]: [createBucket('2026-06-10T00:00+02:00', 9000)],
      [ENERGY]: [createBucket('2026-06-10T00:00+02:00', 400.5, 'kcal')],
      [DISTANCE]: [createBucket('2026-06-10T00:00+02:00', 6.25, 'km')],
    });

    expect(await source.readActivityDays('2026-06-10', '2026-06-10')).toEqual([
      { date: '2026-06-10', steps: 9000, activeKcal: 400.5, distanceKm: 6.25 },
    ]);
  });

  it.each([
    [STEPS, 'count'],
    [ENERGY, 'kcal'],
    [DISTANCE, 'km'],
  ])('requests daily sums of %s in %s', async (identifier, unit) => {
    const startDate = new Date('2026-06-08T22:00Z');
    const endDate = new Date('2026-06-10T22:00Z');

    await source.readActivityDays('2026-06-09', '2026-06-10');

    expect(queryStatistics).toHaveBeenCalledWith(
      identifier,
      ['cumulativeSum'],
      startDate,
      { day: 1 },
      { unit, filter: { date: { startDate, endDate } } }
    );
  });

  it('returns null calories when only steps were recorded', async () => {
    mockBuckets({ [STEPS]: [createBucket('2026-06-10T00:00+02:00', 9000)] });

    expect(await source.readActivityDays('2026-06-10', '2026-06-10')).toEqual([
      { date: '2026-06-10', steps: 9000, activeKcal: null, distanceKm: null },
    ]);
  });

  it('returns null for an empty day, which HealthKit omits', async () => {
    mockBuckets({ [STEPS]: [createBucket('2026-06-09T00:00+02:00', 700)] });

    expect(await readSteps('2026-06-09', '2026-06-10')).toEqual([700, null]);
  });

  it('counts a walk at 00:51 on its local date, not its UTC date', async () => {
    mockBuckets({ [STEPS]: [createBucket('2026-06-09T22:00Z', 820)] });

    expect(await readSteps('2026-06-09', '2026-06-10')).toEqual([null, 820]);
  });

  it('keeps a 23-hour day apart from the next day', async () => {
    mockBuckets({
      [STEPS]: [
        createBucket('2026-03-29T00:00+01:00', 2300),
        createBucket('2026-03-30T00:00+02:00', 2400),
      ],
    });

    expect(await readSteps('2026-03-29', '2026-03-30')).toEqual([2300, 2400]);
  });

  it('keeps a 25-hour day apart from the next day', async () => {
    mockBuckets({
      [STEPS]: [
        createBucket('2026-10-25T00:00+02:00', 2500),
        createBucket('2026-10-26T00:00+01:00', 2400),
      ],
    });

    expect(await readSteps('2026-10-25', '2026-10-26')).toEqual([2500, 2400]);
  });

  it('returns null for a day that limited access covers in part', async () => {
    healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({
      [STEPS]: new Date('2026-06-09T18:00+02:00'),
    });
    mockBuckets({
      [STEPS]: [
        createBucket('2026-06-09T00:00+02:00', 40),
        createBucket('2026-06-10T00:00+02:00', 8000),
      ],
    });

    expect(await readSteps('2026-06-09', '2026-06-10')).toEqual([null, 8000]);
  });

  it('does not query a range that precedes limited access', async () => {
    const instant = new Date('2026-06-09T18:00+02:00');
    healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({
      [STEPS]: instant,
      [ENERGY]: instant,
      [DISTANCE]: instant,
    });

    await source.readActivityDays('2026-06-01', '2026-06-02');

    expect(queryStatistics).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it('is granted when one of the last 7 days has steps', async () => {
    mockBuckets({ [STEPS]: [createBucket('2026-06-04T00:00+02:00', 12)] });

    expect(await source.getPermissionStatus()).toBe('granted');
  });

  it('is denied when the newest steps are older than 7 days', async () => {
    mockBuckets({ [STEPS]: [createBucket('2026-06-03T00:00+02:00', 12)] });

    expect(await source.getPermissionStatus()).toBe('denied');
  });

  it('is denied after a refusal, which HealthKit reports as success', async () => {
    expect(await source.requestPermission()).toBe('denied');
  });

  it('is unavailable on a device without health data', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await source.getPermissionStatus()).toBe('unavailable');
  });

  it('is requested for reading only', async () => {
    await source.requestPermission();

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [STEPS, ENERGY, DISTANCE],
    });
  });
});

describe('before the permission prompt', () => {
  beforeEach(() => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(
      AuthorizationRequestStatus.shouldRequest
    );
  });

  it('reports denied without a query', async () => {
    expect(await source.getPermissionStatus()).toBe('denied');
    expect(queryStatistics).not.toHaveBeenCalled();
  });

  it('rejects a read', async () => {
    await expect(readSteps('2026-06-10', '2026-06-10')).rejects.toThrow(
      'requires a prior requestPermission()'
    );
  });
});

describe('on a locked phone', () => {
  const error = new Error('Protected health data is inaccessible');

  beforeEach(() => queryStatistics.mockRejectedValue(error));

  it('rejects a read', async () => {
    await expect(readSteps('2026-06-10', '2026-06-10')).rejects.toBe(error);
  });

  it('rejects instead of reporting denied', async () => {
    await expect(source.getPermissionStatus()).rejects.toBe(error);
  });
});

describe('openSettings', () => {
  it('opens the Health app', async () => {
    await source.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });

  it('opens Settings when the Health app cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

    await source.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
