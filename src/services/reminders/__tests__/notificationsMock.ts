import * as Notifications from 'expo-notifications';

type TapListener = (response: Notifications.NotificationResponse) => void;

export const notifications = jest.mocked(Notifications);
export const scheduledIdentifiers = new Set<string>();

const tapListeners = new Set<TapListener>();
let lastResponse: Notifications.NotificationResponse | null = null;

export function createNotification(
  identifier: string
): Notifications.Notification {
  return {
    date: Date.parse(`${identifier}T07:30Z`),
    request: {
      identifier,
      content: {
        title: 'Mochi',
        subtitle: null,
        body: 'Weigh in?',
        data: {},
        sound: 'default',
        categoryIdentifier: null,
      },
      trigger: null,
    },
  };
}

const TAP_RESPONSE: Notifications.NotificationResponse = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: createNotification('2026-03-28'),
};

/** The native module stores a tap first and emits its event afterwards. */
export function storeTap(): void {
  lastResponse = TAP_RESPONSE;
}

export function emitTapEvent(): void {
  tapListeners.forEach(listener => listener(TAP_RESPONSE));
}

export function mockPermission(status: Notifications.PermissionStatus): void {
  const response: Notifications.NotificationPermissionsStatus = {
    status,
    granted: status === Notifications.PermissionStatus.GRANTED,
    canAskAgain: status !== Notifications.PermissionStatus.DENIED,
    expires: 'never',
  };
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.requestPermissionsAsync.mockResolvedValue(response);
}

export function mockChannel(importance: Notifications.AndroidImportance): void {
  notifications.getNotificationChannelAsync.mockResolvedValue({
    id: 'daily-reminder',
    name: 'Daily reminder',
    description: null,
    importance,
    bypassDnd: false,
    lightColor: '#00000000',
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.UNKNOWN,
    showBadge: true,
    sound: 'default',
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.NOTIFICATION,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      flags: {
        enforceAudibility: false,
        requestHardwareAudioVideoSynchronization: false,
      },
    },
    vibrationPattern: null,
    enableLights: false,
    enableVibrate: false,
  });
}

/** A phone that allows notifications and has none scheduled or tapped. */
export function resetNotifications(): void {
  jest.clearAllMocks();
  scheduledIdentifiers.clear();
  tapListeners.clear();
  lastResponse = null;
  mockPermission(Notifications.PermissionStatus.GRANTED);
  mockChannel(Notifications.AndroidImportance.DEFAULT);

  notifications.scheduleNotificationAsync.mockImplementation(
    async ({ identifier = 'generated-id' }) => {
      scheduledIdentifiers.add(identifier);
      return identifier;
    }
  );
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => scheduledIdentifiers.clear()
  );
  notifications.getLastNotificationResponse.mockImplementation(
    () => lastResponse
  );
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  notifications.addNotificationResponseReceivedListener.mockImplementation(
    listener => {
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    }
  );
}
