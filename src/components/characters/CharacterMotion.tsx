import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../theme/tokens';

interface CharacterMotionProps {
  label: string;
  /** Neighbors get different values, so that they do not breathe in unison. */
  breathDurationMs: number;
  children: ReactNode;
}

const BREATH_SCALE = 1.02;
const HOP_HEIGHT = 18;

/** Makes a character breathe, and hop when tapped. */
export function CharacterMotion({
  label,
  breathDurationMs,
  children,
}: CharacterMotionProps) {
  const isMotionReduced = useReducedMotion();
  const scaleY = useSharedValue(1);
  const translateY = useSharedValue(0);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }, { scaleY: scaleY.get() }],
  }));

  useEffect(() => {
    if (isMotionReduced) return;
    const inhale = withTiming(BREATH_SCALE, { duration: breathDurationMs });
    scaleY.set(withRepeat(inhale, -1, true));
  }, [breathDurationMs, isMotionReduced, scaleY]);

  function handlePress() {
    if (isMotionReduced) return;
    const rise = withTiming(-HOP_HEIGHT, {
      duration: DURATION_MS.short,
      easing: Easing.out(Easing.quad),
    });
    translateY.set(0);
    translateY.set(withRepeat(rise, 2, true));
  }

  return (
    <Pressable
      role="img"
      aria-label={label}
      tabIndex={-1}
      onPress={handlePress}
    >
      <Animated.View style={[styles.body, motionStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { transformOrigin: 'bottom' },
});
