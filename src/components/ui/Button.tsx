import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ForegroundColor } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const VARIANT_STYLES: Record<
  ButtonVariant,
  { text: TextVariant; color: ForegroundColor; minHeight: number }
> = {
  primary: { text: 'subheading', color: 'onButton', minHeight: 54 },
  danger: { text: 'subheading', color: 'onButton', minHeight: 54 },
  secondary: { text: 'bodyStrong', color: 'primary', minHeight: 48 },
  plain: { text: 'bodyStrong', color: 'primary', minHeight: 48 },
  link: { text: 'smallStrong', color: 'primary', minHeight: 44 },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const colors = useColors();
  const { text, color, minHeight } = VARIANT_STYLES[variant];
  const backgroundColor = {
    primary: colors.button,
    danger: colors.dangerButton,
    secondary: colors.tints.primary,
    plain: undefined,
    link: undefined,
  }[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor, minHeight },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <Text variant={text} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  disabled: { opacity: 0.45 },
});
