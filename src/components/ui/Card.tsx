import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
});
