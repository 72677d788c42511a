import { screen, within } from '@testing-library/react-native';

import { createDeviceWithHistory } from '../../../../test/device';
import { launchChallenge } from '../../../../test/journeys';
import {
  getButton,
  getHeading,
  pressControl,
  queryButton,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';

describe('during a challenge', () => {
  test('the streak ends yesterday until today is logged', async () => {
    await launchChallenge({ dayIndex: 3, weights: { 1: 69.9, 2: 69.8 } });

    expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
    expect(screen.queryByText('Logged today')).toBeNull();
  });

  test('a logged day is marked, and the button keeps its name', async () => {
    await launchChallenge({ dayIndex: 1, weights: { 1: 69.9 } });

    expect(screen.getByText('Logged today')).toBeOnTheScreen();
    expect(getButton('Log weight')).toBeOnTheScreen();
  });

  test('each character follows its own weight', async () => {
    await launchChallenge({ dayIndex: 30, weights: { 29: 66.2 } });

    expect(screen.getByRole('img', { name: 'You, stage 3' })).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'Mochi, stage 1' })
    ).toBeOnTheScreen();
  });

  test('the buddy is posed by its mood', async () => {
    await launchChallenge({ dayIndex: 13 });

    const buddy = within(screen.getByRole('img', { name: /^Mochi/ }));
    expect(buddy.UNSAFE_queryByProps({ pose: 'slacking' })).not.toBeNull();
  });

  test('the sky follows the time of day', async () => {
    const device = await launchChallenge();

    device.setClock(0, '23:00');
    await returnToForeground();

    expect(screen.UNSAFE_queryByProps({ dayPeriod: 'night' })).not.toBeNull();
  });

  test('the waist badge appears on the seventh day', async () => {
    const device = await launchChallenge({ dayIndex: 6 });
    expect(screen.queryByText('Waist due')).toBeNull();

    device.setClock(7);
    await returnToForeground();
    expect(screen.getByText('Waist due')).toBeOnTheScreen();
  });
});

describe('the safety warning', () => {
  test('follows a loss of 4.1 kg in 14 days', async () => {
    await launchChallenge({ dayIndex: 14, weights: { 14: 65.9 } });

    expect(
      screen.getByText(/dropped quickly.*talk to a doctor/)
    ).toBeOnTheScreen();
  });

  test('follows a weight below BMI 18.5', async () => {
    await launchChallenge({
      dayIndex: 50,
      startWeightKg: 56,
      goalWeightKg: 54,
      weights: { 50: 53.4 },
    });

    expect(
      screen.getByText(/below the healthy range.*talk to a doctor/)
    ).toBeOnTheScreen();
  });
});

describe('after a finished challenge', () => {
  beforeEach(async () => renderApp(await createDeviceWithHistory([{}])));

  test('the verdict and a new challenge replace logging', () => {
    expect(
      screen.getByText('Mochi wins · 60 days with Mochi')
    ).toBeOnTheScreen();
    expect(getButton('Start a new challenge')).toBeOnTheScreen();
    expect(queryButton('Log weight')).toBeNull();
  });

  test.each([
    ['Last result', 'Mochi wins'],
    ['Settings', 'Settings'],
  ])('%s stays reachable', async (buttonName, heading) => {
    await pressControl(buttonName);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

test('the safety warning stays after the challenge is abandoned', async () => {
  await launchChallenge({ dayIndex: 10, weights: { 10: 65.5 } });
  await pressControl('Settings');
  await pressControl('Abandon challenge');

  await pressControl('Abandon');

  expect(getHeading('What’s next?')).toBeOnTheScreen();
  expect(screen.getByText('Time to ease off')).toBeOnTheScreen();
});
