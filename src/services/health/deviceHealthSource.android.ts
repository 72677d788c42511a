import * as Linking from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';

import { type LocalDate, toLocalDate } from '../../domain/calendar';
import type { ActivityReading } from '../../domain/match/types';
import type { Clock } from '../clock/Clock';
import {
  type DailyTotals,
  getQueryRange,
  toActivityReadings,
} from './dailyTotals';
import { getFirstReadableDate } from './healthConnectHistory';
import type { HealthPermission, HealthSource } from './HealthSource';

const RECORD_TYPES = ['Steps', 'ActiveCaloriesBurned', 'Distance'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

interface TotalsQuery {
  dateFrom: LocalDate;
  dateTo: LocalDate;
  grantedTypes: RecordType[];
}

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function isSdkAvailable(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function listGrantedTypes(): Promise<RecordType[]> {
  await HealthConnect.initialize();
  const permissions = await HealthConnect.getGrantedPermissions();
  return RECORD_TYPES.filter(type =>
    permissions.some(
      ({ accessType, recordType }) =>
        accessType === 'read' && recordType === type
    )
  );
}

async function readDailyTotals<Type extends RecordType>(
  { dateFrom, dateTo, grantedTypes }: TotalsQuery,
  recordType: Type,
  getTotal: (result: HealthConnect.AggregateResult<Type>) => number
): Promise<DailyTotals> {
  const totals: DailyTotals = new Map();
  if (!grantedTypes.includes(recordType) || dateFrom > dateTo) return totals;

  // Aggregates de-duplicate sources, and a period follows calendar days.
  const { startDate, endDate } = getQueryRange(dateFrom, dateTo);
  const buckets = await HealthConnect.aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: {
      operator: 'between',
      startTime: startDate.toISOString(),
      endTime: endDate.toISOString(),
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  for (const { startTime, result } of buckets) {
    // `startTime` is in the system's time zone. It is not midnight when Hermes
    // still uses the zone in which the app was launched.
    const date = startTime.slice(0, 'YYYY-MM-DD'.length);
    if (!startTime.startsWith(`${date}T00:00`)) continue;

    // The library reports a missing total as 0, and may omit the origins of a
    // real one.
    const total = getTotal(result);
    if (total > 0 || result.dataOrigins.length > 0) totals.set(date, total);
  }
  return totals;
}

async function getPermissionStatus(): Promise<HealthPermission> {
  if (!(await isSdkAvailable())) return 'unavailable';
  const grantedTypes = await listGrantedTypes();
  return grantedTypes.includes('Steps') ? 'granted' : 'denied';
}

async function showPermissionPrompt(): Promise<HealthPermission> {
  if (!(await isSdkAvailable())) return 'unavailable';
  await HealthConnect.initialize();
  await HealthConnect.requestPermission(
    RECORD_TYPES.map(recordType => ({ accessType: 'read', recordType }))
  );
  return getPermissionStatus();
}

async function openSettings(): Promise<void> {
  // openHealthConnectSettings() crashes when Health Connect is not installed.
  if (await isSdkAvailable()) HealthConnect.openHealthConnectSettings();
  else await Linking.openURL(PLAY_STORE_URL);
}

export function createDeviceHealthSource(clock: Clock): HealthSource {
  let activeRequest: Promise<HealthPermission> | undefined;

  /** The library has one result channel, so overlapping calls share a prompt. */
  function requestPermission(): Promise<HealthPermission> {
    activeRequest ??= showPermissionPrompt().finally(() => {
      activeRequest = undefined;
    });
    return activeRequest;
  }

  async function readActivityDays(
    dateFrom: LocalDate,
    dateTo: LocalDate
  ): Promise<ActivityReading[]> {
    const grantedTypes = await listGrantedTypes();
    if (!grantedTypes.includes('Steps')) {
      throw new Error('readActivityDays() requires read access to Steps');
    }
    const firstDate = await getFirstReadableDate(toLocalDate(clock.getNow()));
    const query: TotalsQuery = {
      dateFrom: dateFrom < firstDate ? firstDate : dateFrom,
      dateTo,
      grantedTypes,
    };
    // One failure rejects the whole read: a past day stored with steps alone
    // would count as final and never get its kcal.
    const [steps, activeKcal, distanceKm] = await Promise.all([
      readDailyTotals(query, 'Steps', result => result.COUNT_TOTAL),
      readDailyTotals(
        query,
        'ActiveCaloriesBurned',
        result => result.ACTIVE_CALORIES_TOTAL.inKilocalories
      ),
      readDailyTotals(
        query,
        'Distance',
        result => result.DISTANCE.inKilometers
      ),
    ]);
    return toActivityReadings(dateFrom, dateTo, {
      steps,
      activeKcal,
      distanceKm,
    });
  }

  return {
    displayName: 'Health Connect',
    settingsHint: 'In Health Connect, open App permissions, then Weighmate.',
    readActivityDays,
    getPermissionStatus,
    requestPermission,
    openSettings,
  };
}
