import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '../../domain/challenge/types';
import type { ChallengeDay } from '../../domain/match/challengeDays';
import { formatInteger } from '../../domain/quantityText';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useIsNarrow, useIsTextLarge } from '../../theme/breakpoints';
import { formatDate } from '../../utils/dateText';
import { BuddyAvatar } from '../characters/Avatar';
import { Row } from '../layout/Row';
import {
  formatScore,
  getScoreBadge,
  RESULT_BADGES,
} from '../match/matchLabels';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DayRowProps {
  challenge: Challenge;
  day: ChallengeDay;
}

const PROVISIONAL_BADGE: BadgeProps = { label: 'So far', tone: 'primary' };

export const DayRow = memo(function DayRow({ challenge, day }: DayRowProps) {
  const { date, buddyDay, match, isProvisional } = day;
  const navigation = useNavigation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const hasScore = match.result !== 'no-data';
  const title = isProvisional ? 'Today' : formatDate(date, 'weekdayMonthDay');
  const steps =
    match.userSteps === null
      ? 'No steps recorded'
      : `${formatInteger(match.userSteps)} vs ${formatInteger(buddyDay.steps)} steps`;

  return (
    <View style={[styles.container, { backgroundColor: colors.card }]}>
      <Divider />
      <Touchable
        label={`${title}, ${getScoreBadge(day).label}, ${steps}`}
        onPress={() =>
          navigation.navigate('DayDetails', { challengeId: challenge.id, date })
        }
        style={styles.row}
      >
        {!isNarrow && !isTextLarge && (
          <BuddyAvatar buddyId={challenge.buddyId} pose={buddyDay.mood} />
        )}
        <Row wraps gap="xs" justify="space-between" style={styles.details}>
          <View style={isTextLarge ? styles.stackedTexts : styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="neutral">
              {steps}
            </Text>
          </View>
          <Row>
            {hasScore && <Text variant="subheading">{formatScore(match)}</Text>}
            <Badge
              {...(isProvisional && hasScore
                ? PROVISIONAL_BADGE
                : RESULT_BADGES[match.result])}
              minWidth={60}
            />
          </Row>
        </Row>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1 },
  texts: { flex: 1 },
  stackedTexts: { width: '100%' },
});
