import { StyleSheet } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CheerButtonProps {
  isSent: boolean;
  onPress: () => void;
}

export function CheerButton({ isSent, onPress }: CheerButtonProps) {
  const { tints } = useColors();
  const label = isSent ? 'Sent' : 'Cheer';
  const tone = isSent ? 'neutral' : 'primary';
  return (
    <Touchable
      label={label}
      accessibilityHint={
        isSent ? 'Shows the reply to today’s cheer' : 'Encourages your buddy'
      }
      onPress={onPress}
      style={[styles.button, { backgroundColor: tints[tone] }]}
    >
      <Icon name="heart" size={16} color={isSent ? 'heart' : tone} />
      <Text variant="smallStrong" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
});
