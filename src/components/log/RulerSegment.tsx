import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { MEASUREMENT_LIMITS } from '../../domain/challenge/measurements';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

interface RulerSegmentProps {
  wholeKg: number;
  /** The weight under the needle, in tenths of a kg. */
  position: SharedValue<number>;
}

/** The distance between ticks, which are 0.1 kg apart. */
export const TICK_SPACING = 12;
export const SEGMENT_WIDTH = TICK_SPACING * 10;

const TICK_HEIGHTS = [46, 24, 24, 24, 24, 34, 24, 24, 24, 24];
const TICK_WIDTH = 2;

/** The ticks and the label of one kilogram. It moves without re-rendering. */
export const RulerSegment = memo(function RulerSegment({
  wholeKg,
  position,
}: RulerSegmentProps) {
  const colors = useColors();
  const tickCount =
    wholeKg === MEASUREMENT_LIMITS.weight.max ? 1 : TICK_HEIGHTS.length;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: wholeKg * SEGMENT_WIDTH - position.get() * TICK_SPACING },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.segment, offsetStyle]}>
      <View style={styles.ticks}>
        {TICK_HEIGHTS.slice(0, tickCount).map((height, index) => (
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
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -TICK_WIDTH / 2,
    width: SEGMENT_WIDTH,
    gap: 8,
  },
  ticks: { flexDirection: 'row', gap: TICK_SPACING - TICK_WIDTH, opacity: 0.6 },
  tick: { width: TICK_WIDTH, borderRadius: 1 },
  label: { left: -SEGMENT_WIDTH / 2 },
});
