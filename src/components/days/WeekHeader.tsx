import { StyleSheet, View } from 'react-native';

import type { WeeklySummary } from '../../domain/match/weeklySummary';
import { formatChange, formatCount, formatKm } from '../../domain/quantityText';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

interface WeekHeaderProps {
  week: WeeklySummary;
}

export function WeekHeader({ week }: WeekHeaderProps) {
  const {
    weekNumber,
    days,
    tally,
    daysLogged,
    distanceKm,
    meanWeightChangeKg,
  } = week;
  const colors = useColors();
  const score = [
    formatCount(tally.win, 'win'),
    formatCount(tally.draw, 'draw'),
    formatCount(tally.lose, 'loss', 'losses'),
  ].join(' · ');

  return (
    <View style={[styles.header, { backgroundColor: colors.card }]}>
      <Row wraps gap="xs" justify="space-between">
        <Text role="heading" variant="subheading">
          Week {weekNumber}
        </Text>
        <Text variant="caption" color="neutral">
          {score}
        </Text>
      </Row>
      <Row wraps gap="xs">
        <Badge
          tone="primary"
          icon="calendar"
          label={`${daysLogged} of ${days.length} logged`}
        />
        {distanceKm !== null && (
          <Badge tone="primary" icon="footsteps" label={formatKm(distanceKm)} />
        )}
        {meanWeightChangeKg !== null && (
          <Badge
            tone="primary"
            icon="scale"
            label={`${formatChange(meanWeightChangeKg)} kg avg`}
          />
        )}
      </Row>
    </View>
  );
}

/** Closes the card that WeekHeader opens. */
export function WeekFooter() {
  const colors = useColors();
  return <View style={[styles.footer, { backgroundColor: colors.card }]} />;
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  footer: {
    height: RADIUS.card,

    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
