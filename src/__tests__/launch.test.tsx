import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import {
  clearSqlFailures,
  createDevice,
  createDeviceWithChallenge,
} from '../../test/device';
import { deferMockResult } from '../../test/fakes';
import { launchChallenge } from '../../test/journeys';
import { dumpTables } from '../../test/memoryConnection';
import {
  getButton,
  getHeading,
  getRadio,
  listAnnouncements,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => hideSplashScreen.mockClear());

test('the splash screen is hidden once Home is ready', async () => {
  await launchChallenge();

  expect(hideSplashScreen).toHaveBeenCalled();
});

describe('a database that will not open', () => {
  async function launchUnreadableDatabase() {
    const device = await createDeviceWithChallenge({
      dayIndex: 3,
      weights: { 2: 69.4 },
    });
    device.connection.shouldFail = () => true;
    await renderApp(device);
    return device;
  }

  test('shows and announces the retry screen', async () => {
    await launchUnreadableDatabase();

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(getHeading('We couldn’t open your data')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual(['We couldn’t open your data']);
  });

  test('stays on the retry screen while it keeps failing', async () => {
    await launchUnreadableDatabase();

    await pressControl('Try again');

    expect(getHeading('We couldn’t open your data')).toBeOnTheScreen();
  });

  test('opens with its data after a successful retry', async () => {
    const device = await launchUnreadableDatabase();

    clearSqlFailures(device);
    await pressControl('Try again');

    expect(screen.getByLabelText(/^You: 69\.4 kg/)).toBeOnTheScreen();
  });
});

test('a database from a newer version asks for an update and is left unchanged', async () => {
  const device = await createDevice();
  await device.connection.execAsync(
    'CREATE TABLE Future (id); INSERT INTO Future VALUES (1); PRAGMA user_version = 999'
  );

  await renderApp(device);

  expect(getHeading('Weighmate needs an update')).toBeOnTheScreen();
  expect(dumpTables(device.connection)).toEqual({ Future: [{ id: 1 }] });
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  async function openFailingPicker() {
    const device = await createDeviceWithChallenge();
    device.DateTimePicker = () => {
      throw new Error('Injected render failure');
    };
    await renderApp(device);
    await pressControl('Log weight');
    await pressControl('Choose a date');
  }

  test('shows the error screen', async () => {
    await openFailingPicker();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to Home on retry', async () => {
    await openFailingPicker();

    await pressControl('Try again');

    expect(getHeading('60 days left')).toBeOnTheScreen();
  });

  test('in the first screen is not covered by the splash screen', async () => {
    const device = await createDeviceWithChallenge();
    await device.connection.execAsync('DELETE FROM BuddyDay');

    await renderApp(device);

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

test('Home shows the cached steps while the health source is slow', async () => {
  const device = await launchChallenge({ readings: { 0: { steps: 4200 } } });
  deferMockResult(device.healthSource.getPermissionStatus);

  await relaunchApp(device);

  expect(
    screen.getByLabelText('Steps: you 4,200, Mochi 3,086')
  ).toBeOnTheScreen();
});

test('the cached plan applies while the store is slow', async () => {
  const device = await launchChallenge({ ownedPlan: 'yearly' });
  deferMockResult(device.billing.getCurrentEntitlement);

  await relaunchApp(device);
  await pressControl('Settings');

  expect(getButton('Premium')).toHaveAccessibilityValue({ text: 'Yearly' });
});

describe('a first launch long after the deadline', () => {
  test('opens the final weigh-in', async () => {
    await launchChallenge({ dayIndex: 400 });

    expect(getButton('Reveal the result')).toBeOnTheScreen();
  });

  test('logs a correction on the deadline', async () => {
    await launchChallenge({ dayIndex: 400 });

    await pressControl('Log or correct these');

    expect(getRadio('Tue, Mar 9')).toBeChecked();
  });

  test('has no match for today on Home', async () => {
    await launchChallenge({ dayIndex: 400 });

    await pressControl('Close');

    expect(getButton('Go to the final match')).toBeOnTheScreen();
    expect(screen.queryByText('Today’s match')).toBeNull();
  });
});

test('a clock before the start date shows day 0', async () => {
  await launchChallenge({ dayIndex: -2 });

  expect(getHeading('60 days left')).toBeOnTheScreen();
  expect(screen.getByText('Logged today')).toBeOnTheScreen();
});
