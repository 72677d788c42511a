import { DEFAULT_SETUP } from '../../../test/builders';
import {
  clearSqlFailures,
  createDevice,
  failCommits,
  launchRuntime,
  setHealthReadings,
} from '../../../test/device';
import { listPopulatedTables } from '../../../test/memoryConnection';
import { createAppRuntime } from '../appRuntime';
import {
  buildEntry,
  deferNextCall,
  flushPromises,
  getRecord,
  launchChallenge,
  listMatchResults,
} from './storeHelpers';

jest.useFakeTimers();

test('a fresh install stores nothing', async () => {
  const device = await createDevice();
  await launchRuntime(device);

  expect(listPopulatedTables(device.connection)).toEqual([]);
});

test('launch has cached values without waiting for the health source or the store', async () => {
  const { device } = await launchChallenge();
  setHealthReadings(device, { 0: { steps: 9000 } });
  device.billing.ownedPlan = 'yearly';
  await launchRuntime(device);
  deferNextCall(device.healthSource.getPermissionStatus);
  deferNextCall(device.healthSource.readActivityDays);
  deferNextCall(device.billing.getCurrentEntitlement);

  const { actions, stores } = createAppRuntime(device);
  await actions.launchApp();

  expect(listMatchResults(stores)).toEqual(['win']);
  expect(stores.premium.getState().plan).toBe('yearly');
});

test('a launch that cannot read the database can be retried', async () => {
  const { device } = await launchChallenge();
  const { actions, stores } = createAppRuntime(device);
  device.connection.shouldFail = () => true;
  await expect(actions.launchApp()).rejects.toThrow('Injected SQL failure');
  clearSqlFailures(device);
  await actions.launchApp();

  expect(getRecord(stores).challenge.status).toBe('active');
});

test('launch succeeds when the database is readable but not writable', async () => {
  const { device } = await launchChallenge();
  device.setClock(1);
  failCommits(device);
  const { stores } = await launchRuntime(device);

  expect(getRecord(stores).challenge.status).toBe('active');
});

async function countStatementsByOperation(challengeCount) {
  const { actions, device } = await launchChallenge();
  for (let index = 1; index < challengeCount; index += 1) {
    device.setClock(0, `10:${10 + index}`);
    await actions.abandonChallenge();
    await actions.startChallenge({ ...DEFAULT_SETUP, durationDays: 28 });
  }
  await flushPromises();
  device.setClock(5);
  setHealthReadings(device, Array(6).fill({ steps: 9000 }));

  async function countStatements(runOperation) {
    device.connection.statements = [];
    await runOperation();
    await flushPromises();
    return device.connection.statements.length;
  }
  const { launchApp, refreshApp, saveEntry } = createAppRuntime(device).actions;
  return {
    launch: await countStatements(launchApp),
    save: await countStatements(() => saveEntry(buildEntry(5, 69, 84))),
    sync: await countStatements(refreshApp),
  };
}

test('launch, save and sync run as many statements with 50 challenges as with 1', async () => {
  const expectedCounts = await countStatementsByOperation(1);

  expect(await countStatementsByOperation(50)).toEqual(expectedCounts);
});
