import { PermissionStatus } from 'expo-notifications';

import { setTimeZone } from '../../../../test/timeZone';
import { createReminderRequest } from '../../../domain/reminders/__tests__/reminderRequest';
import { createDeviceReminders } from '../deviceReminders';
import type { Reminders } from '../Reminders';
import {
  createNotification,
  emitTapEvent,
  mockPermission,
  notifications,
  resetNotifications,
  scheduledIdentifiers,
  storeTap,
} from './notificationsMock';

jest.mock('expo-notifications', () => require('./notificationsModule'));

const UNLOGGED_REQUEST = createReminderRequest();
const LOGGED_REQUEST = createReminderRequest({ hasEntryToday: true });

let reminders: Reminders;

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  resetNotifications();
  reminders = createDeviceReminders({
    getNow: () => new Date('2026-03-28T00:51+01:00'),
  });
});

describe('scheduleReminders', () => {
  it("schedules a dated notification in the buddy's name", async () => {
    await reminders.scheduleReminders(UNLOGGED_REQUEST);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: '2026-03-29',
      content: { title: 'Mochi', body: expect.any(String), sound: true },
      trigger: {
        type: 'date',
        date: new Date('2026-03-29T05:30Z'),
        channelId: 'daily-reminder',
      },
    });
  });

  it("removes today's reminder once today is logged", async () => {
    await reminders.scheduleReminders(UNLOGGED_REQUEST);
    await reminders.scheduleReminders(LOGGED_REQUEST);

    expect([...scheduledIdentifiers]).toEqual(['2026-03-29', '2026-03-30']);
  });

  it('dismisses delivered reminders once today is logged', async () => {
    await reminders.scheduleReminders(LOGGED_REQUEST);

    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps a delivered reminder while today is not logged', async () => {
    await reminders.scheduleReminders(UNLOGGED_REQUEST);

    expect(notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  });

  it('succeeds after an earlier call was rejected', async () => {
    const error = new Error('Failed to schedule the notification');
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(error);
    await expect(reminders.scheduleReminders(LOGGED_REQUEST)).rejects.toBe(
      error
    );

    await reminders.scheduleReminders(LOGGED_REQUEST);

    expect([...scheduledIdentifiers]).toEqual(['2026-03-29', '2026-03-30']);
  });
});

describe('cancelReminders', () => {
  it('also cancels the reminders of a call still in progress', async () => {
    await Promise.all([
      reminders.scheduleReminders(UNLOGGED_REQUEST),
      reminders.cancelReminders(),
    ]);

    expect([...scheduledIdentifiers]).toEqual([]);
  });

  it('dismisses delivered reminders', async () => {
    await reminders.cancelReminders();

    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('in the foreground', () => {
  async function isBannerShown(date: string) {
    const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
    const behavior = await handler?.handleNotification(
      createNotification(date)
    );
    return behavior?.shouldShowBanner;
  }

  it("shows today's reminder while today is not logged", async () => {
    await reminders.scheduleReminders(UNLOGGED_REQUEST);

    expect(await isBannerShown('2026-03-28')).toBe(true);
  });

  it("hides today's reminder once today is logged", async () => {
    await reminders.scheduleReminders(LOGGED_REQUEST);

    expect(await isBannerShown('2026-03-28')).toBe(false);
  });

  it('shows the reminder of the day after a logged day', async () => {
    await reminders.scheduleReminders(LOGGED_REQUEST);

    expect(await isBannerShown('2026-03-29')).toBe(true);
  });
});

describe('permission', () => {
  it('is true after the user allows notifications', async () => {
    expect(await reminders.requestPermission()).toBe(true);
  });

  it('is false after a refusal', async () => {
    mockPermission(PermissionStatus.DENIED);

    expect(await reminders.requestPermission()).toBe(false);
  });

  it('is read without a prompt', async () => {
    mockPermission(PermissionStatus.UNDETERMINED);

    expect(await reminders.hasPermission()).toBe(false);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('addTapListener', () => {
  const listener = jest.fn();

  it('delivers a tap while the app is running', () => {
    reminders.addTapListener(listener);
    storeTap();
    emitTapEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers the tap that launched the app', () => {
    storeTap();
    reminders.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers the launch tap once when its event arrives late', () => {
    storeTap();
    reminders.addTapListener(listener);
    emitTapEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a tap for a listener that is added again', () => {
    const removeListener = reminders.addTapListener(listener);
    storeTap();
    emitTapEvent();
    removeListener();
    reminders.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call a removed listener', () => {
    const removeListener = reminders.addTapListener(listener);
    removeListener();
    storeTap();
    emitTapEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});
