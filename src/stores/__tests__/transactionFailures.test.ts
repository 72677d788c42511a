import { DEFAULT_SETUP } from '../../../test/builders';
import {
  clearSqlFailures,
  failCommits,
  setHealthReadings,
} from '../../../test/device';
import { dumpTables } from '../../../test/memoryConnection';
import { readSettings } from '../../database/settingsRepository';
import {
  buildEntry,
  flushPromises,
  getRecord,
  launchChallenge,
} from './storeHelpers';

jest.useFakeTimers();

/** A sync reports its failure through `syncStatus`; the other writes reject. */
async function runSync({ device, stores }) {
  device.healthSource.permission = 'granted';
  setHealthReadings(device, { 0: { steps: 9000 }, 1: { steps: 500 } });
  await stores.health.getState().syncActivity();
  if (stores.health.getState().syncStatus === 'failed') {
    throw new Error('Injected SQL failure');
  }
}

const WRITES = [
  {
    name: 'creating a challenge',
    prepareApp: ({ actions }) => actions.abandonChallenge(),
    runWrite: ({ actions }) => actions.startChallenge(DEFAULT_SETUP),
  },
  {
    name: 'replacing a challenge',
    dayIndex: 0,
    runWrite: ({ actions }) => actions.replaceChallenge(DEFAULT_SETUP),
  },
  {
    name: 'saving an entry',
    runWrite: ({ actions }) => actions.saveEntry(buildEntry(1, 68, 84)),
  },
  {
    name: 'deleting an entry',
    prepareApp: ({ actions }) => actions.saveEntry(buildEntry(1, 68, 84)),
    runWrite: ({ actions }) => actions.deleteEntry('2027-01-09'),
  },
  {
    name: 'sending a cheer',
    runWrite: ({ stores }) => stores.challenge.getState().sendCheer('raceYou'),
  },
  { name: 'syncing', runWrite: runSync },
  {
    name: 'finishing',
    dayIndex: 28,
    runWrite: ({ actions }) => actions.finishChallenge(),
  },
  { name: 'abandoning', runWrite: ({ actions }) => actions.abandonChallenge() },
  {
    name: 'deleting all data',
    runWrite: ({ actions }) => actions.deleteAllData(),
  },
];

async function captureState({ device, stores }) {
  await flushPromises();
  return {
    tables: dumpTables(device.connection),
    storedSettings: await readSettings(),
    reminderRequest: device.reminders.scheduledRequest,
    successHapticCount: device.haptics.playSuccess.mock.calls.length,
    record: getRecord(stores),
    settings: stores.settings.getState().settings,
    plan: stores.premium.getState().plan,
    stageChange: stores.feedback.getState().stageChange,
  };
}

describe.each(WRITES)('$name', ({ dayIndex = 1, prepareApp, runWrite }) => {
  async function launchPreparedApp() {
    const app = await launchChallenge({
      dayIndex,
      settings: { reminderTime: '07:30' },
    });
    // Without access, no sync adds its own transaction to the write.
    app.device.healthSource.permission = 'denied';
    await app.stores.premium.getState().purchasePlan('yearly');
    await prepareApp?.(app);
    await flushPromises();
    return app;
  }

  async function countStatements() {
    const app = await launchPreparedApp();
    app.device.connection.statements = [];
    await runWrite(app);
    return app.device.connection.statements.lastIndexOf('COMMIT') + 1;
  }

  test('reports a failure at any statement and changes nothing', async () => {
    expect.hasAssertions();
    const statementCount = await countStatements();
    const app = await launchPreparedApp();
    const { connection } = app.device;
    const expectedState = await captureState(app);

    for (let position = 1; position <= statementCount; position += 1) {
      connection.statements = [];
      connection.shouldFail = () => connection.statements.length === position;

      await expect(runWrite(app)).rejects.toThrow('Injected SQL failure');
      expect(await captureState(app)).toEqual(expectedState);
    }
  });

  test('has its usual result when retried after a failure', async () => {
    const referenceApp = await launchPreparedApp();
    await runWrite(referenceApp);
    const expectedState = await captureState(referenceApp);
    const app = await launchPreparedApp();
    failCommits(app.device);
    await expect(runWrite(app)).rejects.toThrow('Injected SQL failure');

    clearSqlFailures(app.device);
    await runWrite(app);

    expect(await captureState(app)).toEqual(expectedState);
  });
});
