import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  minWidth?: number;
}

export function Badge({ label, tone, icon, minWidth }: BadgeProps) {
  const { tints } = useColors();
  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.badge, { backgroundColor: tints[tone], minWidth }]}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone} align="center">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
