import { countDaysBetween, type LocalDate } from '../calendar';
import type { WeightEntry } from '../challenge/types';
import { sumValues } from '../numbers';

const HALF_LIFE_DAYS = 14;

export interface TrendLine {
  /** The estimated true weight on the reference date. */
  weightKg: number;
  slopeKgPerDay: number;
}

/**
 * Weighted least squares, where an entry's influence halves for every 14 days
 * of age. `entries` must hold at least two dates.
 */
export function fitTrendLine(
  entries: WeightEntry[],
  referenceDate: LocalDate
): TrendLine {
  const samples = entries.map(entry => {
    const x = countDaysBetween(referenceDate, entry.date);
    return { x, y: entry.weightKg, influence: 2 ** (x / HALF_LIFE_DAYS) };
  });
  const totalInfluence = sumValues(samples.map(sample => sample.influence));
  const getWeightedMean = (getValue: (x: number, y: number) => number) =>
    sumValues(
      samples.map(({ x, y, influence }) => influence * getValue(x, y))
    ) / totalInfluence;

  const meanX = getWeightedMean(x => x);
  const meanY = getWeightedMean((_, y) => y);
  const covariance = getWeightedMean((x, y) => (x - meanX) * (y - meanY));
  const variance = getWeightedMean(x => (x - meanX) ** 2);
  const slopeKgPerDay = covariance / variance;
  return { weightKg: meanY - slopeKgPerDay * meanX, slopeKgPerDay };
}
