import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '../../theme/colors';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'tinted' | 'plain';
  color?: ForegroundColor;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
}: IconButtonProps) {
  const colors = useColors();
  const variantStyle = {
    raised: { backgroundColor: colors.card, boxShadow: CARD_SHADOW },
    tinted: { backgroundColor: colors.tints.primary },
    plain: null,
  }[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, variantStyle]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
});
