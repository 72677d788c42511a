import { DEFAULT_SETUP } from '../../../test/builders';
import { readSettings } from '../../database/settingsRepository';
import { buildEntry, flushPromises, launchChallenge } from './storeHelpers';

jest.useFakeTimers();

function launchWithReminder(options) {
  return launchChallenge({
    dayIndex: 3,
    settings: { reminderTime: '07:30' },
    ...options,
  });
}

async function getScheduledRequest(device) {
  await flushPromises();
  return device.reminders.scheduledRequest;
}

test('launching schedules reminders up to the deadline', async () => {
  const { device } = await launchWithReminder();

  expect(await getScheduledRequest(device)).toMatchObject({
    time: '07:30',
    hasEntryToday: false,
    challenge: { deadline: '2027-02-05' },
  });
});

test('nothing is scheduled without a reminder time', async () => {
  const { device } = await launchChallenge();

  expect(device.reminders.scheduleReminders).not.toHaveBeenCalled();
});

test('returning on the next day schedules that day’s reminder', async () => {
  const { actions, device } = await launchWithReminder({ weights: { 3: 69 } });
  device.setClock(4, '06:00');
  await actions.refreshApp();

  expect(await getScheduledRequest(device)).toMatchObject({
    hasEntryToday: false,
  });
});

test.each([
  ['today skips', 3, true],
  ['yesterday keeps', 2, false],
])('saving %s today’s reminder', async (_, dayIndex, hasEntryToday) => {
  const { actions, device } = await launchWithReminder();
  await actions.saveEntry(buildEntry(dayIndex, 69));

  expect(await getScheduledRequest(device)).toMatchObject({ hasEntryToday });
});

test('deleting today’s entry restores today’s reminder', async () => {
  const { actions, device } = await launchWithReminder({ weights: { 3: 69 } });
  await actions.deleteEntry('2027-01-11');

  expect(await getScheduledRequest(device)).toMatchObject({
    hasEntryToday: false,
  });
});

test('changing the time reschedules', async () => {
  const { device, stores } = await launchWithReminder();
  await stores.reminder.getState().setReminderTime('21:15');

  expect(await getScheduledRequest(device)).toMatchObject({ time: '21:15' });
});

test('turning reminders off cancels them without a prompt', async () => {
  const { device, stores } = await launchWithReminder();
  await stores.reminder.getState().setReminderTime(null);

  expect(await getScheduledRequest(device)).toBeNull();
  expect(device.reminders.requestPermission).not.toHaveBeenCalled();
});

test.each(['finishChallenge', 'abandonChallenge'])(
  '%s cancels reminders',
  async actionName => {
    const { actions, device } = await launchWithReminder({ dayIndex: 28 });
    await actions[actionName]();

    expect(await getScheduledRequest(device)).toBeNull();
  }
);

test('starting a challenge schedules reminders from the next day', async () => {
  const { actions, device } = await launchWithReminder();
  await actions.abandonChallenge();
  await actions.startChallenge(DEFAULT_SETUP);

  expect(await getScheduledRequest(device)).toMatchObject({
    hasEntryToday: true,
    challenge: { deadline: '2027-03-12' },
  });
});

test('editing setup schedules reminders up to the new deadline', async () => {
  const { actions, device } = await launchWithReminder({ dayIndex: 0 });
  await actions.replaceChallenge(DEFAULT_SETUP);

  expect(await getScheduledRequest(device)).toMatchObject({
    challenge: { deadline: '2027-03-09' },
  });
});

test('a refused permission saves the time and leaves reminders off', async () => {
  const { device, stores } = await launchChallenge();
  device.reminders.isPermitted = false;
  await stores.reminder.getState().setReminderTime('08:00');

  expect(await readSettings()).toMatchObject({ reminderTime: '08:00' });
  expect(await getScheduledRequest(device)).toBeNull();
  expect(stores.reminder.getState().problem).toBe('permissionRefused');
});

test('permission granted in the system settings takes effect on return', async () => {
  const { actions, device, stores } = await launchChallenge();
  device.reminders.isPermitted = false;
  await stores.reminder.getState().setReminderTime('08:00');
  device.reminders.isPermitted = true;
  await actions.refreshApp();

  expect(await getScheduledRequest(device)).toMatchObject({ time: '08:00' });
  expect(stores.reminder.getState().problem).toBeNull();
});

test('a saved time takes effect even when the permission request fails', async () => {
  const { device, stores } = await launchWithReminder();
  device.reminders.requestPermission.mockRejectedValue(new Error());
  await Promise.allSettled([
    stores.reminder.getState().setReminderTime('21:15'),
  ]);

  expect(await getScheduledRequest(device)).toMatchObject({ time: '21:15' });
});

test('a scheduling failure is reported without failing the save', async () => {
  const { actions, device, stores } = await launchWithReminder();
  device.reminders.scheduleReminders.mockRejectedValue(new Error());
  await actions.saveEntry(buildEntry(3, 69));
  await flushPromises();

  expect(stores.reminder.getState().problem).toBe('schedulingFailed');
});
