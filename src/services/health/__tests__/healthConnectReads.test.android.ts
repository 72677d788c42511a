import AsyncStorage from '@react-native-async-storage/async-storage';

import { setTimeZone } from '../../../../test/timeZone';
import { createDeviceHealthSource } from '../deviceHealthSource';
import {
  createDistanceBucket,
  createEnergyBucket,
  createStepsBucket,
  healthConnect,
  mockBuckets,
  mockGrantedTypes,
  resetHealthConnect,
} from './healthConnectMock';

jest.mock('react-native-health-connect');

const source = createDeviceHealthSource({
  getNow: () => new Date('2026-04-10T00:55+02:00'),
});

async function readSteps(dateFrom: string, dateTo = dateFrom) {
  const readings = await source.readActivityDays(dateFrom, dateTo);
  return readings.map(reading => reading.steps);
}

function listRequests() {
  return healthConnect.aggregateGroupByPeriod.mock.calls.map(
    ([request]) => request
  );
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  resetHealthConnect();
  await AsyncStorage.clear();
});

describe('readActivityDays', () => {
  it('combines the three metrics of a day in kcal and km', async () => {
    mockBuckets({
      Steps: [createStepsBucket('2026-04-09', 9000)],
      ActiveCaloriesBurned: [createEnergyBucket('2026-04-09', 400.5)],
      Distance: [createDistanceBucket('2026-04-09', 6250)],
    });

    expect(await source.readActivityDays('2026-04-09', '2026-04-09')).toEqual([
      { date: '2026-04-09', steps: 9000, activeKcal: 400.5, distanceKm: 6.25 },
    ]);
  });

  it('returns null calories when only steps were recorded', async () => {
    mockBuckets({
      Steps: [createStepsBucket('2026-04-09', 9000)],
      ActiveCaloriesBurned: [createEnergyBucket('2026-04-09', 0, [])],
    });

    expect(await source.readActivityDays('2026-04-09', '2026-04-09')).toEqual([
      { date: '2026-04-09', steps: 9000, activeKcal: null, distanceKm: null },
    ]);
  });

  it('returns null for an empty day, which arrives as 0', async () => {
    mockBuckets({ Steps: [createStepsBucket('2026-04-09', 0, [])] });

    expect(await readSteps('2026-04-09')).toEqual([null]);
  });

  it('keeps a recorded 0', async () => {
    mockBuckets({ Steps: [createStepsBucket('2026-04-09', 0)] });

    expect(await readSteps('2026-04-09')).toEqual([0]);
  });

  it('keeps a total that has no data origins', async () => {
    mockBuckets({ Steps: [createStepsBucket('2026-04-09', 4200, [])] });

    expect(await readSteps('2026-04-09')).toEqual([4200]);
  });

  it('counts a walk at 00:51 on its local date, not its UTC date', async () => {
    mockBuckets({ Steps: [createStepsBucket('2026-04-10', 820)] });

    expect(await readSteps('2026-04-09', '2026-04-10')).toEqual([null, 820]);
  });

  it.each([
    [23, '2026-03-29', '2026-03-28T23:00:00.000Z', '2026-03-29T22:00:00.000Z'],
    [25, '2026-10-25', '2026-10-24T22:00:00.000Z', '2026-10-25T23:00:00.000Z'],
  ])(
    'requests a %i-hour day as one period',
    async (_, date, startTime, endTime) => {
      await readSteps(date);

      expect(listRequests()[0]).toEqual({
        recordType: 'Steps',
        timeRangeFilter: { operator: 'between', startTime, endTime },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
    }
  );

  it('discards a bucket that does not start at midnight', async () => {
    mockBuckets({
      Steps: [
        {
          ...createStepsBucket('2026-04-09', 9000),
          startTime: '2026-04-09T07:00',
          endTime: '2026-04-10T07:00',
        },
      ],
    });

    expect(await readSteps('2026-04-09')).toEqual([null]);
  });

  it('requests only the granted types', async () => {
    mockGrantedTypes(['Steps', 'Distance']);

    await readSteps('2026-04-09');

    expect(listRequests().map(request => request.recordType)).toEqual([
      'Steps',
      'Distance',
    ]);
  });

  it('reads 181 days with three requests', async () => {
    expect(await readSteps('2026-04-10', '2026-10-07')).toHaveLength(181);
    expect(listRequests()).toHaveLength(3);
  });

  it('starts no earlier than 29 days before the first read', async () => {
    await readSteps('2026-01-01', '2026-04-10');

    expect(listRequests()[0]?.timeRangeFilter).toMatchObject({
      startTime: '2026-03-11T23:00:00.000Z',
    });
  });

  it('does not request a range that precedes the readable history', async () => {
    expect(await readSteps('2026-01-01', '2026-01-02')).toEqual([null, null]);
    expect(listRequests()).toEqual([]);
  });

  it('rejects when access to steps has been revoked', async () => {
    mockGrantedTypes(['Distance']);

    await expect(readSteps('2026-04-09')).rejects.toThrow(
      'requires read access to Steps'
    );
  });

  it('rejects when the request for one metric fails', async () => {
    const error = Object.assign(new Error('API call quota exceeded'), {
      code: 'SERVICE_UNAVAILABLE',
    });
    mockBuckets({ ActiveCaloriesBurned: error });

    await expect(readSteps('2026-04-09')).rejects.toBe(error);
  });
});
