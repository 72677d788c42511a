import type { LocalDate } from '../calendar';
import type { Verdict } from '../challenge/types';

/** One local day's totals from the health source. Null means not recorded. */
export interface ActivityReading {
  date: LocalDate;
  steps: number | null;
  activeKcal: number | null;
  distanceKm: number | null;
}

export interface ActivityDay extends ActivityReading {
  syncedAt: number;
  /**
   * The local dates on which `steps` and `activeKcal` were last read. Unlike
   * `syncedAt`, they keep their meaning after a time zone change.
   */
  stepsReadDate: LocalDate | null;
  kcalReadDate: LocalDate | null;
}

export type MatchResult = Verdict | 'no-data';

export interface DailyMatch {
  date: LocalDate;
  /** The user's values that were scored. */
  userSteps: number | null;
  userKcal: number | null;
  userPoints: number;
  buddyPoints: number;
  result: MatchResult;
}
