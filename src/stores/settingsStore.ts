import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  clearSettings,
  readSettings,
  writeSettings,
} from '../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { createRequestTracker } from './requestTracker';

interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Discards `changes` when a deletion is in progress. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  deleteSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(): SettingsStore {
  const mutex = new Mutex();
  const updates = createRequestTracker();

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => set({ settings: await readSettings() }),

    updateSettings: changes => {
      const isDiscarded = updates.beginRequest();
      return mutex.runExclusive(async () => {
        if (isDiscarded()) return;
        const settings = { ...get().settings, ...changes };
        await writeSettings(settings);
        set({ settings });
      });
    },

    deleteSettings: () =>
      mutex.runExclusive(async () => {
        await clearSettings();
        updates.discardRequests();
        set({ settings: DEFAULT_SETTINGS });
      }),
  }));
}
