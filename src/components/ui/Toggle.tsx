import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The system switch, inside a target of full size. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={colors.onButton}
          trackColor={{ true: colors.button, false: colors.outline }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
