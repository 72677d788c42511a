import { screen } from '@testing-library/react-native';

import { createDeviceWithChallenge } from '../../../../test/device';
import {
  confirmPicker,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';
import { toInstant } from '../../../domain/calendar';

async function openSettings({ reminderTime = null, isPermitted = true } = {}) {
  const device = await createDeviceWithChallenge({
    dayIndex: 3,
    settings: { reminderTime },
  });
  device.reminders.isPermitted = isPermitted;
  await renderApp(device);
  await pressControl('Settings');
  return device.reminders;
}

const getSwitch = () => screen.getByRole('switch', { name: 'Reminder' });

test('turning the reminder on asks for permission and schedules it', async () => {
  const reminders = await openSettings();

  await pressControl('Reminder', 'switch');

  expect(getSwitch()).toBeChecked();
  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  expect(reminders.scheduledRequest).toMatchObject({ hasEntryToday: false });
});

test('turning the reminder off cancels it', async () => {
  const reminders = await openSettings({ reminderTime: '08:00' });

  await pressControl('Reminder', 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(reminders.scheduledRequest).toBeNull();
});

test('a picked time reschedules the reminder', async () => {
  const reminders = await openSettings({ reminderTime: '08:00' });

  await pressControl('Reminder time');
  await confirmPicker(toInstant('2027-01-11', '21:45'));

  expect(reminders.scheduledRequest.time).toBe('21:45');
});

test('a scheduling failure shows the reminder as off', async () => {
  const reminders = await openSettings();
  reminders.scheduleReminders.mockRejectedValue(new Error('Injected failure'));

  await pressControl('Reminder', 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(
    screen.getByText('Off. We couldn’t set it, so try again.')
  ).toBeOnTheScreen();
});

describe('with notifications refused', () => {
  test('the reminder stays off and says why', async () => {
    await openSettings({ isPermitted: false });

    await pressControl('Reminder', 'switch');

    expect(getSwitch()).not.toBeChecked();
    expect(
      screen.getByText('Off. Notifications aren’t allowed.')
    ).toBeOnTheScreen();
  });

  test('a row links to the system settings', async () => {
    const reminders = await openSettings({
      reminderTime: '08:00',
      isPermitted: false,
    });

    await pressControl('Allow notifications');

    expect(reminders.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a picked time is saved and takes effect once they are allowed', async () => {
    const reminders = await openSettings({
      reminderTime: '08:00',
      isPermitted: false,
    });
    await pressControl('Reminder time');
    await confirmPicker(toInstant('2027-01-11', '21:45'));

    reminders.isPermitted = true;
    await returnToForeground();

    expect(getSwitch()).toBeChecked();
    expect(reminders.scheduledRequest.time).toBe('21:45');
  });
});
