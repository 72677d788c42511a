import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  clearSqlFailures,
  failCommits,
  launchRuntime,
  setHealthReadings,
} from '../../../test/device';
import { listPopulatedTables } from '../../../test/memoryConnection';
import {
  buildEntry,
  buildReading,
  deferNextCall,
  flushPromises,
  launchChallenge,
} from './storeHelpers';

jest.useFakeTimers();

const NO_DATA = {
  tables: [],
  storageKeys: [],
  reminderRequest: null,
  changedStores: [],
};

let actions;
let device;
let stores;

beforeEach(async () => {
  ({ actions, device, stores } = await launchChallenge({
    dayIndex: 1,
    settings: { reminderTime: '07:30' },
  }));
  device.billing.ownedPlan = 'yearly';
  setHealthReadings(device, { 0: { steps: 9000 } });
  await actions.saveEntry(buildEntry(1, 68));
  await stores.challenge.getState().sendCheer('raceYou');
  await actions.refreshApp();
});

async function findRemainingData() {
  await flushPromises();
  const isChanged = store =>
    JSON.stringify(store.getState()) !==
    JSON.stringify(store.getInitialState());
  return {
    tables: listPopulatedTables(device.connection),
    storageKeys: await AsyncStorage.getAllKeys(),
    reminderRequest: device.reminders.scheduledRequest,
    changedStores: Object.keys(stores).filter(name => isChanged(stores[name])),
  };
}

test('deletion clears the tables, storage, reminders and stores', async () => {
  expect(listPopulatedTables(device.connection)).toEqual(
    expect.arrayContaining(['ActivityDay', 'Cheer', 'Entitlement'])
  );
  await AsyncStorage.setItem('anotherKey', 'value');
  await actions.deleteAllData();

  expect(await findRemainingData()).toEqual(NO_DATA);
});

test('deletion ends by rewriting the database file and truncating its WAL', async () => {
  await actions.deleteAllData();

  expect(device.connection.statements.at(-1)).toBe(
    'VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'
  );
});

test('a refresh and a relaunch before onboarding store nothing', async () => {
  await actions.deleteAllData();
  await actions.refreshPlan();
  await actions.refreshApp();
  await launchRuntime(device);

  expect(await findRemainingData()).toEqual(NO_DATA);
});

test('the subscription returns once onboarding is complete', async () => {
  await actions.deleteAllData();
  await actions.completeOnboarding();
  await flushPromises();

  expect(stores.premium.getState().plan).toBe('yearly');
});

test.each([
  ['healthSource', 'getPermissionStatus', 'denied'],
  ['healthSource', 'readActivityDays', [buildReading(0, 9500)]],
  ['billing', 'getCurrentEntitlement', 'yearly'],
  ['reminders', 'hasPermission', true],
])(
  'an answer to %s.%s after deletion leaves nothing',
  async (serviceName, methodName, answer) => {
    const call = deferNextCall(device[serviceName][methodName]);
    void actions.refreshApp();
    await flushPromises();
    await actions.deleteAllData();
    call.resolve(answer);

    expect(await findRemainingData()).toEqual(NO_DATA);
  }
);

test.each([
  ['healthSource', 'readActivityDays'],
  ['billing', 'getCurrentEntitlement'],
])(
  'a failure of %s.%s after deletion leaves nothing',
  async (serviceName, methodName) => {
    const call = deferNextCall(device[serviceName][methodName]);
    void actions.refreshApp();
    await flushPromises();
    await actions.deleteAllData();
    call.reject(new Error('Unreachable'));

    expect(await findRemainingData()).toEqual(NO_DATA);
  }
);

test.each([
  ['purchasePlan', 'purchased'],
  ['restorePurchases', 'lifetime'],
])(
  'an answer to %s after deletion leaves nothing',
  async (methodName, answer) => {
    const call = deferNextCall(device.billing[methodName]);
    void stores.premium.getState()[methodName]('lifetime');
    await actions.deleteAllData();
    call.resolve(answer);

    expect(await findRemainingData()).toEqual(NO_DATA);
  }
);

const CONCURRENT_ACTIONS = [
  ['a return to the foreground', () => actions.refreshApp()],
  ['a store transaction', () => actions.refreshPlan()],
  [
    'a settings write',
    () => stores.settings.getState().updateSettings({ furColor: 'cream' }),
  ],
  [
    'a reminder time change',
    () => stores.reminder.getState().setReminderTime('08:00'),
  ],
  ['a second deletion', () => actions.deleteAllData()],
];

describe.each(CONCURRENT_ACTIONS)('%s leaves nothing', (_, runAction) => {
  test('while the tables are being emptied', async () => {
    await Promise.all([actions.deleteAllData(), runAction()]);

    expect(await findRemainingData()).toEqual(NO_DATA);
  });

  test('while storage is being cleared', async () => {
    const clearStorage = AsyncStorage.clear.getMockImplementation();
    AsyncStorage.clear.mockImplementationOnce(() => {
      void runAction();
      return clearStorage();
    });
    await actions.deleteAllData();

    expect(await findRemainingData()).toEqual(NO_DATA);
  });
});

test.each([
  [
    'purging the file',
    () => (device.connection.shouldFail = sql => sql.startsWith('VACUUM')),
  ],
  [
    'cancelling reminders',
    () => device.reminders.cancelReminders.mockRejectedValueOnce(new Error()),
  ],
  [
    'clearing storage',
    () => AsyncStorage.clear.mockRejectedValueOnce(new Error()),
  ],
])(
  'a deletion that fails at %s is completed by a retry',
  async (_, injectFailure) => {
    injectFailure();
    await expect(actions.deleteAllData()).rejects.toThrow();
    clearSqlFailures(device);
    await actions.deleteAllData();

    expect(await findRemainingData()).toEqual(NO_DATA);
  }
);

test('refreshing resumes after a failed deletion', async () => {
  failCommits(device);
  await expect(actions.deleteAllData()).rejects.toThrow();
  clearSqlFailures(device);
  device.billing.ownedPlan = 'lifetime';
  await actions.refreshApp();

  expect(stores.premium.getState().plan).toBe('lifetime');
});
