import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/challenge/types';
import type { GraphMetric, GraphPoint } from '../../domain/graph/graphPoints';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { useIsNarrow, useIsTextLarge } from '../../theme/breakpoints';
import { formatDate } from '../../utils/dateText';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';
import { METRIC_LABELS } from './graphLabels';

interface ChartReadoutProps {
  metric: GraphMetric;
  point: GraphPoint;
  buddyName: string;
}

interface SeriesValueProps {
  metric: GraphMetric;
  side: Side;
  name: string;
  value: number | null;
}

/** The selected day's values. It is also the legend. */
export function ChartReadout({ metric, point, buddyName }: ChartReadoutProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View testID="chart-readout">
      <Text variant="caption" color="neutral">
        {formatDate(point.date, 'weekdayMonthDay')}
      </Text>
      <Row stacks={isTextLarge} style={styles.values}>
        <SeriesValue
          metric={metric}
          side="user"
          name="You"
          value={point.userValue}
        />
        <SeriesValue
          metric={metric}
          side="buddy"
          name={buddyName}
          value={point.buddyValue}
        />
      </Row>
    </View>
  );
}

function SeriesValue({ metric, side, name, value }: SeriesValueProps) {
  const colors = useColors();
  const variant = useIsNarrow() ? 'heading' : 'title';
  const { unit, missingText, formatValue } = METRIC_LABELS[metric];
  return (
    <View accessible style={styles.value}>
      <Text
        variant={variant}
        style={{ minHeight: TEXT_STYLES[variant].lineHeight }}
      >
        {value === null ? (
          <Text variant="speech" color="neutral">
            {missingText}
          </Text>
        ) : (
          <>
            {formatValue(value)}{' '}
            <Text variant="caption" color="neutral">
              {unit}
            </Text>
          </>
        )}
      </Text>
      <Row gap="xs">
        <View style={[styles.swatch, { backgroundColor: colors[side] }]} />
        <Text variant="caption" color="neutral">
          {name}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { columnGap: 0, rowGap: SPACING.xs },
  value: { minWidth: '50%' },
  swatch: { width: 14, height: 4, borderRadius: RADIUS.pill },
});
