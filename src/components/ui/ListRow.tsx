import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="neutral">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="neutral">
          {value}
        </Text>
      )}
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="neutral" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      label={title}
      accessibilityValue={{ text: value ?? subtitle }}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  texts: { flex: 1 },
});
