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
