import { StyleSheet, View } from 'react-native';

import type { Side, Winner } from '../../domain/challenge/types';
import { useIsTextLarge } from '../../theme/breakpoints';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { GrowingBar } from '../ui/GrowingBar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface VersusBarsProps {
  label: string;
  buddyName: string;
  userValue: number | null;
  buddyValue: number;
  winner: Winner;
  /** Shown when `userValue` is null. */
  missingText: string;
  formatValue: (value: number) => string;
}

/** One count of a match: the user on the left, the buddy on the right. */
export function VersusBars({
  label,
  buddyName,
  userValue,
  buddyValue,
  winner,
  missingText,
  formatValue,
}: VersusBarsProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const caption = (
    <Text variant="caption" color="neutral" align="center">
      {label}
    </Text>
  );
  const userText = userValue === null ? missingText : formatValue(userValue);
  const buddyText = formatValue(buddyValue);
  const getShare = (value: number) =>
    value > 0 ? value / Math.max(userValue ?? 0, buddyValue) : 0;
  const renderCheck = (side: Side) =>
    winner === side && <Icon name="checkmark-circle" size={16} color={side} />;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: you ${userText}, ${buddyName} ${buddyText}`}
      style={styles.container}
    >
      {isTextLarge && caption}
      <Row wraps={isTextLarge} gap="xs" justify="space-between">
        {userValue === null ? (
          <Text variant="speech" color="neutral">
            {userText}
          </Text>
        ) : (
          <Row gap="xs" style={styles.side}>
            <Text variant="subheading">{userText}</Text>
            {renderCheck('user')}
          </Row>
        )}
        {!isTextLarge && caption}
        <Row
          gap="xs"
          justify="flex-end"
          style={[styles.side, isTextLarge && styles.trailing]}
        >
          {renderCheck('buddy')}
          <Text variant="subheading">{buddyText}</Text>
        </Row>
      </Row>
      {userValue !== null && (
        <Row gap="xs">
          <GrowingBar share={getShare(userValue)} color={colors.user} />
          <GrowingBar share={getShare(buddyValue)} color={colors.buddy} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  trailing: { flexGrow: 1 },
  side: { minWidth: '26%' },
});
