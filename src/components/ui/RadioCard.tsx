import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  /** What the screen reader says after `label`. */
  description: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RadioCard({
  label,
  description,
  isSelected,
  onPress,
  children,
}: RadioCardProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={`${label}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card
        style={[
          styles.card,
          { borderColor: isSelected ? colors.user : colors.card },
        ]}
      >
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderWidth: 2,
  },
});
