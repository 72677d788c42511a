import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  clearSettings,
  readSettings,
  writeSettings,
} from '../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  deleteSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(): SettingsStore {
  const mutex = new Mutex();

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => set({ settings: await readSettings() }),

    updateSettings: changes =>
      mutex.runExclusive(async () => {
        const settings = { ...get().settings, ...changes };
        await writeSettings(settings);
        set({ settings });
      }),

    deleteSettings: () =>
      mutex.runExclusive(async () => {
        await clearSettings();
        set({ settings: DEFAULT_SETTINGS });
      }),
  }));
}
