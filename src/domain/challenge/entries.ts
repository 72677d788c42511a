import {
  addCalendarDays,
  countDaysBetween,
  type DatedRow,
  filterByDateRange,
  findByDate,
  type LocalDate,
} from '../calendar';
import {
  calculateMean,
  fromTenths,
  subtractExactly,
  toTenths,
} from '../numbers';
import { getLatestChallengeDate } from './timeline';
import type {
  Challenge,
  ChallengeRecord,
  EntryInput,
  WaistEntry,
  WeightEntry,
  WeightHistory,
} from './types';

const WAIST_INTERVAL_DAYS = 7;
const MAX_PLAUSIBLE_CHANGE_KG = 3;
const PLAUSIBILITY_WINDOW_DAYS = 7;

/** Returns the weight with the latest date, regardless of when it was saved. */
export function getCurrentWeightKg({
  challenge,
  weightEntries,
}: WeightHistory): number {
  return weightEntries.at(-1)?.weightKg ?? challenge.startWeightKg;
}

export function getCurrentWaistCm({
  challenge,
  waistEntries,
}: ChallengeRecord): number {
  return waistEntries.at(-1)?.waistCm ?? challenge.startWaistCm;
}

/** Returns the latest entry before `date`. `entries` must be sorted by date. */
export function findPreviousEntry<Entry extends DatedRow>(
  entries: Entry[],
  date: LocalDate
): Entry | undefined {
  return entries.findLast(entry => entry.date < date);
}

/** Returns the latest weight logged on or before `date`. */
export function getWeightKgAsOf(
  { challenge, weightEntries }: WeightHistory,
  date: LocalDate
): number {
  const latestEntry = weightEntries.findLast(entry => entry.date <= date);
  return latestEntry?.weightKg ?? challenge.startWeightKg;
}

/** Both bounds are inclusive. Returns null when the range has no entry. */
export function getMeanWeightKg(
  entries: WeightEntry[],
  dateFrom: LocalDate,
  dateTo: LocalDate
): number | null {
  const meanTenths = calculateMean(
    filterByDateRange(entries, dateFrom, dateTo).map(entry =>
      toTenths(entry.weightKg)
    )
  );
  return meanTenths === null ? null : fromTenths(meanTenths);
}

/** Returns the latest entry within 7 days that differs by more than 3 kg. */
function findConflictingEntry(
  entries: WeightEntry[],
  date: LocalDate,
  weightKg: number
): WeightEntry | undefined {
  const nearbyEntries = filterByDateRange(
    entries,
    addCalendarDays(date, -PLAUSIBILITY_WINDOW_DAYS),
    addCalendarDays(date, PLAUSIBILITY_WINDOW_DAYS)
  );
  // The entry being replaced may be a typo, so it counts only when it is the only one.
  const otherEntries = nearbyEntries.filter(entry => entry.date !== date);
  return (otherEntries.length > 0 ? otherEntries : nearbyEntries).findLast(
    entry =>
      Math.abs(subtractExactly(weightKg, entry.weightKg)) >
      MAX_PLAUSIBLE_CHANGE_KG
  );
}

export interface SaveConcerns {
  replacedWeight?: WeightEntry;
  replacedWaist?: WaistEntry;
  conflictingEntry?: WeightEntry;
}

/** Returns what the user must confirm before `entry` is saved, or null. */
export function findSaveConcerns(
  { weightEntries, waistEntries }: ChallengeRecord,
  { date, weightKg, waistCm }: EntryInput
): SaveConcerns | null {
  const concerns = {
    replacedWeight: findByDate(weightEntries, date),
    replacedWaist:
      waistCm === null ? undefined : findByDate(waistEntries, date),
    conflictingEntry: findConflictingEntry(weightEntries, date, weightKg),
  };
  return Object.values(concerns).some(Boolean) ? concerns : null;
}

export function canDeleteEntry(challenge: Challenge, date: LocalDate): boolean {
  return date > challenge.startDate;
}

export function isWaistDue(
  { challenge, waistEntries }: ChallengeRecord,
  today: LocalDate
): boolean {
  const lastDate = waistEntries.at(-1)?.date ?? challenge.startDate;
  return (
    countDaysBetween(lastDate, getLatestChallengeDate(challenge, today)) >=
    WAIST_INTERVAL_DAYS
  );
}
