import type { LocalDate } from '../calendar';

export const BUDDY_IDS = ['beginner', 'standard', 'advanced'] as const;
export type BuddyId = (typeof BUDDY_IDS)[number];

export type Mood = 'steady' | 'slacking' | 'plateau' | 'push';

export interface BuddyDay {
  date: LocalDate;
  weightKg: number;
  waistCm: number;
  steps: number;
  activeKcal: number;
  mood: Mood;
  /** Null until `date` has been reached. */
  lineKey: string | null;
}
