import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface GrowingBarProps {
  /** From 0 to 1. */
  share: number;
  color: string;
}

export function GrowingBar({ share, color }: GrowingBarProps) {
  const colors = useColors();
  const animatedShare = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedShare.get() * 100}%`,
  }));

  useEffect(() => {
    animatedShare.set(withTiming(share, { duration: DURATION_MS.long }));
  }, [animatedShare, share]);

  return (
    <View style={[styles.bar, styles.track, { backgroundColor: colors.muted }]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
  track: { flex: 1, overflow: 'hidden' },
});
