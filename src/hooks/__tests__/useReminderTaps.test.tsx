import { act, screen } from '@testing-library/react-native';

import {
  createDeviceWithChallenge,
  createDeviceWithHistory,
} from '../../../test/device';
import { launchChallenge } from '../../../test/journeys';
import {
  advanceTimers,
  fillField,
  getButton,
  getHeading,
  getRadio,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../test/renderApp';

async function tapReminder(device) {
  await act(async () => device.reminders.emitTap());
  await advanceTimers();
}

async function launchByReminder(device) {
  device.reminders.hasLaunchTap = true;
  await renderApp(device);
  await advanceTimers();
}

describe('a reminder tap on a warm start', () => {
  test('opens Log over any screen', async () => {
    const device = await launchChallenge({ dayIndex: 3 });
    await pressControl('Settings');

    await tapReminder(device);

    expect(getHeading('Log weight')).toBeOnTheScreen();
  });

  test('selects the new date before the foreground event arrives', async () => {
    const device = await launchChallenge({ dayIndex: 3 });

    device.setClock(4);
    await tapReminder(device);

    expect(screen.getByText('Today, Jan 12')).toBeOnTheScreen();
  });

  test('opens Log on deadline day', async () => {
    const device = await launchChallenge({ dayIndex: 59 });

    device.setClock(60);
    await tapReminder(device);
    await returnToForeground();

    expect(getHeading('Log weight')).toBeOnTheScreen();
  });

  test('selects today in a Log that was left on a past date', async () => {
    const device = await launchChallenge({ dayIndex: 3 });
    await pressControl('Log weight');
    await pressControl('Sat, Jan 9', 'radio');

    await tapReminder(device);

    expect(getRadio('Mon, Jan 11')).toBeChecked();
  });

  test('leaves only one Log to close', async () => {
    const device = await launchChallenge({ dayIndex: 3 });
    await pressControl('Log weight');

    await tapReminder(device);
    await pressControl('Close');

    expect(getHeading('57 days left')).toBeOnTheScreen();
  });

  test('asks before it discards an unsaved entry', async () => {
    const device = await launchChallenge({ dayIndex: 3 });
    await pressControl('Log weight');
    await pressControl('Sat, Jan 9', 'radio');
    await fillField('Weight', '69.1');

    await tapReminder(device);
    await pressControl('Keep editing');

    expect(getRadio('Sat, Jan 9')).toBeChecked();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.1');
  });
});

describe('a reminder tap on a cold start', () => {
  test('opens Log', async () => {
    await launchByReminder(await createDeviceWithChallenge({ dayIndex: 3 }));

    expect(getHeading('Log weight')).toBeOnTheScreen();
  });

  test('leads to Home after the save', async () => {
    await launchByReminder(await createDeviceWithChallenge({ dayIndex: 3 }));

    await pressControl('Save');

    expect(screen.getByText('Logged today')).toBeOnTheScreen();
  });

  test('opens Log on deadline day', async () => {
    await launchByReminder(await createDeviceWithChallenge({ dayIndex: 60 }));

    expect(getHeading('Log weight')).toBeOnTheScreen();
  });

  test('leads to the final weigh-in after a save on deadline day', async () => {
    await launchByReminder(await createDeviceWithChallenge({ dayIndex: 60 }));

    await pressControl('Save');

    expect(getButton('Reveal the result')).toBeOnTheScreen();
  });

  test('stays on Home without an active challenge', async () => {
    await launchByReminder(
      await createDeviceWithHistory([{ abandonDayIndex: 3 }])
    );

    expect(getHeading('What’s next?')).toBeOnTheScreen();
  });
});
