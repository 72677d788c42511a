import { addCalendarDays, toInstant } from '../src/domain/calendar';
import { createChallengeRecord } from '../src/domain/challenge/transitions';

/** A Friday. */
export const START_DATE = '2027-01-08';
export const DEFAULT_SEED = 7;

/** 70 → 65 kg in 60 days with Mochi, so the deadline is 2027-03-09. */
export const DEFAULT_SETUP = {
  buddyId: 'beginner',
  heightCm: 170,
  startWeightKg: 70,
  goalWeightKg: 65,
  startWaistCm: 85,
  durationDays: 60,
};

export function getDateOfDay(dayIndex) {
  return addCalendarDays(START_DATE, dayIndex);
}

/**
 * Builds an active challenge that starts on START_DATE. `weights` and `waists`
 * map day indexes to values; other options override DEFAULT_SETUP.
 */
export function buildRecord({
  weights = {},
  waists = {},
  seed = DEFAULT_SEED,
  ...setup
} = {}) {
  const record = createChallengeRecord(
    { ...DEFAULT_SETUP, ...setup },
    seed,
    toInstant(START_DATE)
  );
  const { startWeightKg, startWaistCm } = record.challenge;
  return {
    ...record,
    weightEntries: Object.entries({ 0: startWeightKg, ...weights }).map(
      ([dayIndex, weightKg]) => ({
        date: getDateOfDay(Number(dayIndex)),
        weightKg,
        createdAt: 0,
      })
    ),
    waistEntries: Object.entries({ 0: startWaistCm, ...waists }).map(
      ([dayIndex, waistCm]) => ({
        date: getDateOfDay(Number(dayIndex)),
        waistCm,
      })
    ),
  };
}
