import { screen } from '@testing-library/react-native';

import { createDeviceWithHistory, failCommits } from '../../../../test/device';
import { deferMockResult } from '../../../../test/fakes';
import {
  completeOnboarding,
  confirmDeleteAll,
  launchChallenge,
} from '../../../../test/journeys';
import { dumpTables } from '../../../../test/memoryConnection';
import {
  advanceTimers,
  fillField,
  getButton,
  getHeading,
  getRadio,
  pressControl,
  queryButton,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';

async function openSettings(options) {
  const device = await launchChallenge({ dayIndex: 3, ...options });
  await pressControl('Settings');
  return device;
}

describe('Health data', () => {
  test('shows that it is connected and links to the system settings', async () => {
    const device = await openSettings();

    await pressControl('Health data');

    expect(getButton('Health data')).toHaveAccessibilityValue({
      text: 'Connected',
    });
    expect(device.healthSource.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', 'Not connected'],
    ['unavailable', 'Health isn’t set up'],
  ])('shows %s access as "%s"', async (healthPermission, text) => {
    await openSettings({ healthPermission });

    expect(getButton('Health data')).toHaveAccessibilityValue({ text });
  });

  test('connects when the system prompt is accepted', async () => {
    const device = await openSettings({ healthPermission: 'denied' });

    device.healthSource.permission = 'granted';
    await pressControl('Health data');

    expect(getButton('Health data')).toHaveAccessibilityValue({
      text: 'Connected',
    });
  });
});

test('a fur color survives a relaunch', async () => {
  const device = await openSettings();
  await pressControl('Your character');
  await pressControl('Cream', 'radio');

  await relaunchApp(device);
  await pressControl('Settings');
  await pressControl('Your character');

  expect(getRadio('Cream')).toBeChecked();
});

test('units are fixed to kg and cm', async () => {
  await openSettings();

  expect(screen.getByText('kg and cm')).toBeOnTheScreen();
  expect(queryButton('Units')).toBeNull();
});

test.each([
  ['Privacy policy', /new phone starts empty/i],
  ['Medical notice', /doctor/],
  ['Terms of use', /renew/],
])('"%s" can be read in the app', async (title, expectedText) => {
  await openSettings();

  await pressControl(title);

  expect(getHeading(title)).toBeOnTheScreen();
  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});

test('Edit setup is not offered after day 0', async () => {
  await openSettings({ dayIndex: 1 });

  expect(queryButton('Edit setup')).toBeNull();
});

describe('Abandon challenge', () => {
  test('ends the challenge and keeps its record', async () => {
    await openSettings();

    await pressControl('Abandon challenge');
    await pressControl('Abandon');

    expect(
      screen.getByText('Ended early · 4 days with Mochi')
    ).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const device = await openSettings();

    await pressControl('Abandon challenge');
    await pressControl('Cancel');

    expect(dumpTables(device.connection).Challenge).toMatchObject([
      { status: 'active' },
    ]);
  });

  test('reports a failure and can be tried again', async () => {
    failCommits(await openSettings());

    await pressControl('Abandon challenge');
    await pressControl('Abandon');

    expect(
      screen.getByText('Couldn’t abandon the challenge')
    ).toBeOnTheScreen();
    expect(getButton('Abandon challenge')).toBeEnabled();
  });

  test('closes a Log that was opened during its last sync', async () => {
    const device = await openSettings();
    const resolveRead = deferMockResult(device.healthSource.readActivityDays);
    await pressControl('Abandon challenge');
    await pressControl('Abandon');
    await pressControl('Back');
    await pressControl('Log weight');
    await fillField('Weight', '69');

    resolveRead([]);
    await advanceTimers();

    expect(getHeading('What’s next?')).toBeOnTheScreen();
  });

  test('is not offered without an active challenge', async () => {
    await renderApp(await createDeviceWithHistory([{ abandonDayIndex: 0 }]));

    await pressControl('Settings');

    expect(queryButton('Abandon challenge')).toBeNull();
  });
});

describe('Delete all data', () => {
  test('says that it does not cancel a subscription', async () => {
    await openSettings();

    await pressControl('Delete all data');

    expect(screen.getByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  test('is disabled until the whole confirmation word is typed', async () => {
    await openSettings();
    await pressControl('Delete all data');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test.each(['delete', 'Delete '])('accepts "%s"', async confirmationWord => {
    await openSettings();

    await confirmDeleteAll(confirmationWord);

    expect(getButton('I understand')).toBeOnTheScreen();
  });

  test('reports a failure and keeps every row', async () => {
    const device = await openSettings();
    const initialTables = dumpTables(device.connection);
    failCommits(device);

    await confirmDeleteAll();

    expect(screen.getByText('Couldn’t delete all your data')).toBeOnTheScreen();
    expect(dumpTables(device.connection)).toEqual(initialTables);
  });

  test('leaves nothing to prefill the next setup', async () => {
    await openSettings();
    await confirmDeleteAll();

    await completeOnboarding();

    expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('');
  });
});
