import { AndroidImportance } from 'expo-notifications';

import { createReminderRequest } from '../../../domain/reminders/__tests__/reminderRequest';
import { createDeviceReminders } from '../deviceReminders';
import {
  mockChannel,
  notifications,
  resetNotifications,
} from './notificationsMock';

jest.mock('expo-notifications', () => require('./notificationsModule'));

const reminders = createDeviceReminders({
  getNow: () => new Date('2026-03-20T12:00Z'),
});

beforeEach(resetNotifications);

describe('the reminder channel', () => {
  it('exists before the permission prompt', async () => {
    await reminders.requestPermission();

    const [channelCallIndex] =
      notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex = 0] =
      notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  it('is created when reminders are scheduled without a prompt', async () => {
    await reminders.scheduleReminders(createReminderRequest());

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'daily-reminder',
      expect.objectContaining({ name: 'Daily reminder' })
    );
  });

  it('counts as a refusal when the user has switched it off', async () => {
    mockChannel(AndroidImportance.NONE);

    expect(await reminders.hasPermission()).toBe(false);
  });
});
