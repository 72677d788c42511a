import type { GraphMetric, GraphPoint } from './graphPoints';

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 5;
const MIN_TICK_STEP = 0.5;
/** The goal is in scale while the readings keep at least a third of the height. */
const MAX_GOAL_DISTANCE_IN_SPANS = 2;

/** Returns the smallest of 0.5, 1, 2, 5, 10, 20… that is at least `minStep`. */
function roundUpTickStep(minStep: number): number {
  if (minStep <= MIN_TICK_STEP) return MIN_TICK_STEP;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(candidate => candidate * magnitude >= minStep);
  return (factor ?? 10) * magnitude;
}

function getLowerBound(
  metric: GraphMetric,
  lowest: number,
  highest: number,
  goal: number | null
): number {
  if (metric === 'steps') return 0;
  const maxGoalDistance =
    Math.max(highest - lowest, 1) * MAX_GOAL_DISTANCE_IN_SPANS;
  return goal !== null && lowest - goal <= maxGoalDistance
    ? Math.min(lowest, goal)
    : lowest;
}

/** Covers every value. A `goal` far below the readings is left below `min`. */
export function createValueAxis(
  metric: GraphMetric,
  points: GraphPoint[],
  goal: number | null
): ValueAxis {
  const values = points.flatMap(({ userValue, buddyValue }) => [
    userValue ?? buddyValue,
    buddyValue,
  ]);
  const upperBound = Math.max(...values, goal ?? 0);
  const lowerBound = getLowerBound(
    metric,
    Math.min(...values),
    upperBound,
    goal
  );
  const step = roundUpTickStep((upperBound - lowerBound) / MAX_INTERVAL_COUNT);

  // Equal bounds get a tick on each side, so that a single value is centered.
  const margin = upperBound === lowerBound ? 1 : 0;
  const firstIndex = Math.floor(lowerBound / step) - margin;
  const lastIndex = Math.ceil(upperBound / step) + margin;
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: Array.from(
      { length: lastIndex - firstIndex + 1 },
      (_, index) => (firstIndex + index) * step
    ),
  };
}
