import { screen } from '@testing-library/react-native';

import {
  createDeviceWithChallenge,
  setHealthReadings,
} from '../../../test/device';
import { launchChallenge } from '../../../test/journeys';
import {
  getButton,
  getHeading,
  passMidnight,
  pressControl,
  renderAppBeforeMidnight,
  returnToForeground,
} from '../../../test/renderApp';

describe('midnight with the app open', () => {
  test('moves Home to the new day', async () => {
    const device = await createDeviceWithChallenge();
    await renderAppBeforeMidnight(device, 0);

    await passMidnight(device, 1);

    expect(getHeading('59 days left')).toBeOnTheScreen();
    expect(screen.queryByText('Logged today')).toBeNull();
  });

  test('brings a new line from the buddy', async () => {
    const device = await createDeviceWithChallenge();
    await renderAppBeforeMidnight(device, 0);
    const previousLine = screen.getByTestId('buddy-line').props.children;

    await passMidnight(device, 1);

    expect(screen.getByTestId('buddy-line')).toHaveTextContent(/\w+ \w+/);
    expect(screen.getByTestId('buddy-line')).not.toHaveTextContent(
      previousLine
    );
  });

  test('settles the match of the day that ended', async () => {
    const device = await createDeviceWithChallenge();
    setHealthReadings(device, { 0: { steps: 9000, activeKcal: 400 } });
    await renderAppBeforeMidnight(device, 0);

    await passMidnight(device, 1);

    expect(screen.getByText('You won yesterday, 2–0')).toBeOnTheScreen();
  });

  test('opens the final weigh-in when the deadline begins', async () => {
    const device = await createDeviceWithChallenge({ dayIndex: 59 });
    await renderAppBeforeMidnight(device, 59);

    await passMidnight(device, 60);

    expect(getButton('Reveal the result')).toBeOnTheScreen();
  });

  test('does not cover Log when the deadline begins', async () => {
    const device = await createDeviceWithChallenge({ dayIndex: 59 });
    await renderAppBeforeMidnight(device, 59);
    await pressControl('Log weight');

    await passMidnight(device, 60);

    expect(getHeading('Log weight')).toBeOnTheScreen();
  });
});

describe('a return to the foreground', () => {
  test('updates the date', async () => {
    const device = await launchChallenge();

    device.setClock(2);
    await returnToForeground();

    expect(getHeading('58 days left')).toBeOnTheScreen();
  });

  test('reads the steps again', async () => {
    const device = await launchChallenge({ readings: { 0: { steps: 500 } } });

    setHealthReadings(device, { 0: { steps: 2500 } });
    await returnToForeground();

    expect(screen.getByLabelText(/^Steps: you 2,500/)).toBeOnTheScreen();
  });

  test('shows no data for today after health access was revoked', async () => {
    const device = await launchChallenge({ readings: { 0: { steps: 500 } } });

    device.healthSource.permission = 'denied';
    await returnToForeground();

    expect(screen.getByText('No data')).toBeOnTheScreen();
    expect(getButton('Connect')).toBeOnTheScreen();
  });

  test('applies a lapsed subscription', async () => {
    const device = await launchChallenge({ ownedPlan: 'monthly' });
    await pressControl('Settings');

    device.billing.ownedPlan = null;
    await returnToForeground();

    expect(getButton('Premium')).toHaveAccessibilityValue({
      text: 'Free plan',
    });
  });

  test('keeps a premium buddy running after a lapse', async () => {
    const device = await launchChallenge({
      ownedPlan: 'monthly',
      buddyId: 'advanced',
    });

    device.billing.ownedPlan = null;
    await returnToForeground();

    expect(
      screen.getByRole('img', { name: 'Dash, stage 0' })
    ).toBeOnTheScreen();
  });
});
