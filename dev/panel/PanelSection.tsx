import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Row } from '../../src/components/layout/Row';
import { Text } from '../../src/components/ui/Text';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import { useColors } from '../../src/theme/useColors';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelSection({ title, children }: PanelSectionProps) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="caption" color="neutral">
        {title}
      </Text>
      <Row wraps gap="xs">
        {children}
      </Row>
    </View>
  );
}

export function PanelButton({
  label,
  isSelected = false,
  onPress,
}: PanelButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isSelected ? colors.button : colors.muted },
        pressed && styles.pressed,
      ]}
    >
      <Text variant="caption" color={isSelected ? 'onButton' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginBottom: SPACING.md },
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.7 },
});
