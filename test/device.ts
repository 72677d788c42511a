import { insertRecord } from '../src/database/challengeRepository';
import { createDatabase } from '../src/database/Database';
import { writeSettings } from '../src/database/settingsRepository';
import { toInstant } from '../src/domain/calendar';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { createAppRuntime } from '../src/stores/appRuntime';
import { buildRecord, DEFAULT_SEED, getDateOfDay } from './builders';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import {
  createFakeBilling,
  createFakeHealthSource,
  createFakeReminders,
} from './fakes';
import { createMemoryConnection } from './memoryConnection';

/**
 * A freshly installed phone at 09:00 on day 0: the app's services, plus the
 * `connection` to its database and setClock().
 */
export async function createDevice() {
  const connection = await createMemoryConnection();
  let now;
  function setClock(dayIndex, time = '09:00') {
    now = toInstant(getDateOfDay(dayIndex), time);
  }
  setClock(0);

  return {
    connection,
    setClock,
    billing: createFakeBilling(),
    clock: { getNow: () => now },
    database: createDatabase(async () => connection),
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
    },
    healthSource: createFakeHealthSource(),
    reminders: createFakeReminders(),
    DateTimePicker: FakeDateTimePicker,
    generateSeed: () => DEFAULT_SEED,
  };
}

/** An onboarded phone on `dayIndex` of a challenge. Other options go to buildRecord(). */
export async function createDeviceWithChallenge({
  dayIndex = 0,
  settings,
  ...recordOptions
} = {}) {
  const device = await createDevice();
  device.setClock(dayIndex);
  await device.database.runTransaction(connection =>
    insertRecord(connection, buildRecord(recordOptions))
  );
  await writeSettings({
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedAt: 0,
    isOnboardingComplete: true,
    lastOpenDate: getDateOfDay(dayIndex),
    ...settings,
  });
  return device;
}

/** Launches and refreshes the stores without rendering any screen. */
export async function launchRuntime(device) {
  const runtime = createAppRuntime(device);
  await runtime.actions.launchApp();
  await runtime.actions.refreshApp();
  return runtime;
}
