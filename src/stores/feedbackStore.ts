import { createStore, type StoreApi } from 'zustand';

import {
  addCalendarDays,
  clampDate,
  countDaysBetween,
  findByDate,
  type LocalDate,
} from '../domain/calendar';
import type { StageChange } from '../domain/challenge/saveFeedback';
import { getFinalSteps } from '../domain/match/activity';
import type { AppServices } from '../services/AppServices';
import { type ChallengeStore, selectActiveRecord } from './challengeStore';
import type { SettingsStore } from './settingsStore';

const MIN_ABSENCE_DAYS = 3;

/** Events that Home shows once. They are held in memory, so a relaunch clears them. */
interface FeedbackState {
  stageChange: StageChange | null;
  /** The date on which the user returned after an absence. */
  welcomeDate: LocalDate | null;
  /** The date whose final match result is on display. */
  recapDate: LocalDate | null;
  recordOpen: (today: LocalDate) => Promise<void>;
  /** Shows yesterday's result if it is final and has not been shown. */
  showRecap: (today: LocalDate) => Promise<void>;
  setStageChange: (stageChange: StageChange | null) => void;
  dismissWelcome: () => void;
  dismissRecap: () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(
  { haptics }: AppServices,
  challengeStore: ChallengeStore,
  settingsStore: SettingsStore
): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    stageChange: null,
    welcomeDate: null,
    recapDate: null,

    recordOpen: async today => {
      const record = selectActiveRecord(challengeStore.getState());
      const { settings, updateSettings } = settingsStore.getState();
      if (!record || settings.lastOpenDate === today) return;
      const { startDate } = record.challenge;
      const lastOpenDate = clampDate(
        settings.lastOpenDate ?? startDate,
        startDate,
        today
      );
      if (countDaysBetween(lastOpenDate, today) >= MIN_ABSENCE_DAYS) {
        set({ welcomeDate: today });
      }
      await updateSettings({ lastOpenDate: today });
    },

    showRecap: async today => {
      const record = selectActiveRecord(challengeStore.getState());
      const { settings, updateSettings } = settingsStore.getState();
      const yesterday = addCalendarDays(today, -1);
      const isShown = [settings.lastRecapDate, get().recapDate].includes(
        yesterday
      );
      if (!record || isShown) return;
      if (getFinalSteps(findByDate(record.activityDays, yesterday)) === null) {
        return;
      }
      set({ recapDate: yesterday });
      haptics.playImpact();
      await updateSettings({ lastRecapDate: yesterday });
    },

    setStageChange: stageChange => set({ stageChange }),
    dismissWelcome: () => set({ welcomeDate: null }),
    dismissRecap: () => set({ recapDate: null }),
  }));
}
