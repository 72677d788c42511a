import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
}

export function IconCircle({ icon, tone }: IconCircleProps) {
  const { tints } = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
