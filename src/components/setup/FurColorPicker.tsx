import { StyleSheet, View } from 'react-native';

import { FUR_COLORS, type FurColor } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFurColor } from '../../hooks/useStoreValues';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { UserAvatar } from '../characters/Avatar';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FUR_COLOR_NAMES: Record<FurColor, string> = {
  gray: 'Gray',
  ginger: 'Ginger',
  cream: 'Cream',
  brown: 'Brown',
};

/** Saves the color as soon as it is selected. */
export function FurColorPicker() {
  const colors = useColors();
  const selectedColor = useFurColor();
  const [updateSettings] = useAsyncAction(
    useAppStore('settings', state => state.updateSettings),
    'Couldn’t save the color'
  );

  return (
    <Row
      wraps
      gap="xs"
      role="radiogroup"
      aria-label="Fur color"
      justify="space-around"
    >
      {FUR_COLORS.map(furColor => {
        const isSelected = furColor === selectedColor;
        return (
          <Touchable
            key={furColor}
            role="radio"
            label={FUR_COLOR_NAMES[furColor]}
            aria-checked={isSelected}
            onPress={() => updateSettings({ furColor })}
            style={styles.option}
          >
            <View
              style={[
                styles.ring,
                { borderColor: isSelected ? colors.user : colors.card },
              ]}
            >
              <UserAvatar furColor={furColor} size={50} />
            </View>
            <Text variant="caption" color={isSelected ? 'primary' : 'neutral'}>
              {FUR_COLOR_NAMES[furColor]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 3, borderRadius: RADIUS.pill },
});
