import { isWeekendDate, listDates, type LocalDate } from '../calendar';
import { MEASUREMENT_LIMITS } from '../challenge/measurements';
import { getTotalLossKg } from '../challenge/pace';
import { getDurationDays } from '../challenge/timeline';
import type { Challenge } from '../challenge/types';
import { fromTenths, roundToTenth } from '../numbers';
import { BUDDY_PROFILES, type CurvePoint } from './profiles';
import { drawInteger } from './seededRandom';
import type { BuddyDay, Mood } from './types';

const PLATEAU_START_PERCENT = 40;
const PLATEAU_END_PERCENT = 55;
const PUSH_START_PERCENT = 80;
const DAYS_PER_SLACKING_DAY = 7;
const SLACKING_STEP_FACTOR = 0.5;
const MAX_NOISE_TENTHS = 2;

/** Evaluates `curve` at `elapsedShare`, from 0 to 1. */
function interpolateLossShare(
  curve: CurvePoint[],
  elapsedShare: number
): number {
  let [startX, startY] = [0, 0];
  for (const [endX, endY] of curve) {
    if (elapsedShare <= endX) {
      const slope = (endY - startY) / (endX - startX);
      return startY + slope * (elapsedShare - startX);
    }
    [startX, startY] = [endX, endY];
  }
  return startY;
}

function drawMood(seed: number, date: LocalDate, elapsedPercent: number): Mood {
  if (elapsedPercent > PUSH_START_PERCENT) return 'push';
  if (
    elapsedPercent >= PLATEAU_START_PERCENT &&
    elapsedPercent <= PLATEAU_END_PERCENT
  ) {
    return 'plateau';
  }
  const isSlacking =
    elapsedPercent > 0 &&
    drawInteger(seed, `mood:${date}`, 1, DAYS_PER_SLACKING_DAY) === 1;
  return isSlacking ? 'slacking' : 'steady';
}

function drawSteps(
  { buddyId, seed }: Challenge,
  date: LocalDate,
  mood: Mood
): number {
  const { weekday, weekend } = BUDDY_PROFILES[buddyId].stepRange;
  const [minSteps, maxSteps] = isWeekendDate(date) ? weekend : weekday;
  const steps = drawInteger(seed, `steps:${date}`, minSteps, maxSteps);
  return mood === 'slacking' ? Math.round(steps * SLACKING_STEP_FACTOR) : steps;
}

function drawWeightOffsetKg(
  { buddyId, seed }: Challenge,
  date: LocalDate
): number {
  const noiseTenths = drawInteger(
    seed,
    `noise:${date}`,
    -MAX_NOISE_TENTHS,
    MAX_NOISE_TENTHS
  );
  const weekendGainKg = isWeekendDate(date)
    ? BUDDY_PROFILES[buddyId].weekendGainKg
    : 0;
  return fromTenths(noiseTenths) + weekendGainKg;
}

/** Returns one row per date, from the start date through the deadline. */
export function generateBuddyDays(challenge: Challenge): BuddyDay[] {
  const { startDate, deadline, startWeightKg, startWaistCm, seed } = challenge;
  const profile = BUDDY_PROFILES[challenge.buddyId];
  const durationDays = getDurationDays(challenge);
  const totalLossKg = getTotalLossKg(challenge);

  return listDates(startDate, deadline).map((date, dayIndex) => {
    const plannedLossKg =
      totalLossKg *
      interpolateLossShare(profile.lossCurve, dayIndex / durationDays);
    // The buddy starts level with the user and finishes exactly on the goal.
    const isEndpoint = date === startDate || date === deadline;
    const offsetKg = isEndpoint ? 0 : drawWeightOffsetKg(challenge, date);
    const mood = drawMood(seed, date, (dayIndex * 100) / durationDays);
    const steps = drawSteps(challenge, date, mood);
    return {
      date,
      weightKg: roundToTenth(startWeightKg - plannedLossKg + offsetKg),
      waistCm: Math.max(
        MEASUREMENT_LIMITS.waist.min,
        roundToTenth(startWaistCm - plannedLossKg * profile.waistCmPerKg)
      ),
      steps,
      activeKcal: Math.round(steps * profile.kcalPerStep),
      mood,
      lineKey: null,
    };
  });
}
