import * as HealthConnect from 'react-native-health-connect';

import { addCalendarDays } from '../../../domain/calendar';

type RecordType = 'Steps' | 'ActiveCaloriesBurned' | 'Distance';
type Bucket<Type extends RecordType> =
  HealthConnect.AggregationGroupResult<Type>;

export const healthConnect = jest.mocked(HealthConnect);

/** The library formats bounds with LocalDateTime.toString(): no offset. */
function getBucketBounds(date: string) {
  return {
    startTime: `${date}T00:00`,
    endTime: `${addCalendarDays(date, 1)}T00:00`,
  };
}

export function createStepsBucket(
  date: string,
  stepCount: number,
  dataOrigins = ['android']
): Bucket<'Steps'> {
  return {
    ...getBucketBounds(date),
    result: { COUNT_TOTAL: stepCount, dataOrigins },
  };
}

export function createEnergyBucket(
  date: string,
  kcal: number,
  dataOrigins = ['com.example.watch']
): Bucket<'ActiveCaloriesBurned'> {
  const energy = {
    inCalories: kcal * 1000,
    inKilocalories: kcal,
    inJoules: kcal * 4184,
    inKilojoules: kcal * 4.184,
  };
  return {
    ...getBucketBounds(date),
    result: { ACTIVE_CALORIES_TOTAL: energy, dataOrigins },
  };
}

export function createDistanceBucket(
  date: string,
  meters: number
): Bucket<'Distance'> {
  const length = {
    inMeters: meters,
    inKilometers: meters / 1000,
    inMiles: meters / 1609.344,
    inFeet: meters / 0.3048,
    inInches: meters / 0.0254,
  };
  return {
    ...getBucketBounds(date),
    result: { DISTANCE: length, dataOrigins: ['com.example.watch'] },
  };
}

export function mockBuckets(buckets: {
  [Type in RecordType]?: Bucket<Type>[] | Error;
}): void {
  healthConnect.aggregateGroupByPeriod.mockImplementation(
    async ({ recordType }) => {
      const response = buckets[recordType as RecordType] ?? [];
      if (response instanceof Error) throw response;
      return response;
    }
  );
}

export function mockGrantedTypes(recordTypes: RecordType[]): void {
  const permissions = recordTypes.map(
    (recordType): HealthConnect.Permission => ({
      accessType: 'read',
      recordType,
    })
  );
  healthConnect.getGrantedPermissions.mockResolvedValue(permissions);
  healthConnect.requestPermission.mockResolvedValue(permissions);
}

/** An installed Health Connect with no data and every type granted. */
export function resetHealthConnect(): void {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(
    HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE
  );
  healthConnect.initialize.mockResolvedValue(true);
  mockGrantedTypes(['Steps', 'ActiveCaloriesBurned', 'Distance']);
  mockBuckets({});
}
