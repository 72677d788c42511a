import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../calendar';
import { countDaysLeft, getLatestChallengeDate } from '../challenge/timeline';
import type { WeightHistory } from '../challenge/types';
import { clampNumber, roundToTenth } from '../numbers';
import { fitTrendLine } from './regression';

const MIN_LOGGED_DAYS = 7;
const MAX_ENTRY_AGE_DAYS = 14;

type Outlook =
  | { kind: 'goalReached' | 'flat' | 'rising' }
  | { kind: 'onTrack'; goalDate: LocalDate }
  | { kind: 'behind'; deadlineWeightKg: number };

interface TrendFigures {
  trendWeightKg: number;
  /** Negative while weight is falling. */
  weeklyChangeKg: number;
}

export type Forecast =
  | { kind: 'needsMoreDays'; missingDayCount: number }
  | { kind: 'needsRecentEntry' }
  | (Outlook & TrendFigures);

export function forecastWeight(
  { challenge, weightEntries }: WeightHistory,
  today: LocalDate
): Forecast {
  const latestEntry = weightEntries.at(-1);
  const missingDayCount = MIN_LOGGED_DAYS - weightEntries.length;
  if (!latestEntry || missingDayCount > 0) {
    return { kind: 'needsMoreDays', missingDayCount };
  }
  const currentDate = getLatestChallengeDate(challenge, today);
  if (countDaysBetween(latestEntry.date, currentDate) > MAX_ENTRY_AGE_DAYS) {
    return { kind: 'needsRecentEntry' };
  }

  const { goalWeightKg } = challenge;
  const { weightKg, slopeKgPerDay } = fitTrendLine(weightEntries, currentDate);
  const figures = {
    trendWeightKg: roundToTenth(weightKg),
    weeklyChangeKg: roundToTenth(slopeKgPerDay * DAYS_PER_WEEK),
  };
  if (latestEntry.weightKg <= goalWeightKg) {
    return { kind: 'goalReached', ...figures };
  }
  if (figures.weeklyChangeKg === 0) return { kind: 'flat', ...figures };
  if (figures.weeklyChangeKg > 0) return { kind: 'rising', ...figures };

  const daysLeft = countDaysLeft(challenge, today);
  const deadlineWeightKg = roundToTenth(weightKg + slopeKgPerDay * daysLeft);
  if (deadlineWeightKg > goalWeightKg) {
    return { kind: 'behind', deadlineWeightKg, ...figures };
  }
  const daysToGoal = Math.round((goalWeightKg - weightKg) / slopeKgPerDay);
  const goalDate = addCalendarDays(
    currentDate,
    clampNumber(daysToGoal, 1, daysLeft)
  );
  return { kind: 'onTrack', goalDate, ...figures };
}
