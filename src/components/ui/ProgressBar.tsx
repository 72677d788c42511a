import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useColors } from '../../theme/useColors';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  color: string;
  height: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ progress, color, height }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={height}
        color={color}
        unfilledColor={colors.border}
        borderWidth={0}
        borderRadius={height / 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
