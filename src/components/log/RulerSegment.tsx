import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

interface RulerSegmentProps {
  wholeKg: number;
}

/** The distance between ticks, which are 0.1 kg apart. */
export const TICK_SPACING = 12;
export const SEGMENT_WIDTH = TICK_SPACING * 10;

const TICK_HEIGHTS = [46, 24, 24, 24, 24, 34, 24, 24, 24, 24];
const TICK_WIDTH = 2;

/** The ten ticks and the label of one kilogram. */
export const RulerSegment = memo(function RulerSegment({
  wholeKg,
}: RulerSegmentProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { left: wholeKg * SEGMENT_WIDTH - TICK_WIDTH / 2 },
      ]}
    >
      <View style={styles.ticks}>
        {TICK_HEIGHTS.map((height, index) => (
          <View
            key={index}
            style={[styles.tick, { height, backgroundColor: colors.outline }]}
          />
        ))}
      </View>
      <Text
        variant="smallStrong"
        color="neutral"
        align="center"
        style={styles.label}
      >
        {wholeKg}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { position: 'absolute', top: 6, width: SEGMENT_WIDTH, gap: 8 },
  ticks: { flexDirection: 'row', gap: TICK_SPACING - TICK_WIDTH, opacity: 0.6 },
  tick: { width: TICK_WIDTH, borderRadius: 1 },
  label: { left: -SEGMENT_WIDTH / 2 },
});
