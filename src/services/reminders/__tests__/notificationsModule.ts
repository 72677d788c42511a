// Replaces expo-notifications, which needs its native modules even to be
// automocked. The constants have the library's values.
export const DEFAULT_ACTION_IDENTIFIER =
  'expo.modules.notifications.actions.DEFAULT';
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidAudioUsage = { NOTIFICATION: 5 };
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const AndroidNotificationVisibility = { UNKNOWN: 0 };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
