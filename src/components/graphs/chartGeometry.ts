import type { ValueAxis } from '../../domain/graph/valueAxis';
import { clampNumber } from '../../domain/numbers';

export const CHART_HEIGHT = 264;
export const CHART_PADDING = { top: 12, right: 10, bottom: 32, left: 40 };

/** The scales that the series and the cursor drawn over them share. */
export interface ChartGeometry {
  width: number;
  domain: { x: [number, number]; y: [number, number] };
  getX: (index: number) => number;
  getY: (value: number) => number;
  getNearestIndex: (x: number) => number;
}

export function createChartGeometry(
  width: number,
  pointCount: number,
  { min, max }: ValueAxis
): ChartGeometry {
  const { top, right, bottom, left } = CHART_PADDING;
  // A domain cannot be empty, so a single point gets a one-day axis.
  const lastX = Math.max(1, pointCount - 1);
  const dayWidth = (width - left - right) / lastX;
  const unitHeight = (CHART_HEIGHT - top - bottom) / (max - min);
  return {
    width,
    domain: { x: [0, lastX], y: [min, max] },
    getX: index => left + index * dayWidth,
    getY: value => top + (max - value) * unitHeight,
    getNearestIndex: x =>
      clampNumber(Math.round((x - left) / dayWidth), 0, pointCount - 1),
  };
}
