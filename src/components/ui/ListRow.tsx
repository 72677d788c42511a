import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../theme/breakpoints';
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
  /** Short text across from the title. */
  value?: string;
  valueEmphasis?: keyof typeof VALUE_STYLES;
  trailing?: ReactNode;
  onPress?: () => void;
}

const VALUE_STYLES = {
  low: { variant: 'small', color: 'neutral' },
  high: { variant: 'subheading', color: 'text' },
} as const;

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  valueEmphasis = 'low',
  trailing,
  onPress,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <Row gap="md" style={styles.row}>
      {!isTextLarge && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Row wraps justify="space-between" style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'text'}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text {...VALUE_STYLES[valueEmphasis]}>{value}</Text>
          )}
        </Row>
        {subtitle !== undefined && (
          <Text variant="small" color="neutral">
            {subtitle}
          </Text>
        )}
      </View>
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
  titleLine: { rowGap: 0 },
});
