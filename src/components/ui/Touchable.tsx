import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a 44-point target and press feedback. */
export function Touchable({
  label,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
