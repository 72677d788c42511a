import { StyleSheet, View } from 'react-native';

import type { BuddyId } from '../../domain/buddy/types';
import type { MatchTally } from '../../domain/match/challengeDays';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useIsNarrow, useIsTextLarge } from '../../theme/breakpoints';
import { BuddyAvatar, UserAvatar } from '../characters/Avatar';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

interface TallyCardProps {
  buddyId: BuddyId;
  tally: MatchTally;
}

export function TallyCard({ buddyId, tally }: TallyCardProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const avatarSize = useIsNarrow() ? 40 : 52;
  const counts = [
    {
      count: tally.win,
      label: tally.win === 1 ? 'Win' : 'Wins',
      color: colors.user,
    },
    {
      count: tally.draw,
      label: tally.draw === 1 ? 'Draw' : 'Draws',
      color: colors.outline,
    },
    {
      count: tally.lose,
      label: tally.lose === 1 ? 'Loss' : 'Losses',
      color: colors.buddy,
    },
  ];
  const segments = counts.filter(({ count }) => count > 0);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {!isTextLarge && <UserAvatar size={avatarSize} />}
        <Row wraps gap="xs" justify="space-evenly" style={styles.counts}>
          {counts.map(({ count, label }) => (
            <Stat
              key={label}
              variant="title"
              value={String(count)}
              label={label}
            />
          ))}
        </Row>
        {!isTextLarge && <BuddyAvatar buddyId={buddyId} size={avatarSize} />}
      </Row>
      {segments.length > 0 ? (
        <Row gap="xs">
          {segments.map(({ count, label, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: count, backgroundColor: color },
              ]}
            />
          ))}
        </Row>
      ) : (
        <Text variant="small" color="neutral" align="center">
          A day with steps joins the record at midnight.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  counts: { flex: 1 },
  segment: { minWidth: 8, height: 8, borderRadius: RADIUS.pill },
});
