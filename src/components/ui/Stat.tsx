import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '../../theme/typography';
import { Text } from './Text';

export interface StatProps {
  value: string;
  label: string;
  variant?: TextVariant;
  align?: 'left' | 'center';
}

export function Stat({
  value,
  label,
  variant = 'heading',
  align = 'center',
}: StatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      style={styles.stat}
    >
      <Text variant={variant} align={align}>
        {value}
      </Text>
      <Text variant="caption" color="neutral" align={align}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
});
