import type { LocalDate, LocalTime } from './calendar';

export const FUR_COLORS = ['gray', 'ginger', 'cream', 'brown'] as const;
export type FurColor = (typeof FUR_COLORS)[number];

/** Flags and preferences. Body data belongs in the database instead. */
export interface Settings {
  disclaimerAcceptedAt: number | null;
  isOnboardingComplete: boolean;
  reminderTime: LocalTime | null;
  furColor: FurColor;
  lastOpenDate: LocalDate | null;
  /** The latest day whose final match result has been shown on Home. */
  lastRecapDate: LocalDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  isOnboardingComplete: false,
  reminderTime: null,
  furColor: 'gray',
  lastOpenDate: null,
  lastRecapDate: null,
};
