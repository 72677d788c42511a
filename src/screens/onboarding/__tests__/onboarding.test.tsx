import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createDevice } from '../../../../test/device';
import { completeOnboarding } from '../../../../test/journeys';
import {
  doubleTapButton,
  getButton,
  getHeading,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';

test('a fresh install opens on the medical notice', async () => {
  await renderApp(await createDevice());

  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
});

test('health access is explained before the system prompt', async () => {
  const device = await createDevice();
  await renderApp(device);

  await pressControl('I understand');

  expect(getHeading('Let your steps count')).toBeOnTheScreen();
  expect(device.healthSource.requestPermission).not.toHaveBeenCalled();
});

test.each(['granted', 'denied', 'unavailable'])(
  'setup follows when health access is %s',
  async permission => {
    const device = await createDevice();
    device.healthSource.permission = permission;
    await renderApp(device);

    await completeOnboarding();

    expect(getHeading('Where you start')).toBeOnTheScreen();
  }
);

test('setup follows when the system prompt fails', async () => {
  const device = await createDevice();
  device.healthSource.requestPermission.mockRejectedValue(
    new Error('Injected failure')
  );
  await renderApp(device);

  await completeOnboarding();

  expect(getHeading('Where you start')).toBeOnTheScreen();
});

test('a double tap shows the system prompt once', async () => {
  const device = await createDevice();
  await renderApp(device);
  await pressControl('I understand');

  await doubleTapButton('Continue');

  expect(device.healthSource.requestPermission).toHaveBeenCalledTimes(1);
});

test('a relaunch after onboarding resumes at setup', async () => {
  const device = await createDevice();
  await renderApp(device);
  await completeOnboarding();

  await relaunchApp(device);

  expect(getHeading('Where you start')).toBeOnTheScreen();
});

test('the notice stays when its acceptance cannot be stored', async () => {
  await renderApp(await createDevice());
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Injected failure'));

  await pressControl('I understand');

  expect(screen.getByText('Couldn’t save your answer')).toBeOnTheScreen();
  expect(getButton('I understand')).toBeOnTheScreen();
});
