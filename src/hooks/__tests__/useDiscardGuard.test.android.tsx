import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createDeviceWithHistory } from '../../../test/device';
import { launchChallenge, submitMeasurements } from '../../../test/journeys';
import {
  advanceTimers,
  fillField,
  getHeading,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers();
}

test('the back button asks before it discards an entry', async () => {
  await launchChallenge({ dayIndex: 3 });
  await pressControl('Log weight');
  await fillField('Weight', '69.4');

  await pressHardwareBack();

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

test('the back button returns to the previous setup step without a question', async () => {
  await renderApp(await createDeviceWithHistory());
  await submitMeasurements();

  await pressHardwareBack();

  expect(getHeading('Where you start')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
