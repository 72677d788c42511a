import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

interface SpinnerProps {
  label: string;
}

export function Spinner({ label }: SpinnerProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.user} />
      <Text variant="small" color="neutral" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
