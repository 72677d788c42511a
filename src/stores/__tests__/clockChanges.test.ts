import {
  createDeviceWithChallenge,
  launchRuntime,
  setHealthReadings,
} from '../../../test/device';
import { setTimeZone } from '../../../test/timeZone';
import { getRecord, launchChallenge, listMatchResults } from './storeHelpers';

describe('a time zone change', () => {
  test('westward to before the start date stays on day 0', async () => {
    setTimeZone('Asia/Tokyo');
    const { actions, device, stores } = await launchChallenge();
    setHealthReadings(device, { 0: { steps: 9000 } });
    setTimeZone('America/Los_Angeles');
    await actions.refreshApp();

    expect(stores.clock.getState().today).toBe('2027-01-07');
    expect(listMatchResults(stores)).toEqual(['win']);
  });

  test('westward keeps every stored row', async () => {
    setTimeZone('Asia/Tokyo');
    const { device, stores } = await launchChallenge({
      dayIndex: 3,
      weights: { 3: 69 },
    });
    setTimeZone('America/Los_Angeles');
    const relaunched = await launchRuntime(device);

    expect(getRecord(relaunched.stores)).toEqual(getRecord(stores));
  });

  test('eastward does not turn a morning read into a loss', async () => {
    setTimeZone('America/Los_Angeles');
    const { actions, device, stores } = await launchChallenge();
    setHealthReadings(device, { 0: { steps: 500 } });
    await actions.refreshApp();
    device.healthSource.permission = 'denied';
    setTimeZone('Asia/Tokyo');
    await actions.refreshApp();

    expect(listMatchResults(stores)).toEqual(['no-data', 'no-data']);
  });
});

describe('a clock set forward and back again', () => {
  async function launchAndRestoreClock() {
    const app = await launchChallenge();
    setHealthReadings(app.device, { 0: { steps: 500 } });
    for (const dayIndex of [400, 0]) {
      app.device.setClock(dayIndex);
      await app.actions.refreshApp();
    }
    return app;
  }

  test('shows no future day', async () => {
    const { stores } = await launchAndRestoreClock();

    expect(listMatchResults(stores)).toHaveLength(1);
  });

  test('does not leave today’s partial steps final', async () => {
    const { actions, device, stores } = await launchAndRestoreClock();
    device.healthSource.permission = 'denied';
    device.setClock(1);
    await actions.refreshApp();

    expect(listMatchResults(stores)).toEqual(['no-data', 'no-data']);
  });

  test('does not allow an early finish', async () => {
    const { actions } = await launchAndRestoreClock();

    await expect(actions.finishChallenge()).rejects.toThrow(
      'precedes deadline'
    );
  });
});

describe('a first launch a year after the deadline', () => {
  async function launchLate() {
    const device = await createDeviceWithChallenge({ durationDays: 28 });
    setHealthReadings(device, Array(400).fill({ steps: 9000, distanceKm: 6 }));
    device.setClock(400);
    return { device, ...(await launchRuntime(device)) };
  }

  test('reads only the challenge period', async () => {
    const { device } = await launchLate();

    expect(device.healthSource.readActivityDays.mock.calls).toEqual([
      ['2027-01-08', '2027-02-05'],
    ]);
  });

  test('leaves the result for the user to reveal', async () => {
    const { stores } = await launchLate();

    expect(getRecord(stores).challenge.status).toBe('active');
  });

  test('finishes with the figures as of the deadline', async () => {
    const { actions, stores } = await launchLate();
    await actions.finishChallenge();

    expect(getRecord(stores)).toMatchObject({
      challenge: { status: 'finished', endDate: '2027-02-05' },
      finalResult: {
        overall: 'lose',
        daysLogged: 1,
        daysWon: 29,
        totalDistanceKm: 174,
      },
    });
  });
});
