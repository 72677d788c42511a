import { drawInteger } from '../../src/domain/buddy/seededRandom';
import { listDates, type LocalDate } from '../../src/domain/calendar';
import type { ActivityReading } from '../../src/domain/match/types';
import type {
  HealthPermission,
  HealthSource,
} from '../../src/services/health/HealthSource';
import { devStore } from '../devState';
import { openSystemSettings } from './SystemSettingsDialog';
import { waitForDelay } from './waitForDelay';

const SLOW_READ_MS = 5000;
const KCAL_PER_1000_STEPS = { min: 34, max: 50 };
const KM_PER_STEP = 0.00072;

/** The same date always gives the same values. */
export function getScriptedReading(date: LocalDate): ActivityReading {
  const { health, activityOverrides } = devStore.getState();
  const override = activityOverrides[date];
  const steps =
    override?.steps ?? drawInteger(0, `steps:${date}`, 4000, 13_000);
  if (health === 'steps-only') {
    return { date, steps, activeKcal: null, distanceKm: null };
  }
  const kcalRate = drawInteger(
    0,
    `kcal:${date}`,
    KCAL_PER_1000_STEPS.min,
    KCAL_PER_1000_STEPS.max
  );
  return {
    date,
    steps,
    activeKcal: override?.activeKcal ?? (steps * kcalRate) / 1000,
    distanceKm: steps * KM_PER_STEP,
  };
}

export function canReadActivity(): boolean {
  return ['granted', 'steps-only', 'slow'].includes(devStore.getState().health);
}

function getPermissionStatus(): Promise<HealthPermission> {
  const { health } = devStore.getState();
  return Promise.resolve(
    health === 'denied' || health === 'unavailable' ? health : 'granted'
  );
}

export const fakeHealthSource: HealthSource = {
  displayName: 'Health',
  settingsHint:
    'In your phone’s settings, allow Weighmate to read steps, active energy and distance.',
  getPermissionStatus,
  // The `health` mode is the user's answer to the prompt.
  requestPermission: getPermissionStatus,
  openSettings: () => openSystemSettings('health'),

  async readActivityDays(dateFrom, dateTo) {
    const { health } = devStore.getState();
    if (!canReadActivity()) throw new Error(`health mode is "${health}"`);
    if (health === 'slow') await waitForDelay(SLOW_READ_MS);
    return listDates(dateFrom, dateTo).map(getScriptedReading);
  },
};
