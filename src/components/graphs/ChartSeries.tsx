import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import {
  VictoryArea,
  VictoryAxis,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import type { GraphMetric, GraphPoint } from '../../domain/graph/graphPoints';
import type { ValueAxis } from '../../domain/graph/valueAxis';
import { TEXT_STYLES } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dateText';
import {
  CHART_HEIGHT,
  CHART_PADDING,
  type ChartGeometry,
} from './chartGeometry';
import { formatTick } from './graphLabels';

interface ChartSeriesProps {
  metric: GraphMetric;
  points: GraphPoint[];
  axis: ValueAxis;
  geometry: ChartGeometry;
}

interface Datum {
  x: number;
  y: number | null;
}

const MAX_MARKER_COUNT = 31;

/** Every reading gets a marker while few are shown; otherwise only those that no line reaches. */
function selectMarkers(line: Datum[]): Datum[] {
  const hasValue = (datum: Datum | undefined) => typeof datum?.y === 'number';
  const readings = line.filter(hasValue);
  if (readings.length <= MAX_MARKER_COUNT) return readings;
  return line.filter(
    (datum, index) =>
      hasValue(datum) &&
      !hasValue(line[index - 1]) &&
      !hasValue(line[index + 1])
  );
}

/** The axes and both lines. Memoized, so moving the cursor does not redraw it. */
export const ChartSeries = memo(function ChartSeries({
  metric,
  points,
  axis,
  geometry,
}: ChartSeriesProps) {
  const colors = useColors();
  const gradientId = useId();
  const { width, domain } = geometry;
  const frame = {
    standalone: false,
    width,
    height: CHART_HEIGHT,
    padding: CHART_PADDING,
    domain,
  };
  const { fontFamily, fontSize } = TEXT_STYLES.caption;
  const tickLabels = {
    fontFamily,
    fontSize,
    fill: colors.neutral,
    padding: 10,
  };

  const buddyLine = points.map((point, x) => ({ x, y: point.buddyValue }));
  const userDays = points.map((point, x) => ({ x, y: point.userValue }));
  // A body changes continuously, so its line spans missed days. Steps leave a gap.
  const userLine =
    metric === 'steps' ? userDays : userDays.filter(({ y }) => y !== null);

  const lastIndex = points.length - 1;
  const dateIndexes = [...new Set([0, Math.floor(lastIndex / 2), lastIndex])];
  const dateLabels = points
    .filter((_, index) => dateIndexes.includes(index))
    .map(({ date }) => formatDate(date));

  function getDateAnchor({ index }: { index?: number | string }) {
    if (lastIndex > 0 && index === 0) return 'start';
    return lastIndex > 0 && index === dateIndexes.length - 1 ? 'end' : 'middle';
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.user} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.user} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        tickValues={axis.ticks}
        tickFormat={axis.ticks.map(tick => formatTick(tick, axis.ticks))}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: colors.border },
          tickLabels,
        }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        tickValues={dateIndexes}
        tickFormat={dateLabels}
        style={{
          axis: { stroke: 'none' },
          tickLabels: { ...tickLabels, textAnchor: getDateAnchor },
        }}
      />
      {buddyLine.length > 1 && (
        <VictoryLine
          {...frame}
          data={buddyLine}
          style={{
            data: {
              stroke: colors.buddy,
              strokeWidth: 2,
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      {userLine.length > 1 && (
        <VictoryArea
          {...frame}
          data={userLine}
          style={{
            data: {
              fill: `url(#${gradientId})`,
              stroke: colors.user,
              strokeWidth: 2.75,
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      <VictoryScatter
        {...frame}
        data={selectMarkers(userLine)}
        size={3}
        style={{
          data: { fill: colors.card, stroke: colors.user, strokeWidth: 2 },
        }}
      />
    </Svg>
  );
});
