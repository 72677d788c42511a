import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.card },
              ]}
            >
              <Text
                variant="smallStrong"
                color={isSelected ? 'text' : 'neutral'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, padding: TRACK_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - TRACK_INSET,
  },
});
