import {
  AuthorizationRequestStatus,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import * as Linking from 'expo-linking';

import {
  addCalendarDays,
  listDates,
  type LocalDate,
  toInstant,
  toLocalDate,
} from '../../domain/calendar';
import type { ActivityReading } from '../../domain/match/types';
import type { Clock } from '../clock/Clock';
import {
  type DailyTotals,
  getQueryRange,
  toActivityReadings,
} from './dailyTotals';
import type { HealthPermission, HealthSource } from './HealthSource';

// Without `unit`, HealthKit answers in the user's preferred unit, such as miles.
const METRICS = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  activeKcal: {
    identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned',
    unit: 'kcal',
  },
  distanceKm: {
    identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
    unit: 'km',
  },
} as const;

type Metric = (typeof METRICS)[keyof typeof METRICS];

const AUTHORIZATION_REQUEST = {
  toRead: Object.values(METRICS).map(metric => metric.identifier),
};
const STATUS_WINDOW_DAYS = 7;
const HEALTH_APP_URL = 'x-apple-health://';

/** A query that precedes the authorization request can crash the app. */
async function hasRequestedAuthorization(): Promise<boolean> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return status === AuthorizationRequestStatus.unnecessary;
}

async function readDailyTotals(
  { identifier, unit }: Metric,
  dateFrom: LocalDate,
  dateTo: LocalDate
): Promise<DailyTotals> {
  const totals: DailyTotals = new Map();

  // A day that limited access covers only in part would be undercounted.
  const earliestDates = await getEarliestAuthorizedSampleDates([identifier]);
  const earliestInstant = earliestDates[identifier];
  const firstReadableDate = listDates(dateFrom, dateTo).find(
    date => !earliestInstant || toInstant(date) >= earliestInstant
  );
  if (!firstReadableDate) return totals;

  // Statistics de-duplicate phone and watch; summed samples would not.
  const range = getQueryRange(firstReadableDate, dateTo);
  const buckets = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    range.startDate,
    { day: 1 },
    { unit, filter: { date: range } }
  );
  for (const { startDate, sumQuantity } of buckets) {
    if (!startDate || !sumQuantity) continue;
    const date = toLocalDate(startDate);
    if (date >= firstReadableDate && date <= dateTo) {
      totals.set(date, sumQuantity.quantity);
    }
  }
  return totals;
}

async function readActivityDays(
  dateFrom: LocalDate,
  dateTo: LocalDate
): Promise<ActivityReading[]> {
  if (!(await hasRequestedAuthorization())) {
    throw new Error('readActivityDays() requires a prior requestPermission()');
  }
  const [steps, activeKcal, distanceKm] = await Promise.all([
    readDailyTotals(METRICS.steps, dateFrom, dateTo),
    readDailyTotals(METRICS.activeKcal, dateFrom, dateTo),
    readDailyTotals(METRICS.distanceKm, dateFrom, dateTo),
  ]);
  return toActivityReadings(dateFrom, dateTo, {
    steps,
    activeKcal,
    distanceKm,
  });
}

/** The access switches are in the Health app, which users can remove. */
async function openSettings(): Promise<void> {
  try {
    await Linking.openURL(HEALTH_APP_URL);
  } catch {
    await Linking.openSettings();
  }
}

export function createDeviceHealthSource(clock: Clock): HealthSource {
  /** HealthKit presents a refusal as no data, so recent steps prove access. */
  async function getPermissionStatus(): Promise<HealthPermission> {
    if (!isHealthDataAvailable()) return 'unavailable';
    if (!(await hasRequestedAuthorization())) return 'denied';
    const today = toLocalDate(clock.getNow());
    const dateFrom = addCalendarDays(today, 1 - STATUS_WINDOW_DAYS);
    const steps = await readDailyTotals(METRICS.steps, dateFrom, today);
    return steps.size > 0 ? 'granted' : 'denied';
  }

  async function requestPermission(): Promise<HealthPermission> {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization(AUTHORIZATION_REQUEST);
    return getPermissionStatus();
  }

  return {
    displayName: 'Apple Health',
    settingsHint:
      'In the Health app, tap your profile picture, then Apps, then Weighmate.',
    readActivityDays,
    getPermissionStatus,
    requestPermission,
    openSettings,
  };
}
