import * as HealthKit from '@kingstinct/react-native-healthkit';

export const STEPS = 'HKQuantityTypeIdentifierStepCount';
export const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
export const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';

type Bucket = HealthKit.QueryStatisticsResponse;

export const healthKit = jest.mocked(HealthKit);

/** `startTime` is an ISO 8601 instant. The bucket lasts one calendar day. */
export function createBucket(
  startTime: string,
  quantity: number,
  unit = 'count'
): Bucket {
  const endDate = new Date(startTime);
  endDate.setDate(endDate.getDate() + 1);
  return {
    startDate: new Date(startTime),
    endDate,
    sumQuantity: { unit, quantity },
    sources: [],
  };
}

export function mockBuckets(
  buckets: Partial<Record<HealthKit.QuantityTypeIdentifier, Bucket[]>>
): void {
  healthKit.queryStatisticsCollectionForQuantity.mockImplementation(
    async identifier => buckets[identifier] ?? []
  );
}

/** An iPhone with no data, on which the permission prompt has been answered. */
export function resetHealthKit(): void {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.unnecessary
  );
  healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({});
  healthKit.requestAuthorization.mockResolvedValue(true);
  mockBuckets({});
}
