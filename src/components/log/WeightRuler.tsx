import { memo, useId } from 'react';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { MEASUREMENT_LIMITS } from '../../domain/challenge/measurements';
import { fromTenths } from '../../domain/numbers';
import { formatKg } from '../../domain/quantityText';
import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { RulerSegment, SEGMENT_WIDTH } from './RulerSegment';
import { useRulerGesture } from './useRulerGesture';

interface WeightRulerProps {
  /** The weight in tenths of a kg. */
  tenths: number;
  onChange: (tenths: number) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function WeightRuler({ tenths, onChange }: WeightRulerProps) {
  const colors = useColors();
  const { gesture, position } = useRulerGesture(tenths, onChange);

  // Only the kilograms within a screen's width of the needle are mounted.
  const { min, max } = MEASUREMENT_LIMITS.weight;
  const reachKg = Math.ceil(useWindowDimensions().width / SEGMENT_WIDTH);
  const firstKg = Math.floor(fromTenths(tenths)) - reachKg;
  const mountedKgs = Array.from(
    { length: reachKg * 2 + 1 },
    (_, index) => firstKg + index
  ).filter(wholeKg => wholeKg >= min && wholeKg <= max);

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent) {
    onChange(tenths + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Weight ruler"
        aria-valuetext={formatKg(fromTenths(tenths))}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        style={styles.ruler}
      >
        {mountedKgs.map(wholeKg => (
          <RulerSegment key={wholeKg} wholeKg={wholeKg} position={position} />
        ))}
        <EdgeFade color={colors.card} />
        <View style={[styles.needle, { backgroundColor: colors.user }]} />
      </View>
    </GestureDetector>
  );
}

const EdgeFade = memo(function EdgeFade({ color }: { color: string }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={color} />
          <Stop offset="0.2" stopColor={color} stopOpacity={0} />
          <Stop offset="0.8" stopColor={color} stopOpacity={0} />
          <Stop offset="1" stopColor={color} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ruler: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: 92,
    overflow: 'hidden',
  },
  needle: { width: 5, height: 58, borderRadius: RADIUS.pill },
});
