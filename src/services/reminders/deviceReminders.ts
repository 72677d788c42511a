import { Mutex } from 'async-mutex';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { type LocalDate, toLocalDate } from '../../domain/calendar';
import {
  type PlannedReminder,
  planReminders,
  type ReminderRequest,
} from '../../domain/reminders/reminderPlan';
import type { Clock } from '../clock/Clock';
import type { Reminders } from './Reminders';

const CHANNEL_ID = 'daily-reminder';

/** Idempotent: Android keeps the user's settings for an existing channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    description: 'A nudge from your buddy when today’s weight is missing.',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isChannelBlocked());
}

async function requestPermission(): Promise<boolean> {
  // Android 13 and later show the prompt only once a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return hasPermission();
}

async function scheduleReminder({
  date,
  triggerAt,
  title,
  body,
}: PlannedReminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: date,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function addTapListener(listener: () => void): () => void {
  // The library stores each tap before it emits the event. Consuming the stored
  // tap covers a cold start, and ignores an event that repeats that tap.
  function deliverStoredTap(): void {
    if (!Notifications.getLastNotificationResponse()) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(deliverStoredTap);
  deliverStoredTap();
  return () => subscription.remove();
}

export function createDeviceReminders(clock: Clock): Reminders {
  const mutex = new Mutex();
  let loggedDate: LocalDate | null = null;

  // Without a handler, a notification that fires in the foreground is hidden.
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) => {
      const isEntryMissing = request.identifier !== loggedDate;
      return Promise.resolve({
        shouldShowBanner: isEntryMissing,
        shouldShowList: isEntryMissing,
        shouldPlaySound: isEntryMissing,
        shouldSetBadge: false,
      });
    },
  });

  function scheduleReminders(request: ReminderRequest): Promise<void> {
    loggedDate = request.hasEntryToday ? toLocalDate(clock.getNow()) : null;
    return mutex.runExclusive(async () => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (request.hasEntryToday) {
        await Notifications.dismissAllNotificationsAsync();
      }
      for (const reminder of planReminders(request, clock.getNow())) {
        await scheduleReminder(reminder);
      }
    });
  }

  function cancelReminders(): Promise<void> {
    return mutex.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    });
  }

  return {
    scheduleReminders,
    cancelReminders,
    hasPermission,
    requestPermission,
    openSettings: Linking.openSettings,
    addTapListener,
  };
}
