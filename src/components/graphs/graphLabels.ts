import type { GraphMetric, GraphPoint } from '../../domain/graph/graphPoints';
import { formatDecimal, formatInteger } from '../../domain/quantityText';
import { formatDate } from '../../utils/dateText';

interface MetricLabels {
  name: string;
  unit: string;
  missingText: string;
  formatValue: (value: number) => string;
}

export const METRIC_LABELS: Record<GraphMetric, MetricLabels> = {
  weight: {
    name: 'Weight',
    unit: 'kg',
    missingText: 'Not logged',
    formatValue: formatDecimal,
  },
  waist: {
    name: 'Waist',
    unit: 'cm',
    missingText: 'Not logged',
    formatValue: formatDecimal,
  },
  steps: {
    name: 'Steps',
    unit: 'steps',
    missingText: 'Not recorded',
    formatValue: formatInteger,
  },
};

export function formatTick(tick: number, ticks: number[]): string {
  if (tick >= 1000) return `${tick / 1000}k`;
  return ticks.every(Number.isInteger) ? String(tick) : formatDecimal(tick);
}

/** Returns the screen reader's summary of a graph. */
export function describeGraph(
  metric: GraphMetric,
  points: GraphPoint[],
  buddyName: string,
  goal: number | null
): string {
  const { name, unit, missingText, formatValue } = METRIC_LABELS[metric];

  function describeSeries(key: 'userValue' | 'buddyValue'): string {
    const readings = points.flatMap(point => {
      const value = point[key];
      return value === null ? [] : { date: point.date, value };
    });
    const endpoints = readings.filter(
      (_, index) => index === 0 || index === readings.length - 1
    );
    const texts = endpoints.map(
      ({ date, value }) =>
        `${formatValue(value)} ${unit} on ${formatDate(date)}`
    );
    return texts.join(' to ') || missingText;
  }

  const goalText = goal === null ? '' : ` Goal: ${formatValue(goal)} ${unit}.`;
  return `${name} graph. You: ${describeSeries('userValue')}. ${buddyName}: ${describeSeries('buddyValue')}.${goalText}`;
}
