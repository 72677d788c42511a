import { DEFAULT_SETUP } from '../../../test/builders';
import { launchRuntime, setHealthReadings } from '../../../test/device';
import { BUDDY_VOICES } from '../../domain/buddy/voices';
import { buildEntry, launchChallenge } from './storeHelpers';

test.each([
  [2, null],
  [3, '2027-01-11'],
])(
  'returning after %i days has the welcome date %p',
  async (dayIndex, expectedDate) => {
    const { actions, device, stores } = await launchChallenge();
    device.setClock(dayIndex);
    await actions.refreshApp();

    expect(stores.feedback.getState().welcomeDate).toBe(expectedDate);
  }
);

describe('yesterday’s result', () => {
  async function launchAfterWin() {
    const { device } = await launchChallenge();
    setHealthReadings(device, { 0: { steps: 9000 } });
    device.setClock(1);
    return { device, ...(await launchRuntime(device)) };
  }

  test('is shown on the first open of a day', async () => {
    const { stores } = await launchAfterWin();

    expect(stores.feedback.getState().recapDate).toBe('2027-01-08');
  });

  test('plays its haptic once', async () => {
    const { actions, device } = await launchAfterWin();
    await actions.refreshApp();

    expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('is not shown again after a relaunch', async () => {
    const { device } = await launchAfterWin();
    const { stores } = await launchRuntime(device);

    expect(stores.feedback.getState().recapDate).toBeNull();
  });

  test('is not shown without data', async () => {
    const { stores } = await launchChallenge({ dayIndex: 1 });

    expect(stores.feedback.getState().recapDate).toBeNull();
  });
});

test('saving a gain returns the buddy’s reaction to a gain', async () => {
  const { actions } = await launchChallenge({ dayIndex: 1 });
  const reaction = await actions.saveEntry(buildEntry(1, 70.4));

  expect(BUDDY_VOICES.beginner.occasionLines.savedHigher).toContain(reaction);
});

describe('a new stage', () => {
  async function launchAndReachStage2() {
    const app = await launchChallenge({ dayIndex: 10 });
    await app.actions.saveEntry(buildEntry(10, 67.5));
    return app;
  }

  test('is celebrated after the save', async () => {
    const { stores } = await launchAndReachStage2();

    expect(stores.feedback.getState().stageChange).toEqual({
      fromStage: 0,
      toStage: 2,
    });
  });

  test('is not celebrated once its entry is deleted', async () => {
    const { actions, stores } = await launchAndReachStage2();
    await actions.deleteEntry('2027-01-18');

    expect(stores.feedback.getState().stageChange).toBeNull();
  });

  test('is not celebrated in the next challenge', async () => {
    const { actions, stores } = await launchAndReachStage2();
    await actions.abandonChallenge();
    await actions.startChallenge(DEFAULT_SETUP);

    expect(stores.feedback.getState().stageChange).toBeNull();
  });
});
