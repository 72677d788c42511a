import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { drawInteger } from '../../domain/buddy/seededRandom';
import { CONFETTI_COLORS } from '../../theme/colors';

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
}

const PIECE_COUNT = 34;
const FALL_DURATION_MS = 1500;

/** Falls over its parent and comes to rest. Under Reduce Motion it starts at rest. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: FALL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      })
    );
  }, [progress]);

  return (
    <View
      aria-hidden
      testID="confetti"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Piece({ index, progress }: PieceProps) {
  const fallDistance = drawInteger(index, 'fall', 160, 360);
  const rotationDegrees = drawInteger(index, 'rotation', -540, 540);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3, 1], [0, 1, 1]),
    transform: [
      { translateY: (progress.get() - 1) * fallDistance },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.piece,
        {
          left: `${(index * 100) / PIECE_COUNT}%`,
          top: `${drawInteger(index, 'top', 0, 62)}%`,
          backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
        },
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
