import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { GraphMetric, GraphPoint } from '../../domain/graph/graphPoints';
import { createValueAxis } from '../../domain/graph/valueAxis';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { createChartGeometry } from './chartGeometry';
import { ChartCursor, GoalMarker } from './ChartOverlay';
import { ChartReadout } from './ChartReadout';
import { ChartSeries } from './ChartSeries';
import { describeGraph } from './graphLabels';

interface ChartProps {
  metric: GraphMetric;
  points: GraphPoint[];
  goalKg: number | null;
  buddyName: string;
}

const CARD_INSET = SCREEN_MARGIN + SPACING.lg;
const ACTIVATION_DISTANCE = 6;

/** The latest day with a user value, or else the latest day. */
function getDefaultIndex(points: GraphPoint[]): number {
  const index = points.findLastIndex(point => point.userValue !== null);
  return index === -1 ? points.length - 1 : index;
}

/** A graph that reads out the day under the user's finger. */
export function Chart({ metric, points, goalKg, buddyName }: ChartProps) {
  const width = useWindowDimensions().width - 2 * CARD_INSET;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const axis = useMemo(
    () => createValueAxis(metric, points, goalKg),
    [goalKg, metric, points]
  );
  const geometry = useMemo(
    () => createChartGeometry(width, points.length, axis),
    [axis, points.length, width]
  );
  const summary = useMemo(
    () => describeGraph(metric, points, buddyName, goalKg),
    [buddyName, goalKg, metric, points]
  );
  const gesture = useMemo(() => {
    const selectAt = ({ x }: { x: number }) =>
      setTouchedIndex(geometry.getNearestIndex(x));
    return Gesture.Pan()
      .withTestId('chart-pan')
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(selectAt)
      .onUpdate(selectAt);
  }, [geometry]);

  const index = Math.min(
    touchedIndex ?? getDefaultIndex(points),
    points.length - 1
  );
  const point = points[index];
  if (!point) return null;

  return (
    <>
      <ChartReadout metric={metric} point={point} buddyName={buddyName} />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={summary}>
          <ChartSeries
            metric={metric}
            points={points}
            axis={axis}
            geometry={geometry}
          />
          {goalKg !== null && (
            <GoalMarker geometry={geometry} goalKg={goalKg} />
          )}
          <ChartCursor geometry={geometry} index={index} point={point} />
        </View>
      </GestureDetector>
    </>
  );
}
