import { screen } from '@testing-library/react-native';

import {
  clearSqlFailures,
  createDeviceWithHistory,
  failCommits,
} from '../../../../test/device';
import { submitGoal, submitMeasurements } from '../../../../test/journeys';
import {
  doubleTapButton,
  getRadio,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

let device;

function selectChallenges() {
  return device.connection.selectRows('SELECT buddyId, status FROM Challenge');
}

beforeEach(async () => {
  device = await createDeviceWithHistory();
  await renderApp(device);
  await submitMeasurements();
  await submitGoal();
});

test('a free user has Mochi selected and the other buddies locked', () => {
  expect(getRadio(/^Mochi/)).toBeChecked();
  expect(getRadio(/^Biscuit.*needs Premium/)).not.toBeChecked();
  expect(getRadio(/^Dash.*needs Premium/)).not.toBeChecked();
});

test('closing the Paywall leaves Mochi selected', async () => {
  await pressControl(/^Biscuit/, 'radio');

  await pressControl('Close');

  expect(getRadio(/^Mochi/)).toBeChecked();
});

test('a purchase lets the challenge start with the locked buddy', async () => {
  await pressControl(/^Biscuit/, 'radio');
  await pressControl('Continue');

  await pressControl('Start with Biscuit');

  expect(selectChallenges()).toEqual([
    { buddyId: 'standard', status: 'active' },
  ]);
});

test('a double tap starts one challenge without an error', async () => {
  await doubleTapButton('Start with Mochi');

  expect(selectChallenges()).toHaveLength(1);
  expect(screen.queryByText('Couldn’t start the challenge')).toBeNull();
});

test('a failed start is reported and stores nothing', async () => {
  failCommits(device);

  await pressControl('Start with Mochi');

  expect(screen.getByText('Couldn’t start the challenge')).toBeOnTheScreen();
  expect(selectChallenges()).toEqual([]);
});

test('a failed start can be repeated', async () => {
  failCommits(device);
  await pressControl('Start with Mochi');

  clearSqlFailures(device);
  await pressControl('Start with Mochi');

  expect(screen.getByText('Goal 65.0 kg by Mar 9')).toBeOnTheScreen();
});
