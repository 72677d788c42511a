import { screen } from '@testing-library/react-native';

import { createDeviceWithHistory } from '../../../test/device';
import { launchChallenge, submitGoal } from '../../../test/journeys';
import {
  fillField,
  getButton,
  getHeading,
  getRadio,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../test/renderApp';

test('a later setup is prefilled from the height and the last entries', async () => {
  await renderApp(
    await createDeviceWithHistory([
      { weights: { 50: 66.4 }, waists: { 40: 82.5 } },
    ])
  );

  await pressControl('Start a new challenge');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('170');
  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('66.4');
  expect(screen.getByLabelText('Start waist')).toHaveDisplayValue('82.5');
});

test('a lapsed subscriber cannot start again with a premium buddy', async () => {
  await renderApp(await createDeviceWithHistory([{ buddyId: 'advanced' }]));
  await pressControl('Start a new challenge');
  await pressControl('Continue');

  await submitGoal();

  expect(getButton('Start with Mochi')).toBeOnTheScreen();
});

describe('Edit setup on day 0', () => {
  let device;

  beforeEach(async () => {
    device = await launchChallenge({ durationDays: 90 });
    await pressControl('Settings');
    await pressControl('Edit setup');
  });

  async function replaceStartWeight(weight) {
    await fillField('Start weight', weight);
    await pressControl('Continue');
    await pressControl('Choose a buddy');
    await pressControl('Start with Mochi');
  }

  test('says so when midnight has passed before the edit is saved', async () => {
    device.setClock(1, '00:01');
    await returnToForeground();

    await replaceStartWeight('71');

    expect(screen.getByText('Your first day has ended')).toBeOnTheScreen();
  });

  test('is prefilled with the goal and the deadline', async () => {
    await pressControl('Continue');

    expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue('65.0');
    expect(getRadio('90 days')).toBeChecked();
  });

  test('replaces the start weight', async () => {
    await replaceStartWeight('72');

    expect(
      screen.getByLabelText('You: 72.0 kg, 0.0 kg since the start')
    ).toBeOnTheScreen();
  });

  test('leaves no History record', async () => {
    await replaceStartWeight('72');

    await pressControl('History');

    expect(getHeading('No past challenges yet')).toBeOnTheScreen();
  });

  test('returns to Settings without a question when nothing changed', async () => {
    await pressControl('Continue');

    await pressControl('Back');
    await pressControl('Back');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});
