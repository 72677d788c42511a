import { DEFAULT_SETUP } from '../../../test/builders';
import { setHealthReadings } from '../../../test/device';
import { dumpTables } from '../../../test/memoryConnection';
import {
  buildReading,
  deferNextCall,
  flushPromises,
  getRecord,
  launchChallenge,
  listMatchResults,
} from './storeHelpers';

jest.useFakeTimers();

const TIMEOUT_MS = 20_000;

/** Day 1, with a won day 0 and 500 steps read this morning. */
async function launchSyncedApp() {
  const app = await launchChallenge({ dayIndex: 1 });
  setHealthReadings(app.device, { 0: { steps: 9000 }, 1: { steps: 500 } });
  await app.actions.refreshApp();
  return app;
}

/** Starts a sync that stays pending in the health source's `methodName`. */
async function startSlowSync(
  { actions, device },
  methodName = 'readActivityDays'
) {
  const deferred = deferNextCall(device.healthSource[methodName]);
  void actions.refreshToday();
  await flushPromises();
  return deferred;
}

test('after 10 days away, all 10 have results', async () => {
  const { actions, device, stores } = await launchChallenge();
  setHealthReadings(device, Array(10).fill({ steps: 9000 }));
  device.setClock(10);
  await actions.refreshApp();

  expect(listMatchResults(stores)).toEqual([
    ...Array(10).fill('win'),
    'no-data',
  ]);
});

test('late data corrects the previous 3 days and no settled day', async () => {
  const { actions, device, stores } = await launchChallenge({ dayIndex: 5 });
  setHealthReadings(device, { 1: { steps: 100 }, 2: { steps: 100 } });
  await actions.refreshApp();
  setHealthReadings(device, { 1: { steps: 9000 }, 2: { steps: 9000 } });
  await actions.refreshApp();

  expect(getRecord(stores).activityDays).toMatchObject([
    { steps: 100 },
    { steps: 9000 },
  ]);
});

test.each([
  ['an empty', source => (source.readings = {})],
  ['a refused', source => (source.permission = 'denied')],
  ['an unavailable', source => (source.permission = 'unavailable')],
  [
    'a failed',
    source => source.readActivityDays.mockRejectedValue(new Error()),
  ],
])('%s read keeps the stored values', async (_, configureSource) => {
  const { actions, device, stores } = await launchSyncedApp();
  configureSource(device.healthSource);
  await actions.refreshApp();

  expect(getRecord(stores).activityDays).toMatchObject([
    { steps: 9000 },
    { steps: 500 },
  ]);
});

test('500 steps read at 09:00, then revoked access, is no-data and not a loss', async () => {
  const { actions, device, stores } = await launchSyncedApp();
  device.healthSource.permission = 'denied';
  device.setClock(2);
  await actions.refreshApp();

  expect(listMatchResults(stores)).toEqual(['win', 'no-data', 'no-data']);
});

test.each(['getPermissionStatus', 'readActivityDays'])(
  'a sync fails when %s takes 20 seconds',
  async methodName => {
    const app = await launchSyncedApp();
    await startSlowSync(app, methodName);

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    expect(app.stores.health.getState().syncStatus).toBe('syncing');
    await jest.advanceTimersByTimeAsync(1);
    expect(app.stores.health.getState().syncStatus).toBe('failed');
  }
);

test('a sync after a timeout succeeds', async () => {
  const app = await launchSyncedApp();
  await startSlowSync(app);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  await app.actions.refreshToday();

  expect(app.stores.health.getState().syncStatus).toBe('idle');
});

test('a read that spans midnight does not make its day final', async () => {
  const app = await launchChallenge();
  const read = await startSlowSync(app);
  app.device.setClock(1, '00:00');
  app.stores.clock.getState().updateClock();
  read.resolve([buildReading(0, 500)]);
  await flushPromises();

  expect(listMatchResults(app.stores)).toEqual(['no-data', 'no-data']);
});

describe('overlapping syncs', () => {
  test('share one read', async () => {
    const { actions, device } = await launchChallenge();
    device.healthSource.readActivityDays.mockClear();
    await Promise.all([actions.refreshApp(), actions.refreshToday()]);

    expect(device.healthSource.readActivityDays).toHaveBeenCalledTimes(1);
  });

  test('keep final values when yesterday’s read ends last', async () => {
    const app = await launchChallenge();
    const earlierRead = await startSlowSync(app);
    setHealthReadings(app.device, { 0: { steps: 9000 } });
    app.device.setClock(1);
    await app.actions.refreshApp();
    earlierRead.resolve([buildReading(0, 500)]);
    await flushPromises();

    expect(listMatchResults(app.stores)).toEqual(['win', 'no-data']);
  });

  test('report no failure when only yesterday’s read times out', async () => {
    const app = await launchChallenge();
    await startSlowSync(app);
    app.device.setClock(1);
    await app.actions.refreshApp();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(app.stores.health.getState().syncStatus).toBe('idle');
  });

  test('ignore a denial that predates granted access', async () => {
    const app = await launchChallenge();
    const earlierStatus = await startSlowSync(app, 'getPermissionStatus');
    setHealthReadings(app.device, { 0: { steps: 9000 } });
    await app.stores.health.getState().requestAccess();
    earlierStatus.resolve('denied');
    await flushPromises();

    expect(listMatchResults(app.stores)).toEqual(['win']);
  });
});

describe('ending a challenge', () => {
  test('syncs first', async () => {
    const { actions, device, stores } = await launchChallenge({ dayIndex: 28 });
    setHealthReadings(device, { 27: { steps: 9000 }, 28: { steps: 9000 } });
    await actions.finishChallenge();

    expect(getRecord(stores).finalResult.daysWon).toBe(2);
  });

  test('keeps today’s win when midnight passes during its sync', async () => {
    const { actions, device, stores } = await launchChallenge({ dayIndex: 28 });
    const read = deferNextCall(device.healthSource.readActivityDays);
    const finishing = actions.finishChallenge();
    await flushPromises();
    device.setClock(29, '00:00');
    stores.clock.getState().updateClock();
    read.resolve([buildReading(28, 9000)]);
    await finishing;

    expect(getRecord(stores).finalResult.daysWon).toBe(1);
  });

  test('waits for a sync that supersedes its own', async () => {
    const app = await launchChallenge({ dayIndex: 28 });
    const earlierRead = await startSlowSync(app);
    const finishing = app.actions.finishChallenge();
    app.device.setClock(29, '00:00');
    const laterRead = await startSlowSync(app);
    earlierRead.resolve([]);
    await flushPromises();
    laterRead.resolve([buildReading(27, 9000)]);
    await finishing;

    expect(getRecord(app.stores).finalResult.daysWon).toBe(1);
  });

  test('discards a read that ends after abandoning', async () => {
    const app = await launchChallenge();
    const read = await startSlowSync(app);
    const abandoning = app.actions.abandonChallenge();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    await abandoning;
    read.resolve([buildReading(0, 9000)]);
    await flushPromises();

    expect(dumpTables(app.device.connection)).toMatchObject({
      Challenge: [{ status: 'abandoned' }],
      ActivityDay: [],
      DailyMatch: [{ result: 'no-data' }],
    });
  });

  test('refuses readings for the ended challenge', async () => {
    const { actions, device, stores } = await launchChallenge({ dayIndex: 1 });
    const { id } = getRecord(stores).challenge;
    await actions.abandonChallenge();
    await actions.startChallenge(DEFAULT_SETUP);
    await stores.challenge
      .getState()
      .saveReadings(id, [buildReading(1, 9000)], device.clock.getNow());

    expect(dumpTables(device.connection).ActivityDay).toEqual([]);
  });
});
