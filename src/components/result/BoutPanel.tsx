import { StyleSheet, View } from 'react-native';

import type { Bout } from '../../domain/challenge/finalMatch';
import type { Winner } from '../../domain/challenge/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { VersusBars } from '../match/VersusBars';
import type { BadgeProps } from '../ui/Badge';
import { CardHeader } from '../ui/CardHeader';
import { Text } from '../ui/Text';

interface BoutPanelProps {
  title: string;
  label: string;
  bout: Bout;
  buddyName: string;
  isRevealed: boolean;
  formatValue: (value: number) => string;
}

export function BoutPanel({
  title,
  label,
  bout,
  buddyName,
  isRevealed,
  formatValue,
}: BoutPanelProps) {
  const badges: Record<Winner, BadgeProps> = {
    user: { label: 'You win', tone: 'success' },
    tie: { label: 'Tie', tone: 'neutral' },
    buddy: { label: `${buddyName} wins`, tone: 'warning' },
  };
  const badge = isRevealed ? badges[bout.winner] : undefined;
  useAnnouncement(badge && `${title}: ${badge.label}`);

  return (
    <View style={styles.panel}>
      <CardHeader title={title} badge={badge} />
      {isRevealed ? (
        <VersusBars
          {...bout}
          label={label}
          buddyName={buddyName}
          missingText="Not logged"
          formatValue={loss =>
            loss < 0 ? `${formatValue(-loss)} up` : formatValue(loss)
          }
        />
      ) : (
        <Text variant="small" color="neutral">
          Measuring…
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, minHeight: 88, paddingVertical: 10 },
});
