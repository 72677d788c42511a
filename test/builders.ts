import { addCalendarDays, toInstant } from '../src/domain/calendar';
import { createChallengeRecord } from '../src/domain/challenge/transitions';

/** A Friday. */
const START_DATE = '2027-01-08';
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

/** Returns buildRecord()'s `weights` for every day from 0 to `lastDayIndex`. */
export function buildDailyWeights(lastDayIndex, getWeightKg) {
  return Object.fromEntries(
    Array.from({ length: lastDayIndex + 1 }, (_, dayIndex) => [
      dayIndex,
      Math.round(getWeightKg(dayIndex) * 10) / 10,
    ])
  );
}

/** Builds a stored row. By default it was read on the next day, so it is final. */
export function buildActivityDay(
  dayIndex,
  { steps = null, activeKcal = null, distanceKm = null },
  readDayIndex = dayIndex + 1
) {
  const readDate = getDateOfDay(readDayIndex);
  return {
    date: getDateOfDay(dayIndex),
    steps,
    activeKcal,
    distanceKm,
    syncedAt: toInstant(readDate).getTime(),
    stepsReadDate: steps === null ? null : readDate,
    kcalReadDate: activeKcal === null ? null : readDate,
  };
}

/** Builds a challenge whose buddy has 5,000 steps and 200 kcal on every day. */
export function buildMatchRecord(activityDays, recordOptions) {
  const record = buildRecord(recordOptions);
  return {
    ...record,
    activityDays,
    buddyDays: record.buddyDays.map(day => ({
      ...day,
      steps: 5000,
      activeKcal: 200,
    })),
  };
}

export function buildMatchContext(dayIndex, hasHealthAccess = true) {
  return { today: getDateOfDay(dayIndex), hasHealthAccess };
}
