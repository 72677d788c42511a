import { createStore, type StoreApi } from 'zustand';

import { findByDate, type LocalTime, toLocalDate } from '../domain/calendar';
import { getLatestChallengeDate } from '../domain/challenge/timeline';
import type { ReminderRequest } from '../domain/reminders/reminderPlan';
import type { AppServices } from '../services/AppServices';
import { type ChallengeStore, selectActiveRecord } from './challengeStore';
import type { SettingsStore } from './settingsStore';

interface ReminderState {
  /** Why a saved reminder time is not in effect, if it is not. */
  problem: 'permissionRefused' | 'schedulingFailed' | null;
  /** Never rejects: a failure sets `problem`. */
  rebuildReminders: () => Promise<void>;
  /** Saves `time` even when permission is refused. Null turns reminders off. */
  setReminderTime: (time: LocalTime | null) => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  { clock, reminders }: AppServices,
  challengeStore: ChallengeStore,
  settingsStore: SettingsStore
): ReminderStore {
  function createRequest(): ReminderRequest | null {
    const record = selectActiveRecord(challengeStore.getState());
    const time = settingsStore.getState().settings.reminderTime;
    if (!record || !time) return null;
    const { challenge, weightEntries } = record;
    const date = getLatestChallengeDate(challenge, toLocalDate(clock.getNow()));
    return {
      time,
      challenge,
      hasEntryToday: findByDate(weightEntries, date) !== undefined,
    };
  }

  return createStore<ReminderState>((set, get) => ({
    problem: null,

    rebuildReminders: async () => {
      try {
        const hasPermission = await reminders.hasPermission();
        set({ problem: hasPermission ? null : 'permissionRefused' });
        const request = hasPermission ? createRequest() : null;
        await (request
          ? reminders.scheduleReminders(request)
          : reminders.cancelReminders());
      } catch {
        set({ problem: 'schedulingFailed' });
      }
    },

    setReminderTime: async reminderTime => {
      await settingsStore.getState().updateSettings({ reminderTime });
      try {
        if (reminderTime) await reminders.requestPermission();
      } finally {
        await get().rebuildReminders();
      }
    },
  }));
}
