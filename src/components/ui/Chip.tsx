import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** One option of a single-choice row. */
export function Chip({
  label,
  isSelected,
  isLocked = false,
  onPress,
}: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? 'Needs Premium' : undefined}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.button : colors.border },
      ]}
    >
      {isLocked && <Icon name="lock-closed" size={14} color="neutral" />}
      <Text variant="smallStrong" color={isSelected ? 'onButton' : 'neutral'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
