import {
  insertRecord,
  saveEndedRecord,
} from '../src/database/challengeRepository';
import { createDatabase } from '../src/database/Database';
import { writeSettings } from '../src/database/settingsRepository';
import { toInstant } from '../src/domain/calendar';
import {
  abandonRecord,
  finishRecord,
} from '../src/domain/challenge/transitions';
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

/**
 * An onboarded phone with no active challenge. Each of `pastChallenges`, oldest
 * first, holds options for buildRecord(). It was finished on its deadline, or
 * abandoned on `abandonDayIndex` when that is given.
 */
export async function createDeviceWithHistory(pastChallenges = []) {
  const device = await createDevice();
  for (const [index, options] of pastChallenges.entries()) {
    const { abandonDayIndex, ...recordOptions } = options;
    const record = buildRecord({
      seed: DEFAULT_SEED + index,
      ...recordOptions,
    });
    const endDayIndex = abandonDayIndex ?? record.buddyDays.length - 1;
    const endRecord =
      abandonDayIndex === undefined ? finishRecord : abandonRecord;
    const context = { today: getDateOfDay(endDayIndex), hasHealthAccess: true };
    device.setClock(endDayIndex);
    await device.database.runTransaction(async connection => {
      await insertRecord(connection, record);
      await saveEndedRecord(connection, endRecord(record, context));
    });
  }
  await writeSettings({
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedAt: 0,
    isOnboardingComplete: true,
  });
  return device;
}

/** `readings` maps day indexes to what the health source returns for them. */
export function setHealthReadings(device, readings) {
  for (const [dayIndex, reading] of Object.entries(readings)) {
    device.healthSource.readings[getDateOfDay(Number(dayIndex))] = reading;
  }
}

/** Makes every later transaction fail at its last statement. */
export function failCommits(device) {
  device.connection.shouldFail = sql => sql === 'COMMIT';
}

export function clearSqlFailures(device) {
  device.connection.shouldFail = () => false;
}

/** Launches and refreshes the stores without rendering any screen. */
export async function launchRuntime(device) {
  const runtime = createAppRuntime(device);
  await runtime.actions.launchApp();
  await runtime.actions.refreshApp();
  return runtime;
}
