import { Platform } from 'react-native';
import { createStore } from 'zustand';

export type SystemSettingsPage = 'health' | 'notifications' | 'subscription';

interface ShellState {
  isAppRunning: boolean;
  /** The app's React key, so that each launch starts with new stores. */
  launchCount: number;
  systemSettingsPage: SystemSettingsPage | null;
}

export const shellStore = createStore<ShellState>(() => ({
  isAppRunning: false,
  launchCount: 0,
  systemSettingsPage: null,
}));

/** Closes the app, runs `changeEnvironment`, and launches the app again. */
export async function relaunchApp(
  changeEnvironment: () => Promise<void>
): Promise<void> {
  shellStore.setState({ isAppRunning: false });
  try {
    await changeEnvironment();
  } finally {
    shellStore.setState(({ launchCount }) => ({
      isAppRunning: true,
      launchCount: launchCount + 1,
    }));
  }
}

/** Has the app notice a changed fake, as it would after a visit to another app. */
export async function returnToApp(
  changeEnvironment: () => Promise<void>
): Promise<void> {
  // Only a browser lets a script raise the foreground event.
  if (Platform.OS !== 'web') return relaunchApp(changeEnvironment);
  await changeEnvironment();
  document.dispatchEvent(new Event('visibilitychange'));
}
