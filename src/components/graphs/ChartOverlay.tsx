import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { GraphPoint } from '../../domain/graph/graphPoints';
import { formatDecimal } from '../../domain/quantityText';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import {
  CHART_HEIGHT,
  CHART_PADDING,
  type ChartGeometry,
} from './chartGeometry';

interface ChartCursorProps {
  geometry: ChartGeometry;
  index: number;
  point: GraphPoint;
}

interface GoalMarkerProps {
  geometry: ChartGeometry;
  goalKg: number;
}

const LABEL_HEIGHT = 20;

export function ChartCursor({
  geometry: { width, getX, getY },
  index,
  point,
}: ChartCursorProps) {
  const colors = useColors();
  const x = getX(index);
  return (
    <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={CHART_PADDING.top}
        y2={CHART_HEIGHT - CHART_PADDING.bottom}
        stroke={colors.outline}
      />
      <Circle cx={x} cy={getY(point.buddyValue)} r={5} fill={colors.buddy} />
      {point.userValue !== null && (
        <Circle
          cx={x}
          cy={getY(point.userValue)}
          r={6}
          fill={colors.card}
          stroke={colors.user}
          strokeWidth={3.5}
        />
      )}
    </Svg>
  );
}

/** A dashed line, or an arrow at the axis edge when the goal is below the scale. */
export function GoalMarker({
  geometry: { width, domain, getY },
  goalKg,
}: GoalMarkerProps) {
  const colors = useColors();
  const [minValue] = domain.y;
  const isBelowScale = goalKg < minValue;
  const y = getY(Math.max(goalKg, minValue));
  // The lines arrive from above, so the space under the goal is the emptier one.
  const isLabelBelow = getY(minValue) - y >= LABEL_HEIGHT;

  return (
    <>
      {!isBelowScale && (
        <Svg
          width={width}
          height={CHART_HEIGHT}
          style={StyleSheet.absoluteFill}
        >
          <Line
            x1={CHART_PADDING.left}
            x2={width - CHART_PADDING.right}
            y1={y}
            y2={y}
            stroke={colors.success}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        </Svg>
      )}
      <Row
        gap="xs"
        style={[
          styles.goalLabel,
          {
            bottom: CHART_HEIGHT - y + (isLabelBelow ? -LABEL_HEIGHT : 2),
          },
        ]}
      >
        {isBelowScale && <Icon name="arrow-down" size={12} color="success" />}
        <Text variant="captionStrong" color="success">
          Goal {formatDecimal(goalKg)}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  goalLabel: {
    position: 'absolute',
    left: CHART_PADDING.left,
    paddingHorizontal: SPACING.xs,
  },
});
