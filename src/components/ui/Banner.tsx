import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, tone, message, action }: BannerProps) {
  const { tints } = useColors();
  useAnnouncement(message);
  return (
    <Row
      wraps
      justify="flex-end"
      style={[styles.banner, { backgroundColor: tints[tone] }]}
    >
      <Row gap="md" style={styles.message}>
        <Icon name={icon} color={tone} />
        <Text role="alert" variant="small" color={tone}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable label={action.label} onPress={action.onPress}>
          <Text
            variant="smallStrong"
            color={tone}
            align="right"
            style={styles.action}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, rowGap: 0, borderRadius: RADIUS.control },
  message: { flexGrow: 1, flexBasis: '70%' },
  action: { textDecorationLine: 'underline' },
});
