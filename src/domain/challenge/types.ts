import type { Cheer } from '../buddy/cheers';
import type { BuddyDay, BuddyId } from '../buddy/types';
import type { LocalDate } from '../calendar';
import type { ActivityDay, DailyMatch } from '../match/types';

/** The values that setup collects. */
export interface ChallengeSetup {
  buddyId: BuddyId;
  heightCm: number;
  startWeightKg: number;
  goalWeightKg: number;
  startWaistCm: number;
  durationDays: number;
}

export interface Challenge extends Omit<ChallengeSetup, 'durationDays'> {
  id: string;
  startDate: LocalDate;
  deadline: LocalDate;
  /** The last played date. Null while the challenge is active. */
  endDate: LocalDate | null;
  status: 'active' | 'finished' | 'abandoned';
  seed: number;
}

export interface WeightEntry {
  date: LocalDate;
  weightKg: number;
  createdAt: number;
}

export interface WaistEntry {
  date: LocalDate;
  waistCm: number;
}

/** The values that the Log screen collects. */
export interface EntryInput {
  date: LocalDate;
  weightKg: number;
  /** Null keeps the existing waist entry of `date`. */
  waistCm: number | null;
}

export type Side = 'user' | 'buddy';
export type Winner = Side | 'tie';

/** An outcome from the user's point of view. */
export type Verdict = 'win' | 'lose' | 'draw';

export interface ProcessFigures {
  daysLogged: number;
  longestStreak: number;
  /** Null when the health source never reported a distance. */
  totalDistanceKm: number | null;
  daysWon: number;
}

export interface FinalResult extends ProcessFigures {
  weightWinner: Winner;
  waistWinner: Winner;
  overall: Verdict;
}

/** A challenge with all of its rows. Every array is sorted by date. */
export interface ChallengeRecord {
  challenge: Challenge;
  weightEntries: WeightEntry[];
  waistEntries: WaistEntry[];
  activityDays: ActivityDay[];
  buddyDays: BuddyDay[];
  cheers: Cheer[];
  /** Empty while the challenge is active, when matches are derived. */
  frozenMatches: DailyMatch[];
  /** Null unless the challenge is finished. */
  finalResult: FinalResult | null;
}

export type WeightHistory = Pick<
  ChallengeRecord,
  'challenge' | 'weightEntries'
>;

/** One row of History. */
export interface PastChallenge extends Challenge {
  endDate: LocalDate;
  /** Null for an abandoned challenge. */
  verdict: Verdict | null;
  lastWeightKg: number;
  /** Null when no waist was logged after the start date. */
  lastWaistCm: number | null;
  daysLogged: number;
}
